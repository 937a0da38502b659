import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const source = ['App.tsx', '{src,contract,server}/**/*.{ts,tsx}'];
const tests = ['**/*.{test,spec}.{ts,tsx}', 'server/testing/**'];

export default defineConfig(
  { ignores: ['dist', 'android', 'ios', 'data', 'test-results', '**/node_modules'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: source,
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: 'Intl', message: 'It varies by phone.' }],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal'],
          message: 'Use Dialog or DialogHost, which wait until iOS can present it.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXText[value=/[A-Za-z]{3}/]',
          message: 'Text on screen comes from utils/i18n, which has both languages.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=Text] > :matches(JSXText[value=/^ +$/], JSXExpressionContainer[expression.value=/^ +$/])',
          message: 'A browser ignores a space outside <Text>, but a phone cannot draw it.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|subtitle|message|hint|aria-label|accessibilityLabel)$/] > Literal[value=/[A-Za-z]{3}/]',
          message: 'Text on screen comes from utils/i18n, which has both languages.',
        },
      ],
    },
  },
  {
    files: ['contract/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=Date][property.name=now], NewExpression[callee.name=Date][arguments.length=0]',
          message: 'The contract has no clock: take the time as an argument.',
        },
      ],
    },
  },
);
