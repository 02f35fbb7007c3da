import { wilds } from '@/core/game/wilds';
import { level } from '@/testing/sampleRecords';
import { EASY_QUERY, ENDGAME_QUERY } from '@/testing/searchQueries';
import { expect, expectAccessible, tap, test } from './fixtures';
import {
  holdNextSearch,
  choose,
  openSearch,
  pickSkills,
  resultCard,
  runSearch,
  setWeaponSlots,
} from './searchSteps';
import { seedStorage, storedValue } from './storedData';

const defenseOf = async (card) => Number(await card.getByTestId('defense').innerText());
const piecesOf = async (card) =>
  (await card.getByTestId('piece').allInnerTexts()).map((name) =>
    wilds.armor.find((piece) => piece.name === name),
  );
const pin = (page, rank) => page.getByRole('checkbox', { name: `Pin set ${rank} to compare` });
const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

test('acceptance 4: every set has Attack Boost 3, in descending order of defense', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Pick at least one skill')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Search', exact: true })).toBeDisabled();
  await pickSkills(page, { 'Attack Boost': 3 });
  await setWeaponSlots(page, [3, 1]);
  await expectAccessible(page);
  await runSearch(page);
  await expectAccessible(page);

  const defenses = [];
  for (let rank = 1; rank <= 50; rank++) {
    const card = resultCard(page, rank);
    await card.scrollIntoViewIfNeeded();
    await expect(card.getByText(/^Attack Boost [345]$/)).toBeVisible();
    defenses.push(await defenseOf(card));
  }
  expect(defenses).toEqual([...defenses].sort((a, b) => b - a));
  await expect(resultCard(page, 51)).toHaveCount(0);
});

test('acceptance 11: Extra skills lists the levels that the open slots allow', async ({ page }) => {
  await openSearch(page, EASY_QUERY);
  await tap(page, 'Extra skills of set 1');
  const extras = resultCard(page, 1).getByRole('group', { name: 'Extra skills' });
  // The armor's slots are all open, and the weapon has only its level 1 slot left.
  await expect(extras.getByText('Constitution 5', { exact: true })).toBeVisible();
  await expect(extras.getByText('Critical Eye 1', { exact: true })).toBeVisible();
  await expect(extras.getByText(/^Attack Boost/)).toHaveCount(0);
  await expectAccessible(page);
});

test('an opened card shows where each decoration goes, and the resistances', async ({ page }) => {
  await openSearch(page, EASY_QUERY);
  const card = resultCard(page, 1);
  const pieces = await piecesOf(card);
  await tap(page, 'Details of set 1');
  await expect(card.getByRole('group', { name: 'Weapon' })).toContainText(/Attack.*\[3\]/);
  await expect(card.getByRole('group', { name: 'Head' })).toContainText(pieces[0].name);
  await expect(card).toContainText(`Fire${total(pieces.map(({ resist }) => resist[0]))}Water`);
  await expectAccessible(page);
});

test('three pinned sets are compared, with the better value marked', async ({ page }) => {
  await openSearch(page, ENDGAME_QUERY);
  await pin(page, 1).click();
  await expect(page.getByRole('button', { name: 'Pin one more' })).toBeDisabled();
  const best = await defenseOf(resultCard(page, 1));
  await pin(page, 2).click();
  let lower = 3;
  for (; (await defenseOf(resultCard(page, lower))) === best; lower++) {
    await resultCard(page, lower).scrollIntoViewIfNeeded();
  }
  await pin(page, lower).click();
  await pin(page, lower + 1).click();
  await expect(page.getByText('Up to 3 sets can be compared')).toBeVisible();
  await expect(pin(page, lower + 1)).not.toBeChecked();

  await tap(page, 'Compare');
  const defenses = page.getByRole('group', { name: 'Defense' }).getByRole('group');
  await expect(defenses).toHaveCount(3);
  await expect(defenses.first()).toHaveAccessibleName(`Set 1: ${best}, better`);
  await expect(defenses.last()).toHaveAccessibleName(new RegExp(`^Set ${lower}: \\d+$`));
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  await expectAccessible(page);

  await tap(page, 'Save set 2');
  await expect(page.getByRole('button', { name: 'Saved set 2' })).toBeDisabled();
  await tap(page, 'Back');
  await tap(page, 'Unpin set 2');
  await expect(page.getByRole('button', { name: /^Unpin/ })).toHaveCount(2);
});

test('the Transcended switch and the highest rarity shape the results', async ({ page }) => {
  await seedStorage(page, { query: EASY_QUERY });
  await page.goto('/');
  await page.getByRole('switch', { name: 'Transcended' }).click();
  await choose(page, 'Highest rarity', 'Up to 4');
  await runSearch(page);
  const pieces = await piecesOf(resultCard(page, 1));
  expect(Math.max(...pieces.map(({ rarity }) => rarity))).toBeLessThanOrEqual(4);
  const capped = await defenseOf(resultCard(page, 1));
  expect(capped).toBe(total(pieces.map(({ transcended }) => transcended.defense)));

  await tap(page, 'Allow armor above rarity 4 again');
  await expect.poll(() => defenseOf(resultCard(page, 1))).toBeGreaterThan(capped);
});

test('an excluded piece leaves the results, is listed, and can be allowed again', async ({ page }) => {
  await openSearch(page, EASY_QUERY);
  const head = resultCard(page, 1).getByTestId('piece').first();
  const name = await head.innerText();
  const exclude = async () => {
    await tap(page, 'Details of set 1');
    await tap(page, `Exclude ${name}`);
    await expect(head).not.toHaveText(name);
  };
  await exclude();
  await expectAccessible(page);
  await tap(page, 'Undo');
  await expect(head).toHaveText(name);

  await exclude();
  await expect.poll(async () => (await storedValue(page, 'query')).excludedPieceIds).toHaveLength(1);
  await page.reload();
  await tap(page, `Allow ${name} again`);
  await runSearch(page);
  await expect(head).toHaveText(name);
});

test('ids that a game update removed read "unknown item", and the search runs without them', async ({
  page,
}) => {
  const skills = [level('gone', 2), ...EASY_QUERY.skills];
  await openSearch(page, { ...EASY_QUERY, skills, excludedPieceIds: ['gone'] });
  await expect(resultCard(page, 1)).toContainText('Attack Boost 3');
  await page.reload();
  await expect(page.getByText('unknown item')).toHaveCount(2);
  await tap(page, 'Allow unknown item again');
  await tap(page, 'Remove unknown item');
  await expect.poll(() => storedValue(page, 'query')).toEqual(EASY_QUERY);
});

test('a long search shows its progress, and Cancel returns to the query', async ({ page }) => {
  await seedStorage(page, { query: ENDGAME_QUERY });
  await page.goto('/');
  await expect(page.getByText('Counterstrike')).toBeVisible();
  await holdNextSearch(page);
  await tap(page, 'Search');
  await expect(page.getByText('Searching for sets…')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Progress' })).toBeVisible();
  await tap(page, 'Cancel');
  await expect(page.getByRole('button', { name: 'Add skill' })).toBeVisible();
});
