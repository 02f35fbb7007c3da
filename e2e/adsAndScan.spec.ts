import { spokenCharm } from '@/components/charms/spokenCharm';
import { ATTACK_CHARM } from '@/testing/scanCharms';
import { banner, interstitial, launch, MINUTE } from './adSteps';
import { expect } from './fixtures';
import { registerSelected, scanOne, test } from './scanSteps';

test('a scan has no ad, and one that is due waits until the charms are registered', async ({
  page,
  film,
}) => {
  test.slow();
  await film(ATTACK_CHARM);
  await launch(page);
  await page.clock.fastForward(5 * MINUTE);
  await scanOne(page, spokenCharm(ATTACK_CHARM));
  await expect(banner(page)).toBeHidden();
  await expect(interstitial(page)).toHaveCount(0);
  await registerSelected(page, 1);
  await expect(interstitial(page)).toBeVisible();
});
