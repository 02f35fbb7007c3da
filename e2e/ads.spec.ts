import { banner, interstitial, launch, MINUTE } from './adSteps';
import { expect, expectAccessible, openTab, tap, test } from './fixtures';
import { pickSkills, runSearch } from './searchSteps';
import { seedStorage, storedValue } from './storedData';

const tip = (page) => page.getByRole('button', { name: 'Tired of ads? Tap AD to hide them' });

async function launchWithSkill(page, address = '/') {
  await launch(page, address);
  await pickSkills(page, { 'Weakness Exploit': 1 });
}

/** Leaving finished results is a natural break. */
async function finishSearchAfter(page, minutes) {
  await page.clock.fastForward(minutes * MINUTE);
  await runSearch(page);
  await expect(interstitial(page)).toHaveCount(0);
  await tap(page, 'Back');
  await page.clock.runFor(1000);
}

const pauseClock = async (page) => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);

test('the banner has a row of its own on each tab, and opens Hide Ads', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await launch(page);
  for (const name of ['Charms', 'My Sets', 'Wishlist', 'Search']) {
    await openTab(page, name);
    await expect(banner(page)).toBeVisible();
  }
  const search = page.getByRole('button', { name: 'Search', exact: true });
  const [above, ad, below] = await Promise.all(
    [search, banner(page), page.getByRole('tab', { name: 'Search' })].map((part) => part.boundingBox()),
  );
  expect(above.y + above.height).toBeLessThanOrEqual(ad.y);
  expect(ad.y + ad.height).toBeLessThanOrEqual(below.y);
  await banner(page).click();
  await expect(page.getByRole('heading', { name: 'Hide Ads' })).toBeVisible();
});

test('interstitials keep five minutes from launch, from each other and across a restart', async ({
  page,
}) => {
  await launchWithSkill(page);
  await finishSearchAfter(page, 3);
  await expect(interstitial(page)).toHaveCount(0);
  await finishSearchAfter(page, 2);
  await expect(interstitial(page).getByText('Ad', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Close ad');
  await expect.poll(async () => (await storedValue(page, 'entitlement')).lastAdClosedAt).not.toBeNull();

  await finishSearchAfter(page, 4);
  await expect(interstitial(page)).toHaveCount(0);
  await finishSearchAfter(page, 1);
  await expect(interstitial(page)).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Search' }).waitFor();
  await finishSearchAfter(page, 4);
  await expect(interstitial(page)).toHaveCount(0);
});

test('an ad that is due gives way to the next task', async ({ page }) => {
  await launchWithSkill(page);
  await page.clock.fastForward(5 * MINUTE);
  await runSearch(page);
  await pauseClock(page);
  await tap(page, 'Back');
  await tap(page, 'Add skill');
  await page.clock.runFor(1000);
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
  await expect(interstitial(page)).toHaveCount(0);
});

test('the tip shows for 4 seconds after an ad closes, and a tap on it opens Hide Ads', async ({ page }) => {
  await launchWithSkill(page);
  await finishSearchAfter(page, 5);
  await expect(interstitial(page)).toBeVisible();
  await pauseClock(page);
  await page.keyboard.press('Escape');
  await expect(tip(page)).toBeVisible();
  await page.clock.runFor(3900);
  await expect(tip(page)).toBeVisible();
  await page.clock.runFor(200);
  await expect(tip(page)).toHaveCount(0);

  await page.clock.resume();
  await finishSearchAfter(page, 5);
  await expect(interstitial(page)).toBeVisible();
  await pauseClock(page);
  await tap(page, 'Close ad');
  await tip(page).click();
  await expect(page.getByRole('heading', { name: 'Hide Ads' })).toBeVisible();
  await expect(tip(page)).toHaveCount(0);
});

test("the interstitial's own button leads to Hide Ads", async ({ page }) => {
  await launchWithSkill(page);
  await finishSearchAfter(page, 5);
  await tap(page, 'See Pro');
  await expect(page.getByRole('heading', { name: 'Hide Ads' })).toBeVisible();
  await expect(interstitial(page)).toHaveCount(0);
});

for (const trouble of ['fail', 'slow']) {
  test(`with ads=${trouble} nothing shows, no gap is left and nothing waits`, async ({ page }) => {
    await launchWithSkill(page, `/?ads=${trouble}`);
    await expect(banner(page)).toHaveCount(0);
    const button = await page.getByRole('button', { name: 'Search', exact: true }).boundingBox();
    const tab = await page.getByRole('tab', { name: 'Search' }).boundingBox();
    expect(tab.y - button.y - button.height).toBeLessThan(16);
    // A step of its own, or the time limit and the slow answer would fall due together.
    await page.clock.fastForward(20_000);
    await finishSearchAfter(page, 5);
    await expect(interstitial(page)).toHaveCount(0);
    await runSearch(page);
  });
}

test('a player with Pro sees no ad', async ({ page }) => {
  await seedStorage(page, { entitlement: { proOwned: true } });
  await launchWithSkill(page);
  await finishSearchAfter(page, 10);
  await expect(interstitial(page)).toHaveCount(0);
  await expect(banner(page)).toHaveCount(0);
});
