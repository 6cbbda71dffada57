const ZONE_MESSAGE = 'Use src/domain/time: this depends on the host zone.';

const bannedPackages = [
  { name: 'date-fns', message: ZONE_MESSAGE },
  { name: 'date-fns-tz', message: ZONE_MESSAGE },
];
const bannedPatterns = [
  {
    group: ['date-fns/*', 'date-fns-tz/*', '!date-fns-tz/fromZonedTime'],
    message: ZONE_MESSAGE,
  },
  {
    group: ['**/dev/**', '**/test/**'],
    message: 'src/ must build without dev/ and test/.',
  },
];
const nativePackages = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/*',
  'react-native-background-fetch',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-share',
  'react-native-sound',
  'react-native-view-shot',
  '**/specs/*',
  '**/services/native/**',
];
const uiLayers = [
  '**/app/**',
  '**/navigation/**',
  '**/screens/**',
  '**/components/**',
  '**/hooks/**',
];

/** Bans `group` in `files`, on top of the imports that are banned everywhere. */
function restrictImports(files, group, message) {
  const layerPatterns = group.length > 0 ? [{ group, message }] : [];
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            ...bannedPackages,
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import lucide-react-native/icons/<name>: the root adds 1.9 MB.',
            },
          ],
          patterns: [...bannedPatterns, ...layerPatterns],
        },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'build/', 'src/api/generated/'],
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', 'test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'react-native/no-color-literals': 'error',
        'react/jsx-no-literals': 'error',
        'no-restricted-globals': ['error', '__DEV__'],
        'no-restricted-syntax': [
          'error',
          {
            // Hermes keeps the old offset after the device changes zone.
            selector:
              'CallExpression > MemberExpression > Identifier.property[name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)String)$/]',
            message: ZONE_MESSAGE,
          },
        ],
      },
    },
    restrictImports(
      ['src/**'],
      nativePackages,
      'Only src/services/native reaches the device.',
    ),
    restrictImports(['src/services/native/**'], []),
    restrictImports(
      ['src/components/**', 'src/hooks/**'],
      [...nativePackages, '**/screens/**'],
      'Components and hooks import no screen or native package.',
    ),
    restrictImports(
      ['src/store/**'],
      [...nativePackages, ...uiLayers],
      'The store imports no UI or native package.',
    ),
    restrictImports(
      ['src/domain/**'],
      [
        ...nativePackages,
        ...uiLayers,
        'react',
        'react-*',
        '**/store/**',
        '**/services/**',
      ],
      'The domain is pure TypeScript.',
    ),
  ],
};
