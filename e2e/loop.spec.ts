import { ATTACK_CHARM, level } from '@/testing/sampleRecords';
import { addCharm, charmRows } from './charmSteps';
import { expect, openTab, tap, test } from './fixtures';
import { pickSkills, resultCard, runSearch, setWeaponSlots, suggestionCard } from './searchSteps';
import { charmRecord, seedStorage, storedValue } from './storedData';

const HUNTED_CHARM = {
  rarity: 7,
  skills: [level('attack-boost', 3), level('agitator', 1)],
  slots: [2],
  weaponSlots: [],
};

test('from an impossible search to a saved set, and all of it is there after a reload', async ({ page }) => {
  // With the share perk, no ad comes between the steps.
  await seedStorage(page, { entitlement: { perkExpiresAt: Date.now() + 86_400_000 } });
  await page.goto('/');
  await pickSkills(page, { 'Attack Boost': 3 });
  await setWeaponSlots(page, []);
  await runSearch(page);
  await expect(suggestionCard(page, 1)).toContainText('Attack Boost 3');
  await suggestionCard(page, 1).getByText('Add to Wishlist').click();
  await tap(page, 'Back');
  await openTab(page, 'Wishlist');
  await expect(page.getByText('Hunting', { exact: true })).toBeVisible();
  await expect(page.getByText('For Attack Boost 3')).toBeVisible();

  await addCharm(page, HUNTED_CHARM);
  await expect(page.getByText('You obtained a wishlist charm!')).toBeVisible();
  await openTab(page, 'Search');
  await runSearch(page);
  await expect(resultCard(page, 1)).toContainText('Secret Charm');
  await page.getByRole('button', { name: 'Save set 1', exact: true }).dblclick();
  await expect(page.getByText('Saved to My Sets')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Attack Boost', { exact: true })).toBeVisible();
  await openTab(page, 'Charms');
  await expect(charmRows(page)).toHaveText([/Attack Boost 3.*Agitator 1/]);
  await openTab(page, 'Wishlist');
  await expect(page.getByText('Obtained', { exact: true })).toBeVisible();
  await openTab(page, 'My Sets');
  await page.getByRole('button', { name: /Attack Boost 3.*Defense/ }).click();
  await expect(page.getByRole('heading', { name: 'Attack Boost 3' })).toBeVisible();
  expect(await storedValue(page, 'savedSets')).toMatchObject([{ charm: HUNTED_CHARM }]);
});

test('removed ids in charms and in the last search do not break a search', async ({ page }) => {
  const skills = [level('attack-boost', 1), level('skill-of-old', 2)];
  await seedStorage(page, {
    charms: [
      charmRecord({ ...ATTACK_CHARM, skills }, 1),
      charmRecord({ ...ATTACK_CHARM, forgedId: 'charm-of-old', slots: [] }, 2),
    ],
    query: { skills, weaponSlots: [], excludedPieceIds: ['helm-of-old'] },
  });
  await page.goto('/');
  await runSearch(page);
  await expect(resultCard(page, 1)).toContainText('Attack Boost 1');
});
