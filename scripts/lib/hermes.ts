import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const FOLDER_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

// This VM is older than a phone's: it has no classes, and gets `let` in closures wrong.
const TRANSFORMS = ['classes', 'block-scoping', 'async-to-generator'].map(
  (name) => `@babel/plugin-transform-${name}`,
);

function compile(moduleFile: string, exportName: string): string {
  const { outputFiles } = buildSync({
    stdin: {
      contents: `import { ${exportName} as run } from ${JSON.stringify(moduleFile)};
        Promise.resolve(run(JSON.parse(INPUT))).then(
          (result) => print(JSON.stringify({ result })),
          (error) => print(JSON.stringify({ error: error.stack })),
        );`,
      resolveDir: process.cwd(),
    },
    bundle: true,
    write: false,
    target: 'es2019',
  });
  return transformSync(outputFiles[0].text, { configFile: false, compact: false, plugins: TRANSFORMS })!
    .code!;
}

/** Calls one exported function of a module on the Hermes VM. Its input and result travel as JSON. */
export function callOnHermes<Result>(moduleFile: string, exportName: string, input: unknown): Result {
  const vm = path.join(
    path.dirname(require.resolve('hermes-engine-cli/package.json')),
    FOLDER_BY_PLATFORM[process.platform] ?? process.platform,
    'hermes',
  );
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hermes-'));
  try {
    const script = path.join(folder, 'script.js');
    const inputLine = `var INPUT = ${JSON.stringify(JSON.stringify(input))};\n`;
    fs.writeFileSync(script, inputLine + compile(moduleFile, exportName));
    const printed = execFileSync(vm, ['-O', '-w', script], { encoding: 'utf8', maxBuffer: Infinity });
    const { result, error } = JSON.parse(printed) as { result: Result; error?: string };
    if (error) throw new Error(`On Hermes: ${error}`);
    return result;
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}
