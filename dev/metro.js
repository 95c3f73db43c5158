const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults for a dev entry point, which lies below the source that it bundles. */
module.exports = (projectRoot) => ({
  ...getDefaultConfig(projectRoot),
  watchFolders: [resolve(__dirname, '..')],
});
