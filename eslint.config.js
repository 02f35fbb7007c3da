const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

// Imports run one way: each layer may use only the layers after it.
const layers = ['app', 'components', 'hooks', 'features', 'services', 'core'];
const tests = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', 'coverage', 'test-results', 'playwright-report'] },
  expo,
  prettier,
  { rules: { 'no-empty': 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: layers.map((layer, depth) => ({
            target: `./${layer}`,
            from: [...layers.slice(0, depth), 'scripts', 'testing'].map((above) => `./${above}`),
          })),
        },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react|@reduxjs|node:|@/theme|@/store)',
              message: 'core/ is plain TypeScript with no React, React Native or I/O.',
            },
          ],
        },
      ],
    },
  },
]);
