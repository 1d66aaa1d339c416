const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  '@shopify',
  'color',
  'immer',
  'react-redux',
  'standard-navigation',
];

/** These call jest.mock(), which only babel-jest hoists. */
const MOCK_PACKAGES = ['jest-expo', '@react-native/jest-preset', '[^/]+/jestSetup'];

function createProject(platform, preset) {
  // Without `engine`, Babel also lowers the syntax that the release's Hermes runs as it is.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  return {
    displayName: platform,
    preset,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transform: {
      [`/node_modules/(?!${MOCK_PACKAGES.join('|')}).+\\.[jt]sx?$`]: [
        '<rootDir>/testing/transformer.js',
        { caller, isForPackages: true },
      ],
      '\\.[jt]sx?$': ['<rootDir>/testing/transformer.js', { caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
      // These are CommonJS already.
      '/node_modules/.+/(lib/commonjs|Renderer/implementations)/.+\\.js$',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...createProject('ios', 'jest-expo'),
      testMatch: ['**/__tests__/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/android.test'],
    },
    {
      ...createProject('android', 'jest-expo/android'),
      testMatch: ['**/__tests__/{routes,android}.test.tsx'],
    },
  ],
};
