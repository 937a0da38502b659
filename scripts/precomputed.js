/** Source that release builds take in place of a file's own, worked out from that very file. */
const { readFileSync } = require('node:fs');
const { dirname, resolve } = require('node:path');
const { buildSync } = require('esbuild');

const fromProject = (path) => resolve(__dirname, '..', path);
const bundle = (file, options) =>
  buildSync({ entryPoints: [file], bundle: true, write: false, ...options });

/** Runs the module now, and gives one that only holds its exports. */
function evaluated(file) {
  const loaded = { exports: {} };
  new Function('module', bundle(file, { format: 'cjs' }).outputFiles[0].text)(loaded);
  return Object.entries(loaded.exports)
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};`)
    .join('\n');
}

/** Metro runs a module behind `export *` at once, and one behind a name when that is first used. */
function withNamedExports(file) {
  return readFileSync(file, 'utf8').replace(/^export \* from '(.+)';$/gm, (_, from) => {
    const options = { format: 'esm', metafile: true, packages: 'external' };
    const [{ exports }] = Object.values(
      bundle(resolve(dirname(file), from), options).metafile.outputs,
    );
    return `export { ${exports.join(', ')} } from '${from}';`;
  });
}

const makers = new Map([
  [fromProject('src/store/api/routes.ts'), evaluated],
  [fromProject('contract/index.ts'), withNamedExports],
]);

module.exports = {
  precomputedFiles: [...makers.keys()],
  /** Undefined for a file that is taken as it is. */
  precomputed: (file) => makers.get(resolve(file))?.(file),
};
