const path = require('node:path');
const {sourceAliases} = require('./aliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
  ],
  // Jest runs CommonJS, so there a lazy screen is loaded with `require`.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
  overrides: [
    {
      // Only our own files: a library may import a package called `lib` or `store`.
      test: (file) => file?.startsWith(__dirname + path.sep) ?? false,
      plugins: [
        require.resolve('./inlineIcons'),
        ['module-resolver', {alias: sourceAliases, loglevel: 'silent'}],
      ],
    },
  ],
};
