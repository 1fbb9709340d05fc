import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';
import { builtinModules } from 'node:module';

const TESTS = ['**/*.test.js'];

const NOT_ON_HERMES = 'Hermes, which runs the app on phones, lacks this.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'TextDecoder',
      'crypto',
      'structuredClone',
      'document',
      'window',
    ].map(name => ({ name, message: NOT_ON_HERMES })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      ...['ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(property => ({
        object: 'Intl',
        property,
      })),
    ].map(entry => ({ ...entry, message: NOT_ON_HERMES })),
  ],
};

const tooling = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Nothing that ships may import development code.',
};
const app = {
  group: ['**/../src/**', 'react', 'react-native*'],
  message: 'This belongs to the app.',
};
const server = {
  group: ['**/server/**'],
  message: 'This belongs to the server.',
};
const device = {
  group: ['**/device/**'],
  message: 'The device is handed in: take it from useDevice().',
};
const node = {
  group: ['node:*', ...builtinModules.map(name => `/${name}`)],
  message: 'Phones have no Node built-ins.',
};

const everyIcon = {
  name: 'lucide-react-native',
  message: "This ships every icon. Import 'lucide-react-native/icons/NAME'.",
};

const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns, paths: [everyIcon] }],
});

export default [
  { ignores: ['android/', 'ios/', 'region/', 'coverage/'] },
  ...reactNative,
  {
    languageOptions: { globals: globals.es2021 },
    rules: {
      'no-undef': 'error',
      'no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: [
      'server/**',
      'dev/**',
      'test/**',
      'bench/**',
      'scripts/**',
      '*.config.*',
      ...TESTS,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/**', 'test/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.jest } },
  },
  {
    // The map page is opened from a file, where a web view refuses modules.
    files: ['server/src/region/page/*.js'],
    languageOptions: {
      parserOptions: { sourceType: 'script' },
      sourceType: 'script',
      globals: globals.browser,
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: TESTS,
    rules: {
      ...hermesRules,
      ...forbidImports(tooling, server, device, node),
      // A browser shows text outside <Text>; a phone throws.
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
    },
  },
  {
    files: ['core/**/*.js'],
    ignores: TESTS,
    rules: { ...hermesRules, ...forbidImports(tooling, server, app, node) },
  },
  {
    files: ['server/**/*.js'],
    ignores: TESTS,
    rules: forbidImports(tooling, app),
  },
];
