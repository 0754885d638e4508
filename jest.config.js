const ES_MODULE_PACKAGES = '@nkzw|@lucide';

function buildTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  return { '\\.[jt]sx?$': ['babel-jest', { presets: ['expo/internal/babel-preset'], caller }] };
}

/** Runs the whole app and the device services under one phone platform's preset. */
function buildPlatformProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{integration,services}/**/*.test.{ts,tsx}'],
    transform: buildTransform(platform),
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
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
  // With a cold cache, the first test of a worker also compiles the app.
  testTimeout: 180_000,
};
