import { EASY_QUERY } from '@/testing/searchQueries';
import { charmRows } from './charmSteps';
import { expect, openTab, tap, test } from './fixtures';
import { openSearch, resultCard } from './searchSteps';
import { makeCharms, seedStorage } from './storedData';

const TIME_TO_FILL_MS = 150;

/** Gives the most rows that were drawn at once. The step is no multiple of a row, so windows end in each part of one. */
async function scrollThrough(page, rows, steps) {
  let most = 0;
  await page.mouse.move(200, 400);
  for (let step = 0; step < steps; step++) {
    await page.mouse.wheel(0, 211);
    await page.waitForTimeout(TIME_TO_FILL_MS);
    most = Math.max(most, await rows.count());
  }
  return most;
}

test('a long list draws only nearby rows, and scrolls on after an edit and a deletion', async ({ page }) => {
  await seedStorage(page, { charms: makeCharms(2000) });
  await page.goto('/');
  await openTab(page, 'Charms');
  await tap(page, 'Add manually');
  await tap(page, 'Back');
  await page
    .getByRole('button', { name: /^Delete / })
    .nth(1)
    .click();

  expect(await scrollThrough(page, charmRows(page), 25)).toBeLessThan(50);
  const scrolled = await charmRows(page)
    .first()
    .evaluate((row) => -row.getBoundingClientRect().top);
  expect(scrolled).toBeGreaterThan(3000);
});

test('results draw only nearby cards after one has grown and shrunk', async ({ page }) => {
  await openSearch(page, EASY_QUERY);
  await tap(page, 'Extra skills of set 1');
  await resultCard(page, 2).scrollIntoViewIfNeeded();
  await tap(page, 'Extra skills of set 1');
  const cards = page.getByRole('button', { name: /^Save set/ });
  expect(await scrollThrough(page, cards, 20)).toBeLessThan(16);
});
