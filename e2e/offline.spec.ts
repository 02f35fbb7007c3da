import { spokenCharm } from '@/components/charms/spokenCharm';
import { ATTACK_CHARM, BALLISTICS_CHARM } from '@/testing/scanCharms';
import { expect, openTab, tap } from './fixtures';
import { registerSelected, scanOne, test } from './scanSteps';
import { pickSkills, resultCard, runSearch, setWeaponSlots } from './searchSteps';

test('acceptance 10: a search, a scan and a save all succeed with no network', async ({
  page,
  context,
  film,
}) => {
  test.setTimeout(180_000);

  // A phone has the app's files installed. A browser gets them from localhost, the text reader's on its
  // first use, so it is used once on another charm. Any other host is unreachable, and fails the test.
  await film(BALLISTICS_CHARM);
  await page.goto('/');
  await scanOne(page, spokenCharm(BALLISTICS_CHARM));
  await tap(page, 'Back');
  await tap(page, 'Leave');
  // The search field, too, fetches a font when it first shows.
  await openTab(page, 'Search');
  await pickSkills(page, { 'Attack Boost': 3 });
  await page.evaluate(() => document.fonts.ready);

  await context.setOffline(true);
  const requests = [];
  await context.route('**', (route) => {
    requests.push(new URL(route.request().url()).pathname);
    return route.abort();
  });
  await expect(page.evaluate(() => fetch('/index.html'))).rejects.toThrow('Failed to fetch');

  await film(ATTACK_CHARM);
  await scanOne(page, spokenCharm(ATTACK_CHARM));
  await registerSelected(page, 1);
  await expect(page.getByText('Charm registered.')).toBeVisible();

  // With no weapon slots, only the scanned charm can give this weapon skill.
  await openTab(page, 'Search');
  await setWeaponSlots(page, []);
  await runSearch(page);
  await expect(resultCard(page, 1)).toContainText('Agitator 1');
  await tap(page, 'Save set 1');
  await tap(page, 'Back');
  await openTab(page, 'My Sets');
  await expect(page.getByText('1 / 10')).toBeVisible();
  expect(requests.filter((path) => path !== '/index.html')).toEqual([]);
});
