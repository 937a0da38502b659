import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { PLATFORMS, reactNative, readText, scratchFolder } from './tools.mjs';

const ANDROID_ONLY = ['react-native-date-picker'];

const manifestOf = (folder) => JSON.parse(readText(`${folder}/package.json`));
const codegenOf = (name) => manifestOf(`node_modules/${name}`).codegenConfig;
const hasPodspec = (name) =>
  readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec'));

const nativeLibraries = Object.keys(manifestOf('.').devDependencies).filter(
  (name) => name !== 'react-native' && hasPodspec(name),
);
const config = JSON.parse(await reactNative(['config']));

for (const platform of PLATFORMS) {
  const wanted = nativeLibraries.filter(
    (name) => platform === 'android' || !ANDROID_ONLY.includes(name),
  );

  test(`${platform} autolinks exactly its native libraries`, () => {
    const linked = Object.values(config.dependencies).filter(
      ({ platforms }) => platforms[platform],
    );
    assert.deepEqual(new Set(linked.map(({ name }) => name)), new Set(wanted));
  });

  test(`codegen writes the ${platform} interfaces of those libraries, and no others`, async (t) => {
    const folder = scratchFolder(t);
    await reactNative(['codegen', `--platform=${platform}`, `--outputPath=${folder}`]);
    const written = readdirSync(folder, { recursive: true }).map((path) => basename(path, '.h'));

    const generated = nativeLibraries.filter((name) => {
      const codegen = codegenOf(name);
      return codegen && !codegen.includesGeneratedCode;
    });
    assert.deepEqual(
      generated.filter((name) => written.includes(codegenOf(name).name)),
      generated.filter((name) => wanted.includes(name)),
    );
  });
}
