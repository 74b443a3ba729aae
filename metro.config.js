const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The reader's two engines ship inside the app.
config.resolver.assetExts.push('wasm');

module.exports = config;
