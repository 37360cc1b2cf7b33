import type {Spot} from '../../geo/types';
import {MINUTE_MS} from '../../time/durations';
import {type Origin, originAt, originOf} from '../ends/origin';
import {type Place, placeOf} from '../ends/place';
import type {Network} from '../network/network';
import {later, type Rules} from '../search/rules';
import {MAX_STOPS} from '../../rules/skiRoom';
import type {RouteRequest} from '../types';
import {type Trip, Trips} from './Trips';

/** A trip from the start or a stop, to the next stop or the destination. */
export interface Section {
  /** Its rules are at the time when it begins. */
  trips: Trips;
  goal: Place;
  /** Null where there is no way, and then no section follows. */
  trip: Trip | null;
}

/** Only where it is counts of a goal, though it may be given as a whole fix. */
export function goalAt(network: Network, {lat, lng, altitudeM}: Spot): Place {
  return placeOf(network, {lat, lng, altitudeM});
}

/** With `reachesAll`, each section's searches answer for every place, not only its goal. */
export function sectionsOf(
  rules: Rules,
  {from, to, via = []}: Pick<RouteRequest, 'from' | 'to' | 'via'>,
  reachesAll = false,
): Section[] {
  if (via.length > MAX_STOPS) {
    throw new RangeError(`A route has at most ${MAX_STOPS} stops.`);
  }
  const {network} = rules;
  const sections: Section[] = [];
  let origin: Origin = originOf(network, from);
  let now = rules;
  for (let i = 0; i <= via.length; i++) {
    const goal = goalAt(network, via[i] ?? to);
    const trips = new Trips(now, origin, reachesAll ? undefined : goal);
    const trip = trips.to(goal);
    sections.push({trips, goal, trip});
    if (!trip) break;
    origin = originAt(goal);
    now = later(now, trip.arrival.ms + (via[i]?.stayMin ?? 0) * MINUTE_MS);
  }
  return sections;
}
