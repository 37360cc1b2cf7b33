import {useEffect, useReducer} from 'react';
import {useServices} from '../contexts/RuntimeContext';

/** The phone's clock, with a new render at least this often while the app is on screen, and when it returns. */
export function useNow(everyMs = 10_000): number {
  const {lifecycle} = useServices();
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const tickIfShown = (): void => {
      if (lifecycle.isForeground()) tick();
    };
    const timer = setInterval(tickIfShown, everyMs);
    const stop = lifecycle.onForegroundChange(tickIfShown);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [everyMs, lifecycle]);
  return Date.now();
}
