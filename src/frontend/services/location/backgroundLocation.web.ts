import type {Fix} from '../../../shared/geo/types';
import type {Unsubscribe} from '../types';
import type {BackgroundLocation} from './backgroundTypes';
import {createLocationService} from './locationService';

const REPEAT_MS = 2000;

/** Browsers report only changes, while guidance counts seconds by fixes. So silence repeats the last one. */
export function createBackgroundLocation(): BackgroundLocation {
  const location = createLocationService();
  let handler: ((fixes: Fix[]) => Promise<void>) | undefined;
  let stopWatching: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopRepeating = (): void => clearTimeout(timer);

  function repeatLater(fix: Fix): void {
    stopRepeating();
    // Someone who was moving is not still there.
    if (fix.speedMps) return;
    timer = setTimeout(() => {
      if (document.hidden) return;
      void handler?.([{...fix, at: Date.now()}]);
      repeatLater(fix);
    }, REPEAT_MS);
  }

  return {
    worksWhenLocked: false,
    handle: next => void (handler = next),
    async start() {
      stopWatching ??= await location.watch(repeatLater, stopRepeating);
    },
    async stop() {
      stopRepeating();
      stopWatching?.();
      stopWatching = undefined;
    },
    canAskAlways: async () => false,
    askAlways: async () => undefined,
  };
}
