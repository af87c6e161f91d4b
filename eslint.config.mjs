import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

const forbidDirectories = (directories, message) => ({
  regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})/`,
  message,
});
const DEV_TOOLING = forbidDirectories(['dev', 'tools', 'e2e', 'testing'], 'src/ must not import tooling.');
const PHONE_ADAPTERS = forbidDirectories(['phone', 'modules'], 'Only index.ts imports the phone adapters.');
const USER_INTERFACE = forbidDirectories(
  ['screens', 'components', 'navigation', 'theme'],
  'Data flows towards the screens; logic must not import them.',
);
const SESSION = forbidDirectories(['drive', 'app'], 'This layer is below the drive session.');
const INPUT_OUTPUT = forbidDirectories(['recorder'], 'Analysis performs no I/O.');
const REACT = { regex: '^(react|react-native)$', message: 'This layer also runs in Node, without React.' };
const NATIVE_LIBRARIES = {
  regex: '^(expo|@mhpdev/|react-native-(?!svg$|tab-view$|safe-area-context$))',
  message: 'Only src/phone imports native libraries.',
};
const ALL_ICONS = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the root bundles every icon.',
};
const APP_PATTERNS = [DEV_TOOLING, PHONE_ADAPTERS, NATIVE_LIBRARIES, ALL_ICONS];

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'screenshots', 'test-results', '.expo'] },
  js.configs.recommended,
  typescriptEslint.configs.strict,
  {
    files: ['*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.tsx', '**/use*.ts'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['src/**'], APP_PATTERNS),
  restrictImports(['src/phone/**'], [DEV_TOOLING, SESSION]),
  restrictImports(['src/drive/**'], [...APP_PATTERNS, USER_INTERFACE, REACT]),
  restrictImports(['src/{content,recorder,storage}/**'], [...APP_PATTERNS, USER_INTERFACE, REACT, SESSION]),
  restrictImports(['src/analysis/**'], [...APP_PATTERNS, USER_INTERFACE, REACT, SESSION, INPUT_OUTPUT]),
  {
    files: ['src/{analysis,drive,recorder,storage}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Use the Clock.' }],
    },
  },
);
