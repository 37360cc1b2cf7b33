import {useCallback, useSyncExternalStore} from 'react';
import type {StoreApi} from 'zustand';
import {useServices} from '../contexts/RuntimeContext';

/**
 * `useStore` for what changes with each fix: it renders nothing while the app is off screen, and catches up after.
 * Guidance runs for hours in a pocket, and Android would hold back every change of a view until it is unlocked.
 */
export function useStoreOnScreen<State, Part>(
  store: StoreApi<State>,
  select: (state: State) => Part,
): Part {
  const {lifecycle} = useServices();
  const subscribe = useCallback(
    (render: () => void) => {
      const renderIfShown = (): void => {
        if (lifecycle.isForeground()) render();
      };
      const stops = [
        store.subscribe(renderIfShown),
        lifecycle.onForegroundChange(renderIfShown),
      ];
      return () => stops.forEach(stop => stop());
    },
    [store, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
