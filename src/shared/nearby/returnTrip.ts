import type {Spot} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {networkOf} from '../routing/network/network';
import {footholdOf, originOf} from '../routing/ends/origin';
import {placeOf} from '../routing/ends/place';
import {planRoute} from '../routing/planRoute';
import {rulesFor} from '../routing/search/rules';
import {Trips} from '../routing/trips/Trips';
import type {
  Conditions,
  SkierSpot,
  RouteRefusal,
  Route,
  RouteRequest,
} from '../routing/types';
import {wayBackTo} from './wayBack';

/**
 * Home, if a route leads there from where the skier is. Otherwise no place
 * would have a way back to it, and the warning would tell them nothing.
 */
export function homeInReach<Home extends Spot>(
  pkg: ResortPackage,
  request: Conditions & {from: SkierSpot},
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
): RouteRefusal | null {
  const network = networkOf(pkg);
  const rules = rulesFor(network, request);
  const {lat, lng, altitudeM} = request.to;
  const place = placeOf(network, {lat, lng, altitudeM});
  const goal = home
    ? placeOf(network, home)
    : footholdOf(rules, originOf(network, request.from));
  // The list's own test decides, so that a row and its route agree.
  if (wayBackTo(rules, goal)(place, route.arriveAt - request.departAt))
    return null;

  const later = rulesFor(network, {...request, departAt: route.arriveAt});
  const back = new Trips(later, {place, rides: [], escapable: 0}, goal);
  return back.reach.arrivalAt(goal) ? null : back.refusalFor(goal);
}
