const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory may import only from its own layer and the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['sync', 'reminders'],
  ['domain', 'services', 'lib', 'theme', 'i18n']
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat())
}));
const releaseZone = { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] };

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'test-results', 'src/lib/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'react/function-component-definition': ['error', { unnamedComponents: 'arrow-function' }],
      // The compiler already checks this, and much faster.
      'import/namespace': 'off'
    }
  },
  {
    // Playwright requires a fixture's first parameter to be a destructuring pattern.
    files: ['e2e/fixtures.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] }
  },
  {
    // Declaration merging needs interfaces.
    files: ['**/*.d.ts'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': 'off',
      '@typescript-eslint/no-empty-object-type': 'off'
    }
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [releaseZone, ...layerZones] }],
      // Root imports of these packages add their whole content to the bundle.
      'no-restricted-imports': [
        'error',
        'date-fns',
        'lucide-react-native',
        '@expo-google-fonts/inter'
      ]
    }
  },
  {
    files: ['src/{domain,sync,reminders}/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', 'react', 'react-native'] }
  }
]);
