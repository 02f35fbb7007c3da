// `npm run scan` with real recognition. The browser only turns our drawings into image files.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { drawPanelSvg } from '@/testing/scan/drawPanel';
import { ARTILLERY_CHARM, ATTACK_CHARM, BALLISTICS_CHARM } from '@/testing/scanCharms';
import { expect, test } from './fixtures';

const scan = (...args) => spawnSync('npm', ['run', '-s', 'scan', '--', ...args], { encoding: 'utf8' });

test('the scan command reads JPEG and PNG pictures, and reports bad files without losing the rest', async ({
  page,
}, info) => {
  const photograph = async (name, charm, drawing) => {
    await page.setContent(drawPanelSvg(charm, drawing));
    await page.locator('svg').screenshot({ path: info.outputPath(name) });
    return info.outputPath(name);
  };
  const [missing, notes] = [info.outputPath('missing.jpg'), info.outputPath('notes.jpg')];
  fs.writeFileSync(notes, 'not a picture');

  const { status, stdout, stderr } = scan(
    await photograph('tilted.jpg', ARTILLERY_CHARM, { tilt: -9 }),
    missing,
    notes,
    await photograph('large.png', BALLISTICS_CHARM, { scale: 5 }),
    await photograph('glare.jpg', ATTACK_CHARM, { glare: true }),
  );

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).charms),
  ).toMatchObject([
    [{ ...ARTILLERY_CHARM, valid: true }],
    [{ ...BALLISTICS_CHARM, valid: true }],
    [{ skills: ATTACK_CHARM.skills, valid: false }],
  ]);
  expect(stderr).toContain(`Cannot read ${missing}`);
  expect(stderr).toContain(`Cannot read ${notes}: it is not a JPEG or PNG image`);
  expect(status).toBe(1);
});

test('the scan command refuses a language that it cannot read', () => {
  expect(scan('--language', 'fr', 'photo.jpg')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Usage'),
  });
});
