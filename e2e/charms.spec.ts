import { nextSkills } from '@/core/charms/rolls';
import { skillName } from '@/core/game/skills';
import { wilds } from '@/core/game/wilds';
import { ATTACK_CHARM, level } from '@/testing/sampleRecords';
import { charmRows, choose, fillCharm, levelsOf, openNewCharm, pickSkill, skillField } from './charmSteps';
import { expect, expectAccessible, openTab, tap, test } from './fixtures';
import { charmRecord, makeCharms, seedStorage, storedValue } from './storedData';

const GOLDEN_CHARM = {
  rarity: 8,
  skills: [level('attack-boost', 3), level('earplugs', 2)],
  slots: [1],
  weaponSlots: [1],
};
const TWO_CHARMS = [charmRecord(ATTACK_CHARM, 1), charmRecord(GOLDEN_CHARM, 2)];

const saveButton = (page) => page.getByRole('button', { name: 'Save', exact: true });

async function openCharms(page, charms = TWO_CHARMS) {
  await seedStorage(page, { charms });
  await page.goto('/');
  await openTab(page, 'Charms');
}

test('acceptance 1: a fresh install has no charms', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Charms');
  await expect(page.getByText('No charms yet — scan or add one.')).toBeVisible();
  await expect(charmRows(page)).toHaveCount(0);
});

test('acceptance 2: skill 2 lists only what can follow, and the saved charm is listed', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 4000 });
  await page.goto('/');
  await openNewCharm(page);
  await choose(page, 'Rarity 5');
  await pickSkill(page, 1, 'Attack Boost');

  await skillField(page, 2).click();
  const allowed = nextSkills(wilds, 5, [level('attack-boost', 1)]).map(({ skillId }) =>
    skillName(wilds, skillId),
  );
  const listed = async () =>
    (await page.getByRole('button', { name: /, Lv / }).allInnerTexts()).map((text) => text.split('\n')[0]);
  await expect.poll(listed).toEqual([...new Set(allowed)].sort());
  expect(await listed()).not.toContain('Critical Eye');
  await expectAccessible(page);
  await tap(page, 'Back');

  await fillCharm(page, ATTACK_CHARM);
  await expectAccessible(page);
  await saveButton(page).dblclick();
  await openTab(page, 'Charms');
  await expect(charmRows(page)).toHaveText([/Attack Boost 1 · Fire Resistance 2 · Poison Resistance 2/]);
  expect(await storedValue(page, 'charms')).toMatchObject([{ ...ATTACK_CHARM, source: 'manual' }]);
});

test('acceptance 3: a level above the table cannot be picked, and Save stays disabled', async ({ page }) => {
  await page.goto('/');
  await openNewCharm(page);
  await choose(page, 'Rarity 6');
  await pickSkill(page, 1, 'Attack Boost');
  await expect(levelsOf(page, 1).getByRole('radio')).toHaveText(['Lv 1', 'Lv 2']);
  await expect(page.getByText('Pick the level of skill 1 to go on.')).toBeVisible();
  await expect(saveButton(page)).toBeDisabled();
});

test('editing an earlier pick keeps the later ones, and Back asks before losing them', async ({ page }) => {
  await openCharms(page);
  await charmRows(page).first().click();
  await choose(page, 'Rarity 6');
  await choose(levelsOf(page, 1), 'Lv 2');

  await tap(page, 'Back');
  await expectAccessible(page);
  await tap(page, 'Keep editing');
  await expect(skillField(page, 1)).toContainText('Attack Boost');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(charmRows(page).first()).toContainText('Rarity 5');

  await charmRows(page).first().click();
  await pickSkill(page, 1, 'Critical Eye');
  await saveButton(page).click();
  await expect(charmRows(page)).toHaveText([
    /^Critical Eye 1 · Fire Resistance 2 · Poison Resistance 2/,
    /^Attack Boost 3/,
  ]);
});

test('a forged charm is picked by name', async ({ page }) => {
  await page.goto('/');
  await openNewCharm(page);
  await choose(page, 'Forged');
  await page.getByRole('button', { name: 'Forged charm:' }).click();
  await page.getByPlaceholder('Search forged charms').fill('  BLEED charm');
  await page.getByRole('button', { name: 'Bleed Charm III,' }).click();
  await saveButton(page).click();
  await expect(charmRows(page)).toHaveText([/Bleeding Resistance 3.*Bleed Charm III/]);
});

test('the list is narrowed by text, rarity and slots', async ({ page }) => {
  await openCharms(page);
  await page.getByPlaceholder('Search charms').fill('ATTACK lv3');
  await expect(charmRows(page)).toHaveText([/^Attack Boost 3/]);
  await tap(page, 'Show all');

  await tap(page, 'Filter');
  await choose(page, 'armor 1-1');
  await expect(charmRows(page)).toHaveText([/^Attack Boost 1/]);
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Rarity 8' }).click();
  await expect(page.getByText('No charm matches')).toBeVisible();
  await tap(page, 'Show all');
  await expect(charmRows(page)).toHaveCount(2);
});

async function dragLeft(page, row, distance) {
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + width - 10 - distance, y + 10, { steps: 10 });
  await page.mouse.up();
}

test('a swipe deletes a charm, a short one does nothing, and Undo puts it back in its place', async ({
  page,
}) => {
  await openCharms(page);
  await dragLeft(page, charmRows(page).last(), 60);
  await dragLeft(page, charmRows(page).first(), 220);
  await expect(charmRows(page)).toHaveText([/^Attack Boost 3/]);
  await tap(page, 'Undo');
  await expect(charmRows(page)).toHaveText([/^Attack Boost 1/, /^Attack Boost 3/]);
  expect(await storedValue(page, 'charms')).toEqual(TWO_CHARMS);
  await charmRows(page).last().click();
  await expect(page.getByRole('heading', { name: 'Edit charm' })).toBeVisible();
});

test('a finger scrolls the list up and down, and deletes only sideways', async ({ page, context }) => {
  await openCharms(page, makeCharms(30));
  const input = await context.newCDPSession(page);
  async function slideFinger(across, down) {
    const touch = (type, touchPoints) => input.send('Input.dispatchTouchEvent', { type, touchPoints });
    const { x, y } = await charmRows(page).nth(3).boundingBox();
    const at = (share) => [{ x: x + 250 + across * share, y: y + 10 + down * share }];
    await touch('touchStart', at(0));
    for (let step = 1; step <= 20; step++) await touch('touchMove', at(step / 20));
    await touch('touchEnd', []);
  }
  const swiped = await charmRows(page).nth(3).getAttribute('aria-label');
  await slideFinger(-220, 5);
  await expect(page.getByText('29 charms')).toBeVisible();
  await expect(charmRows(page).nth(3)).not.toHaveAttribute('aria-label', swiped);
  await slideFinger(-20, -300);
  await expect(page.getByText('29 charms')).not.toBeInViewport();
  expect(await storedValue(page, 'charms')).toHaveLength(29);
});

test('a double tap on the bin deletes one charm', async ({ page }) => {
  await openCharms(page, [charmRecord(ATTACK_CHARM, 1), charmRecord(ATTACK_CHARM, 2)]);
  await page
    .getByRole('button', { name: /^Delete / })
    .first()
    .dblclick();
  await expect(page.getByText('Charm deleted.')).toBeVisible();
  await expect(charmRows(page)).toHaveCount(1);
});

test('a charm with a removed skill reads "unknown item", and the editor keeps the rest of it', async ({
  page,
}) => {
  const skills = [level('attack-boost', 1), level('skill-of-old', 2), level('poison-resistance', 2)];
  await openCharms(page, [charmRecord({ ...ATTACK_CHARM, skills })]);
  await expect(charmRows(page)).toContainText('unknown item 2');
  await charmRows(page).click();
  await expect(page.getByText('The game has no such skill as skill 2. Pick it again.')).toBeVisible();
  await expect(skillField(page, 3)).toContainText('Poison Resistance');
  await expect(saveButton(page)).toBeDisabled();
});
