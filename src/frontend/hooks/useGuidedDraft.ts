import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '../contexts/RuntimeContext';
import type {RouteEnd} from '../lib/routeEnd';
import type {Draft} from '../runtime/planning/draft';

/** What is left of the route under guidance, as the builder would be asked for it. */
export function useGuidedDraft(): (Draft & {to: RouteEnd}) | null {
  const {store} = useRuntime().guidance;
  const plan = useStore(store, state => (state.isRunning ? state.plan : null));
  return useMemo(
    () =>
      plan && {
        from: 'here',
        to: plan.to,
        stops: [...plan.via],
        chosen: plan.options,
        eased: {},
      },
    [plan],
  );
}
