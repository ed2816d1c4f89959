const { readdirSync } = require('node:fs');
const path = require('node:path');
const javascript = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const typescript = require('typescript-eslint');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/tests/**', '__tests__/**', '**/*.screenshots.ts', 'playwright.config.ts'];
const HERMES_FILES = ['App.tsx', 'src/**/*.{ts,tsx}', 'domain/**/*.ts'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'bench', '__tests__'];
const NATIVE_DIRECTORY = 'src/shared/infrastructure/native';

const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@env',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-map-clustering',
  'react-native-maps',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
].map(name => ({ name, message: `Only ${NATIVE_DIRECTORY} imports it. Use its port.` }));

const ICON_BARRELS = ['lucide-react-native', 'lucide-react-native/icons'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'It bundles every icon. Import lucide-react-native/icons/<name>.',
}));

const HERMES_MESSAGE = 'Hermes does not implement it.';
const NODE_BUILTIN_PATTERN = { regex: '^node:', message: HERMES_MESSAGE };
const GLOBALS_ABSENT_IN_HERMES = ['crypto', 'structuredClone', 'TextDecoder', 'Buffer', 'document'];
const PROPERTIES_ABSENT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
];

function createFeatureZones() {
  const featureNames = readdirSync(path.join(__dirname, 'src/features'));
  const directories = featureNames.map(name => `src/features/${name}`);
  return directories.map(directory => ({
    target: ['App.tsx', 'index.js', 'src/app', ...directories.filter(other => other !== directory)],
    from: directory,
    except: ['index.ts'],
    message: 'Import a feature through its index.ts.',
  }));
}

/** Files in `target` may not import files in `from`. */
const DEPENDENCY_ZONES = [
  { target: 'domain', from: ['src', 'server', ...DEVELOPMENT_DIRECTORIES] },
  { target: 'server', from: ['src', ...DEVELOPMENT_DIRECTORIES] },
  { target: ['src', 'App.tsx', 'index.js'], from: ['server', ...DEVELOPMENT_DIRECTORIES] },
  { target: 'src/shared', from: ['src/features', 'src/app'] },
  { target: 'src/features', from: 'src/app' },
  ...createFeatureZones(),
];

const BOOLEAN_PREFIXES = ['is', 'has', 'should', 'can'];

module.exports = defineConfig(
  globalIgnores(['build', 'coverage', '**/dist', 'android', 'ios', 'vendor']),
  javascript.configs.recommended,
  reactNativeConfig,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      curly: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-native/no-inline-styles': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: TYPESCRIPT_FILES,
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/naming-convention': [
        'error',
        {
          selector: 'typeLike',
          format: ['PascalCase'],
          custom: { regex: '^I[A-Z]', match: false },
        },
        { selector: 'variable', types: ['boolean'], modifiers: ['destructured'], format: null },
        {
          selector: 'variable',
          types: ['boolean'],
          format: ['PascalCase'],
          prefix: BOOLEAN_PREFIXES,
        },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: DEPENDENCY_ZONES }],
    },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_ABSENT_IN_HERMES.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_ABSENT_IN_HERMES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [...ICON_BARRELS, ...DEVICE_LIBRARIES],
          patterns: [
            { regex: '^\\..*/native(/|$)', message: `Only index.js imports ${NATIVE_DIRECTORY}.` },
            NODE_BUILTIN_PATTERN,
          ],
        },
      ],
      'react-native/no-raw-text': ['error', { skip: ['SvgText'] }],
    },
  },
  {
    files: [`${NATIVE_DIRECTORY}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: ICON_BARRELS, patterns: [NODE_BUILTIN_PATTERN] }],
    },
  },
);
