const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const EXTENSIONS = ['.ts', '.tsx', '.js'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

/** From the top down. A layer imports only the layers after it. */
const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'];
const getLayerPath = layer => `./src/${layer}`;

const layerZones = LAYERS.map((layer, index) => ({
  target: getLayerPath(layer),
  from: [...LAYERS.slice(0, index), 'platform'].map(getLayerPath),
  message: 'Imports point downward, and only index.js imports src/platform.',
}));
const platformZone = {
  target: './src/platform',
  from: LAYERS.filter(layer => layer !== 'shared').map(getLayerPath),
  message: 'Adapters import only src/shared.',
};
const phoneBundleZone = {
  target: ['./src', './index.js'],
  from: ['./dev', './e2e', './bench', './src/testing'],
  message: 'The phone bundle holds no development code.',
};

module.exports = [
  { ignores: ['android', 'ios', 'dist', 'build', 'coverage', 'test-results'] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': EXTENSIONS,
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: EXTENSIONS } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message:
            'The barrel adds 1.6 MB of bytecode. Use the Icon component.',
          allowTypeImports: true,
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, platformZone, phoneBundleZone] },
      ],
    },
  },
  {
    files: ['{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['jest.setup.js', 'src/testing/**'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
];
