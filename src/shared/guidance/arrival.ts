import {distanceM} from '../geo/measure';
import {nearestShare} from '../geo/nearest';
import type {Fix, LatLng, Spot} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {placeOf} from '../routing/ends/place';
import {isWalkable} from '../routing/ends/walks';
import {misfitM} from '../routing/network/groundHeight';
import {networkOf, pistesNear, type Network} from '../routing/network/network';
import {routePointAt} from './routePoint';
import type {Progress} from './types';

export const ARRIVAL_M = 25;
/** Two fixes further apart than this may have gone round the destination. */
const STRAIGHT_M = 80;
/** With more of the route left than this, it only passes the destination here. */
const PASSING_M = 100;
const GPS_ERROR_M = 10;

/** Whether the skier is at a place, and not on a piste that passes above or below it. */
export function hasReached(
  pkg: ResortPackage,
  trail: Fix[],
  progress: Progress | null,
  to: Spot,
): boolean {
  const network = networkOf(pkg);
  if (!hasPassed(network, trail, to)) return false;
  const heightM = heightUnderfoot(network, trail.at(-1)!, progress, to);
  if (heightM === undefined) return true;
  const {lat, lng, altitudeM} = to;
  const {point} = placeOf(network, {lat, lng, altitudeM});
  return isOneLevel(point[2] - heightM);
}

export const isOneLevel = (riseM: number): boolean =>
  isWalkable(ARRIVAL_M, riseM);

/** A fast skier may pass the destination between two fixes, so the line between them counts. */
function hasPassed(
  {scale: {kx, ky}}: Network,
  trail: Fix[],
  to: LatLng,
): boolean {
  const now = trail.at(-1)!;
  const before = trail.at(-2) ?? now;
  const [east, north] = [(to.lng - now.lng) * kx, (to.lat - now.lat) * ky];
  const [dx, dy] = [(before.lng - now.lng) * kx, (before.lat - now.lat) * ky];
  const isStraight = Math.hypot(dx, dy) <= STRAIGHT_M;
  const share = isStraight ? nearestShare(east, north, dx, dy) : 0;
  return Math.hypot(east - dx * share, north - dy * share) <= ARRIVAL_M;
}

/** GPS heights are too rough for this, so it is the route's, else that of a piste nearer than the place. */
function heightUnderfoot(
  network: Network,
  fix: Fix,
  progress: Progress | null,
  to: LatLng,
): number | undefined {
  const awayM = distanceM(fix, to);
  if (progress) {
    const onRoute = routePointAt(progress.course, progress.alongM);
    const isPassing = progress.course.endM - progress.alongM > PASSING_M;
    if (isPassing && distanceM(fix, onRoute) <= awayM + GPS_ERROR_M) {
      return onRoute.altitudeM;
    }
  }
  const [piste] = pistesNear(network, fix, ARRIVAL_M).sort(
    (a, b) => misfitM(a, fix.altitudeM) - misfitM(b, fix.altitudeM),
  );
  const isOnIt = piste && piste.distanceM < awayM && awayM <= ARRIVAL_M;
  return isOnIt ? piste.point[2] : undefined;
}
