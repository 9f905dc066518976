const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/dev/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/server'],
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/testing/mockNativeModules.js',
  ],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 30000 };
