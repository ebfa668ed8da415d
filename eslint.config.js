import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**', '**/*.config.{js,ts}'];

/** Hermes does not implement `toSorted`. */
const UNSUPPORTED_HERMES_PROPERTIES = [{ property: 'toSorted', message: 'Hermes has no toSorted: copy, then sort.' }];

/** These differ between runs, or between Hermes and V8. */
const NONDETERMINISTIC_PROPERTIES = [
  { object: 'Date', property: 'now' },
  ...'random pow exp expm1 log log2 log10 log1p sin cos tan asin acos atan atan2 sinh cosh tanh hypot cbrt'
    .split(' ')
    .map((property) => ({ object: 'Math', property })),
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'apps/mobile/ios/',
    'apps/mobile/android/',
    'screenshots/',
    '**/test-results/',
  ]),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/{mobile,preview}/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/contracts/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...UNSUPPORTED_HERMES_PROPERTIES],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'The preview entry point passes in stand-ins.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon by its path.' },
      ],
    },
  },
  {
    files: ['packages/engine/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...UNSUPPORTED_HERMES_PROPERTIES, ...NONDETERMINISTIC_PROPERTIES],
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-syntax': [
        'error',
        { selector: '[operator=/^\\*\\*=?$/]', message: 'Exponentiation differs between Hermes and V8.' },
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Take the time as a parameter.' },
      ],
    },
  },
);
