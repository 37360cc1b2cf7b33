import {configure} from '@testing-library/react-native';
import {AppState} from 'react-native';
import '../seedProperties';
import {device, resetDevice, system} from './device';
import {quitApp} from './process';

configure({asyncUtilTimeout: 20_000});

Object.defineProperty(AppState, 'currentState', {get: () => device.appState});
AppState.addEventListener = (_, listener) => {
  system.on('appState', listener);
  return {remove: () => system.off('appState', listener)};
};

// The app changes by itself, on answers from a real server, so updates do not come inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await quitApp();
  resetDevice();
});
