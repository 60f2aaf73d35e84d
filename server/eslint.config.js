import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig([
  globalIgnores(['dist']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['{src,scripts,benchmarks}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['tests/**'],
    // Vitest reads a fixture's dependencies from its destructuring pattern, even an empty one.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
