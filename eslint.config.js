import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const FEATURES = 'features';

/**
 * Forbids each layer to import the layers listed before it. FEATURES stands for every directory of
 * `sourceDirectory` that no other layer names.
 */
function createLayerZones(sourceDirectory, layers) {
  const featureNames = readdirSync(new URL(sourceDirectory, import.meta.url), {
    withFileTypes: true,
  })
    .filter(entry => entry.isDirectory() && !layers.flat().includes(entry.name))
    .map(entry => entry.name);
  const layerPaths = layers.map(layer =>
    (layer === FEATURES ? featureNames : layer).map(name => `${sourceDirectory}/${name}`)
  );
  return layerPaths
    .map((target, index) => ({ target, from: layerPaths.slice(0, index).flat() }))
    .filter(zone => zone.target.length > 0 && zone.from.length > 0);
}

const importZones = [
  { target: 'packages', from: ['apps', 'dev', 'tests', 'bench'] },
  { target: 'packages/contracts', from: 'packages/core' },
  {
    target: ['apps/mobile/src', 'apps/mobile/index.js'],
    from: ['apps/server', 'dev', 'tests', 'bench'],
  },
  { target: 'apps/server', from: ['apps/mobile', 'dev', 'tests', 'bench'] },
  ...createLayerZones('apps/server/src', [
    ['sync', 'purge'],
    FEATURES,
    ['adapters', 'usage', 'jobs', 'http'],
    ['db'],
  ]),
  ...createLayerZones('apps/mobile/src', [
    ['screens'],
    FEATURES,
    ['sync'],
    ['api', 'storage'],
    ['native', 'design', 'i18n'],
  ]),
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'response', property: 'body' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { property: 'throwIfAborted' },
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(property => ({
    object: 'Intl',
    property,
  })),
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

export default defineConfig(
  globalIgnores(['**/dist', '.data', 'apps/mobile/android', 'apps/mobile/ios']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          groups: ['builtin', ['external', 'internal']],
        },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    // The navigators list the screens, and so sit above them.
    files: ['apps/mobile/src/navigation/*Navigator.tsx'],
    rules: { 'import-x/no-restricted-paths': 'off' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/**', 'dev/mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'TextDecoder', 'structuredClone', 'Buffer', 'window', 'document'].map(
          name => ({
            name,
            message: HERMES_MESSAGE,
          })
        ),
        { name: '__DEV__', message: 'Pass the dependency from the entry point.' },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/native/**/*Adapter.ts', ...TEST_FILES],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(react-native-(?!gesture-handler|safe-area-context|screens|svg)|@react-native-|@op-engineering/|@invertase/|@sayem314/)',
              message: 'Only an adapter in src/native imports a device library.',
            },
          ],
        },
      ],
    },
  }
);
