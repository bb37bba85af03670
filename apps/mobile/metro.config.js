const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // node_modules, packages/ and dev/ are in the repository root.
  watchFolders: [path.resolve(__dirname, '../..')],
});
