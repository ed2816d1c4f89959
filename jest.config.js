// Packages published only as ES modules, which Jest's CommonJS loader needs transformed.
const ES_MODULE_PACKAGES = [
  'uuid',
  'd3-[a-z]+',
  '@noble',
  'supercluster',
  'kdbush',
  'jest-cucumber',
  '@cucumber',
];
const REACT_NATIVE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

function createTransformIgnorePatterns(packageNames) {
  return [`/node_modules/(?!(.*/node_modules/)?(${packageNames.join('|')})/)`];
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['<rootDir>/domain', '<rootDir>/server', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts'],
  transform: {
    // babel.config.js inlines environment variables, which the server must read at run time.
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: createTransformIgnorePatterns(ES_MODULE_PACKAGES),
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/__tests__', '<rootDir>/dev'],
    testMatch: [
      '<rootDir>/src/**/*.test.{ts,tsx}',
      '<rootDir>/dev/**/*.test.tsx',
      '<rootDir>/__tests__/bdd/**/*.{steps,test}.{ts,tsx}',
    ],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.css$': '<rootDir>/dev/testing/jest/cssTransformer.js',
    },
    transformIgnorePatterns: createTransformIgnorePatterns([
      ...ES_MODULE_PACKAGES,
      ...REACT_NATIVE_PACKAGES,
    ]),
    globalSetup: '<rootDir>/dev/testing/jest/globalSetup.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/setUpPlatform.js'],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('android'), createPlatformProject('ios')],
  // With an empty cache, the first test of a file waits while Babel transforms React Native.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
