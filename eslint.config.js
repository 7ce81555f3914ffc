import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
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
    files: ['app/**/*.test.*', 'app/testing/**', 'app/*.config.js'],
    languageOptions: { globals: globals.jest },
    // Jest hoists its mock factories above imports, so they can only require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
