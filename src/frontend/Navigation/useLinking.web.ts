import {
  useNavigationContainerRef,
  type NavigationContainer,
} from '@react-navigation/native';
import {useMemo, type ComponentProps} from 'react';
import {useRuntime} from '../contexts/RuntimeContext';
import {addressOf, isSpent, routesAt} from './addresses';
import type {StackParams} from './params';

/** Each tab that is opened is a step in the browser's history. */
export const TABS_GO_BACK_TO = 'fullHistory';

/** Keeps the address and the screens in step, for Back, Forward and reload. */
export function useLinking(): Partial<
  ComponentProps<typeof NavigationContainer<StackParams>>
> {
  const runtime = useRuntime();
  const ref = useNavigationContainerRef<StackParams>();
  return useMemo(
    () => ({
      ref,
      linking: {
        prefixes: [],
        getPathFromState: addressOf,
        getStateFromPath: address => routesAt(runtime, address),
      },
      onStateChange(state) {
        if (state && isSpent(runtime, state)) ref.goBack();
      },
    }),
    [ref, runtime],
  );
}
