jest.mock('expo-constants', () => {
  const {device} = require('../device');
  return {
    __esModule: true,
    default: {
      get expoConfig() {
        return {extra: {serverUrl: device.serverUrl, variant: device.variant}};
      },
    },
  };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{languageTag: require('../device').device.locale}],
}));

jest.mock('react-native-device-info', () => ({getVersion: () => '1.0.0'}));

jest.mock('expo-linking', () => {
  const {device} = require('../device');
  return {
    async openURL(url) {
      device.openedUrls.push(url);
      return true;
    },
    openSettings: async () => void (device.settingsOpened += 1),
  };
});

jest.mock('@react-native-community/netinfo', () => {
  const {system} = require('../device');
  return {
    configure() {},
    addEventListener(listener) {
      system.on('network', listener);
      return () => system.off('network', listener);
    },
  };
});
