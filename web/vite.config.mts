import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { listPrefetches } from './listPrefetches.mts';
import { splitMessages } from './splitMessages.mts';
import { subsetIcons } from './subsetIcons.mts';

const { precomputed } = createRequire(import.meta.url)('../scripts/precomputed.js') as {
  precomputed(file: string): string | undefined;
};

const fromProject = (path: string): string => resolve(import.meta.dirname, '..', path);

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const iconFolders = ['src', 'contract', 'node_modules/react-native-paper/src/components'];

// Unless they are known to be free of side effects, importing one part of the kit or the contract
// through its index would put all of it, and the list library, on the first screen.
const pureModules = /[\\/](contract|src[\\/]components|@shopify[\\/]flash-list)[\\/].*\.(tsx?|js)$/;

const unusedModules = [
  // Every list here is a FlashList.
  './components/AnimatedFlatList.js',
  './components/AnimatedSectionList.js',
  // The icon library's way to load fonts under Expo, which requires the whole of React Native.
  './asset-registry.js',
  // axios takes XMLHttpRequest wherever there is one.
  './fetch.js',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  cacheDir: fromProject('node_modules/.cache/vite'),
  plugins: [
    react(),
    subsetIcons(iconFolders.map(fromProject)),
    splitMessages(fromProject('src/utils/i18n'), ['src', 'contract'].map(fromProject)),
    { name: 'precompute', apply: 'build', enforce: 'pre', load: precomputed },
    listPrefetches(['openSession', 'CustomerNavigator']),
    compression({ algorithms: ['gzip', 'brotliCompress'] }),
  ],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: [
      { find: 'react-native', replacement: 'react-native-web' },
      ...unusedModules.map((find) => ({ find, replacement: fromProject('web/leftOut.ts') })),
    ],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes: { '.ttf': 'empty' } } },
  build: {
    outDir: fromProject(`${process.env.BUILD_DIR ?? 'dist'}/web`),
    emptyOutDir: true,
    reportCompressedSize: false,
    // The budget that counts is the compressed size of the first screen.
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      treeshake: { moduleSideEffects: [{ test: pureModules, sideEffects: false }] },
      onLog(level, log, report) {
        // React Navigation looks for an API that React Native has removed, and does without it.
        if (!log.message.includes('Import `InteractionManager`')) report(level, log);
      },
    },
  },
  server: { proxy: { '^/(?!app(/|$))': { target: 'http://127.0.0.1:3000', ws: true } } },
}));
