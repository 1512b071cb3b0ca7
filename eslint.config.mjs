import path from 'node:path';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import appLayers from './apps/mobile/layers.mjs';
import serverLayers from './apps/server/layers.mjs';
import { layersRule } from './scripts/lib/layers-rule.mjs';

const TESTS = ['**/test/**', '**/__tests__/**', '**/*.test.*', '**/jest*', 'e2e/**'];

const local = { rules: { layers: layersRule } };
const layered = (folder, layers) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  plugins: { local },
  rules: { 'local/layers': ['error', { root: path.join(import.meta.dirname, folder), layers }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.wireit/',
    '**/test-output/',
    'apps/mobile/ios/',
    'apps/mobile/android/',
  ]),
  js.configs.recommended,
  { files: ['apps/mobile/**'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['apps/server/src/**/*.ts', 'packages/stand-in/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    // A promise that nobody awaits ends the process when it fails.
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  layered('packages/core/src', ['limits', 'text/language', 'text/errors', 'api', 'rules', 'text', 'index']),
  layered('apps/server/src', serverLayers),
  layered('apps/mobile/src', appLayers),
  {
    files: ['apps/mobile/src/{screens,components,navigation}/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ group: ['@/services/api*'], allowTypeImports: true, message: 'Use a hook.' }] },
      ],
    },
  },
  {
    // Hermes, the phones' engine, lacks these, and neither the types nor the browser tests would tell.
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'fromAsync',
          'isWellFormed',
          'toWellFormed',
          'isSubsetOf',
          'isDisjointFrom',
        ].map((property) => ({ property })),
        ...[
          'Segmenter',
          'RelativeTimeFormat',
          'ListFormat',
          'PluralRules',
          'DisplayNames',
          'Locale',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property })),
      ],
    },
  },
  { files: ['packages/stand-in/src/page/**'], languageOptions: { globals: globals.browser } },
  // Metro, Jest and Node's preloading take modules by require().
  { files: ['**/*.cjs', 'apps/mobile/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
);
