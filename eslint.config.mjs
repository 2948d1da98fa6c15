import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';
import { tests } from './eslint/files.mjs';
import { layers } from './eslint/layers.mjs';
import { libraries } from './eslint/libraries.mjs';
import { literals } from './eslint/literals.mjs';
import { runtime } from './eslint/runtime.mjs';

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/build',
    '**/Pods',
    '**/vendor',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [ts.configs.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  layers,
  libraries,
  runtime,
  literals
);
