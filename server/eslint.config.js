import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** A module imports only from its own tier and from earlier tiers. */
const MODULE_TIERS = [
  ['notifications', 'audit', 'files'],
  ['accounts', 'operators', 'identity', 'payout-profiles'],
  ['catalog', 'teams', 'leads', 'payouts'],
  ['sales', 'check-in', 'partner-pages'],
  ['partners', 'account-deletion'],
];

const toModulePaths = (names) => names.map((name) => `./src/modules/${name}`);

const moduleZones = MODULE_TIERS.slice(0, -1).map((tier, index) => ({
  target: toModulePaths(tier),
  from: [...toModulePaths(MODULE_TIERS.slice(index + 1).flat()), './src/web'],
}));

export default defineConfig(
  { ignores: ['dist'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench', './drill'] },
            ...moduleZones,
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./)', message: 'domain/ imports only from domain/.' }] },
      ],
    },
  },
  {
    // Browser scripts: the globals come from the page.
    files: ['src/web/static/**/*.js'],
    rules: { 'no-undef': 'off' },
  },
);
