const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

// The props, and the properties of dialogs and options, that hold text for users.
const TEXT_NAMES = [
  '.*(label|Label|title|Title|text|Text|message|Message|hint|Hint)',
  'description',
  'placeholder',
  'alt',
  'error',
];

// Touchable's types require the state of each role. These rules cover what types cannot.
const ACCESSIBILITY_RULES = [
  {
    selector: 'JSXOpeningElement[name.name=/^(Pressable|Touchable\\w+)$/]',
    message: 'Use Touchable, which has a role.',
  },
  {
    selector:
      'JSXElement[openingElement.name.name="Touchable"]' +
      ':not(:has(JSXOpeningElement[name.name="Text"]), :has(JSXElement > JSXExpressionContainer > Identifier))' +
      ':not(:has(JSXAttribute[name.name=/^aria-(label|hidden)$/]))',
    message: 'A Touchable without a Text needs aria-label.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="TextInput"]:not(:has(JSXAttribute[name.name="aria-label"]))',
    message: 'A TextInput needs aria-label.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(Text|View)$/]:has(JSXAttribute[name.name="onPress"]):not(:has(JSXAttribute[name.name="role"]))',
    message: 'An element with onPress needs a role.',
  },
];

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
    files: ['frontend/src/{screens,components}/**/*.tsx'],
    ignores: ['**/__tests__/**'],
    plugins: { i18next },
    rules: {
      'no-restricted-syntax': ['error', ...ACCESSIBILITY_RULES],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          'jsx-attributes': { include: TEXT_NAMES },
          'object-properties': { include: TEXT_NAMES },
          callees: { exclude: ['.*'] },
          words: { exclude: [/^(\P{Letter}|\\n)*$/u, 'Onefold'] },
        },
      ],
    },
  },
  {
    // Playwright's fixtures receive a callback named `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
