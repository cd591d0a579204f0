const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const { zones } = require('./scripts/checks/eslint/importBoundaries');
const { domainRules, releaseRules } = require('./scripts/checks/eslint/restrictedApis');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'android/', 'ios/']),
  expoConfig,
  {
    name: 'all code',
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
      'prefer-const': 'error',
    },
  },
  {
    name: 'CommonJS configuration files',
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    name: 'TypeScript source and tests',
    files: TYPESCRIPT_FILES,
    languageOptions: {
      parserOptions: { project: 'scripts/checks/eslint/tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    name: 'TypeScript source',
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      // An async function without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    name: 'import boundaries',
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  { name: 'release code', files: ['index.ts', 'src/**'], ignores: TEST_FILES, rules: releaseRules },
  { name: 'domain', files: ['src/domain/**'], ignores: TEST_FILES, rules: domainRules },
  {
    name: 'test code',
    files: TEST_FILES,
    // A jest.mock factory is hoisted above the imports, so it has to call require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    name: 'Jest tests',
    files: ['**/*.test.{ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', '**.expect*', 'fc.assert'] },
      ],
    },
  },
  {
    name: 'Playwright tests',
    files: ['test/e2e/*.spec.ts'],
    plugins: { jest: jestPlugin },
    settings: { jest: { globalPackage: '@playwright/test' } },
    rules: { 'jest/no-focused-tests': 'error' },
  },
]);
