import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { drawPanelSvg } from '@/testing/scan/drawPanel';
import { test as base, expect, openTab, tap } from './fixtures';

const FRAMES_A_SECOND = 30;
const SECONDS_A_PANEL = 4;
/** Chromium's fake camera stops on a picture with an odd width or height. */
const EVEN_SIZED = 2.4;

/** Real recognition is slow on a busy machine. */
export const WHILE_READING = { timeout: 60_000 };

/** Chromium's camera plays a file. `film` writes it, and must come before the Scan screen opens. */
export const test = base.extend({
  filmFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, runWorker) => {
      const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'fake-camera-'));
      await runWorker(path.join(folder, 'film.mjpeg'));
      fs.rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    async ({ launchOptions, filmFile }, runWorker) => {
      const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${filmFile}`];
      await runWorker({ ...launchOptions, args });
    },
    { scope: 'worker' },
  ],
  permissions: ['camera'],
  film: async ({ browser, filmFile }, runTest) => {
    await runTest(async (...shots) => {
      const easel = await browser.newPage();
      const frames = [];
      for (const { drawing, ...charm } of shots) {
        await easel.setContent(drawPanelSvg(charm, { ...drawing, scale: EVEN_SIZED }));
        const jpeg = await easel.locator('svg').screenshot({ type: 'jpeg', quality: 90 });
        frames.push(...Array(FRAMES_A_SECOND * SECONDS_A_PANEL).fill(jpeg));
      }
      await easel.close();
      // A new file, because the browser may still have the last one mapped.
      fs.rmSync(filmFile, { force: true });
      fs.writeFileSync(filmFile, Buffer.concat(frames));
    });
  },
});

export async function openScan(page) {
  await openTab(page, 'Charms');
  await page.getByRole('button', { name: 'Scan', exact: true }).first().click();
}

export const scannedRow = (page, name) => page.getByRole('checkbox', { name });

export async function scanOne(page, name) {
  await openScan(page);
  await expect(scannedRow(page, name)).toBeChecked(WHILE_READING);
}

export const registerSelected = (page, count) => tap(page, `Register selected (${count})`);
