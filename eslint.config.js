const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const FRAMEWORK_IMPORTS = {
  regex: '^(react|react-native.*|expo.*|@expo/.*|@react-native.*|@react-navigation/.*)$',
  message: 'lib/ reaches the platform only through lib/services.ts.',
};

/** Forbids `files` to import from `directories`, so that imports run in one direction. */
function restrictImports(files, directories, extraPatterns = []) {
  const directoryPattern = {
    regex: `^(@/|(\\.\\./)+)(${directories.join('|')})/`,
    message: 'Imports run app → components → hooks → lib. See docs/architecture.md.',
  };
  const paths = [
    { name: 'date-fns', message: 'Import each function from date-fns/<function>.' },
    { name: '@expo/vector-icons', message: 'The index bundles every icon font.' },
    { name: '@expo-google-fonts/inter', message: 'The index bundles every font weight.' },
  ];
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { paths, patterns: [directoryPattern, ...extraPatterns] }],
    },
  };
}

const NON_UI_DIRECTORIES = ['device', 'modules', ...DEVELOPMENT_DIRECTORIES];

module.exports = defineConfig([
  globalIgnores(['android/', '.build/', '**/.expo/', '**/dist/', 'lib/db/migrations/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      // tsc checks these, and each one parses every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{app,components,constants,device,hooks,lib,modules}/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', { object: 'Platform', property: 'OS' }],
    },
  },
  restrictImports(['index.ts', 'modules/**'], DEVELOPMENT_DIRECTORIES),
  restrictImports(['device/**'], ['app', 'components', 'hooks', ...DEVELOPMENT_DIRECTORIES]),
  restrictImports(['app/**'], NON_UI_DIRECTORIES),
  restrictImports(['components/**'], ['app', ...NON_UI_DIRECTORIES]),
  restrictImports(['hooks/**', 'constants/**'], ['app', 'components', ...NON_UI_DIRECTORIES]),
  restrictImports(
    ['lib/**'],
    ['app', 'components', 'hooks', ...NON_UI_DIRECTORIES],
    [FRAMEWORK_IMPORTS],
  ),
]);
