import { readdirSync } from 'node:fs';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const MOBILE_SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.*', '**/testing/**', 'tests/**'];
const PHONE_FILES = ['apps/mobile/**/*.{ts,mts,tsx}', 'packages/**/*.ts'];

const forbidImports = (target, sources) => sources.map((source) => ({ target, from: source }));
const resolveMobilePaths = (...directories) => directories.map((directory) => `${MOBILE_SOURCE}/${directory}`);

const featureNames = readdirSync(new URL(`${MOBILE_SOURCE}/features`, import.meta.url));
const importZones = [
  ...forbidImports('packages/domain', ['packages/contracts', 'apps']),
  ...forbidImports('packages/contracts', ['apps']),
  ...forbidImports('apps/server', ['apps/mobile', 'apps/preview']),
  ...forbidImports('apps/mobile', ['apps/server', 'apps/preview']),
  ...forbidImports(resolveMobilePaths('features', 'data', 'ui', 'platform'), resolveMobilePaths('navigation')),
  ...forbidImports(resolveMobilePaths('data', 'ui', 'platform'), resolveMobilePaths('features')),
  ...forbidImports(resolveMobilePaths('ui', 'platform'), resolveMobilePaths('data')),
  ...forbidImports(resolveMobilePaths('data', 'platform'), resolveMobilePaths('ui')),
  ...forbidImports(
    resolveMobilePaths('app.tsx', 'navigation', 'features', 'data', 'ui', 'platform/ports'),
    resolveMobilePaths('platform/native', 'platform/fakes', 'testing'),
  ),
  ...forbidImports(
    ['apps/mobile/index.ts', ...resolveMobilePaths('platform/native')],
    resolveMobilePaths('platform/fakes'),
  ),
  ...featureNames.map((featureName) => ({
    target: [
      ...resolveMobilePaths('app.tsx', 'navigation'),
      ...featureNames.filter((name) => name !== featureName).map((name) => `${MOBILE_SOURCE}/features/${name}`),
    ],
    from: `${MOBILE_SOURCE}/features/${featureName}`,
    except: ['./index.ts'],
  })),
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const PORT_MESSAGE = 'Read time and randomness from a parameter or a platform port.';

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'artifacts', '.data'] },
  expoConfig,
  // Expo's configuration registers the TypeScript parser and plugin for .ts and .tsx only.
  { ...typescriptEslint.configs.base, files: ['**/*.mts'] },
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
      // The default of 30 seconds expires during a run, which then resolves every import again.
      'import/cache': { lifetime: 600 },
      react: { version: '19.2' },
    },
    // tsc reports unresolved imports and unknown exports.
    rules: {
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {
      globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/array-type': 'off',
      'max-params': ['error', 3],
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...['Temporal', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE }))],
      'no-restricted-properties': ['error', ...missingHermesProperties],
    },
  },
  {
    files: PHONE_FILES,
    ignores: [...TEST_FILES, `${MOBILE_SOURCE}/platform/{native,fakes}/**`, 'apps/mobile/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: PORT_MESSAGE },
        { selector: 'MemberExpression[object.name="Date"][property.name="now"]', message: PORT_MESSAGE },
        { selector: 'MemberExpression[object.name="Math"][property.name="random"]', message: PORT_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon from its own module.' },
          ],
          patterns: [
            {
              group: [
                'expo-*',
                '!expo-font',
                '!expo-status-bar',
                '@kingstinct/*',
                '@react-native-community/*',
                'react-native-health-connect',
                'react-native-view-shot',
                'node:*',
              ],
              message: 'Only platform/native imports device modules.',
            },
          ],
        },
      ],
    },
  },
);
