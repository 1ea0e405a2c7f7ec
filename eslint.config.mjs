import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Forbids `files` to import from `directories`, from dev tooling and from test code. */
function restrictImports(files, directories) {
  const regex = `^(\\.{1,2}/)+(${[...directories, 'dev', 'tests', 'bench'].join('|')})(/|$)`;
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: 'Import from lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
              allowTypeImports: true,
            },
            { name: 'zod', message: 'Import from zod/mini.' },
          ],
          patterns: [
            {
              regex,
              message: 'Imports point one way: screens > hooks > redux > services > domain.',
            },
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', '.expo', '**/lib', 'test-results', 'coverage']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**', 'dev/app/**', 'dev/preview/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  restrictImports(['index.js', 'src/**'], ['functions']),
  restrictImports(['src/components/**', 'src/hooks/**'], ['functions', 'screens']),
  restrictImports(['src/redux/**'], ['functions', 'screens', 'components', 'hooks']),
  restrictImports(['src/services/**'], ['functions', 'screens', 'components', 'hooks', 'redux']),
  restrictImports(['functions/src/**'], ['src']),
  restrictImports(['domain/**'], ['src', 'functions']),
);
