const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, SQLite and Lottie run as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
