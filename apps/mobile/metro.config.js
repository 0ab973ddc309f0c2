const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The address is inlined into the bundle, and Metro's cache key does not include it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
