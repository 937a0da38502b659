/** React Native's own Babel transformer, given the precomputed source in a release build. */
const { resolve } = require('node:path');
const reactNative = require('@react-native/metro-babel-transformer');
const { precomputed } = require('./precomputed');

module.exports = {
  ...reactNative,
  transform(file) {
    const { dev, projectRoot } = file.options;
    const src = dev ? undefined : precomputed(resolve(projectRoot, file.filename));
    return reactNative.transform({ ...file, src: src ?? file.src });
  },
};
