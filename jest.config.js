// A zone with daylight saving time, so that date tests give the same result on every machine.
process.env.TZ = 'Europe/Berlin';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@noble',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
  '@reduxjs',
  'react-redux',
  'immer',
  'firebase',
  '@firebase',
];

/** Large parts of those packages that need no transform. */
const COMMONJS_PATHS = [
  '/lib/commonjs/.+\\.js$',
  '/Renderer/implementations/',
  '/expo/virtual/streams',
];

function buildAppTransform(presetOptions) {
  return [
    'babel-jest',
    {
      configFile: false,
      presets: [['babel-preset-expo', presetOptions]],
      // As on a phone, the Hermes profile leaves most modern syntax alone.
      caller: { name: 'metro', bundler: 'jest', platform: 'ios', engine: 'hermes' },
    },
  ];
}

const nodeProject = {
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/tests/support/shareTransportModules.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/limitStackTraces.js'],
  // p-map is an ES module.
  transformIgnorePatterns: ['node_modules/(?!p-map/)'],
  transform: {
    '\\.[jt]s$': [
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
  testSequencer: '<rootDir>/tests/support/LayerSequencer.js',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,functions,dev,scripts}/**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      // Looking up a global is slow in Jest's sandbox.
      sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Number', 'Object', 'String'],
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: {
        // Compiling the libraries' worklets is slow, and Jest has no UI runtime to run them on.
        '/node_modules/.+\\.(m?js|tsx?)$': buildAppTransform({
          worklets: false,
          reanimated: false,
        }),
        '\\.[jt]sx?$': buildAppTransform({}),
      },
      transformIgnorePatterns: [
        `node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
        ...COMMONJS_PATHS,
      ],
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['queueMicrotask'],
        now: Date.parse('2027-01-08T12:00+01:00'),
      },
      setupFilesAfterEnv: [
        '<rootDir>/tests/support/limitStackTraces.js',
        '<rootDir>/tests/support/nativeLibraryMocks.js',
        '<rootDir>/tests/support/appTestSetup.js',
      ],
    },
    { ...nodeProject, displayName: 'rules', testMatch: ['<rootDir>/tests/rules/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'integration',
      testMatch: ['<rootDir>/tests/integration/**/*.test.ts'],
    },
  ],
};
