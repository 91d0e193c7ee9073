import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**'];

function restrictImports(workspaces, otherPatterns = []) {
  const workspacePatterns = workspaces.map((name) => ({
    regex: `^(@dutyline|(\\.\\./)*\\.\\.)/${name}(/|$)`,
    message: `This workspace must not import ${name}.`,
  }));
  return { 'no-restricted-imports': ['error', { patterns: [...workspacePatterns, ...otherPatterns] }] };
}

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

export default typescript.config(
  { ignores: ['**/dist', '**/.expo', '**/.data', '**/ios', '**/android', '**/expo-env.d.ts', 'test-results'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js', ...TEST_FILES], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['core/**', 'mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-globals': ['error', 'crypto', 'Temporal', 'Buffer', 'window', 'document', '__DEV__'],
    },
  },
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(['mobile', 'server', 'dev'], [{ regex: '^(node:|react|expo)', message: 'core is pure.' }]),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'core receives the time as a parameter.',
        },
      ],
    },
  },
  { files: ['server/**'], ignores: TEST_FILES, rules: restrictImports(['mobile', 'dev']) },
  { files: ['mobile/**'], ignores: TEST_FILES, rules: restrictImports(['server', 'dev']) },
  {
    files: ['mobile/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(fontSize|fontWeight|borderRadius)$/] > Literal',
          message: 'Use a token from constants/theme.',
        },
        { selector: 'Literal[value=/^#[0-9A-Fa-f]{6}/]', message: 'Use a colour from constants/theme.' },
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'User-facing text goes through i18next.' },
      ],
    },
  },
);
