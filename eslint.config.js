const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCT_DIRECTORIES = [
  'app',
  'components',
  'constants',
  'hooks',
  'i18n',
  'services',
  'store',
  'utils',
];
const toPaths = (names) => names.map((name) => `./${name}`);

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'e2e/output', 'store/api/schema.d.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react-hooks/exhaustive-deps': 'error',
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: PRODUCT_DIRECTORIES.map((name) => `${name}/**`),
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: toPaths(PRODUCT_DIRECTORIES), from: toPaths(['dev', 'e2e', '__tests__']) },
            { target: toPaths(PRODUCT_DIRECTORIES), from: './server', except: ['./src/domain'] },
            { target: toPaths(['app', 'components', 'hooks', 'store']), from: './services/device' },
            {
              target: toPaths(['components', 'hooks']),
              from: './app',
              except: ['./navigation/routes.ts'],
            },
            { target: toPaths(['store', 'utils']), from: toPaths(['app', 'components', 'hooks']) },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['__tests__/**/*.js'],
    languageOptions: {
      globals: { jest: 'readonly', beforeEach: 'readonly', afterEach: 'readonly' },
    },
  },
  // A jest.mock factory is hoisted above the imports, so it must use require.
  { files: ['__tests__/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright's fixtures call a parameter named `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
