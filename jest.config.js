const { availableParallelism } = require('node:os');

// These packages ship JSX or ES modules, so Babel has to read them first.
const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/contract', '<rootDir>/e2e/native'],
  testMatch: ['<rootDir>/{src,e2e/native}/**/*.test.{ts,tsx}'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/e2e/native/support/setup.ts'],
  setupFilesAfterEnv: ['<rootDir>/e2e/native/support/hooks.ts'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // The first render of a screen loads much of React Native, which is slow on a busy machine.
  testTimeout: 120_000,
  // Jest would leave one of two cores idle, though these tests often wait for the server.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker keeps a copy of the app for each file that it has run.
  workerIdleMemoryLimit: '400MB',
};
