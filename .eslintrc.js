const aliases = require('./aliases');

// What each directory of src/ may import besides itself.
const ALLOWED_IMPORTS = {
  rules: [],
  assets: [],
  theme: [],
  localization: ['rules'],
  services: ['rules'],
  store: ['rules', 'localization'],
  common: ['theme', 'localization', 'assets'],
  hooks: ['localization', 'rules', 'store', 'navigation/routes.js'],
  components: [
    'assets',
    'common',
    'hooks',
    'localization',
    'rules',
    'store',
    'theme',
    'navigation/routes.js',
  ],
  navigation: ['common', 'components', 'theme'],
};

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'indexedDB',
  'fetch',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2021: true},
  globals: {performance: 'readonly'},
  ignorePatterns: ['dist', 'build', 'coverage', 'test-results', '!.*.js'],
  settings: {
    'import/resolver': {
      alias: {map: Object.entries(aliases), extensions: ['.js', '.json']},
    },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'no-console': 'error',
    'no-unused-vars': [
      'error',
      {argsIgnorePattern: '^_', ignoreRestSiblings: true},
    ],
    'react/react-in-jsx-scope': 'off',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: [
          'builtin',
          'external',
          'internal',
          'parent',
          ['sibling', 'index'],
        ],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          {target: './src', from: ['./web', './dev', './test', './bench']},
          {target: './src/app.js', from: './src/services'},
          ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
            target: `./src/${directory}`,
            from: './src',
            except: [directory, ...allowed].map(entry => `./${entry}`),
          })),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {'no-restricted-globals': ['error', ...BROWSER_GLOBALS]},
    },
    {
      files: ['src/rules/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react*', '@react*', 'redux*']},
        ],
        'no-restricted-properties': [
          'error',
          {object: 'Date', property: 'now'},
          {object: 'Math', property: 'random'},
        ],
      },
    },
    {
      files: ['src/common/**'],
      rules: {'no-restricted-imports': ['error', 'react-redux']},
    },
    {files: ['web/**', 'dev/**'], env: {browser: true}},
    {files: ['test/**'], env: {browser: true, node: true, jest: true}},
    {
      files: ['bench/**', 'scripts/**'],
      env: {browser: true, node: true},
      rules: {'no-console': 'off'},
    },
    {files: ['*.mjs'], parserOptions: {ecmaVersion: 'latest'}},
  ],
};
