const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// A `--no-dev` bundle inlines this variable, and Metro's default cache key omits it.
config.cacheVersion = `EXPO_PUBLIC_API_PORT=${process.env.EXPO_PUBLIC_API_PORT}`;

module.exports = config;
