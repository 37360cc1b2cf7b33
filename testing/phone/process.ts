import {cleanup} from '@testing-library/react-native';
import {system} from './device';

const endings: (() => void)[] = [];

/** Runs when the app's process ends. */
export function onQuit(end: () => void) {
  endings.push(end);
}

/** Ties every timer that is set from now on to the app's process. */
export function adoptTimers() {
  for (const name of ['setTimeout', 'setInterval']) {
    const original = globalThis[name];
    const timers = [];
    const adopting = Object.assign((...parameters) => {
      const timer = original(...parameters);
      timers.push(timer);
      return timer;
    }, original);
    globalThis[name] = adopting;
    onQuit(() => {
      if (globalThis[name] === adopting) globalThis[name] = original;
      timers.forEach(timer => clearTimeout(timer));
    });
  }
}

/** Ends the app as the system would, with no warning. What it stored stays on the device. */
export async function quitApp() {
  await cleanup();
  system.removeAllListeners();
  endings.splice(0).forEach(end => end());
}
