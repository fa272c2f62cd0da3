// A layer may import only from the layers listed after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['context'],
  ['usecases'],
  ['reports'],
  ['parsers'],
  ['repositories'],
  ['database'],
  ['theme', 'types', 'constants', 'utils'],
];
const DIRECTORIES = LAYERS.flat();
const PLAIN_NODE_DIRECTORIES = DIRECTORIES.slice(DIRECTORIES.indexOf('usecases'));
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Daybinder makes no network requests.';
const NETWORK_IMPORTS = [
  { name: 'react-native-blob-util', message: NETWORK_MESSAGE },
  {
    name: '@dr.pogodin/react-native-fs',
    importNames: ['downloadFile', 'uploadFiles'],
    message: NETWORK_MESSAGE,
  },
];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

const toSourcePath = directory => `./src/${directory}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(toSourcePath),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(toSourcePath),
  })),
  { target: './src/components/ui', from: './src/components', except: ['./ui'] },
  { target: ['./App.tsx', ...DIRECTORIES.map(toSourcePath)], from: './src/services' },
  { target: './src/services', from: LAYERS.slice(0, -1).flat().map(toSourcePath) },
  { target: ['./index.js', './App.tsx', './src'], from: ['./dev', './test', './e2e', './bench'] },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/build', '/coverage', '/vendor', '!.*.js', '!/.ci'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    curly: 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        // import/no-cycle skips `import type`, so types use plain imports.
        '@typescript-eslint/consistent-type-imports': [
          'error',
          { prefer: 'no-type-imports', disallowTypeAnnotations: false },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', '{src,dev,bench}/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': ['error', { zones: importZones }],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ],
        'no-restricted-imports': ['error', { paths: NETWORK_IMPORTS }],
        'no-restricted-properties': [
          'error',
          ...NETWORK_GLOBALS.map(property => ({ property, message: NETWORK_MESSAGE })),
        ],
      },
    },
    {
      files: PLAIN_NODE_DIRECTORIES.map(directory => `src/${directory}/**/*.ts`),
      excludedFiles: [...TEST_FILES, 'src/types/services/views.ts', 'src/types/routes/*'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: NETWORK_IMPORTS, patterns: ['react', 'react-*', '@react-*'] },
        ],
      },
    },
  ],
};
