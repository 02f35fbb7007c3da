import { spokenCharm } from '@/components/charms/spokenCharm';
import { ENGINE_FOLDER } from '@/services/recognition/browserProtocol';
import { ATTACK_CHARM, BALLISTICS_CHARM } from '@/testing/scanCharms';
import { expect, openTab, tap } from './fixtures';
import { registerSelected, scanOne, test } from './scanSteps';
import { pickSkills, resultCard, runSearch, setWeaponSlots } from './searchSteps';
import { storedValue } from './storedData';

async function cutNetwork(page) {
  await page.context().setOffline(true);
  await expect(page.evaluate(() => fetch('index.html?probe'))).rejects.toThrow('Failed to fetch');
}

test('acceptance 10: a search, a scan and a save all succeed with no network', async ({
  page,
  context,
  baseURL,
  film,
}) => {
  test.setTimeout(180_000);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Search' }).waitFor();
  const requests = [];
  context.on('request', (request) => request.url().endsWith('?probe') || requests.push(request.url()));

  await cutNetwork(page);
  await pickSkills(page, { 'Attack Boost': 3 });
  await setWeaponSlots(page, [3, 1]);
  await runSearch(page);
  await expect(resultCard(page, 1)).toContainText('Attack Boost 3');
  await tap(page, 'Save set 1');
  await tap(page, 'Back');
  await openTab(page, 'My Sets');
  await expect(page.getByText('1 / 10')).toBeVisible();
  expect(await storedValue(page, 'savedSets')).toHaveLength(1);
  expect(requests).toEqual([]);

  // A phone has its text reader installed. A browser fetches it on first use, here for another charm.
  await context.setOffline(false);
  await film(BALLISTICS_CHARM);
  await scanOne(page, spokenCharm(BALLISTICS_CHARM));
  await tap(page, 'Back');
  await tap(page, 'Leave');
  expect(requests.splice(0).filter((url) => !url.startsWith(`${baseURL}/${ENGINE_FOLDER}/`))).toEqual([]);

  await cutNetwork(page);
  await film(ATTACK_CHARM);
  await scanOne(page, spokenCharm(ATTACK_CHARM));
  await registerSelected(page, 1);
  await expect(page.getByText('Charm registered.')).toBeVisible();
  await expect.poll(() => storedValue(page, 'charms')).toMatchObject([ATTACK_CHARM]);

  // With no weapon slots, only the scanned charm can give this weapon skill.
  await openTab(page, 'Search');
  await setWeaponSlots(page, []);
  await runSearch(page);
  await expect(resultCard(page, 1)).toContainText('Agitator 1');
  expect(requests).toEqual([]);
});
