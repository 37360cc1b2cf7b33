import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {rulerAt} from '../src/shared/geo/measure';
import type {Fix, LatLng} from '../src/shared/geo/types';
import {REAL_DATA} from './realData';

const FOLDER = join(REAL_DATA, 'ski-days');
/** The recordings give none. This is usual for a phone in the open. */
const ACCURACY_M = 10;
const AT_STATION_M = 50;
/** A greater climb is a ride, and no part of a descent. */
const RIDE_CLIMB_M = 40;

function rowsOf(file: string): string[][] {
  const lines = readFileSync(join(FOLDER, file), 'utf8').trim().split('\n');
  return lines.slice(1).map(line => line.split(','));
}

export function recordedResortIds(): string[] {
  return [...new Set(rowsOf('descents.csv').map(([id]) => id!))];
}

export function recordedDays(resortId: string): Fix[][] {
  return readdirSync(FOLDER)
    .filter(file => file.startsWith(`${resortId}-`))
    .map(file =>
      rowsOf(file).map(row => {
        const [seconds, lat, lng, altitudeM] = row.map(Number);
        return {
          lat: lat!,
          lng: lng!,
          altitudeM: altitudeM!,
          accuracyM: ACCURACY_M,
          headingDeg: null,
          speedMps: null,
          at: seconds! * 1000,
        };
      }),
    );
}

/** The fix nearest to a station, for each time that the skier came by it. */
export function visits(day: Fix[], station: LatLng): number[] {
  const ruler = rulerAt(station.lat);
  const away = day.map(({lat, lng}) =>
    ruler.distance([lng, lat], [station.lng, station.lat]),
  );
  const found: number[] = [];
  away.forEach((metres, i) => {
    if (metres > AT_STATION_M) return;
    if (!(away[i - 1]! <= AT_STATION_M)) found.push(i);
    else if (metres < away[found.at(-1)!]!) found[found.length - 1] = i;
  });
  return found;
}

function climbs(fixes: Fix[]): boolean {
  let lowestM = Infinity;
  return fixes.some(({altitudeM}) => {
    lowestM = Math.min(lowestM, altitudeM!);
    return altitudeM! - lowestM > RIDE_CLIMB_M;
  });
}

/**
 * `descents` run from the top of one lift to the foot of the next. `laps` are
 * two descents that follow each other, with the lifts between them.
 */
export function recordedTrips(resortId: string) {
  const listed = rowsOf('descents.csv')
    .filter(([id]) => id === resortId)
    .map(row => row.slice(1).map(Number) as [number, number, number, number]);
  const descents: Fix[][] = [];
  const laps: Fix[][] = [];
  for (const day of recordedDays(resortId)) {
    const endByStart = new Map<number, number>();
    for (const [lat, lng, toLat, toLng] of listed) {
      const ends = visits(day, {lat: toLat, lng: toLng});
      for (const start of visits(day, {lat, lng})) {
        const end = ends.find(index => index > start);
        if (end === undefined || climbs(day.slice(start, end))) continue;
        endByStart.set(start, Math.max(end, endByStart.get(start) ?? 0));
      }
    }
    let previous: [number, number] | undefined;
    for (const [start, end] of [...endByStart].sort(([a], [b]) => a - b)) {
      if (previous && start < previous[1]) continue;
      descents.push(day.slice(start, end + 1));
      if (previous) laps.push(day.slice(previous[0], end + 1));
      previous = [start, end];
    }
  }
  return {descents, laps};
}
