import { defineConfig } from 'vitest/config';

// The server's tests run on SQLite, or on PostgreSQL with `--mode postgres` or TEST_DATABASE_URL.
export default defineConfig({
  test: {
    include: ['{contract,server,e2e/chat}/**/*.test.ts'],
    globalSetup: 'server/testing/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
