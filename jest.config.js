const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rnmapbox',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/nativeModules.js'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
});

export default {
  testTimeout: 120_000,
  projects: [
    { displayName: 'node', testMatch: ['<rootDir>/(bin|diary|store)/*.test.js'] },
    phone('ios'),
    phone('android'),
  ],
};
