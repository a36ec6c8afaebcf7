import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}', '**/test/**', '**/jest.*.js'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'var/', 'dev/mobile/public/']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // The rule's SCC pass reads every dependency, which takes longer than all other rules together.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      // These parse every dependency, and misread CommonJS ones.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{admin,backend,common,mobile}/**/*.{js,jsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '(^|/)(dev|test)/', message: 'Stand-ins are handed in.' }] },
      ],
    },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
]);
