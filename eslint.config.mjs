import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import query from '@tanstack/eslint-plugin-query';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'testing/**'];

const DEVICE_AND_NETWORK = [
  'axios',
  'socket.io-client',
  '@notifee/*',
  '@react-native-community/netinfo',
  'react-native-device-info',
  'react-native-mmkv',
  'expo-asset',
  'expo-audio',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-secure-store',
  'expo-sharing',
  'expo-sms',
  'expo-speech',
  'expo-task-manager',
];

const zone = (target, ...from) => ({
  target: `./src/${target}`,
  from: [...from.map(folder => `./src/${folder}`), './testing'],
});

/** Under each root, a folder or file may import only from those listed before it. */
const FOLDER_ORDER = {
  shared: [
    'time',
    'text',
    'geo',
    'resort',
    'lists',
    'package',
    'rules',
    'sos',
    'privacy',
    'contracts',
    'routing',
    'nearby',
    'guidance',
    'scene',
    'search',
  ],
  'shared/routing': [
    'types.ts',
    'network',
    'search',
    'ends',
    'trips',
    'describe',
    'planRoute.ts',
    'villageEnds.ts',
  ],
  importer: [
    'lists.ts',
    'sourceModel.ts',
    'read',
    'select',
    'operator',
    'readSources.ts',
    'places',
    'landmarks',
    'cover',
    'normalise',
    'heights',
    'graph',
    'practice',
    'buildPackage.ts',
    'quality',
    'download',
    'packageStore.ts',
    'importResorts.ts',
  ],
  frontend: [
    'types',
    'lib',
    'images',
    'services',
    'wording',
    'runtime',
    'contexts',
    'hooks',
    'sharedComponents',
    'screens',
    'Navigation',
  ],
};

const foldersIn = path =>
  readdirSync(`${import.meta.dirname}/src/${path}`, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(({name}) => name);

const oneWayZones = Object.entries(FOLDER_ORDER).flatMap(([root, order]) => {
  const unlisted = foldersIn(root).find(folder => !order.includes(folder));
  if (unlisted) throw new Error(`FOLDER_ORDER lacks src/${root}/${unlisted}.`);
  return order.flatMap((folder, rank) =>
    order.slice(rank + 1).map(later => ({
      target: `./src/${root}/${folder}`,
      from: `./src/${root}/${later}`,
      // Whatever navigates needs the types of the screens' parameters.
      except: later === 'Navigation' ? ['./params.ts'] : [],
      message: `${later} builds on ${folder}, never the other way round.`,
    })),
  );
});

const screenZones = foldersIn('frontend/screens').map(screen => ({
  target: `./src/frontend/screens/${screen}`,
  from: './src/frontend/screens',
  except: [`./${screen}`],
  message: 'A part that two screens use belongs in sharedComponents.',
}));

export default typescript.config(
  {
    ignores: ['dist', 'android', 'ios', '.expo', '.data', 'test-results'],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}', ...TESTS],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            zone('shared', 'frontend', 'backend', 'importer', 'cli'),
            zone('frontend', 'backend', 'importer', 'cli'),
            zone('backend', 'frontend', 'importer', 'cli'),
            zone('importer', 'frontend', 'backend', 'cli'),
            zone('cli', 'frontend'),
            ...oneWayZones,
            ...screenZones,
          ],
        },
      ],
    },
  },
  {
    files: ['src/shared/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['node:*', 'react', 'react-*', 'expo*', 'axios']},
      ],
      'no-restricted-properties': [
        'error',
        {object: 'Date', property: 'now', message: 'Time is an argument.'},
      ],
    },
  },
  {
    files: ['src/{shared,frontend}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|groupBy|formatToParts|RelativeTimeFormat)$/]',
          message: 'Hermes lacks this, or gets it wrong on iOS.',
        },
      ],
    },
  },
  {
    files: ['src/frontend/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [query.configs['flat/recommended']],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/frontend/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'src/frontend/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [...DEVICE_AND_NETWORK, 'node:*'],
              message: 'Only services/ touches a device API or the network.',
            },
          ],
          paths: [
            {
              name: 'react-native',
              importNames: [
                'Alert',
                'AppState',
                'Linking',
                'Platform',
                'Share',
              ],
              message: 'Use a service, or a .web twin.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TESTS,
    plugins: {jest},
    languageOptions: {globals: {...globals.jest, ...globals.browser}},
    rules: {
      'jest/no-focused-tests': 'error',
      'jest/valid-expect': ['error', {maxArgs: 2}],
    },
  },
);
