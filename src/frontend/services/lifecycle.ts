import NetInfo from '@react-native-community/netinfo';
import {AppState, BackHandler} from 'react-native';
import type {Lifecycle} from './types';

export function createLifecycle(): Lifecycle {
  // By default NetInfo probes a Google address on iOS. Only our own server's answers matter.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    isForeground: () => AppState.currentState !== 'background',
    onForegroundChange(listener) {
      // iOS is "inactive" under a system dialog, while the app is still on screen.
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
    onReconnect(listener) {
      let wasConnected = true;
      return NetInfo.addEventListener(({isConnected}) => {
        if (isConnected && !wasConnected) listener();
        wasConnected = isConnected !== false;
      });
    },
    takeBackButton(handler) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          handler();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}
