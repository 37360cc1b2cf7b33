// The places around a skier, each with the trip to it and the way home from it.
// One search serves the whole list. docs/nearby.md has the rules.

import type {Vertex} from '../geo/types';
import type {Poi, ResortPackage} from '../resort/model';
import {courseDeg, gapM} from '../geo/lines';
import {networkOf} from '../routing/network/network';
import {originOf} from '../routing/ends/origin';
import {etaMinutes} from '../routing/network/pace';
import type {Arrival, Reach} from '../routing/trips/Reach';
import {type Rules, rulesFor} from '../routing/search/rules';
import {type Tally, tallyOf, withEdge} from '../routing/describe/tally';
import {CLOSED, EXPOSED, hardestIn, REPORTED} from '../routing/network/traits';
import {Trips} from '../routing/trips/Trips';
import {detoursFrom} from './detours';
import {placesOf} from './likelyPlaces';
import {tiedPlace} from './tiedPlaces';
import type {NearbyOrder, NearbyRequest, NearbyRow} from './types';
import {homewardFrom} from './wayHome';

const HERE = {distanceM: 25, ms: 45_000};

/** Every place with its trip or the reason against one, nearest first. */
export function listNearby(
  pkg: ResortPackage,
  request: NearbyRequest,
): NearbyRow[] {
  const {from, home, category, along, departAt} = request;
  const network = networkOf(pkg);
  const rules = rulesFor(network, request);
  const origin = originOf(network, from);
  const trips = new Trips(rules, origin);
  const talliers = new Map<Reach, ReturnType<typeof tallier>>();
  const homeward = homewardFrom(rules, origin, home);
  const detourTo = along && detoursFrom(rules, {...along, from});
  const heightM = (origin.rides[0] ?? origin.place).point[2];
  const here: Vertex = [from.lng, from.lat, heightM];

  const rowOf = (poi: Poi): NearbyRow => {
    const place = tiedPlace(network, poi);
    const distanceM = gapM(network.scale, here, place.point);
    const bearingDeg = courseDeg(network.scale, here, place.point);
    const riseM = place.point[2] - heightM;
    const found = trips.to(place);
    if (!found) {
      const refusal = trips.refusalFor(place);
      return {poi, distanceM, bearingDeg, riseM, trip: null, refusal};
    }
    const {reach, arrival} = found;
    let tallyTo = talliers.get(reach);
    if (!tallyTo) talliers.set(reach, (tallyTo = tallier(reach)));
    const {liftCount, traits, leaveBy} = tallyTo(arrival);
    const arriveAt = departAt + arrival.ms;
    const trip = {
      seconds: arrival.ms / 1000,
      etaMin: etaMinutes(arrival.ms),
      liftCount,
      hardest: hardestIn(traits),
      arriveAt,
      leaveBy,
      wayHome: homeward && homeward.from(place, arriveAt),
      detour: detourTo ? detourTo(place) : null,
      isHere: isHere(distanceM, arrival.ms / 1000),
      hasExposedWalk: (traits & EXPOSED) !== 0,
      isReportedClosed: (traits & REPORTED) !== 0,
    };
    return {poi, distanceM, bearingDeg, riseM, trip, refusal: null};
  };

  const pois = placesOf(pkg, category).filter(poi => !isDeserted(rules, poi));
  return orderRows(pois.map(rowOf), 'nearest');
}

/** A station has neither staff nor open doors on a day when none of its lifts runs. */
function isDeserted({network, traits, hours}: Rules, {likely}: Poi): boolean {
  return (
    !!likely &&
    'lifts' in likely &&
    likely.lifts.every(({id}) => {
      const ride = network.edgesByRef.get(id)?.[0];
      return (
        ride === undefined ||
        (traits[ride]! & CLOSED) !== 0 ||
        hours[ride]?.length === 0
      );
    })
  );
}

const COMPARE: Record<NearbyOrder, (a: NearbyRow, b: NearbyRow) => number> = {
  nearest: (a, b) => a.distanceM - b.distanceM,
  quickest: (a, b) =>
    (a.trip?.seconds ?? Number.MAX_VALUE) -
      (b.trip?.seconds ?? Number.MAX_VALUE) || a.distanceM - b.distanceM,
  on_the_way: (a, b) =>
    (a.trip?.detour?.addedMin ?? Number.MAX_VALUE) -
      (b.trip?.detour?.addedMin ?? Number.MAX_VALUE) || COMPARE.quickest(a, b),
};

export function isHere(distanceM: number, seconds: number): boolean {
  return distanceM <= HERE.distanceM && seconds * 1000 <= HERE.ms;
}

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
    if (via < 0)
      return (byNode[node] ??= tallyOf(rules, departures[~via]!.stretches));
    const before = tail[via]!;
    return (byNode[node] ??= withEdge(
      rules,
      tallyAt(before),
      via,
      tree.ms[before]! - tree.extraMs[before]!,
    ));
  };
  return ({access, shortcut}) => {
    if (!access) return tallyOf(rules, shortcut);
    const {tail, edge, inward} = access;
    const tally =
      edge < 0 ? tallyAt(tail) : withEdge(rules, tallyAt(tail), edge, null);
    return inward.isExposed
      ? {...tally, traits: tally.traits | EXPOSED}
      : tally;
  };
}
