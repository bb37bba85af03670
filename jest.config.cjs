const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/apps/mobile/src', '<rootDir>/dev', '<rootDir>/tests'],
    testMatch: ['**/*.test.tsx'],
    transform: {
      '^.+\\.(js|mjs|ts|tsx)$': [
        'babel-jest',
        { configFile: require.resolve('./apps/mobile/babel.config.js') },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/tests/support/jest/startServer.cjs',
  globalTeardown: '<rootDir>/tests/support/jest/stopServer.cjs',
  testTimeout: 180_000,
};
