const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['app', 'components', 'constants', 'contexts', 'hooks', 'src', 'test/screens'],
  testMatch: ['**/*.test.js?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.js'],
  // The bottom sheet's worklets need Babel too.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('|expo|', '|expo|@gorhom|'),
  ),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // expo-router's test helper asks for this mock, which the bottom sheet cannot run on.
    '^react-native-reanimated/mock$': '<rootDir>/test/screens/realReanimated.js',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
