const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('../package.json');

/** Expo's defaults for a dev entry point, which lies below the source that it bundles. */
module.exports = (projectRoot) => ({
  ...getDefaultConfig(projectRoot),
  // A web build has the version written into it, and would take the old one from the cache.
  cacheVersion: version,
  watchFolders: [resolve(__dirname, '..')],
});
