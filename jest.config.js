const {readdirSync} = require('node:fs');

const SHIPPED_AS_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@notifee',
  'react-intl',
  '@formatjs',
  'intl-messageformat',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
];

const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/testing/phone/environment.cjs',
  transform: {'\\.[jt]sx?$': '<rootDir>/testing/phone/transformer.cjs'},
  roots: ['<rootDir>/src/frontend', '<rootDir>/testing'],
  setupFiles: readdirSync(`${__dirname}/testing/phone/mocks`).map(
    file => `<rootDir>/testing/phone/mocks/${file}`,
  ),
  setupFilesAfterEnv: ['<rootDir>/testing/phone/setup.ts'],
  // Screen tests reach a real server on loopback, through the Node builds of these clients.
  moduleNameMapper: Object.fromEntries(
    [
      'axios',
      'socket.io-client',
      'engine.io-client',
      'engine.io-parser',
      'ws',
    ].map(name => [`^${name}$`, require.resolve(name)]),
  ),
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

// Phone code, once for each platform. Everything else runs under Vitest.
module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 90_000,
  // A worker waits for the server and for timers half of the time.
  maxWorkers: '100%',
};
