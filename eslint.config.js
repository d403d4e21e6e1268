const js = require('@eslint/js');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** A layer imports only from itself and the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'atoms',
  'sync',
  'api',
  'services',
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-firebase/*',
  '@sayem314/react-native-keep-awake',
  'react-native-compass-heading',
  'react-native-config',
  'react-native-encrypted-storage',
  'react-native-geolocation-service',
  'react-native-localize',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-share',
];

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '**/__tests__/**',
  'test/**',
  'server/test/**',
  'e2e/**',
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex).map(upperLayer => ({
    target: `./src/${layer}`,
    from: `./src/${upperLayer}`,
    // The route parameter types are a leaf that every layer may import.
    except: upperLayer === 'navigation' ? ['./routeParams.ts'] : [],
  })),
);

const boundaryZones = [
  {target: ['./src/!(native)/**', './App.tsx', './dev'], from: './src/native'},
  {
    target: ['./src', './App.tsx', './index.js', './core/src', './server/src'],
    from: ['./dev', './test', './e2e', './server/dev', './server/test'],
  },
  {target: ['./src', './core/src'], from: './server'},
  {target: ['./server', './core'], from: './src'},
];

const restrictImports = patterns => ({
  'no-restricted-imports': ['error', {patterns}],
});

const appImportPatterns = [
  {
    group: DEVICE_LIBRARIES,
    message: 'Only src/native/ imports a device library.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon from lucide-react-native/icons/<name>.',
  },
];

module.exports = typescript.config(
  {
    ignores: [
      'android',
      'ios',
      'captures',
      'coverage',
      'test-results',
      '**/dist',
      'src/generated',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: {'import-x': importX, 'react-hooks': reactHooks},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {zones: [...layerZones, ...boundaryZones]},
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', 'App.tsx'],
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**', 'core/src/**', 'App.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'sessionStorage',
        'location',
        'Buffer',
        'TextDecoder',
        'structuredClone',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'The app has no web branch.',
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['src/native/**'],
    rules: restrictImports(appImportPatterns),
  },
  {
    files: ['src/{sync,api}/**'],
    ignores: TEST_FILES,
    rules: restrictImports([
      ...appImportPatterns,
      {regex: '^react(-native)?$', message: 'This layer has no React.'},
    ]),
  },
  {
    files: ['core/src/**'],
    ignores: TEST_FILES,
    rules: restrictImports([
      {regex: '^(react|node:)', message: 'core/ has no React, Node or I/O.'},
    ]),
  },
);
