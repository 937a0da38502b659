const tests = '\\.test\\.tsx?$|^server/testing/|^e2e/';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { ...from, pathNot: [tests, from.pathNot ?? []].flat() },
  to,
});

const packages = (...names) => `^node_modules/(${names.join('|')})/`;

const nativeModules = packages(
  '@react-native-(async-storage|clipboard|community|documents|firebase)',
  '@bam\\.tech',
  'react-native-(date-picker|file-access|image-picker|keyboard-controller|maps|permissions|share)',
  'leaflet',
);

/** The server's floors, from the top. Code may import from its own floor and those below. */
const floors = [
  'cli',
  'app',
  'backup|demo|transport',
  'features',
  'services',
  'database',
  'basics',
];

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('every-import-resolves', {}, { couldNotResolve: true }),
    forbid('no-test-code-in-the-product', {}, { path: `${tests}|^bench/` }),

    forbid(
      'src-has-five-folders',
      {},
      { path: '^src/', pathNot: '^src/(components|screens|navigation|utils|store)/' },
    ),
    forbid('screens-know-no-navigators', { path: '^src/screens/' }, { path: '^src/navigation/' }),
    forbid(
      'components-take-props',
      { path: '^src/components/' },
      { path: '^src/(navigation|screens|store)/' },
    ),
    forbid(
      'the-store-draws-nothing',
      { path: '^src/store/' },
      { path: '^src/(navigation|screens|components)/' },
    ),
    forbid('utils-are-leaves', { path: '^src/utils/' }, { path: '^src/(?!utils/)' }),
    forbid(
      'only-the-store-talks-to-the-server',
      { pathNot: '^src/store/' },
      { path: packages('axios', '@tanstack', 'socket\\.io-client') },
    ),
    forbid(
      'native-modules-stay-behind-adapters',
      { pathNot: '^src/(components/platform|utils/device)/' },
      { path: nativeModules },
    ),

    forbid(
      'the-contract-is-pure',
      { path: '^contract/' },
      { pathNot: ['^contract/', packages('zod')] },
    ),
    forbid(
      'the-contract-has-one-door',
      { pathNot: '^contract/' },
      { path: '^contract/(?!index\\.ts)' },
    ),
    forbid('the-app-knows-no-server', { path: '^(src/|App)' }, { path: '^server/' }),
    forbid('the-server-knows-no-app', { path: '^server/' }, { path: '^src/' }),
    forbid(
      'features-meet-through-their-index',
      { path: '^server/(features/[^/]+|[^/]+)' },
      { path: '^server/features/[^/]+/(?!index\\.ts)', pathNot: '^server/$1/' },
    ),
    ...floors
      .slice(1)
      .map((floor, above) =>
        forbid(
          'server-imports-run-downwards',
          { path: `^server/(${floor})/` },
          { path: `^server/(${floors.slice(0, above + 1).join('|')})/` },
        ),
      ),
    forbid('routes-hold-no-sql', { path: '^server/transport/http/' }, { path: packages('kysely') }),
    forbid(
      'the-server-runs-without-dev-dependencies',
      // That file only starts the price-list thread when the server runs from source.
      { path: '^server/', pathNot: 'priceListThread\\.mjs$' },
      { dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      extensions: ['.ts', '.tsx', '.js', '.mjs', '.json', '.ios.ts', '.ios.tsx', '.d.ts'],
    },
  },
};
