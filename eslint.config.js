import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const SERVER_MODULES = [
  ...['media', 'accounts', 'places', 'notifications', 'moderation', 'ratings', 'chat', 'tasks', 'calls'],
  ...['market', 'orders', 'services', 'communities', 'farms', 'feed', 'fireplace', 'utilities'],
];
const APP_LAYERS = ['helpers', 'repository', 'controllers', 'components', 'pages', 'navigation'];

const eachSeesOnlyEarlier = (folders) =>
  folders.slice(0, -1).map((target, index) => ({ target, from: folders.slice(index + 1) }));

const IMPORT_ORDER = [
  { target: './domain', from: ['./app', './server'] },
  { target: './server', from: './app' },
  { target: './app/src', from: './server' },
  ...eachSeesOnlyEarlier(['./server/core', ...SERVER_MODULES.map((name) => `./server/modules/${name}`)]),
  ...eachSeesOnlyEarlier(APP_LAYERS.map((name) => `./app/src/${name}`)),
];

const WORDED = '/^(title|subtitle|label|message|hint|placeholder|accessibilityLabel|accessibilityHint|aria-label)$/';
const HAS_A_WORD = '/[A-Za-z]{2}/';
const APP_RULES = [
  ...[
    `JSXText[value=${HAS_A_WORD}]`,
    `JSXElement > JSXExpressionContainer > Literal[value=${HAS_A_WORD}]`,
    `JSXAttribute[name.name=${WORDED}] > Literal[value=${HAS_A_WORD}]`,
    `JSXAttribute[name.name=${WORDED}] > JSXExpressionContainer > Literal[value=${HAS_A_WORD}]`,
  ].map((selector) => ({ selector, message: 'Words that users see belong in locales/.' })),
  {
    selector:
      'JSXAttribute[name.name="className"] Literal[value=/(^| )-?([mp][lr]|border-[lr]|rounded-[tb]?[lr])(-| |$)/]',
    message: 'Use start and end, so that the layout works right to left.',
  },
];

export default [
  { ignores: ['web/', '.data/', 'app/{android,ios,dist,lighter,.expo}/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx', '.json'] })] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': ['error', { destructuring: 'all' }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ORDER, basePath: import.meta.dirname }],
    },
  },
  { ignores: ['domain/**', 'app/src/**'], languageOptions: { globals: globals.node } },
  {
    files: ['domain/**'],
    languageOptions: { globals: { btoa: 'readonly', URL: 'readonly' } },
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*'] }] },
  },
  // What these pass to the page runs in the browser.
  { files: ['tests/journeys/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.{js,jsx}'],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, __DEV__: 'readonly', process: 'readonly', require: 'readonly' },
    },
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19' } },
    rules: {
      ...reactHooks.configs.recommended.rules,
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  { files: ['app/src/**'], rules: { 'no-console': 'error', 'no-restricted-syntax': ['error', ...APP_RULES] } },
  { files: ['app/tests/**'], languageOptions: { globals: globals.jest } },
];
