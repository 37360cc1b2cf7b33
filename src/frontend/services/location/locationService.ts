// The phone's GPS and compass, and their permissions, while the app is in
// front. backgroundLocation.ts keeps fixes coming when it is not.
import * as Location from 'expo-location';
import {Platform} from 'react-native';
import {keepWatching} from './keepWatching';
import {toFix} from './toFix';
import type {LocationPermission, LocationService} from './types';

function permissionOf({
  status,
  granted,
  canAskAgain,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationPermission {
  if (granted) {
    const isCoarse =
      ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    return isCoarse ? 'approximate' : 'precise';
  }
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
}

export function createLocationService(): LocationService {
  const datum = Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid';
  return {
    async access() {
      const [response, servicesOn] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return {permission: permissionOf(response), servicesOn};
    },
    async request() {
      await Location.requestForegroundPermissionsAsync();
    },
    async lastKnown() {
      const reading = await Location.getLastKnownPositionAsync();
      return reading && toFix(reading, datum);
    },
    watch: (onFix, onTrouble) =>
      keepWatching(onError =>
        Location.watchPositionAsync(
          {
            accuracy: Location.Accuracy.Highest,
            timeInterval: 1000,
            distanceInterval: 0,
            mayShowUserSettingsDialog: false,
          },
          reading => onFix(toFix(reading, datum)),
          () => {
            onError();
            onTrouble();
          },
        ),
      ),
    watchHeading: onHeading =>
      keepWatching(onError =>
        Location.watchHeadingAsync(
          // True north is -1 until there is a fix.
          ({trueHeading, magHeading}) =>
            onHeading(trueHeading >= 0 ? trueHeading : magHeading),
          onError,
        ),
      ),
  };
}
