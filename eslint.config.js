import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

/** Code under `folder` may import nothing from the `forbidden` folders. */
const zone = (folder, forbidden, except) => forbidden.map((from) => ({ target: folder, from, except }));
const inApp = (...folders) => folders.map((folder) => `app/src/${folder}`);
const inServer = (...folders) => folders.map((folder) => `server/src/${folder}`);

const importDirections = [
  ...zone('domain/src', ['app', 'server']),
  ...zone('app/src', ['server', 'domain/src/time/zones.js', 'domain/src/schedule']),
  ...zone('server/src', ['app']),

  ...zone('app/src/screens', inApp('navigation', 'services')),
  ...zone('app/src/hooks', inApp('navigation', 'screens')),
  ...zone('app/src/context', inApp('navigation', 'screens')),
  ...zone('app/src/services', inApp('navigation', 'screens', 'hooks', 'context', 'components')),
  ...zone('app/src/helpers', inApp('navigation', 'screens', 'hooks', 'context', 'components', 'services')),
  ...zone('app/src/components', inApp('navigation', 'screens', 'hooks', 'context')),
  // Platform views (the map, the date field, the viewfinder) hold no state of the app's.
  ...zone('app/src/components', inApp('services'), ['./device/views']),

  ...zone('server/src/resources', inServer('db', 'jobs')),
  ...zone('server/src/jobs', inServer('db', 'resources')),
  ...zone('server/src/model', inServer('resources', 'jobs', 'http')),
  ...['access', 'db', 'external'].flatMap((folder) =>
    zone(`server/src/${folder}`, inServer('resources', 'jobs', 'model')),
  ),
];

const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Take colours from core/theme.js.',
};

export default defineConfig([
  { ignores: ['**/node_modules', 'app/dist*', 'app/.expo', 'app/ios', 'app/android', 'data'] },
  expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: { extensions: ['.js', '.jsx', '.json'] } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importDirections }],
      // These parse every imported library, which takes minutes and finds what the tests and bundles find anyway.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['app/src/**', 'domain/src/**'], languageOptions: { globals: globals.node } },
  // The benchmark installs its peer only when it runs.
  {
    files: ['bench/peer/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^parse-server$', '^@parse/'] }] },
  },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['domain/src/**', 'app/src/**'],
    rules: { 'no-console': 'error', 'import/no-nodejs-modules': 'error' },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/core/theme.js'],
    rules: { 'no-restricted-syntax': ['error', colourLiteral] },
  },
  {
    files: ['app/src/**/*.web.{js,jsx}'],
    ignores: ['app/src/services/device/**'],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: 'Browser twins belong in services/device.' }],
    },
  },
]);
