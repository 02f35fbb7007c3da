// Draws the app's icon and splash from assets/icons/icon.svg.
import fs from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './lib/chromium.mjs';
import { runCommand } from './lib/cli';

const SIZE = 1024;
const STYLES = {
  icon: '',
  // Android masks an adaptive icon to a circle in the middle.
  'adaptive-foreground': '#ground { display: none } #mark { transform-origin: center; scale: 0.62 }',
  'adaptive-background': '#mark { display: none }',
  splash: '#ground { rx: 230px }',
};

void runCommand(async () => {
  const drawing = fs.readFileSync('assets/icons/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, style] of Object.entries(STYLES)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${drawing}`);
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
});
