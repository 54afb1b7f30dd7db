const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const rootDirectory = path.resolve(__dirname, '..');

/** Metro's settings for a dev entry, which is its own Expo project and imports the root's src/. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = ['src', 'dev', 'assets', 'node_modules'].map((name) =>
    path.join(rootDirectory, name),
  );
  return config;
};
