import { spokenCharm } from '@/components/charms/spokenCharm';
import { wilds } from '@/core/game/wilds';
import { ATTACK_SUGGESTION, level } from '@/testing/sampleRecords';
import { ATTACK_CHARM } from '@/testing/scanCharms';
import { EASY_QUERY, ENDGAME_QUERY } from '@/testing/searchQueries';
import { LAUNCH, launch, WEEK } from './adSteps';
import { charmRows, fillCharm } from './charmSteps';
import { button, expect, openTab, tap } from './fixtures';
import { scanOne, test } from './scanSteps';
import { holdNextSearch, resultCard, runSearch } from './searchSteps';
import { charmRecord, makeCharms, makeSavedSets, seedStorage, storedValue, wishRecord } from './storedData';

const PRO = { proOwned: true };
const THIRTY_SKILLS = wilds.skills.filter(({ category }) => category === 'armor').slice(0, 30);

const queryFor = (skills) => ({ ...EASY_QUERY, weaponSlots: [3, 3, 3], transcended: true, skills });
const expectScreen = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true }).first()).toBeVisible();
const expectStoredCount = (page, name, count) =>
  expect.poll(async () => (await storedValue(page, name))?.length).toBe(count);

/** Both taps arrive before the screen redraws, as they do on a busy phone. */
async function tapTwice(page, name) {
  await expect(button(page, name)).toBeEnabled();
  await button(page, name).evaluate((control) => {
    control.click();
    control.click();
  });
}

test.describe('with 5,000 charms and 1,000 sets', () => {
  const query = queryFor(THIRTY_SKILLS.map(({ id }) => level(id, 1)));
  let charms, savedSets;

  test.beforeAll(() => {
    charms = makeCharms(5000);
    savedSets = makeSavedSets(1000).map((set) => ({ ...set, query }));
  });

  test('a set for 30 skills is found and saved, and a reload at that moment loses nothing', async ({
    page,
  }) => {
    await seedStorage(page, { charms, savedSets, query, entitlement: PRO });
    await page.goto('/');
    await runSearch(page);
    for (const { name } of THIRTY_SKILLS) await expect(resultCard(page, 1)).toContainText(name);
    await tap(page, 'Extra skills of set 1');
    const reloaded = page.waitForEvent('load');
    await button(page, 'Save set 1').evaluate((control) => {
      control.click();
      location.reload();
    });
    await reloaded;

    await runSearch(page);
    await expect(button(page, 'Saved set 1')).toBeVisible();
    const [saved, ...others] = await storedValue(page, 'savedSets');
    expect(saved.query).toEqual(query);
    expect(others).toEqual(savedSets);
    expect(await storedValue(page, 'charms')).toEqual(charms);
  });

  test('30 skills that cannot fit get an answer, also after a reload in mid-search', async ({ page }) => {
    const tooMuch = queryFor(THIRTY_SKILLS.map(({ id, maxLevel }) => level(id, maxLevel)));
    await seedStorage(page, { charms, savedSets, query: tooMuch });
    await page.goto('/');
    await button(page, 'Search').waitFor();
    await holdNextSearch(page);
    await tap(page, 'Search');
    await expect(page.getByRole('progressbar', { name: 'Progress' })).toBeVisible();

    await page.reload();
    await runSearch(page);
    await expect(page.getByText('No obtainable charm completes this build')).toBeVisible();
    expect(await storedValue(page, 'query')).toEqual(tooMuch);
    await expectStoredCount(page, 'charms', 5000);
    await expectStoredCount(page, 'savedSets', 1000);
  });
});

test.describe('two taps act once', () => {
  test('on the way to a saved set', async ({ page }) => {
    await seedStorage(page, { query: ENDGAME_QUERY });
    await page.goto('/');
    await tapTwice(page, 'Add skill');
    await tapTwice(page, 'Confirm');
    await tapTwice(page, /^Weapon: /);
    await tapTwice(page, 'Done');
    await tapTwice(page, 'Search');
    await tapTwice(page, 'Save set 1');
    for (const rank of [1, 2]) await page.getByRole('checkbox', { name: `Pin set ${rank} to` }).click();
    await tapTwice(page, 'Compare');
    await tapTwice(page, 'Back');
    await expectScreen(page, 'Results');
    await tapTwice(page, 'Back');
    await expectScreen(page, 'Search');
    await expectStoredCount(page, 'savedSets', 1);
  });

  test('on a saved set, a charm and a wish', async ({ page }) => {
    const savedSets = makeSavedSets(2);
    await seedStorage(page, { savedSets, wishlist: [wishRecord(ATTACK_SUGGESTION)] });
    await page.goto('/');
    await openTab(page, 'My Sets');
    await tapTwice(page, /^Set 1/);
    await tapTwice(page, 'Rename');
    await tapTwice(page, 'Save name');
    await tapTwice(page, 'Delete');
    await tapTwice(page, 'Delete set');
    await expect.poll(() => storedValue(page, 'savedSets')).toEqual(savedSets.slice(1));

    await openTab(page, 'Charms');
    await tapTwice(page, 'Add manually');
    await fillCharm(page, ATTACK_CHARM);
    await tapTwice(page, 'Save');
    await expect(charmRows(page)).toHaveCount(1);
    await tapTwice(page, /^Edit /);
    await tapTwice(page, 'Back');

    await openTab(page, 'Wishlist');
    await tapTwice(page, /^Delete /);
    await expectStoredCount(page, 'wishlist', 0);
    await tapTwice(page, 'Undo');
    await expectStoredCount(page, 'wishlist', 1);
  });

  test('on Share, Restore and Buy', async ({ page }) => {
    await seedStorage(page, { query: EASY_QUERY, savedSets: makeSavedSets(10) });
    await launch(page);
    await page.clock.setFixedTime(LAUNCH);
    await page.evaluate(() => void (navigator.share = async () => undefined));
    await runSearch(page);
    await tapTwice(page, 'Save set 1');
    await tapTwice(page, 'Share');
    await expectStoredCount(page, 'savedSets', 11);
    await tapTwice(page, /^Restore/);
    await expect(page.getByText('No Pro purchase was found')).toBeVisible();
    await tapTwice(page, /^Buy Pro/);
    await expect
      .poll(() => storedValue(page, 'entitlement'))
      .toMatchObject({ proOwned: true, perkExpiresAt: LAUNCH + WEEK });
    await tapTwice(page, 'Back');
    await expectScreen(page, 'Results');
    await expectStoredCount(page, 'savedSets', 11);
  });

  test('on Register and Add again', async ({ page, film }) => {
    await film(ATTACK_CHARM);
    await seedStorage(page, { charms: [charmRecord(ATTACK_CHARM)] });
    await page.goto('/');
    await scanOne(page, spokenCharm(ATTACK_CHARM));
    await tapTwice(page, 'Register selected (1)');
    await tapTwice(page, 'Add again');
    await expectScreen(page, 'Charms');
    await expectStoredCount(page, 'charms', 2);
  });
});

test('the second half of a double tap does not reach the next screen or dialog', async ({ page }) => {
  await seedStorage(page, { query: EASY_QUERY, savedSets: makeSavedSets(2) });
  await launch(page);

  async function doubleTap(name) {
    await button(page, name).tap({ trial: true });
    const { x, y, width, height } = await button(page, name).boundingBox();
    const spot = [x + width / 2, y + height / 2];
    // The screen redraws between the taps, but no time passes, however busy the machine is.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await page.touchscreen.tap(...spot);
    await page.touchscreen.tap(...spot);
    await page.clock.resume();
  }

  await doubleTap('AD: hide ads');
  await expectScreen(page, 'Hide Ads');
  await doubleTap('Back');
  await doubleTap('Add skill');
  await expectScreen(page, 'Skills · 1 picked');
  await doubleTap('Confirm');
  await runSearch(page);
  for (const rank of [1, 2]) await page.getByRole('checkbox', { name: `Pin set ${rank} to` }).click();
  await doubleTap('Compare');
  await doubleTap('Back');
  await doubleTap('Back');

  await openTab(page, 'My Sets');
  await expect(page.getByText('2 / 10')).toBeVisible();
  await doubleTap(/^Set 1/);
  await doubleTap('Delete');
  await doubleTap('Delete set');
  await expectScreen(page, 'My Sets');
  await expectStoredCount(page, 'savedSets', 1);
});
