const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/dev/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/.cache'],
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/dev/testing/mockNativeModules.js',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/dev/testing/startTestServer.mjs',
  globalTeardown: '<rootDir>/dev/testing/stopTestServer.mjs',
  testTimeout: 60000,
};
