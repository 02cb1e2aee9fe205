import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// The app's folders, from top to bottom. Each imports only from those below it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services'];
const GROUND = ['styles', 'localization', 'config', 'utils'];

const layering = [...LAYERS, ...GROUND].map((folder, depth) => ({
  target: `mobile/${folder}`,
  from: ['testing', ...LAYERS.slice(0, depth)].map((above) => `mobile/${above}`),
  message: 'A folder of the app imports only from those below it.',
}));

const tidy = {
  eqeqeq: ['error', 'smart'],
  'prefer-const': 'error',
  'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
};

export default defineConfig([
  globalIgnores(['web', 'data', 'test-results', 'mobile/{dist,android,ios,.expo}', '**/node_modules']),
  js.configs.recommended,
  { rules: tidy },
  {
    ignores: ['domain/**', 'mobile/**/!(*.config|*.test).js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.js'],
    extends: [expo],
    settings: { react: { version: '19.2' }, 'import/ignore': ['node_modules'] },
    rules: {
      ...tidy,
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'import/named': 'error',
      'import/no-unresolved': ['error', { ignore: ['^#domain/'] }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layering }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal, JSXFragment > JSXExpressionContainer > Literal",
          message: 'Text outside a Text, even a space, is an error on a phone, though a browser shows it.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'It does nothing on the web: use ConfirmSheet.',
        },
        { name: 'date-fns', message: 'Import each function by its own path, or all of them ship.' },
        { name: '@expo/vector-icons', message: 'Use Icon, or every font ships.' },
      ],
    },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'import/no-restricted-paths': 'off' },
  },
]);
