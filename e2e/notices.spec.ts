import { EASY_QUERY } from '@/testing/searchQueries';
import { launch } from './adSteps';
import { expect, openTab, tap, test } from './fixtures';
import { runSearch } from './searchSteps';
import { makeSavedSets, seedStorage } from './storedData';

test('a notice goes after five seconds, however many screens it was shown on', async ({ page }) => {
  await seedStorage(page, { query: EASY_QUERY });
  await launch(page);
  await tap(page, 'Clear skills');
  await expect(page.getByText('Skills cleared')).toBeVisible();
  await page.clock.fastForward(2000);
  await openTab(page, 'Charms');
  await page.clock.fastForward(3000);
  await expect(page.getByText('Skills cleared')).toHaveCount(0, { timeout: 1500 });
});

test('a refused save does not show the notice of the save before it', async ({ page }) => {
  await seedStorage(page, { query: EASY_QUERY, savedSets: makeSavedSets(9) });
  await page.goto('/');
  await runSearch(page);
  await tap(page, 'Save set 1');
  await tap(page, 'Save set 2');
  await expect(page.getByRole('heading', { name: 'Hide Ads' })).toBeVisible();
  expect(await page.getByText('Saved to My Sets').count()).toBe(0);
});
