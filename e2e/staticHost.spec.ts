import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { spokenCharm } from '@/components/charms/spokenCharm';
import { ATTACK_CHARM } from '@/testing/scanCharms';
import { EASY_QUERY } from '@/testing/searchQueries';
import { expect, openTab, tap } from './fixtures';
import { scanOne, test as base } from './scanSteps';
import { runSearch } from './searchSteps';
import { seedStorage } from './storedData';

const FOLDER = '/games/gear/';
const TYPES = { '.html': 'text/html', '.js': 'text/javascript' };

/** The plainest of servers, with the export in a sub-folder. A request for anything else fails the test. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  address: async ({}, runTest) => {
    const missing = [];
    const server = http.createServer(async ({ url }, response) => {
      const file = path.join('dist', url.slice(FOLDER.length) || 'index.html');
      const body = url.startsWith(FOLDER) && (await fs.readFile(file).catch(() => null));
      if (!body) missing.push(url);
      const type = TYPES[path.extname(file)] ?? 'application/octet-stream';
      response.writeHead(body ? 200 : 404, { 'content-type': type }).end(body || '');
    });
    await once(server.listen(0, 'localhost'), 'listening');
    await runTest(`http://localhost:${server.address().port}${FOLDER}`);
    server.close();
    expect(missing).toEqual([]);
  },
});

const loadedFonts = (page) =>
  page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'loaded').length);

test('the export runs from a sub-folder of a plain static server', async ({ page, address, film }) => {
  await film(ATTACK_CHARM);
  await seedStorage(page, { query: EASY_QUERY });
  // Over plain HTTP, only localhost has it.
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  await page.goto(address);
  await runSearch(page);
  await tap(page, 'Save set 1');

  await page.reload();
  await openTab(page, 'My Sets');
  await expect(page.getByText('1 / 10')).toBeVisible();
  // Inter in three weights, and the icons.
  expect(await loadedFonts(page)).toBe(4);
  await scanOne(page, spokenCharm(ATTACK_CHARM));
});
