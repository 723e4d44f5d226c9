/** Packages that publish JSX, Flow or only ES modules, which Babel must transform. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@exodus',
  '@gorhom',
  '@notifee',
  '@rnmapbox',
  'd3-[^/]*',
  'internmap',
  'react-error-boundary',
  'standard-navigation',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|bench)/'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/cleanup.ts', '<rootDir>/test/setup/failOnConsole.ts'],
  testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

/** @type {import('jest').Config} */
module.exports = {
  // The default leaves one core unused, which is half of a 2-core machine.
  maxWorkers: '100%',
  // A worker with a larger heap can miss the 500 ms that Jest gives it to exit.
  workerIdleMemoryLimit: '512MB',
  // With an empty cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 120_000,
  projects: [
    // The data layer does not import React Native, so its tests skip that slow setup.
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/native/'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      // Timers advance only inside `act` and `waitFor`, so no test depends on the machine's speed.
      fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
      moduleNameMapper: {
        // Metro loads the package's patched source; its `main` is an unpatched build.
        '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      },
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/test/setup/reactNative.ts',
        ...sharedConfig.setupFilesAfterEnv,
      ],
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
    },
  ],
};
