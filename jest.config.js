// Jest's workers inherit this, so literal times in tests hold on every machine.
process.env.TZ = 'UTC';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/{src,dev,test,plugins,scripts}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/jestSetup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a route suite also pays for transforming every screen.
  testTimeout: 120_000,
};
