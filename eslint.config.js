const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'dev/testing/**'];

/** Forbids the directories in `targets` to import from those in `sources`. */
function forbidImports(targets, sources) {
  const toPath = (directory) => `./src/${directory}`;
  return { target: targets.map(toPath), from: sources.map(toPath) };
}

const MISSING_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'assets', 'server', 'src/api/generated']),
  expoConfig,
  {
    files: ['**/*.mjs', '**/*.config.js', 'scripts/**', 'e2e/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
  { rules: { 'import/no-named-as-default-member': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
          name,
          message: 'Import from a subpath: Metro bundles everything that the root exports.',
        })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.js'], from: ['./dev'] },
            forbidImports(['components', 'hooks'], ['screens', 'navigation', 'services']),
            forbidImports(['screens'], ['api', 'sync', 'services']),
            forbidImports(['api', 'sync', 'store', 'data'], ['screens', 'components', 'hooks']),
            forbidImports(['utils'], ['screens', 'components', 'hooks', 'api', 'store', 'sync']),
          ],
        },
      ],
    },
  },
]);
