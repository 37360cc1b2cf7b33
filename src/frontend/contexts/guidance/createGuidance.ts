import {createStore, type StoreApi} from 'zustand';
import type {Route} from '../../../shared/routing/types';
import type {RouteEnd} from '../../lib/routeEnd';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import type {RouteOptions} from '../planning/conditions';
import type {Planning} from '../planning/createPlanning';

export interface Guidance {
  store: StoreApi<{isRunning: boolean; to: RouteEnd | null}>;
  /** Replaces any guidance under way. */
  start(trip: {route: Route; to: RouteEnd; options: RouteOptions}): void;
  stop(): void;
}

export function createGuidance(
  needs: Core & {account: Account; planning: Planning},
): Guidance {
  const store: Guidance['store'] = createStore(() => ({
    isRunning: false as boolean,
    to: null as RouteEnd | null,
  }));
  const stop = (): void => store.setState({isRunning: false, to: null});
  needs.account.onSignOut(reason => reason === 'erased' && stop());
  return {store, stop, start: ({to}) => store.setState({isRunning: true, to})};
}
