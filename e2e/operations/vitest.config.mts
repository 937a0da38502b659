import { defineConfig } from 'vitest/config';

// These run the built command as real processes, so they are kept out of `npm test`.
// `--mode install` runs the installation test, which needs the npm registry.
export default defineConfig(({ mode }) => ({
  test: {
    include: [`e2e/operations/**/${mode === 'install' ? 'install' : '!(install)'}.test.ts`],
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { interval: 50, timeout: 90_000 } },
  },
}));
