import { wilds } from '@/core/game/wilds';
import {
  BLOCKED_QUERY,
  CONFLICT_QUERY,
  NEEDS_FORGED_QUERY,
  NEEDS_ROLL_QUERY,
  NO_ARMOR_QUERY,
} from '@/testing/searchQueries';
import { expect, expectAccessible, openTab, tap, test } from './fixtures';
import { openSearch, pickSkills, resultCard, runSearch, suggestionCard } from './searchSteps';
import { storedValue } from './storedData';

const NO_CHARM_HELPS = 'No obtainable charm completes this build; try lowering a skill level';

const blockers = (page) =>
  page.getByRole('group', { name: 'Skills that block the build' }).getByRole('button');

/** Reads the shipped tables directly, so that it does not trust the code under test. */
const isInRollTables = ({ rarity, skills: [wanted], slots, weaponSlots }) =>
  wilds.charmRolls.some(
    (roll) =>
      roll.rarity === rarity &&
      roll.slotPatterns.some(
        (pattern) => `${pattern.slots}|${pattern.weaponSlots}` === `${slots}|${weaponSlots}`,
      ) &&
      roll.groupIds
        .flatMap((id) => wilds.charmGroupById.get(id).skills)
        .some(({ skillId, level }) => skillId === wanted.skillId && level === wanted.level),
  );

test('acceptance 5: an impossible search lists real charms, and one goes on the Wishlist', async ({
  page,
}) => {
  await page.goto('/');
  await pickSkills(page, { 'Attack Boost': 3 });
  await runSearch(page);
  await expect(page.getByRole('group', { name: /^Charm \d+$/ })).toHaveText([
    /Attack Boost 3 · any · any.*Rarity 7/,
    /Attack Boost 2 · any · any.*Rarity 8/,
  ]);
  await expectAccessible(page);

  await suggestionCard(page, 1).getByRole('button', { name: 'Add to Wishlist' }).dblclick();
  await expect(suggestionCard(page, 1).getByRole('button', { name: 'On Wishlist' })).toBeDisabled();
  await tap(suggestionCard(page, 2), 'Add to Wishlist');
  await expect
    .poll(async () => (await storedValue(page, 'wishlist'))?.map(isInRollTables))
    .toEqual([true, true]);

  await page.reload();
  await openTab(page, 'Wishlist');
  await expect(page.getByText('Attack Boost 3 · any · any')).toBeVisible();
  await expect(page.getByText('Hunting', { exact: true })).toHaveCount(2);
});

test('tapping a suggestion previews the best set that it makes possible', async ({ page }) => {
  await openSearch(page, NEEDS_ROLL_QUERY);
  const card = suggestionCard(page, 2);
  await card.getByText('Attack Boost 2 · any · any').click();
  await expect(card.getByRole('group', { name: 'Charm', exact: true })).toContainText(
    /Attack Boost 2.*Attack Jewel/,
  );
  await expect(card.getByText('Attack Boost 3', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('a forged charm that completes the build is named as one to craft', async ({ page }) => {
  await openSearch(page, NEEDS_FORGED_QUERY);
  await expect(page.getByRole('group', { name: 'Charms to craft' })).toContainText('Exploiter Charm III');
  await expect(page.getByText(NO_CHARM_HELPS)).toHaveCount(0);
  await expectAccessible(page);
});

test('one tap lowers a blocker and searches again, and Undo takes it back', async ({ page }) => {
  await openSearch(page, BLOCKED_QUERY);
  await expect(page.getByText(NO_CHARM_HELPS)).toBeVisible();
  await expect(blockers(page)).toHaveText([/Tyranny 2Lower to 1/, /Fury 1Drop/]);
  await expectAccessible(page);
  await tap(page, "Lower Gore Magala's Tyranny to 1");
  await expect(resultCard(page, 1)).toContainText("Leviathan's Fury 1");
  await tap(page, 'Undo');
  await expect(blockers(page)).toHaveCount(2);
});

test('when no single change is enough, the skills in conflict lead the way out', async ({ page }) => {
  await openSearch(page, CONFLICT_QUERY);
  await expect(page.getByText('Lowering one skill is not enough')).toBeVisible();
  await expect(blockers(page)).toHaveText([/Drop/, /Drop/]);
  await blockers(page).first().dblclick();
  await expect(page.getByText('Any one of these changes')).toBeVisible();
  // Long enough for the next tap not to count as part of the double tap.
  await page.waitForTimeout(400);
  await blockers(page).first().click();
  await expect(resultCard(page, 1)).toBeVisible();
});

test('limits that leave no armor are blamed, not the skills', async ({ page }) => {
  await openSearch(page, NO_ARMOR_QUERY);
  await expect(page.getByText('No armor is left to wear')).toBeVisible();
  await expect(page.getByText(NO_CHARM_HELPS)).toHaveCount(0);
  await expectAccessible(page);
  await tap(page, 'Allow all armor');
  await expect(resultCard(page, 1)).toBeVisible();
});
