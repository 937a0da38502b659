const buildSettings = require('./scripts/phone/build-settings');

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Tests set the build settings as they run, and have no second thread for worklets.
    ...(api.env('test')
      ? []
      : [
          ['transform-inline-environment-variables', { include: buildSettings }],
          // Metro does no tree shaking: this imports only the Paper components in use.
          'react-native-paper/babel',
          'react-native-worklets/plugin',
        ]),
  ],
});
