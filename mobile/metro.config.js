const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A release bundle inlines this variable, and Metro's default cache key omits it.
config.cacheVersion = `EXPO_PUBLIC_API_URL=${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
