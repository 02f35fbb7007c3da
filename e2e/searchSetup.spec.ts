import { expect, expectAccessible, tap, test } from './fixtures';
import { choose, openWeaponSetup, pickSkills, resultCard, runSearch } from './searchSteps';

const skillField = (page) => page.getByRole('searchbox', { name: 'Search skills' });

test.beforeEach(({ page }) => page.goto('/'));

test('the picker finds skills however they are typed, and bonuses by their effect', async ({ page }) => {
  await tap(page, 'Add skill');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Group' }).click();
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Alluring Pelt');
  await skillField(page).fill(' MASTERS  touch');
  await expect(page.getByRole('checkbox')).toHaveText([/Master's Touch/]);
  await skillField(page).fill('black eclipse');
  await expect(page.getByRole('checkbox')).toHaveText([/Gore Magala's Tyranny/]);
  await skillField(page).fill('zzz');
  await expect(page.getByText('No skill matches')).toBeVisible();
  await expectAccessible(page);
});

test('a level runs from 1 to the maximum, and picks outlast a change of the search text', async ({
  page,
}) => {
  await tap(page, 'Add skill');
  await page.getByRole('checkbox', { name: 'Attack Boost' }).click();
  await expect(page.getByRole('button', { name: 'Raise Attack Boost' })).toBeDisabled();
  await tap(page, 'Lower Attack Boost');
  await skillField(page).fill('critical eye');
  await tap(page, 'Raise Critical Eye');
  await tap(page, 'Confirm');
  await expect(page.getByText(/^\d\/\d$/)).toHaveText(['4/5', '1/5']);
  await expect(page.getByRole('button', { name: 'Lower Critical Eye' })).toBeDisabled();

  await page.getByRole('button', { name: 'Remove Attack Boost' }).dblclick();
  await expect(page.getByText(/^\d\/\d$/)).toHaveText(['1/5']);
  await tap(page, 'Undo');
  await tap(page, 'Clear skills');
  await expect(page.getByText('Pick at least one skill')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByText(/^\d\/\d$/)).toHaveCount(2);
});

test('Back asks before it drops picks, and only then', async ({ page }) => {
  await tap(page, 'Add skill');
  await tap(page, 'Back');
  await tap(page, 'Add skill');
  await tap(page, 'Raise Attack Boost');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(page.getByRole('checkbox', { name: 'Attack Boost' })).toBeChecked();
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(page.getByText('Pick at least one skill')).toBeVisible();
});

test('a Gogma weapon works with no bonus or one, and other bases offer none', async ({ page }) => {
  await pickSkills(page, { "Gore Magala's Tyranny": 2, "Leviathan's Fury": 1 });
  await openWeaponSetup(page);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Custom Weapon' }).click();
  await choose(page, 'Weapon type', 'Great Sword');
  const weapon = page.getByRole('group', { name: 'Your weapon' });
  await expect(weapon).toContainText('Ostrak Oblivion');
  await expect(weapon.getByRole('img')).toHaveAccessibleName('Slots: weapon 3-3-3');
  await expectAccessible(page);
  await tap(page, 'Done');

  // The two bonuses take six pieces, so the weapon has to be one of them.
  await runSearch(page);
  await tap(page, 'Edit weapon');
  await choose(page, 'Set bonus', "Gore Magala's Tyranny");
  await expect(weapon).toContainText("Gore Magala's Tyranny · 1 piece");
  await tap(page, 'Done');
  await expect(resultCard(page, 1)).toContainText("Gore Magala's Tyranny 2");

  await page.reload();
  await openWeaponSetup(page);
  await choose(page, 'Base', 'Artian, rarity 6');
  await expect(weapon).toContainText('Artian Blade I');
  await expect(weapon).not.toContainText('Tyranny');
  await expect(page.getByRole('button', { name: /bonus:/ })).toHaveCount(0);
});
