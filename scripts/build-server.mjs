import { build } from 'esbuild';

await build({
  entryPoints: {
    renovasi: 'server/cli/main.ts',
    priceListThread: 'server/features/catalogue/priceList/readerThread.ts',
  },
  outdir: `${process.env.BUILD_DIR ?? 'dist'}/server`,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'warning',
});
