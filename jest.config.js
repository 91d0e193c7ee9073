// Packages that are published without a CommonJS build, by name prefix.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@noble',
  '@hookform',
  'any-ascii',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'flatbush',
  'flatqueue',
  'supercluster',
];

// The phone is in another time zone than the test companies, which are in Chicago.
process.env.TZ = 'America/Denver';

function buildProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: directories.map((directory) => `<rootDir>/${directory}`),
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  maxWorkers: '100%',
  // With an empty cache, the first screen test also compiles the app.
  testTimeout: 300_000,
  projects: [
    {
      ...buildProject('ios', ['mobile/src/adapters', 'mobile/src/components', 'mobile/src/constants']),
      displayName: 'unit',
    },
    buildProject('ios', ['tests/acceptance', 'tests/background', 'tests/screens']),
    buildProject('android', ['mobile/src/adapters', 'mobile/src/components', 'tests/acceptance', 'tests/background']),
  ],
};
