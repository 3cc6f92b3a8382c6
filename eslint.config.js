const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TOOLING_DIRECTORIES = ['./dev', './tests', './bench'];
const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

const NON_TEXT_ELEMENT = 'JSXElement[openingElement.name.name!=/Text$/]';
const RAW_TEXT = ':matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.value=type(string)])';

// Imports run one way: app → components → lib → context → domain, and scripts → functions → domain.
const FORBIDDEN_IMPORTS = {
  './index.tsx': ['./functions', './scripts'],
  './AppRoot.tsx': ['./functions', './scripts'],
  './app': ['./functions', './scripts'],
  './components': ['./app', './functions', './scripts'],
  './lib': ['./app', './components', './functions', './scripts'],
  './context': ['./app', './components', './lib', './functions', './scripts'],
  './styles': ['./app', './components', './lib', './context', './functions', './scripts'],
  './locales': ['./app', './components', './lib', './context', './functions', './scripts'],
  './domain': ['./app', './components', './lib', './context', './functions', './scripts'],
  './functions': ['./app', './components', './lib', './context', './scripts'],
  './scripts': ['./app', './components', './lib', './context'],
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'artifacts/', '.dev-data/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // tsc reports the same faults; these rules parse all of node_modules to find them.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: `${NON_TEXT_ELEMENT} > ${RAW_TEXT}`, message: 'React Native renders a string only inside <Text>.' },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'Use router.navigate: push opens two screens on a double tap.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, directories]) => ({
            target,
            from: [...directories, ...TOOLING_DIRECTORIES],
          })),
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['firebase', '@firebase/*', '@react-native-async-storage/*', 'expo-file-system'],
              message: 'Routes and components reach Firebase and storage through hooks in lib/.',
            },
          ],
        },
      ],
    },
  },
]);
