const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// Serves ZXing's decoder from its package. By default it would come from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
