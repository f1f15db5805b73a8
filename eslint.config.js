import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['dist', '.cache', '*/output', 'app/android', 'app/ios']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // What the types allow, but a phone's JavaScript engine (Hermes) lacks.
    files: ['{app,core}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', 'crypto'],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
        },
      ],
    },
  },
  {
    files: ['**/*.cjs', 'app/*.js', 'app/__tests__/**', 'app/__mocks__/**'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {files: ['e2e/**', 'bench/**'], languageOptions: {globals: globals.browser}},
);
