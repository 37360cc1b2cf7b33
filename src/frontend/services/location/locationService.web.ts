import {toFix} from './toFix';
import type {LocationPermission, LocationService} from './types';

export function createLocationService(): LocationService {
  // Safari keeps answering "prompt" after the user has chosen.
  let answer: LocationPermission = 'unasked';
  return {
    async access() {
      const {state} = await navigator.permissions.query({name: 'geolocation'});
      const known = {
        granted: 'precise',
        denied: 'blocked',
        prompt: answer,
      } as const;
      return {permission: known[state], servicesOn: true};
    },
    request: () =>
      new Promise(resolve => {
        const settle = (permission: LocationPermission): void => {
          answer = permission;
          resolve();
        };
        navigator.geolocation.getCurrentPosition(
          () => settle('precise'),
          error =>
            settle(
              error.code === error.PERMISSION_DENIED ? 'denied' : 'precise',
            ),
          {maximumAge: Infinity, timeout: 1},
        );
      }),
    // Browsers hand a recent fix straight to the watcher.
    lastKnown: async () => null,
    async watch(onFix, onTrouble) {
      const id = navigator.geolocation.watchPosition(
        // A desk's position never changes, so it is as fresh as the moment it is handed over.
        ({coords}) =>
          onFix(toFix({coords, timestamp: Date.now()}, 'ellipsoid')),
        onTrouble,
        {enableHighAccuracy: true, maximumAge: 10_000},
      );
      return () => navigator.geolocation.clearWatch(id);
    },
  };
}
