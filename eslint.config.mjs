import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** A directory of `src` imports only from those after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'redux', 'queries', 'services'];

/** Every layer may import these, and they import no layer. */
const BASE_DIRECTORIES = ['errors', 'format', 'forms', 'routes', 'theme', 'toast'];

const HERMES_MESSAGE = 'Hermes lacks this, although the preview and Jest have it.';

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'structuredClone'].map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'MemberExpression[property.name="toSorted"]',
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
      'ImportDeclaration[source.value="dayjs/plugin/timezone"]',
    ].map(selector => ({ selector, message: HERMES_MESSAGE })),
  ],
};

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
              message: `Imports point one way: ${LAYERS.join(' > ')} > domain. See docs/architecture.md.`,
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
  ...LAYERS.map((layer, index) =>
    restrictImports([`src/${layer}/**`], ['functions', ...LAYERS.slice(0, index)]),
  ),
  restrictImports(
    BASE_DIRECTORIES.map(directory => `src/${directory}/**`),
    ['functions', ...LAYERS],
  ),
  {
    files: ['src/components/ui/**', 'src/hooks/ui/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(@tallystar/|react-redux$|([.][.]/){2,}(?![.]|theme|format|toast|hooks/ui/))',
              message:
                'A UI primitive takes props and the theme: no store, query, service or domain rule.',
            },
          ],
        },
      ],
    },
  },
  { files: ['src/**', 'domain/**'], ignores: TEST_FILES, rules: HERMES_RULES },
  restrictImports(['functions/src/**'], ['src']),
  restrictImports(['domain/**'], ['src', 'functions']),
);
