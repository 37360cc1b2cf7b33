// Where to meet someone of whom only positions are known, many seconds apart.

import {courseAt, turnDeg} from '../geo/lines';
import {bearingDeg, distanceM, vertexSpot} from '../geo/measure';
import type {LatLng, Spot} from '../geo/types';
import type {Lift, ResortPackage} from '../resort/model';
import type {Projection} from '../routing/network/edgeIndex';
import {
  liftOf,
  networkOf,
  pistesNear,
  type Network,
} from '../routing/network/network';
import {ridesUnderWay} from '../routing/network/whereAmI';
import {MINUTE_MS, SECOND_MS} from '../time/durations';
import type {Motion} from './track';

/** Less is GPS jitter. */
const MOVED_M = 15;
/** Positions further apart than this say nothing about the way between them. */
const LONGEST_GAP_MS = 3 * MINUTE_MS;
const ON_CABLE_M = 10;
/** Someone this much nearer the cable than the middle of any piste is taken to be on it. */
const NEARER_M = 8;
const BUILDING_M = 30;
const RIDING_MPS = 4;

type Sighting = LatLng & {at: number};

/** How someone last moved. A stop changes nothing, since lifts stop too. */
export function lastMotion(
  known: Motion | null,
  before: Sighting,
  now: Sighting,
): Motion | null {
  const [movedM, ms] = [distanceM(before, now), now.at - before.at];
  if (movedM < MOVED_M) return known;
  if (ms <= 0 || ms > LONGEST_GAP_MS) return null;
  return {
    headingDeg: bearingDeg(before, now),
    speedMps: (movedM * SECOND_MS) / ms,
  };
}

/** Where they are, or the next station of the lift that carries them. */
export function meetingPoint(
  pkg: ResortPackage,
  spot: Spot,
  motion: Motion | null,
): {spot: Spot; lift: Lift | null} {
  const network = networkOf(pkg);
  const [ride] = [
    ...ridesUnderWay(network, {...spot, ...motion}),
    ...likelyRides(network, spot, motion),
  ];
  // No altitude: from a lift that is not recognised, it would be out of reach of any piste.
  if (!ride) return {spot: {lat: spot.lat, lng: spot.lng}, lift: null};
  const exit = network.edges[ride.edge]!.geometry.at(-1)!;
  return {spot: vertexSpot(exit), lift: liftOf(network, ride.edge)};
}

/** For someone seen only once, or who has just boarded: right under a cable and beside no piste or building. */
function likelyRides(
  network: Network,
  spot: Spot,
  motion: Motion | null,
): Projection[] {
  const {edges, rides, stations, scale, pkg} = network;
  const [up] = rides.within(spot, ON_CABLE_M, {
    accepts: edge => edges[edge]!.dropM <= 0,
  });
  if (!up) return [];
  const headingDeg = courseAt(scale, edges[up.edge]!.geometry, up.position);
  const isOnGround =
    (motion && Math.abs(turnDeg(motion.headingDeg, headingDeg)) > 90) ||
    pistesNear(network, spot, up.distanceM + NEARER_M).length > 0 ||
    stations.within(spot, BUILDING_M).length > 0 ||
    pkg.pois.some(poi => distanceM(poi, spot) <= BUILDING_M);
  return isOnGround
    ? []
    : ridesUnderWay(network, {...spot, headingDeg, speedMps: RIDING_MPS});
}
