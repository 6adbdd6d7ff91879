const untranspiled = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  'cheap-ruler',
  'delaunator',
  'flatbush',
  'flatqueue',
  'immer',
  'react-redux',
  'robust-predicates',
  'standard-navigation',
];
const transformIgnorePatterns = [`node_modules/(?!(${untranspiled.join('|')}))`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Apart from the screens, because jest-expo breaks fetch.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,server,scripts,dev,test}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    ...['android', 'ios'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
      transformIgnorePatterns,
    })),
  ],
};
