const transformedPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@dr.pogodin',
  '@reduxjs',
  'any-ascii',
  'immer',
  'mime',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
};
