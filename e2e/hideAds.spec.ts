import { banner, LAUNCH, launch, MINUTE, openHideAds, returnToForeground, WEEK } from './adSteps';
import { expect, expectAccessible, openTab, tap, test } from './fixtures';
import { pickSkills, runSearch } from './searchSteps';
import { makeSavedSets, seedStorage, storedValue } from './storedData';

test.use({ timezoneId: 'UTC' });

const BUY = 'Buy Pro for $4.99';
const PRO = 'Pro: ads hidden for good';
const FREE = 'Free with ads';
const UNAVAILABLE = 'Store unavailable, try again online';

const see = (page, text) => expect(page.getByText(text, { exact: true })).toBeVisible();
const hideAdsTitle = (page) => page.getByRole('heading', { name: 'Hide Ads' });
const expectSavedCount = (page, count) =>
  expect.poll(async () => (await storedValue(page, 'savedSets')).length).toBe(count);
const setStore = (page, scenario) =>
  page.evaluate((to) => history.replaceState(null, '', `?store=${to}`), scenario);

/** Stands in for the browser's share sheet, which ends with the named error, or else completes. */
const setShareSheet = (page, errorName = null) =>
  page.evaluate((name) => {
    navigator.share = async (post) => {
      window.lastPost = post;
      if (name) throw new DOMException('Not shared', name);
    };
  }, errorName);

async function saveFirstResult(page) {
  await pickSkills(page, { 'Weakness Exploit': 1 });
  await runSearch(page);
  await tap(page, 'Save set 1');
}

test('acceptance 7: Save at the limit opens Hide Ads, and buying Pro saves that set', async ({ page }) => {
  await seedStorage(page, { savedSets: makeSavedSets(10) });
  await launch(page);
  await openTab(page, 'My Sets');
  await see(page, '10 / 10');
  await openTab(page, 'Search');
  await saveFirstResult(page);
  await expect(hideAdsTitle(page)).toBeVisible();
  await expectAccessible(page);
  await expectSavedCount(page, 10);
  await tap(page, BUY);
  await expectSavedCount(page, 11);
});

test('acceptance 8: a cancelled share changes nothing, and a completed one gives 7 days', async ({
  page,
}) => {
  await seedStorage(page, { savedSets: makeSavedSets(10) });
  await launch(page);
  await page.clock.setFixedTime(LAUNCH);
  await expect(banner(page)).toBeVisible();
  await openHideAds(page);
  await setShareSheet(page, 'AbortError');
  await tap(page, 'Share');
  expect(await page.evaluate(() => window.lastPost.text)).toMatch(
    /^Game Gear Search finds the best armor set[a-z ,]+\. https:\/\/play\.google\.com\/store\/apps\/details\?id=[\w.]+$/,
  );
  await see(page, FREE);
  expect(await storedValue(page, 'entitlement')).toBeNull();

  await setShareSheet(page);
  await tap(page, 'Share');
  await see(page, 'Ads hidden until 12 May, 18:40');
  await expectAccessible(page);
  expect((await storedValue(page, 'entitlement')).perkExpiresAt).toBe(LAUNCH + WEEK);
  await tap(page, 'Back');
  await expect(banner(page)).toHaveCount(0);
  await saveFirstResult(page);
  await expectSavedCount(page, 11);

  await page.reload();
  await openHideAds(page);
  await setShareSheet(page);
  await tap(page, 'Share');
  await see(page, 'Ads hidden until 19 May, 18:40');
});

test('a browser that cannot share says so, and so does a share that fails', async ({ page }) => {
  await launch(page);
  await openHideAds(page);
  await page.evaluate(() => (navigator.share = undefined));
  await tap(page, 'Share');
  await expect(page.getByText('This browser cannot share')).toBeVisible();
  await setShareSheet(page, 'NotAllowedError');
  await tap(page, 'Share');
  await see(page, 'Sharing did not work. Try again.');
  await see(page, FREE);
});

test('a perk that ends with 12 sets saved brings back ads and the limit, and keeps the sets', async ({
  page,
}) => {
  await seedStorage(page, {
    savedSets: makeSavedSets(12),
    entitlement: { perkExpiresAt: LAUNCH + 60 * MINUTE },
  });
  await launch(page);
  await openTab(page, 'My Sets');
  await page.clock.pauseAt(LAUNCH + 60 * MINUTE - 1000);
  await expect(page.getByText('12 / 10')).toHaveCount(0);
  await expect(banner(page)).toHaveCount(0);
  await page.clock.runFor(1100);
  await see(page, '12 / 10');
  await expect(banner(page)).toBeVisible();
  await page.clock.resume();
  await page.getByText('Set 12', { exact: true }).scrollIntoViewIfNeeded();
  await openTab(page, 'Search');
  await saveFirstResult(page);
  await expect(hideAdsTitle(page)).toBeVisible();
  await expectSavedCount(page, 12);
});

test('a perk that ended in the background is gone on return', async ({ page }) => {
  await seedStorage(page, { entitlement: { perkExpiresAt: LAUNCH + WEEK } });
  await launch(page);
  await openHideAds(page);
  await see(page, 'Ads hidden until 12 May, 18:40');
  await page.clock.setSystemTime(LAUNCH + WEEK);
  await returnToForeground(page);
  await see(page, FREE);
});

test('a purchase gives Pro, which outlasts a restart and a store out of reach', async ({ page }) => {
  await launch(page);
  await openHideAds(page);
  await see(page, 'Test store: no money is charged.');
  await expectAccessible(page);
  await tap(page, BUY);
  await see(page, PRO);
  await expectAccessible(page);
  await page.goto('/?store=offline');
  await openHideAds(page);
  await tap(page, 'Restore');
  await see(page, UNAVAILABLE);
  await see(page, PRO);
  await tap(page, 'Back');
  await expect(banner(page)).toHaveCount(0);
});

test('a cancelled purchase changes nothing, and can be tried again', async ({ page }) => {
  await launch(page, '/?store=cancel');
  await openHideAds(page);
  await tap(page, BUY);
  await see(page, FREE);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await setStore(page, 'open');
  await tap(page, BUY);
  await see(page, PRO);
});

for (const button of ['Buy Pro', 'Restore']) {
  test(`offline, ${button} says that the store is unavailable`, async ({ page, context }) => {
    await launch(page);
    await context.setOffline(true);
    await openHideAds(page);
    await tap(page, button);
    await see(page, UNAVAILABLE);
    await expectAccessible(page);
    await context.setOffline(false);
    await tap(page, 'Restore');
    await see(page, 'No Pro purchase was found for this store account.');
    await see(page, BUY);
  });
}

test('a pending purchase gives Pro once the store confirms it', async ({ page }) => {
  await launch(page, '/?store=pending');
  await openHideAds(page);
  await tap(page, BUY);
  await expect(page.getByText('Your purchase is pending')).toBeVisible();
  await see(page, FREE);
  await setStore(page, 'owned');
  await returnToForeground(page);
  await see(page, PRO);
  await expect(page.getByText('Your purchase is pending')).toHaveCount(0);
});

test('Restore finds Pro that is already owned', async ({ page }) => {
  await launch(page);
  await openHideAds(page);
  await setStore(page, 'owned');
  await tap(page, 'Restore');
  await see(page, PRO);
});

test('Pro bought while the app was closed is there at launch, and a refund ends it', async ({ page }) => {
  await launch(page, '/?store=owned');
  await openHideAds(page);
  await see(page, PRO);
  await setStore(page, 'refunded');
  await returnToForeground(page);
  await see(page, FREE);
});
