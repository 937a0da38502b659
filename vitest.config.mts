import { defineConfig } from 'vitest/config';

// By default the tests need only Node, and run on SQLite (or at TEST_DATABASE_URL).
// `--mode postgres` runs them on PostgreSQL and adds `*.postgres.test.ts`.
// `--mode s3` runs `*.s3.test.ts`, which need SeaweedFS.
export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 's3' ? 'server/**/*.s3.test.ts' : '{contract,server,e2e/chat}/**/*.test.ts'],
    exclude: ['postgres', 's3'].filter((it) => it !== mode).map((it) => `**/*.${it}.test.ts`),
    globalSetup: 'server/testing/globalSetup.ts',
    // Each test makes its own server and no module is mocked, so a worker loads the code just once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
}));
