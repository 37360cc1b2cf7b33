import {useMemo} from 'react';
import type {Spot} from '../../shared/geo/types';
import {wayHomeAfter} from '../../shared/nearby/wayHome';
import {planRoute} from '../../shared/routing/planRoute';
import type {
  Conditions,
  SkierSpot,
  RouteRefusal,
  RouteResult,
} from '../../shared/routing/types';
import type {RouteEnd} from '../lib/routeEnd';
import {useResort} from './useResort';
import {useHome} from './useSaved';

export interface NoWayBack {
  /** Null where it is the start that cannot be regained. */
  home: RouteEnd | null;
  refusal: RouteRefusal;
}

export type Trip = RouteResult & {noWayBack: NoWayBack | null};

/** The route between two ends and whether there is a way back, or null while an end is missing. */
export function useTrip(
  from: SkierSpot | null,
  to: (Spot & Partial<Pick<RouteEnd, 'kind'>>) | null,
  conditions: Conditions,
): Trip | null {
  const pkg = useResort();
  const usualHome = useHome();
  return useMemo(() => {
    if (!from || !to) return null;
    const request = {...conditions, from, to};
    const result = planRoute(pkg, request);
    if (!result.route || to.kind === 'home') {
      return {...result, noWayBack: null};
    }
    const way = wayHomeAfter(pkg, request, result.route, usualHome);
    const home = way?.to === 'home' ? usualHome : null;
    const refusal = way?.refusal ?? null;
    return {...result, noWayBack: refusal && {home, refusal}};
  }, [pkg, from, to, conditions, usualHome]);
}
