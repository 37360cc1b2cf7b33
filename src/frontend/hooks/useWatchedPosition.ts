import {useIsFocused} from '@react-navigation/native';
import {useEffect, useReducer} from 'react';
import {FRESH_FIX_MS} from '../runtime/position/gpsState';
import type {PositionState} from '../runtime/position/position';
import {useRuntime} from '../contexts/RuntimeContext';

/**
 * The whole of the position's state, with a new render for each change and when the fix turns old.
 * A screen that is not in front, or is locked, renders for neither.
 */
export function useWatchedPosition(): PositionState & {
  compassDeg: number | null;
  now: number;
} {
  const {position, services} = useRuntime();
  const {lifecycle} = services;
  const isFocused = useIsFocused();
  const [, render] = useReducer((count: number) => count + 1, 0);
  const state = position.store.getState();
  useEffect(() => {
    if (!isFocused) return;
    const renderIfShown = (): void => {
      if (lifecycle.isForeground()) render();
    };
    if (position.store.getState() !== state) renderIfShown();
    const stops = [
      position.store.subscribe(renderIfShown),
      position.compass.subscribe(renderIfShown),
      lifecycle.onForegroundChange(renderIfShown),
    ];
    const freshForMs = (state.fix?.at ?? 0) + FRESH_FIX_MS - Date.now();
    const timer =
      freshForMs < 0 ? undefined : setTimeout(renderIfShown, freshForMs + 50);
    return () => {
      clearTimeout(timer);
      stops.forEach(stop => stop());
    };
  }, [position, lifecycle, isFocused, state]);
  return {
    ...state,
    compassDeg: position.compass.getState().headingDeg,
    now: Date.now(),
  };
}
