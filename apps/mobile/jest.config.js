const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const ESM_ONLY_PACKAGES = [
  '@exodus/bytes',
  'd3-[a-z-]+',
  'eventsource-parser',
  'fast-check',
  'internmap',
  'lucide-react-native',
  'p-limit',
  'yocto-queue',
].join('|');

function createPhoneProject(platform, testPattern) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelTransformer, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  const compilerCaller = { ...babelOptions.caller, supportsReactCompiler: true };

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [testPattern],
    transform: {
      // Metro runs React Compiler on the app's source only, and so do the tests.
      '/apps/mobile/src/(?!.*\\.test\\.).*\\.tsx?$': [
        babelTransformer,
        { ...babelOptions, caller: compilerCaller },
      ],
      '\\.mjs$': [babelTransformer, babelOptions],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
    ),
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/setup.ts'],
    clearMocks: true,
  };
}

function createNodeProject() {
  const preset = require('jest-expo/node/jest-preset');

  return {
    displayName: 'node',
    testMatch: ['<rootDir>/**/*.test.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SOURCE_FILE_PATTERN] },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES})/)`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|tests)/(.*)$': '<rootDir>/$1/$2',
    },
    clearMocks: true,
  };
}

module.exports = {
  // With a cold cache, a file's first test also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
  // Restarts a worker that has grown. Without it, a machine with two cores runs every file in one process.
  workerIdleMemoryLimit: '1GB',
  // A worker without open handles can take longer than the default 500 ms to free its heap.
  workerGracefulExitTimeout: 5_000,
  projects: [
    createPhoneProject('ios', '<rootDir>/**/*.test.tsx'),
    // Only the device services differ enough by platform to need both presets.
    createPhoneProject('android', '<rootDir>/src/services/**/*.test.tsx'),
    createNodeProject(),
  ],
};
