// The places around a skier, each with the trip to it and the way home from it.
// One search serves the whole list. docs/routing.md has the rules.

import type {Vertex} from '../geo/types';
import type {Poi, ResortPackage} from '../resort/model';
import {courseDeg, gapM} from '../geo/lines';
import {networkOf} from '../routing/network/network';
import {footholdOf, originOf} from '../routing/ends/origin';
import {etaMinutes} from '../routing/network/pace';
import {placeOf} from '../routing/ends/place';
import type {Arrival, Reach} from '../routing/trips/Reach';
import {rulesFor} from '../routing/search/rules';
import {type Tally, tallyOf, withEdge} from '../routing/describe/tally';
import {hardestIn, REPORTED} from '../routing/network/traits';
import {Trips} from '../routing/trips/Trips';
import {tiedPlace} from './tiedPlaces';
import type {NearbyOrder, NearbyRequest, NearbyRow} from './types';
import {wayBackTo} from './wayBack';

/** Every place with its trip or the reason against one, nearest first. */
export function listNearby(
  pkg: ResortPackage,
  request: NearbyRequest,
): NearbyRow[] {
  const {from, home, category} = request;
  const network = networkOf(pkg);
  const rules = rulesFor(network, request);
  const origin = originOf(network, from);
  const trips = new Trips(rules, origin);
  const tallyTo = tallier(trips.reach);
  const hasWayBack = wayBackTo(
    rules,
    home ? placeOf(network, home) : footholdOf(rules, origin),
  );
  const heightM = (origin.rides[0] ?? origin.place).point[2];
  const here: Vertex = [from.lng, from.lat, heightM];

  const rowOf = (poi: Poi): NearbyRow => {
    const place = tiedPlace(network, poi);
    const distanceM = gapM(network.scale, here, place.point);
    const bearingDeg = courseDeg(network.scale, here, place.point);
    const riseM = place.point[2] - heightM;
    const arrival = trips.reach.arrivalAt(place);
    if (!arrival) {
      const refusal = trips.refusalFor(place);
      return {poi, distanceM, bearingDeg, riseM, trip: null, refusal};
    }
    const {liftCount, traits} = tallyTo(arrival);
    const trip = {
      seconds: arrival.ms / 1000,
      etaMin: etaMinutes(arrival.ms),
      liftCount,
      hardest: hardestIn(traits),
      hasWayBack: hasWayBack(place, arrival.ms),
      isReportedClosed: (traits & REPORTED) !== 0,
    };
    return {poi, distanceM, bearingDeg, riseM, trip, refusal: null};
  };

  const pois = pkg.pois.filter(poi => !category || poi.category === category);
  return orderRows(pois.map(rowOf), 'nearest');
}

const COMPARE: Record<NearbyOrder, (a: NearbyRow, b: NearbyRow) => number> = {
  nearest: (a, b) => a.distanceM - b.distanceM,
  quickest: (a, b) =>
    (a.trip?.seconds ?? Number.MAX_VALUE) -
      (b.trip?.seconds ?? Number.MAX_VALUE) || a.distanceM - b.distanceM,
};

export function orderRows(
  rows: readonly NearbyRow[],
  order: NearbyOrder,
): NearbyRow[] {
  return [...rows].sort(COMPARE[order]);
}

/** Null when every place is out of reach. */
export function quickestRow(rows: readonly NearbyRow[]): NearbyRow | null {
  return orderRows(rows, 'quickest').find(row => row.trip) ?? null;
}

/** Trips share their beginnings, so each node's tally is made once. */
function tallier(reach: Reach): (arrival: Arrival) => Tally {
  const {rules, tree, departures} = reach;
  const {tail, nodeCount} = rules.network;
  const byNode = new Array<Tally | undefined>(nodeCount);
  const tallyAt = (node: number): Tally => {
    const via = tree.via[node]!;
    return (byNode[node] ??=
      via < 0
        ? tallyOf(rules, departures[~via]!.stretches)
        : withEdge(rules, tallyAt(tail[via]!), via));
  };
  return ({access, shortcut}) =>
    access
      ? withEdge(rules, tallyAt(access.tail), access.edge)
      : tallyOf(rules, shortcut);
}
