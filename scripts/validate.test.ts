import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ATTACK_CHARM } from '@/testing/sampleRecords';

function validate(text) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'validate-'));
  const file = path.join(folder, 'charms.json');
  fs.writeFileSync(file, text);
  const run = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/validate.ts', file], {
    encoding: 'utf8',
  });
  fs.rmSync(folder, { recursive: true });
  return run;
}

test('each entry gets one line, in order, even one that is not a charm', () => {
  const { stdout, stderr } = validate(
    `\ufeff${JSON.stringify([{ ...ATTACK_CHARM, rarity: 8 }, null, ATTACK_CHARM])}`,
  );
  expect(stdout).toBe('{"valid":false}\n{"valid":false}\n{"valid":true}\n');
  expect(stderr).toContain('Entry 2 is not a charm');
});

test('a file that is not an array is refused', () => {
  expect(validate('{}')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('expected array'),
  });
});
