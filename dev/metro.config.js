const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootDirectory = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['server', 'screenshots', '.cache'].map(
    (name) => new RegExp(`^${path.join(rootDirectory, name).replace(/\W/g, '\\$&')}/`),
  ),
];

module.exports = config;
