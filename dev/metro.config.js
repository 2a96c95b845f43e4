const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [require('node:path').dirname(__dirname)];
config.resolver.blockList = [
  /[\\/]server[\\/]\.venv[\\/].*/,
  ...[config.resolver.blockList].flat(),
];
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
