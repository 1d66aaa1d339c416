const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  { ignores: ['backend/.venv', '**/dist', '.cache', '**/generated', 'test-results'] },
  expoConfig,
  {
    rules: {
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    // Features, languages and services load lazily, and Jest mocks load theirs inside factories.
    files: [
      'frontend/src/features/**',
      'frontend/src/i18n/languages.ts',
      'frontend/src/services/deviceServices.ts',
      'frontend/testing/**',
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['frontend/**'],
    ignores: ['**/__tests__/**', 'frontend/testing/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }] },
  },
  {
    // Playwright's fixtures receive a callback named `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
