const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@formatjs',
  'lucide-react-native',
  'nanoid',
  'standard-navigation',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testPathIgnorePatterns: ['<rootDir>/test/integration/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  // Also makes Jest use a worker on a two-core machine, so that a leftover timer cannot block exit.
  workerIdleMemoryLimit: '2GB',
  projects: [
    { ...sharedConfig, displayName: 'ios' },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
      testMatch: ['<rootDir>/test/everyScreen.test.tsx'],
    },
  ],
};
