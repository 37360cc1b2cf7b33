import {vertexSpot} from '../geo/measure';
import type {Spot} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {planRoute} from '../routing/planRoute';
import type {
  Conditions,
  Position,
  Refusal,
  Route,
  RouteRequest,
} from '../routing/types';

/**
 * Home, if a route leads there from where the skier is. Otherwise no place
 * would have a way back to it, and the warning would tell them nothing.
 */
export function homeInReach<Home extends Spot>(
  pkg: ResortPackage,
  request: Conditions & {from: Position},
  home: Home | null,
): Home | null {
  return home && planRoute(pkg, {...request, to: home}).route ? home : null;
}

/** Why the skier could not get home after this route, or back to its start if they have no home. */
export function returnRefusal(
  pkg: ResortPackage,
  request: RouteRequest,
  route: Route,
  home: Spot | null,
): Refusal | null {
  const {lat, lng, altitudeM} = request.to;
  const [first] = route.legs;
  // Nobody returns to the middle of a cable.
  const start =
    first?.kind === 'lift' && first.isUnderWay
      ? vertexSpot(first.geometry.at(-1)!)
      : request.from;
  const back = planRoute(pkg, {
    ...request,
    from: {lat, lng, altitudeM},
    to: home ?? start,
    departAt: route.arriveAt,
  });
  return back.refusal ?? null;
}
