import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const UNTYPED_FILES = [
  '**/*.test.{ts,tsx}',
  '**/test/**',
  'e2e/**',
  'bench/**',
  '**/*.config.ts',
  'vitest.setup.ts',
  '**/*.{js,cjs,mjs}',
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/out',
    '**/.next',
    '**/.expo',
    '**/*-env.d.ts',
    '.cache',
    'test-results',
  ]),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['apps/{mobile,console}/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: UNTYPED_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'crypto'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map(
          (property) => ({ property, message: 'Hermes may lack this API.' }),
        ),
      ],
    },
  },
  {
    files: UNTYPED_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      'no-undef': 'off',
      // Playwright reads a fixture's dependencies from its destructuring pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
