import {useEffect, useReducer} from 'react';

/** The phone's clock, with a new render at least this often. */
export function useNow(everyMs = 10_000): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return Date.now();
}
