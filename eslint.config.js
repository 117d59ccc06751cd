const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

const nativeModules = {
  group: [
    'react-native-maps',
    '@react-native-firebase/*',
    'expo-secure-store',
    'expo-notifications',
    'expo-location',
    'expo-speech',
  ],
  message: 'Use the Services interface. Only src/services/native imports this module.',
};
const devCode = { group: ['**/dev/**'], message: 'Production code does not import from dev/.' };
const barrels = ['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import by path. The package index adds megabytes to the bundle.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'server', 'src/api/schema.ts', 'playwright-report'] },
  expo,
  prettier,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: barrels, patterns: [nativeModules, devCode] }],
    },
  },
  {
    files: ['src/services/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: barrels, patterns: [devCode] }] },
  },
]);
