import EventEmitter from 'eventemitter3';
import type {Spot} from '../../src/shared/geo/types';
import {resetPocket} from './pocket';

function factoryFresh() {
  return {
    storage: new Map<string, string>(),
    storageConfig: null as object | null,
    secrets: new Map<string, string>(),
    secretOptions: new Map<string, object>(),
    files: new Map<string, Uint8Array>(),
    locale: 'en-GB',
    variant: 'production',
    serverUrl: '',
    appState: 'active',
    openedUrls: [] as string[],
    settingsOpened: 0,
    location: {
      permission: 'unasked',
      /** What the user says when asked. */
      answer: 'precise',
      servicesOn: true,
      lastKnown: null as object | null,
    },
  };
}

/** The phone under the app: what the mocked native libraries store and report. It outlives a restart of the app. */
export const device = factoryFresh();

/** What the system tells the running app: `reading`, `appState`, `network`. */
export const system = new EventEmitter();

export function resetDevice() {
  Object.assign(device, factoryFresh());
  resetPocket();
}

interface Movement extends Spot {
  accuracyM?: number;
  headingDeg?: number;
  speedMps?: number;
  at?: number;
}

/** A reading as expo-location gives it, with the altitude above the ellipsoid where the platform does that. */
export function readingAt(movement: Movement, isEllipsoidal: boolean) {
  const {lat, lng, altitudeM, accuracyM = 5, headingDeg, speedMps} = movement;
  return {
    timestamp: movement.at ?? Date.now(),
    coords: {
      latitude: lat,
      longitude: lng,
      accuracy: accuracyM,
      altitude: altitudeM == null ? null : altitudeM + (isEllipsoidal ? 50 : 0),
      altitudeAccuracy: altitudeM == null ? null : 5,
      heading: headingDeg ?? null,
      speed: speedMps ?? null,
    },
  };
}

export function moveTo(movement: Movement) {
  const isAndroid = require('react-native').Platform.OS === 'android';
  device.location.lastKnown = readingAt(movement, isAndroid);
  system.emit('reading', device.location.lastKnown);
}

export function setAppState(state: 'active' | 'background') {
  device.appState = state;
  system.emit('appState', state);
}

/** Only tells the app. Whether the server answers is up to the server. */
export function reportNetwork(isConnected: boolean) {
  system.emit('network', {isConnected});
}
