import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { PLATFORMS, reactNative, readText, run, scratchFolder } from './tools.mjs';

const BYTECODE_BUDGET = 6_500_000;
const SERVER_URL = 'https://renovasi.example';
const HERMES_FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermesc = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDER[process.platform]}/hermesc`;

for (const platform of PLATFORMS) {
  test(`the ${platform} release bundle compiles within its budget`, async (t) => {
    const bundle = join(scratchFolder(t), 'index.bundle');
    // The same steps and flags as the Gradle and Xcode release builds.
    await reactNative(
      [
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundle}`,
      ],
      { RENOVASI_SERVER_URL: SERVER_URL },
    );
    const bytecode = `${bundle}.hbc`;
    await run(hermesc, [
      '-emit-binary',
      '-w',
      '-O',
      '-output-source-map',
      '-out',
      bytecode,
      bundle,
    ]);

    const { size } = statSync(bytecode);
    t.diagnostic(`${(size / 1_000_000).toFixed(2)} MB of bytecode`);
    assert.ok(size <= BYTECODE_BUDGET, `${size} bytes is over the budget of ${BYTECODE_BUDGET}`);

    const code = readText(bundle);
    assert.ok(code.includes(SERVER_URL), 'The server address is not in the bundle');
    assert.equal(code.includes('RNDatePicker'), platform === 'android', 'Date picker code');
  });
}
