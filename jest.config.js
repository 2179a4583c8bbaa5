/** Prefixes of the packages that publish only ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@native-html',
  'stringify-entities',
  'character-entities',
  'd3-',
  'internmap',
  'marked',
  '@noble',
  '@scure',
  'p-map',
  'p-timeout',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/{src,tests/acceptance}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/tests/jest/environment.js',
    resolver: '<rootDir>/tests/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/jest/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // A worker retains each test file's modules, and garbage collection then dominates its time.
  workerIdleMemoryLimit: '700MB',
};
