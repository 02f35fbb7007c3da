import { tap } from './fixtures';

/** 5 May 2027, 18:40, in the zone that the ad tests run in. */
export const LAUNCH = Date.UTC(2027, 4, 5, 18, 40);
export const MINUTE = 60_000;
export const WEEK = 7 * 24 * 60 * MINUTE;

export async function launch(page, address = '/') {
  await page.clock.install({ time: LAUNCH });
  await page.goto(address);
  await page.getByRole('tab', { name: 'Search' }).waitFor();
}

export const banner = (page) => page.getByRole('button', { name: 'Ad: Go Pro' });

export const interstitial = (page) => page.getByRole('dialog', { name: 'Advertisement' });

export const openHideAds = (page) => tap(page, 'AD: hide ads');

export const returnToForeground = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
