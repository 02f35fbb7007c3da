import { expect, expectAccessible, openTab, test } from './fixtures';

test('each of the four tabs opens, and is accessible when empty', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Charms', 'My Sets', 'Wishlist', 'Search']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expectAccessible(page);
  }
});
