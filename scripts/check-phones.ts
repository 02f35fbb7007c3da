// Checks all that can be checked of the phone builds without a phone SDK. It writes only to a temporary folder.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { runCommand } from './lib/cli';
import { checkBundles } from './phones/bundles';
import { checkNativeProjects } from './phones/nativeProjects';

void runCommand(() => {
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'check-phones-'));
  try {
    const findings = [
      ...checkNativeProjects(path.join(scratch, 'project')),
      ...checkBundles(path.join(scratch, 'export')),
    ];
    for (const [claim, holds] of findings) console.log(`${holds ? 'ok  ' : 'FAIL'} ${claim}`);
    if (findings.some(([, holds]) => !holds)) throw new Error('The phone builds are not as they should be.');
  } finally {
    fs.rmSync(scratch, { recursive: true, force: true });
  }
});
