// Plans a route: ties its two ends to the network, searches between them, and describes
// the result as data with no sentences. docs/routing.md has the rules.

import type {ResortPackage} from '../resort/model';
import {junctionsOf} from './describe/junctions';
import {legsOf, stepsOf} from './describe/legs';
import {networkOf} from './network/network';
import {originOf} from './ends/origin';
import {etaMinutes} from './network/pace';
import {placeOf} from './ends/place';
import {type Rules, rulesFor} from './search/rules';
import {type Stretch, totalMs} from './ends/stretch';
import {tallyOf} from './describe/tally';
import {hardestIn} from './network/traits';
import {Trips} from './trips/Trips';
import type {Route, RouteRequest, RouteResult} from './types';
import {piecesOf} from './describe/ways';
import {warningsFor} from './describe/warnings';

/** The quickest route that the conditions allow, or the reason why there is none. */
export function planRoute(
  pkg: ResortPackage,
  request: RouteRequest,
): RouteResult {
  const network = networkOf(pkg);
  const rules = rulesFor(network, request);
  const {lat, lng, altitudeM} = request.to;
  const destination = placeOf(network, {lat, lng, altitudeM});
  const trips = new Trips(rules, originOf(network, request.from), destination);
  const arrival = trips.reach.arrivalAt(destination);
  return arrival
    ? {route: routeOf(rules, request, trips.reach.stretchesOf(arrival))}
    : {refusal: trips.refusalFor(destination)};
}

function routeOf(
  rules: Rules,
  {from, to, departAt}: RouteRequest,
  all: Stretch[],
): Route {
  const {network, maxDifficulty} = rules;
  const moving = all.filter(({edge, ms}) => edge >= 0 || ms > 0);
  const stretches = moving.length > 0 ? moving : all.slice(0, 1);
  const legs = legsOf(network, stretches);
  const steps = stepsOf(legs);
  const ms = totalMs(stretches);
  const {liftCount, traits} = tallyOf(rules, stretches);
  return {
    start: {lat: from.lat, lng: from.lng},
    end: {lat: to.lat, lng: to.lng},
    maxDifficulty,
    edgeIds: stretches
      .filter(({edge}) => edge >= 0)
      .map(({edge}) => network.edges[edge]!.id),
    distanceM: legs.reduce((sum, leg) => sum + leg.lengthM, 0),
    descentM: legs
      .filter(leg => leg.kind === 'slope')
      .reduce((sum, leg) => sum + Math.max(0, leg.dropM), 0),
    seconds: ms / 1000,
    etaMin: etaMinutes(ms),
    arriveAt: departAt + ms,
    liftCount,
    hardest: hardestIn(traits),
    legs,
    steps,
    junctions: junctionsOf(network, stretches, legs),
    pieces: piecesOf(network, stretches),
    warnings: warningsFor(rules, stretches, legs, departAt),
  };
}
