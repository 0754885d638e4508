const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = '@nkzw|@lucide';
/** Builds that Node runs as they are. Compiling them again only slows a cold run. */
const COMMONJS_BUILD_PATTERN = '/node_modules/react-native-[^/]+/lib/commonjs/.*\\.js$';

function buildTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  // expo-router/testing-library mocks Reanimated, so no function has to become a worklet.
  const presets = [['expo/internal/babel-preset', { worklets: false, reanimated: false }]];
  return { '\\.[jt]sx?$': ['babel-jest', { presets, caller }] };
}

/** Runs the whole app and the device services under one phone platform's preset. */
function buildPlatformProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{integration,services}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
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
  transform: buildTransform('ios'),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = {
  projects: [nodeProject, buildPlatformProject('ios'), buildPlatformProject('android')],
  // By default Jest leaves one core idle, which doubles the run time on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // With a cold cache, the first test of a worker also compiles the app.
  testTimeout: 180_000,
};
