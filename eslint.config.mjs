import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['test/**', '**/__tests__/**'];
const PROGRAMS = ['src', 'functions', 'office'];
/** Each folder of the app may import only those after it. */
const APP_LAYERS = [
  'app',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'i18n',
  'utils',
  'constants',
];

const importDirections = [
  { target: 'domain', from: PROGRAMS },
  ...PROGRAMS.map((program) => ({ target: program, from: PROGRAMS.filter((other) => other !== program) })),
  { target: ['index.ts', 'domain', ...PROGRAMS], from: ['dev', 'test', 'bench'] },
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
  })),
  {
    target: [...APP_LAYERS.map((layer) => `src/${layer}`), 'src/launch.tsx'],
    from: 'src/device/phone',
    message: 'Only an entry point imports a device part. Use the one that it handed in.',
  },
];

export default defineConfig(
  globalIgnores(['.local', '**/.expo', '**/dist', 'functions/lib', 'ios', 'android', '**/expo-env.d.ts']),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/internal-regex': '^@(domain)?/',
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/no-restricted-paths': ['error', { zones: importDirections }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', 'firebase*', '@firebase/*', 'node:*'] },
      ],
    },
  },
  {
    files: ['functions/**'],
    ignores: ['functions/storage/transactions.ts'],
    rules: {
      'no-restricted-properties': ['error', { property: 'runTransaction', message: 'Use `transact`.' }],
    },
  },
  { files: ['src/**', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: [...TESTS, '**/*.{js,mjs}'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TESTS,
    plugins: { jest },
    languageOptions: { globals: globals.jest },
    rules: {
      'import-x/no-restricted-paths': 'off',
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
    },
  },
);
