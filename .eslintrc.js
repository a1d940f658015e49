const { readdirSync } = require('node:fs');

const featureNames = readdirSync(`${__dirname}/src/features`);

/** Imports point one way: navigation → features → core → shared. */
const layerZones = [
  {
    target: './src/shared',
    from: ['./src/core', './src/features', './src/navigation', './src/store'],
  },
  { target: './src/core', from: ['./src/features', './src/navigation'] },
  { target: './src/features', from: './src/navigation' },
  { target: ['./src', './App.tsx', './index.js'], from: './dev' },
  ...featureNames.map(name => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`, ...featureNames.map(otherName => `./${otherName}/index.ts`)],
    message: 'Import another feature only through its index.ts.',
  })),
];

/** The `lib` of tsconfig.json excludes the other APIs that Hermes lacks. */
const INTL_APIS_MISSING_FROM_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'server/', 'src/core/api/generated.ts'],
  settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': ['error', { zones: layerZones }],
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-properties': [
          'error',
          ...INTL_APIS_MISSING_FROM_HERMES.map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          })),
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { patterns: [{ group: ['@store/*'], allowTypeImports: true }] },
        ],
      },
    },
    { files: ['**/__tests__/**'], rules: { 'import/no-restricted-paths': 'off' } },
    { files: ['dev/**', 'e2e/**'], env: { node: true, browser: true, jest: true } },
    { files: ['e2e/**'], rules: { 'jest/valid-expect': 'off', 'no-empty-pattern': 'off' } },
  ],
};
