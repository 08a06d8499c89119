const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['app', 'components', 'constants', 'contexts', 'hooks', 'src', 'test/screens'],
  testMatch: ['**/*.test.js?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // expo-router's test helper asks for this mock, which lacks hooks that the deck uses.
    '^react-native-reanimated/mock$': '<rootDir>/test/screens/realReanimated.js',
  },
});

// On a cold cache, the first test of a run waits for Babel to compile the whole app.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
