import {Platform} from 'react-native';
import {device, readingAt} from './device';
import {installedSource} from './installedSource';
import {pocket} from './pocket';

/** Android links a prebuilt library, which no patch reaches, unless it is told to build from source. */
const SPARES_JOBS =
  require('../../package.json').expo?.autolinking.android.buildFromSource.includes(
    'expo-location',
  ) &&
  /isPromoted == true\) \{\s+executeTask/.test(
    installedSource(
      'expo-location/android/src/main/java/expo/modules/location/taskConsumers/LocationTaskConsumer.kt',
    ),
  );

const backgroundPermission = async () => ({
  granted: pocket.always.isGranted,
  canAskAgain: true,
});

/** The part of expo-location that runs tasks, refusing what its native code refuses. */
export const backgroundLocationApi = {
  async startLocationUpdatesAsync(name, options) {
    if (!['precise', 'approximate'].includes(device.location.permission)) {
      throw new Error('Not authorized to use location services');
    }
    if (Platform.OS === 'android') {
      if (!options.foregroundService && !pocket.always.isGranted) {
        throw new Error('Not authorized to use background location services');
      }
      if (options.foregroundService && device.appState !== 'active') {
        throw new Error('A foreground service cannot start in the background');
      }
    }
    pocket.tasks.set(name, options);
  },
  hasStartedLocationUpdatesAsync: async name => pocket.tasks.has(name),
  async stopLocationUpdatesAsync(name) {
    if (!pocket.tasks.delete(name)) throw new Error('Task not found');
  },
  getBackgroundPermissionsAsync: backgroundPermission,
  requestBackgroundPermissionsAsync() {
    pocket.always.timesAsked += 1;
    pocket.always.isGranted = pocket.always.answer;
    return backgroundPermission();
  },
};

/** Hands one batch to each running task's handler, as the system does. */
export async function deliverInBackground(...movements) {
  const {definedTasks} = require('expo-task-manager');
  const locations = movements.map(movement => readingAt(movement, true));
  for (const [name, {foregroundService}] of [...pocket.tasks]) {
    const needsJob =
      Platform.OS === 'android' && !(SPARES_JOBS && foregroundService);
    if (needsJob && pocket.jobsLeft-- <= 0) continue;
    await definedTasks.get(name)({data: {locations}, error: null});
  }
}
