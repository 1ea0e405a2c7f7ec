// A zone with daylight saving time, so that date tests give the same result on every machine.
process.env.TZ = 'Europe/Berlin';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
  '@reduxjs',
  'react-redux',
  'immer',
  'firebase',
  '@firebase',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,functions,dev,scripts}/**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
      setupFilesAfterEnv: ['<rootDir>/tests/support/nativeLibraryMocks.js'],
    },
    { ...nodeProject, displayName: 'rules', testMatch: ['<rootDir>/tests/rules/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'integration',
      testMatch: ['<rootDir>/tests/integration/**/*.test.ts'],
    },
  ],
};
