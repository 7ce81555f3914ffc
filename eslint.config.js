import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import esX from 'eslint-plugin-es-x';
import globals from 'globals';
import typescript from 'typescript-eslint';

export default defineConfig(
  {
    ignores: ['.tools', '**/dist', '**/.expo', '**/*.generated.*', 'app/android', 'app/ios', 'test-results'],
  },
  {
    files: ['app/**'],
    extends: [expo],
    // A schema and its type share a name, and tsc catches real redeclarations.
    rules: { '@typescript-eslint/no-redeclare': 'off' },
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    // Phones run this code on Hermes, which has ES2023 without toSorted, and little of Intl. Node and Chromium have
    // more, so no test would notice the difference.
    files: ['app/index.ts', '{app,contract,loglines}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    extends: ['restrict-to-es2023', 'no-new-in-esnext', 'restrict-to-es2018-intl-api'].map(
      (name) => esX.configs[`flat/${name}`],
    ),
    // The rules need types to tell an iterator's `map` from an array's.
    languageOptions: { parserOptions: { projectService: true } },
    rules: { 'es-x/no-array-prototype-tosorted': 'error', 'es-x/no-intl-pluralrules': 'error' },
  },
  {
    files: ['app/**/*.test.*', 'app/testing/**', 'app/*.config.js'],
    languageOptions: { globals: globals.jest },
    // Jest hoists its mock factories above imports, so they can only require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
