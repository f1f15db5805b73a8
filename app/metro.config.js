const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// The development server calls this, and Node has it only from version 22.
Promise.withResolvers ??= () => {
  const parts = {};
  parts.promise = new Promise((resolve, reject) => {
    Object.assign(parts, {resolve, reject});
  });
  return parts;
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel turns aliases into absolute paths, so two checkouts can't share a cache.
  cacheVersion: __dirname,
  // Not the whole workspace, where a running server keeps writing its data.
  watchFolders: ['core', 'node_modules'].map((folder) =>
    path.join(__dirname, '..', folder),
  ),
});
