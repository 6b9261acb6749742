const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['tests/**', '*/tests/**'];

/** Each layer may import only the layers after it. */
function buildLayerZones(rootDirectory, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${rootDirectory}/${layer}`,
    from: layers.slice(0, index + 1).map((upperLayer) => `${rootDirectory}/${upperLayer}`),
  }));
}

const IMPORT_ZONES = [
  ...buildLayerZones('frontend', ['app', 'components', 'hooks', 'contexts', 'services']),
  { target: 'frontend/components/ui', from: 'frontend/hooks' },
  {
    target: 'backend/src/services',
    from: ['commands', 'triggers', 'jobs', 'pages'].map((layer) => `backend/src/${layer}`),
  },
  { target: 'frontend', from: ['backend', 'dev'] },
  { target: 'backend', from: ['frontend', 'dev'] },
  { target: 'shared', from: ['frontend', 'backend', 'dev'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API on every phone.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  ...[
    'Object.groupBy',
    'Map.groupBy',
    'crypto.randomUUID',
    'Intl.PluralRules',
    'Intl.DisplayNames',
    'Intl.RelativeTimeFormat',
    'Intl.ListFormat',
    'Intl.Segmenter',
    'Intl.supportedValuesOf',
  ].map((name) => {
    const [object, property] = name.split('.');
    return { object, property };
  }),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'tmp', 'backend/functions/lib', 'test-results']),
  expoConfig,
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // tsc checks these, and the plugin's versions parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['{frontend,shared}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'Buffer', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import from a subpath, such as date-fns/format.' },
      ],
    },
  },
  {
    files: ['shared/src/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['date-fns'], patterns: [{ regex: '^(firebase|react|expo)' }] },
      ],
    },
  },
  // Playwright requires a fixture's first parameter to be an object pattern.
  {
    files: ['tests/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { ...i18next.configs['flat/recommended'], files: ['frontend/{app,components}/**/*.tsx'] },
]);
