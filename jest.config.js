const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'robust-predicates',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
};

module.exports = {
  // The first render of a run also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'core',
      testMatch: ['<rootDir>/core/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/(src|dev|scripts)/**/*.test.ts?(x)'],
      moduleNameMapper: {'\\.css$': '<rootDir>/test/emptyModule.js'},
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    },
    {
      ...sharedOptions,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    },
  ],
};
