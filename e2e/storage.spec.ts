import { ATTACK_CHARM, ATTACK_SUGGESTION } from '@/testing/sampleRecords';
import { addCharm, charmRows, fillCharm, openNewCharm } from './charmSteps';
import { expect, expectAccessible, openTab, tap, test } from './fixtures';
import {
  makeCharms,
  makeSavedSets,
  seedStorage,
  seedTexts,
  storedText,
  storedValue,
  textFor,
  wishRecord,
} from './storedData';

/** Makes a method of the browser's storage throw for one collection, until the page reloads or it is mended. */
const BREAK = ([method, name]) => {
  const working = Storage.prototype[method];
  window.mendStorage = () => (Storage.prototype[method] = working);
  Storage.prototype[method] = function (key, ...rest) {
    if (key.endsWith(name)) throw new Error('The storage is broken');
    return working.call(this, key, ...rest);
  };
};
const mend = (page) => page.evaluate(() => window.mendStorage());

test('a damaged value is told, left alone, and recovered on request', async ({ page }) => {
  const damaged = textFor('charms', makeCharms(4)).slice(0, -40);
  await seedTexts(page, { charms: damaged });
  await page.goto('/');
  await expect(page.getByText('Could not load your charms. The stored data is damaged.')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Continue without it');
  await openTab(page, 'Charms');
  await expect(page.getByText('No charms yet')).toBeHidden();
  expect(await storedText(page, 'charms')).toBe(damaged);

  await tap(page, 'Recover: charms');
  await expect(charmRows(page)).toHaveCount(3);
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(damaged);
});

test('a value from a newer version is left alone while the rest of the app works', async ({ page }) => {
  const newer = '{"format":2,"data":{"wishes":[]}}';
  await seedTexts(page, { wishlist: newer });
  await page.goto('/');
  await expect(page.getByText('Update the app to open it.')).toBeVisible();
  await tap(page, 'Continue without it');
  await addCharm(page, ATTACK_CHARM);
  await expect(charmRows(page)).toHaveCount(1);
  expect(await storedText(page, 'wishlist')).toBe(newer);
});

test('after a failed read, trying again opens the app with nothing lost', async ({ page }) => {
  await seedStorage(page, { charms: makeCharms(2) });
  await page.addInitScript(BREAK, ['getItem', 'charms']);
  await page.goto('/');
  await tap(page, 'Try again: charms');
  await expect(page.getByText('It failed again.')).toBeVisible();
  await mend(page);
  await tap(page, 'Try again: charms');
  await openTab(page, 'Charms');
  await expect(charmRows(page)).toHaveCount(2);
});

test('a failed write is told, keeps the charm and is tried again', async ({ page }) => {
  await page.goto('/');
  await page.evaluate(BREAK, ['setItem', 'charms']);
  await addCharm(page, ATTACK_CHARM);
  await expect(page.getByText('Could not save your charms. Trying again.')).toBeVisible();
  await expect(page.getByText('not saved yet')).toBeVisible();
  await expect(charmRows(page)).toHaveCount(1);
  await mend(page);
  await expect(page.getByText('not saved yet')).toBeHidden();
  expect(await storedValue(page, 'charms')).toHaveLength(1);
});

test('a reload in the middle of a save keeps the charm and still ticks off the wish', async ({ page }) => {
  await seedStorage(page, { wishlist: [wishRecord(ATTACK_SUGGESTION)] });
  await page.goto('/');
  await openNewCharm(page);
  await fillCharm(page, ATTACK_CHARM);
  await page.evaluate(BREAK, ['setItem', 'wishlist']);
  await tap(page, 'Save');
  await page.reload();
  await openTab(page, 'Charms');
  await expect(charmRows(page)).toHaveCount(1);
  await openTab(page, 'Wishlist');
  await expect(page.getByText('Obtained', { exact: true })).toBeVisible();
});

test('5,000 charms and 1,000 sets open, scroll and take one more charm', async ({ page }) => {
  await seedStorage(page, { charms: makeCharms(5000), savedSets: makeSavedSets(1000) });
  await page.goto('/');
  await addCharm(page, ATTACK_CHARM);
  await expect(page.getByText('5001 charms')).toBeVisible();
  await page.reload();

  await openTab(page, 'Charms');
  await expect(page.getByText('5001 charms')).toBeVisible();
  await charmRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await charmRows(page).count()).toBeLessThan(100);
    await expect(page.getByText('5001 charms')).not.toBeInViewport({ timeout: 500 });
  }).toPass();
  await openTab(page, 'My Sets');
  await expect(page.getByText('1000 / 10')).toBeVisible();
});

test('two windows of the app do not overwrite each other', async ({ page, context }) => {
  await page.goto('/');
  await openTab(page, 'Charms');
  const other = await context.newPage();
  await other.goto('/');
  await addCharm(other, ATTACK_CHARM);
  await page.bringToFront();
  await expect(charmRows(page)).toHaveCount(1);
  await addCharm(page, ATTACK_CHARM);
  await expect(charmRows(other)).toHaveCount(2);
});
