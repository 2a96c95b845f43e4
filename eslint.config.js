const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

// Imports point one way: app -> components -> hooks -> store -> api, database, adapter interfaces.
const LAYERS = [
  ['./src/app'],
  ['./src/components', './src/hooks'],
  ['./src/store'],
  ['./src/api', './src/database', './src/adapters'],
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A lower layer must not import a higher one.',
}));

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'coverage',
    'playwright-report',
    'src/api/generated',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript checks these, and ESLint would parse every dependency to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass an adapter from dev/.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: 'Import date-fns/<function>: Metro would bundle all of them.',
        },
        {
          name: 'react-native-paper',
          importNames: ['MD2DarkTheme', 'MD2LightTheme', 'MD3DarkTheme', 'MD3LightTheme'],
          message: "Paper's Babel plugin does not map it, so Metro would bundle every component.",
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: '.', from: ['./dev', './src/testing'], message: 'Not part of a release.' },
            {
              target: [...LAYERS.slice(0, 3).flat(), './src/api', './src/database'],
              from: './src/adapters/native',
              message: 'Import the interface; the entry point passes the implementation.',
            },
          ],
        },
      ],
    },
  },
]);
