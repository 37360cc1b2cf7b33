// Knip loads the app's configuration, which needs a server address.
process.env.SKI_GUIDE_SERVER_URL ??= 'https://ski.example';

module.exports = {
  // Files that a bundler, a test runner or a child process loads by name.
  entry: [
    'index.web.ts',
    'src/**/*.{web,android,relief}.{ts,tsx}',
    'web/offlineWorker.ts',
    'src/frontend/sharedComponents/ResortMap/relief/page.tsx',
    'scripts/{writeReliefPage,checkBundles}.ts',
    '{metro,react-native}.config.js',
    'scripts/build/metroTransformer.js',
    '.ci/install.mjs',
    'expo-config-plugins/*.{js,d.ts}',
    'bench/*.bench.ts',
    'bench/support/firstRoute.ts',
    'bench/morning/{bareRelay,phonesWorker}.ts',
    'testing/server/standInProcess.ts',
    'testing/phone/mocks/*.ts',
  ],
  drizzle: {config: 'src/backend/database/drizzle.config.ts'},
  playwright: {config: 'playwright.config.mts', entry: ['e2e/**/*.spec.ts']},
  // The font and the type checker are named by their paths.
  ignoreDependencies: ['@expo-google-fonts/rubik', 'typescript-native'],
  ignoreExportsUsedInFile: true,
};
