const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** From the top layer down. A layer imports only from the layers below it. */
const LAYERS = [
  ['./app'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/providers'],
  ['./src/services', './src/theme', './src/i18n'],
  ['./src/stores', './src/protocols'],
  ['./src/ports'],
  ['./src/domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer imports only from the layers below it.',
}));

module.exports = defineConfig([
  globalIgnores(['android', '**/dist', '**/.expo', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-empty': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: LAYERS.flat(),
              from: ['./src/adapters', './modules'],
              message: 'Only the entry points import adapters. Depend on a port.',
            },
            {
              target: ['./index.ts', './app', './src', './modules', './plugins'],
              from: ['./dev', './tests', './benchmarks'],
              message: 'The app does not import development code.',
            },
            {
              target: './dev',
              from: './src/protocols',
              message: 'Simulated targets share no codec with the client that they verify.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['index.ts', '{app,src,modules,dev}/**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/{domain,protocols,ports,stores,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo)',
              message: 'This layer runs without React and Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}', 'tests/**', 'benchmarks/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
