import {toFix} from './toFix';
import type {LocationPermission, LocationService} from './types';

const ASK_AGAIN_MS = 15_000;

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
      let id = 0;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stop = (): void => {
        clearTimeout(timer);
        navigator.geolocation.clearWatch(id);
      };
      // Browsers fall silent while the device lies still, and answer a new watch at once.
      const renewLater = (): void => {
        clearTimeout(timer);
        timer = setTimeout(start, ASK_AGAIN_MS);
      };
      function start(): void {
        stop();
        id = navigator.geolocation.watchPosition(
          ({coords}) => {
            renewLater();
            // A desk's position never changes, so it is as fresh as the moment it is handed over.
            onFix(toFix({coords, timestamp: Date.now()}, 'ellipsoid'));
          },
          onTrouble,
          {enableHighAccuracy: true, maximumAge: 10_000},
        );
      }
      start();
      return stop;
    },
    async watchHeading(onHeading) {
      const listener = ({alpha}: DeviceOrientationEvent): void => {
        if (alpha !== null) onHeading((360 - alpha) % 360);
      };
      window.addEventListener('deviceorientationabsolute', listener);
      return () =>
        window.removeEventListener('deviceorientationabsolute', listener);
    },
  };
}
