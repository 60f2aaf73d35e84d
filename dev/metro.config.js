const path = require('node:path');

const { createMetroConfig } = require('../metro.base');

const config = createMetroConfig(__dirname);

// Fast Refresh ignores files outside the project root unless they are listed in watchFolders.
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
