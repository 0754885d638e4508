const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = '@nkzw|@lucide';
/** Builds that Node runs as they are. Compiling them again only slows a cold run. */
const COMMONJS_BUILD_PATTERN = '/node_modules/react-native-[^/]+/lib/commonjs/.*\\.js$';
/** The suites that run under both presets: platform branches, native modules, and whole journeys in `sizing`. */
const CROSS_PLATFORM_SUITES = [
  '<rootDir>/test/integration/{accessibility,exportReport,haptics,keyboard,sizing}.test.ts',
  '<rootDir>/test/services/createReportExporter.test.ts',
];
/** A global lookup is slow in Jest's sandbox. Each module receives these as local variables. */
const sandboxInjectedGlobals = ['Array', 'Math', 'Object'];

function buildTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  // expo-router/testing-library mocks Reanimated, so no function has to become a worklet.
  const presets = [['expo/internal/babel-preset', { worklets: false, reanimated: false }]];
  return { '\\.[jt]sx?$': ['babel-jest', { presets, caller }] };
}

/** Runs the whole app and the device services under one phone platform's preset. */
function buildPlatformProject(platform, testMatch) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    sandboxInjectedGlobals,
    setupFilesAfterEnv: ['<rootDir>/test/integration/support/setup.ts'],
    transform: buildTransform(platform),
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`)),
      COMMONJS_BUILD_PATTERN,
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/lib/commonjs/components/ReanimatedSwipeable',
    },
  };
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/(integration|services|e2e)/'],
  sandboxInjectedGlobals,
  transform: buildTransform('ios'),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

const androidProject = buildPlatformProject('android', [
  '<rootDir>/test/{integration,services}/**/*.test.{ts,tsx}',
  '!**/*.ios.test.*',
]);

const iosProject = buildPlatformProject('ios', [
  '<rootDir>/test/**/*.ios.test.{ts,tsx}',
  ...CROSS_PLATFORM_SUITES,
]);

module.exports = {
  projects: [nodeProject, androidProject, iosProject],
  // By default Jest leaves one core idle, which doubles the run time on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // Jest allows a worker 500 ms to exit, and freeing the 2 GB heap of a whole run can take longer.
  workerIdleMemoryLimit: '800MB',
  // With a cold cache, the first test of a worker also compiles the app.
  testTimeout: 180_000,
};
