const ES_MODULE_PACKAGES = [
  'immer',
  'lucide-react-native',
  'gifted-charts-core',
  '@shopify',
  'uuid',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file loads every route, and transforms it when the cache is cold.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '2GB',
};
