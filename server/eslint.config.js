import js from '@eslint/js';
import globals from 'globals';

const APP = {
  regex: '(^|/)src/(api|components|hooks|locales|navigation|platform|screens|stores|utils)/',
  message: 'The server must not import from the app.',
};
const DEV = {
  regex: '(^|/)(dev|tests)/',
  message: 'Production code must not import from dev/ or tests/.',
};

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { patterns: [APP] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'scripts/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [APP, DEV] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[property.name='NODE_ENV']",
          message: 'Production code must not branch on NODE_ENV; dev/ hands stand-ins in.',
        },
      ],
    },
  },
];
