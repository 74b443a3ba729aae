const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// Serves the reader's two engines from their packages.
config.resolver.assetExts.push('wasm');

module.exports = config;
