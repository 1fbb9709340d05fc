const screenTests = '<rootDir>/src/(screens|components|navigation|hooks)/';

// These ship only as ES modules, which Jest cannot load untransformed.
const esmPackages = ['@exodus/bytes', 'geojson-vt', 'osm-pbf-parser-node'];

const nativePackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

const allBut = packages => [`node_modules/(?!(${packages.join('|')})/)`];

const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: allBut(esmPackages),
};

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...onNode,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', screenTests, '/test/flows/'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/test/setup/screens.js'],
      testMatch: [`${screenTests}**/*.test.js`],
      transformIgnorePatterns: allBut([...esmPackages, ...nativePackages]),
    },
    {
      ...onNode,
      displayName: 'flows',
      globalSetup: '<rootDir>/test/setup/buildPreview.js',
      setupFilesAfterEnv: ['<rootDir>/test/setup/flows.js'],
      testMatch: ['<rootDir>/test/flows/**/*.test.js'],
    },
  ],
};
