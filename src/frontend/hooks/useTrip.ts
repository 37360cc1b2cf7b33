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
import {withVillageEnds} from '../../shared/routing/villageEnds';
import type {RouteEnd} from '../lib/routeEnd';
import type {WayBack} from '../wording/lastLiftWords';
import {useConditions, useStartingPoint} from './usePlanning';
import {useResort} from './useResort';
import {useHome} from './useSaved';

type Answer = RouteResult & {request: RouteRequest};
export type Trip = Answer & {wayBack: WayBack | null};

type Destination = Spot & Partial<Pick<RouteEnd, 'kind'>>;

/** The route between two ends, or null while an end is missing. */
export function useRouteBetween(
  from: SkierSpot | null,
  to: Destination | null,
  conditions: Conditions,
  via?: readonly Stop[],
): Answer | null {
  const pkg = useResort();
  return useMemo(() => {
    if (!from || !to) return null;
    const beatsClosing = to.kind === 'home';
    const request = withVillageEnds(pkg, {
      ...conditions,
      from,
      to,
      via,
      beatsClosing,
    });
    return {...planRoute(pkg, request), request};
  }, [pkg, from, to, via, conditions]);
}

/** That route with the way back from it, which costs another search. */
export function useTrip(
  ...question: Parameters<typeof useRouteBetween>
): Trip | null {
  const pkg = useResort();
  const home = useHome();
  const answer = useRouteBetween(...question);
  const isHome = question[1]?.kind === 'home';
  return useMemo(() => {
    if (!answer) return null;
    const {route, request} = answer;
    const way = route && !isHome && wayHomeAfter(pkg, request, route, home);
    return {...answer, wayBack: way ? {...way, homeName: home?.name} : null};
  }, [pkg, answer, isHome, home]);
}

/** From where the skier is, with their usual choices. Memoise `to`. */
export function useTripTo(to: Destination | null): Trip | null {
  const {here, chosen} = useStartingPoint();
  return useTrip(chosen ?? here, to, useConditions());
}
