const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@bugsnag',
  'nativewind',
  'unicode-segmenter',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{js,jsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './tests/support/phone.js'],
  setupFilesAfterEnv: ['./tests/support/english.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/tests/support/no-styles.js' },
  modulePaths: ['<rootDir>/node_modules'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 180_000 };
