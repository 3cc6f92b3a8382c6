const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** A dev entry is an Expo project of its own whose source is the whole repository. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.resolve(projectDirectory, '../..')];
  return config;
};
