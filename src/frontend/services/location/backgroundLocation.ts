import * as Location from 'expo-location';
import {defineTask} from 'expo-task-manager';
import {Platform} from 'react-native';
import type {Fix} from '../../../shared/geo/types';
import type {BackgroundLocation} from './backgroundTypes';
import {toFix} from './toFix';

/** The system stores this name, so it must stay the same in every release. */
const TASK = 'ski-guide-guidance';

let handler: ((fixes: Fix[]) => Promise<void>) | undefined;

// At module scope, because the system may start the app for this task alone.
defineTask<{locations?: Location.LocationObject[]} | null>(
  TASK,
  async ({data}) => {
    // An error comes with no data. On iOS it is most often a moment without signal.
    const fixes = (data?.locations ?? [])
      // Unlike iOS's foreground calls, the task gives altitude above the ellipsoid on both platforms.
      .map(reading => toFix(reading, 'ellipsoid'))
      .sort((a, b) => a.at - b.at);
    await handler?.(fixes);
  },
);

export function createBackgroundLocation(): BackgroundLocation {
  return {
    worksWhenLocked: true,
    handle: next => void (handler = next),
    start: ({title, body}) =>
      Location.startLocationUpdatesAsync(TASK, {
        accuracy: Location.Accuracy.Highest,
        timeInterval: 1000,
        distanceInterval: 0,
        // iOS would pause in a lift queue, and not resume.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        // With this, while-in-use permission is enough on Android.
        foregroundService: {notificationTitle: title, notificationBody: body},
      }),
    async stop() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
        await Location.stopLocationUpdatesAsync(TASK);
      }
    },
    async canAskAlways() {
      // iOS starts React Native only with a screen, so a relaunch for a fix would run none of this.
      if (Platform.OS === 'ios') return false;
      const {granted, canAskAgain} =
        await Location.getBackgroundPermissionsAsync();
      return !granted && canAskAgain;
    },
    async askAlways() {
      await Location.requestBackgroundPermissionsAsync();
    },
  };
}
