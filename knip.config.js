// Knip loads the app's configuration, which needs a server address.
process.env.SKI_GUIDE_SERVER_URL ??= 'https://ski.example';

module.exports = {
  entry: [
    'index.web.ts',
    'src/**/*.{web,android}.{ts,tsx}',
    'web/offlineWorker.ts',
    'expo-config-plugins/*.js',
    'bench/*.bench.ts',
    'testing/server/standInProcess.ts',
    'testing/phone/mocks/*.ts',
  ],
  playwright: {entry: ['e2e/*.spec.ts']},
  ignoreExportsUsedInFile: true,
};
