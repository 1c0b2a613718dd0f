import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code must not import from dev/.' };
const NATIVE_IMPORTS = {
  group: ['react-native', 'react-native-*', '@react-native*/*', 'expo', 'expo-*'],
  message: 'lib/ and domain/ run in Node. Pass native capabilities in as services.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'screenshots']),
  typescriptEslint.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: ['tsconfig.server.json', 'tsconfig.json'] } },
    rules: { '@typescript-eslint/consistent-type-imports': 'error', eqeqeq: 'error', 'no-empty': 'error' },
  },
  {
    files: ['{app,components,contexts,hooks,services}/**', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['index.ts', '{app,components,constants,contexts,hooks,services,functions/src}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['{lib,domain}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, NATIVE_IMPORTS] }] },
  },
  {
    files: ['tests/**', '**/*.cjs', 'dev/*/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
