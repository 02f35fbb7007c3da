const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const packagesShippedAsSource = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'react-redux',
  '@reduxjs',
  'immer',
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      testMatch: ['<rootDir>/{core,scripts}/**/*.test.ts'],
      moduleNameMapper,
      setupFiles: ['<rootDir>/testing/seedProperties.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{app,components,features,hooks,modules,services,theme}/**/*.test.{ts,tsx}'],
      moduleNameMapper,
      resolver: 'react-native-worklets/jest/resolver.js',
      transformIgnorePatterns: [`/node_modules/(?!${packagesShippedAsSource.join('|')})`],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/testing/seedProperties.ts',
        '<rootDir>/testing/mockNativeModules.ts',
      ],
    },
  ],
};
