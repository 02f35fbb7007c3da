import { skillName } from '@/core/game/skills';
import { wilds } from '@/core/game/wilds';
import { ATTACK_CHARM, level } from '@/testing/sampleRecords';
import { charmRows, pickSkill } from './charmSteps';
import { expect, expectAccessible, openTab, tap, test } from './fixtures';
import { charmRecord, makeSavedSets, seedStorage, storedValue } from './storedData';

const [FIRST, SECOND] = makeSavedSets(2);
const CHARM = charmRecord(ATTACK_CHARM);
const WITH_CHARM = { ...FIRST, charm: { id: CHARM.id, ...ATTACK_CHARM } };

const setRow = (page, name) => page.getByRole('button', { name });

async function openMySets(page, savedSets) {
  await seedStorage(page, { savedSets, charms: [CHARM] });
  await page.goto('/');
  await openTab(page, 'My Sets');
}

test('a set is listed, opened and renamed within 1 to 40 characters', async ({ page }) => {
  await openMySets(page, [WITH_CHARM]);
  await expect(page.getByText('1 / 10')).toBeVisible();
  await expect(setRow(page, 'Set 1')).toContainText(skillName(wilds, FIRST.query.skills[0].skillId));
  await expect(setRow(page, 'Set 1')).toContainText('May 2026');
  await expectAccessible(page);
  await setRow(page, 'Set 1').click();
  await expect(page.getByText(wilds.armorById.get(FIRST.pieceIds[0]).name)).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Rename');
  const field = page.getByRole('textbox', { name: 'Set name' });
  for (const [typed, problem] of [
    ['   ', 'Give the set a name.'],
    ['x'.repeat(42), 'A name has at most 40 characters. Remove 2.'],
  ]) {
    await field.fill(typed);
    await expect(page.getByText(problem)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Save name' })).toBeDisabled();
  }
  await expectAccessible(page);
  await field.fill('  Gore   "α" 🐉 ');
  await field.press('Enter');
  await expect(page.getByRole('heading', { name: 'Gore "α" 🐉' })).toBeVisible();
  await page.reload();
  await openTab(page, 'My Sets');
  await expect(setRow(page, 'Gore "α" 🐉')).toBeVisible();
});

test('deleting a set asks first', async ({ page }) => {
  await openMySets(page, [FIRST, SECOND]);
  await setRow(page, 'Set 1').click();
  await tap(page, 'Delete');
  await tap(page, 'Cancel');
  await tap(page, 'Delete');
  await tap(page, 'Delete set');
  await expect(page.getByText('1 / 10')).toBeVisible();
  expect(await storedValue(page, 'savedSets')).toEqual([SECOND]);
});

test('a set keeps its charm when that is edited or deleted, and says so', async ({ page }) => {
  await openMySets(page, [WITH_CHARM]);
  await expect(setRow(page, 'Set 1')).not.toContainText('charm');

  await openTab(page, 'Charms');
  await charmRows(page).click();
  await pickSkill(page, 1, 'Critical Eye');
  await tap(page, 'Save');
  await openTab(page, 'My Sets');
  await expect(setRow(page, 'Set 1')).toContainText('charm edited since saving');

  await openTab(page, 'Charms');
  await page.getByRole('button', { name: /^Delete / }).click();
  await openTab(page, 'My Sets');
  await expect(setRow(page, 'Set 1')).toContainText('charm no longer registered');
  await setRow(page, 'Set 1').click();
  await expect(page.getByText(/Attack Boost 1.*Fire Resistance 2/)).toBeVisible();
});

test('a set with removed ids opens, with "unknown item" in their places', async ({ page }) => {
  const old = {
    ...FIRST,
    pieceIds: ['helm-of-old', ...FIRST.pieceIds.slice(1)],
    decorationIds: ['jewel-of-old'],
    query: { ...FIRST.query, skills: [level('skill-of-old', 2)] },
  };
  await openMySets(page, [old]);
  await setRow(page, 'unknown item 2').click();
  await expect(page.getByText('unknown item', { exact: true })).toBeVisible();
  await expect(page.getByText(wilds.armorById.get(FIRST.pieceIds[1]).name)).toBeVisible();
});
