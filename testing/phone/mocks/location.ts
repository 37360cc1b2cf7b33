jest.mock('expo-location', () => {
  const {Platform} = require('react-native');
  const {device, system} = require('../device');

  const isGranted = () =>
    ['precise', 'approximate'].includes(device.location.permission);

  async function getForegroundPermissionsAsync() {
    const {permission} = device.location;
    const isPrecise = permission === 'precise';
    return {
      status: isGranted()
        ? 'granted'
        : permission === 'unasked'
          ? 'undetermined'
          : 'denied',
      granted: isGranted(),
      canAskAgain: permission !== 'blocked',
      ...Platform.select({
        ios: {ios: {accuracy: isPrecise ? 'full' : 'reduced'}},
        android: {android: {accuracy: isPrecise ? 'fine' : 'coarse'}},
      }),
    };
  }

  // As on iOS, an error ends a watch.
  function subscribe(event, listener, onError) {
    if (!isGranted())
      throw new Error('Not authorized to use location services');
    const remove = () => system.off(event, listener).off('locationError', fail);
    function fail() {
      remove();
      onError?.('Unavailable');
    }
    system.on(event, listener).on('locationError', fail);
    return {remove};
  }

  return {
    __esModule: true,
    Accuracy: {High: 4, Highest: 5, BestForNavigation: 6},
    PermissionStatus: {UNDETERMINED: 'undetermined'},
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync() {
      if (device.location.permission !== 'blocked') {
        device.location.permission = device.location.answer;
      }
      return getForegroundPermissionsAsync();
    },
    hasServicesEnabledAsync: async () => device.location.servicesOn,
    getLastKnownPositionAsync: async () => device.location.lastKnown,
    watchPositionAsync: async (_, ...handlers) =>
      subscribe('reading', ...handlers),
    watchHeadingAsync: async (...handlers) => subscribe('heading', ...handlers),
    ...require('../backgroundLocation').backgroundLocationApi,
  };
});
