import {configure} from '@testing-library/react-native';
import React from 'react';
import {AppState} from 'react-native';
import '../seedProperties';
import {device, resetDevice, system} from './device';
import {quitApp} from './process';

configure({asyncUtilTimeout: 20_000});

// The preset's is a mock, which would keep a record of each of React's millions of calls.
performance.now = Date.now;

// React records a stack trace for each new element until this count passes its limit, which is a quarter of a screen test's time.
Object.defineProperty(
  React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  {get: () => Infinity, set() {}},
);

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
