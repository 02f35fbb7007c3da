import { browserSwitch } from '../browserSwitch';
import { delay } from '../delay';
import { createLocalAds } from './localAds';

const SLOW_MS = 60_000;

export const deviceAds = createLocalAds(async () => {
  const trouble = browserSwitch('ads');
  if (trouble === 'fail') throw new Error('The ad stand-in was told to fail');
  if (trouble === 'slow') await delay(SLOW_MS);
});
