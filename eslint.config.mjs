import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const DEV_IMPORTS = {
  regex: '^(\\.{1,2}/)+dev/',
  message: 'Nothing outside dev/ imports from it.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react-|zustand|node:)',
  message: 'This layer is plain TypeScript, with no React, Expo or platform module.',
};
const PLATFORM_IMPORTS = {
  regex: '(^|/)services/(phone|desktop)/',
  message: 'Use the service interfaces. Entry points hand in the implementations.',
};

function createLayerPattern(directories) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: 'Imports run one way. See docs/architecture.md.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const UI_LAYERS = ['screens', 'components', 'navigation'];
const APP_LAYERS = [...UI_LAYERS, 'store', 'services'];

export default defineConfig(
  globalIgnores(['dist', 'build', 'android', 'ios', '**/generated', '**/.expo', 'test-results']),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  { files: ['scripts/**'], rules: { 'no-console': 'off' } },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  restrictImports(['*.{ts,tsx}'], []),
  restrictImports(['src/**'], [PLATFORM_IMPORTS]),
  restrictImports(['src/components/**'], [PLATFORM_IMPORTS, createLayerPattern(['screens'])]),
  restrictImports(['src/store/**'], [PLATFORM_IMPORTS, createLayerPattern(UI_LAYERS)]),
  restrictImports(['src/services/**'], [createLayerPattern([...UI_LAYERS, 'store'])]),
  restrictImports(['src/database/**'], [createLayerPattern([...APP_LAYERS, 'viewer'])]),
  restrictImports(
    ['src/viewer/**'],
    [FRAMEWORK_IMPORTS, createLayerPattern([...APP_LAYERS, 'database', 'engine(?!/mesh/)'])],
  ),
  restrictImports(
    ['src/engine/**'],
    [FRAMEWORK_IMPORTS, createLayerPattern([...APP_LAYERS, 'database', 'viewer'])],
  ),
);
