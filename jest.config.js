// Two projects: plain Node for rules, store and server; Expo's preset for adapters and components.
const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@formatjs',
  'immer',
  '@ghoran',
  'quran-meta',
  '@reduxjs/toolkit',
  'react-redux',
];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      // Looking up Math through the sandbox's global proxy dominates the astronomical calculations.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/adapters/'],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/adapters/**/*.test.ts'],
    },
  ],
};
