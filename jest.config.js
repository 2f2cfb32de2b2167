const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that publish JSX, Flow or ES modules, which Node cannot load untransformed. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@notifee',
  'color',
  'lucide-react-native',
  'standard-navigation',
];

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|dist|dev/dist)/'],
};

function createPlatformProject(displayName, preset) {
  return {
    ...commonOptions,
    displayName,
    haste: preset.haste,
    resolver: preset.resolver,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...commonOptions.moduleNameMapper },
    testEnvironment: preset.testEnvironment,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/setupLibraryMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setupTestingLibrary.ts'],
  };
}

module.exports = {
  // The first render of a test file loads every screen, on an empty transform cache too.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/device/'],
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
