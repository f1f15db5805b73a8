const path = require('node:path');

const folders = [
  'components',
  'layouts',
  'lib',
  'locales',
  'navigation',
  'screens',
  'services',
  'store',
  'theme',
];

/** `components/Button` means `src/components/Button`, for Babel and Vite alike. */
exports.sourceAliases = Object.fromEntries(
  folders.map((name) => [name, path.join(__dirname, 'src', name)]),
);
