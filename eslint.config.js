// Expo's lint rules, plus the import boundaries described in docs/architecture.md.
const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const layerDirectories = ['Pages', 'Redux', 'Rules', 'Database', 'Services', 'Content', 'Theme', 'Language'];
const rootModules = ['App.tsx', 'Navigation.tsx', 'start.ts'];
const pageDirectories = readdirSync('Pages').filter((name) => name.endsWith('Page'));

const pageZones = pageDirectories.map((pageDirectory) => ({
  target: `./Pages/!(${pageDirectory})/**`,
  from: `./Pages/${pageDirectory}`,
  message: 'Move a part that two pages use to Pages/Components.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/generated/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      // tsc checks named imports, and these rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...pageZones,
            {
              target: [...layerDirectories, ...rootModules],
              from: './Adapters',
              message: 'Only entry points import Adapters.',
            },
            {
              target: [...layerDirectories, ...rootModules, 'Adapters', 'index.ts'],
              from: ['./dev', './test', './server'],
              message: 'The app imports nothing from dev, test or server.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['Rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|@react|expo|@expo|@reduxjs)|/(Redux|Pages)/', message: 'Rules are pure.' }] },
      ],
    },
  },
]);
