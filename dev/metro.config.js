const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// dev/ is an npm workspace, so that Metro also serves the SQLite worker from the root node_modules.
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
