import {useMemo} from 'react';
import type {Spot} from '../../shared/geo/types';
import {wayHomeAfter} from '../../shared/nearby/wayHome';
import {planRoute} from '../../shared/routing/planRoute';
import type {
  Conditions,
  RouteRequest,
  RouteResult,
  SkierSpot,
  Stop,
} from '../../shared/routing/types';
import type {RouteEnd} from '../lib/routeEnd';
import type {WayBack} from '../wording/lastLiftWords';
import {useConditions, useStartingPoint} from './usePlanning';
import {useResort} from './useResort';
import {useHome} from './useSaved';

export type Trip = RouteResult & {
  request: RouteRequest;
  wayBack: WayBack | null;
};

type Destination = Spot & Partial<Pick<RouteEnd, 'kind'>>;

/** The route between two ends and the way back from it, or null while an end is missing. */
export function useTrip(
  from: SkierSpot | null,
  to: Destination | null,
  conditions: Conditions,
  via?: readonly Stop[],
): Trip | null {
  const pkg = useResort();
  const home = useHome();
  return useMemo(() => {
    if (!from || !to) return null;
    const isHome = to.kind === 'home';
    const request = {...conditions, from, to, via, beatsClosing: isHome};
    const result = planRoute(pkg, request);
    const way =
      result.route && !isHome && wayHomeAfter(pkg, request, result.route, home);
    return {
      ...result,
      request,
      wayBack: way ? {...way, homeName: home?.name} : null,
    };
  }, [pkg, from, to, via, conditions, home]);
}

/** From where the skier is, with their usual choices. Memoise `to`. */
export function useTripTo(to: Destination | null): Trip | null {
  const {here, chosen} = useStartingPoint();
  return useTrip(chosen ?? here, to, useConditions());
}
