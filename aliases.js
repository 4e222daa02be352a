const path = require('node:path');

const SOURCE_DIRECTORIES = [
  'assets',
  'common',
  'components',
  'hooks',
  'localization',
  'navigation',
  'rules',
  'services',
  'store',
  'theme',
];

// Shared by Babel (Metro and Jest), Vite and ESLint.
module.exports = Object.fromEntries(
  SOURCE_DIRECTORIES.map(name => [name, path.join(__dirname, 'src', name)]),
);
