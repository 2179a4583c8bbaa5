import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**', 'e2e/**'];
const APP_PATHS = ['./index.ts', './App.tsx', './src'];

/** Each zone forbids the files in `target` to import from `from`. */
const IMPORT_ZONES = [
  {
    target: [...APP_PATHS, './functions', './console', './packages'],
    from: ['./dev', './tests', './e2e', './benchmarks'],
  },
  { target: [...APP_PATHS, './console', './packages'], from: './functions' },
  { target: [...APP_PATHS, './functions', './packages'], from: './console' },
  { target: ['./functions', './packages'], from: './src' },
  { target: './console', from: './src', except: ['./styles/tokens.ts', './formatting'] },
  {
    target: ['./src/components', './src/hooks', './src/services', './src/stores'],
    from: './src/screens',
  },
  { target: ['./src/hooks', './src/services', './src/stores'], from: './src/components' },
  { target: ['./src/services', './src/stores'], from: './src/hooks' },
  { target: ['./src/screens', './src/components'], from: './src/services' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'playwright-report', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // The compiler reports these, and the rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/{screens,components,hooks,navigation}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?firebase(/|$)', message: 'Access Firebase through src/services.' },
          ],
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the barrel adds 2 MB.',
            },
          ],
        },
      ],
    },
  },
);
