import type {Poi, ResortPackage} from '../resort/model';
import {MINUTE_MS} from '../time/durations';
import type {OpenState, ReadOpenState} from './openingHours';
import type {NearbyRow} from './types';

/** Whether a place is open when the skier gets there, or now if they cannot. Row, sheet and builder all ask here. */
export function openOnArrival(
  readHours: ReadOpenState,
  {resort}: ResortPackage,
  poi: Poi,
  now: number,
  arriveAt: number | null,
): (OpenState & {closesOnTheWay: boolean}) | null {
  const then = readHours(poi, resort, arriveAt ?? now);
  if (!then) return null;
  const closesOnTheWay =
    !then.isOpen && readHours(poi, resort, now)?.isOpen === true;
  return {...then, closesOnTheWay};
}

/** As a stop, a place is reached after the stops before it. */
export function arrivalOf(trip: NearbyRow['trip']): number | null {
  return trip && (trip.detour ?? trip).arriveAt;
}

/** The first departure after `departAt` at which some row would read differently, or null. */
export function staleAt(
  readHours: ReadOpenState,
  {resort}: ResortPackage,
  rows: readonly NearbyRow[],
  departAt: number,
): number | null {
  let first = Infinity;
  const consider = (at: number) => {
    if (at > departAt && at < first) first = at;
  };
  for (const {poi, trip} of rows) {
    const arriveAt = arrivalOf(trip) ?? departAt;
    const tripMs = arriveAt - departAt;
    consider((readHours(poi, resort, arriveAt)?.changesAt ?? 0) - tripMs);
    if (trip?.leaveBy) {
      consider(trip.leaveBy.at + MINUTE_MS);
      consider(trip.leaveBy.lastChanceAt + 1);
    }
    const homeBy = trip?.wayHome?.state === 'open' && trip.wayHome.leaveBy;
    if (homeBy) consider(homeBy.at + MINUTE_MS - tripMs);
  }
  return first < Infinity ? first : null;
}
