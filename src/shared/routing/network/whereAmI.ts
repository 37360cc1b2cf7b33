import {distanceM, vertexSpot} from '../../geo/measure';
import {terrainHeightAt} from '../../package/terrain';
import type {ResortPackage, SlopeOrLift} from '../../resort/model';
import type {SkierSpot} from '../types';
import type {Projection} from './edgeIndex';
import {misfitM, ON_PISTE_M} from './groundHeight';
import {courseAt, turnDeg} from '../../geo/lines';
import {type Network, networkOf, ownerOf, pistesNear, poiAt} from './network';

const CABLE_M = 20;
/** With no motion to go by, only a point on the line itself, away from any piste, is on the lift. */
const EXACTLY_ON_CABLE_M = 5;
const CLEAR_OF_PISTES_M = 40;
const SAME_COURSE_DEG = 25;
/** Slower is standing or walking, and faster is no lift. */
const RIDE_MPS = {least: 1.5, most: 14};
export const CARPET_MPS = 0.4;
const ALOFT_M = 45;
/** This near a lift's ends, the skier may as well be queueing or off it. */
const PLATFORM_M = 15;

/** The lift that the skier rides or the piste that they are on, or null when neither. */
export function whereAmI(
  pkg: ResortPackage,
  position: SkierSpot,
): SlopeOrLift | null {
  const network = networkOf(pkg);
  const found =
    ridesUnderWay(network, position)[0] ?? pisteUnder(network, position);
  return found ? ownerOf(network, found.edge) : null;
}

/** How far the skier's course is from an edge's, in degrees, or null when they have none. */
function offCourse(
  {scale, edges}: Network,
  {headingDeg, speedMps}: SkierSpot,
  {edge, position}: Projection,
): number | null {
  if (headingDeg == null || (speedMps ?? 0) < CARPET_MPS) return null;
  const course = courseAt(scale, edges[edge]!.geometry, position);
  return Math.abs(turnDeg(headingDeg, course));
}

function pisteUnder(
  network: Network,
  position: SkierSpot,
): Projection | undefined {
  const misfit = (piste: Projection) =>
    misfitM(piste, position.altitudeM) +
    (offCourse(network, position, piste) ?? 0) / 10;
  return pistesNear(network, position, ON_PISTE_M).sort(
    (a, b) => misfit(a) - misfit(b),
  )[0];
}

/** The rides that carry the skier now: one for each exit ahead on one lift, the next exit first. */
export function ridesUnderWay(
  network: Network,
  position: SkierSpot,
): Projection[] {
  const {edges} = network;
  const near = network.rides.within(position, CABLE_M);
  if (near.length === 0) return [];
  const pistes = pistesNear(network, position, CLEAR_OF_PISTES_M);
  const ridden = near.find(ride => isRiding(network, position, ride, pistes));
  if (!ridden) return [];

  const {refId, dropM} = edges[ridden.edge]!;
  const courseOf = (ride: Projection) =>
    courseAt(network.scale, edges[ride.edge]!.geometry, ride.position);
  const rides = near.filter(
    ride =>
      edges[ride.edge]!.refId === refId &&
      ride.distanceM < ridden.distanceM + 0.01 &&
      Math.abs(turnDeg(courseOf(ridden), courseOf(ride))) < 90,
  );
  const exitHeight = (ride: Projection) =>
    edges[ride.edge]!.geometry.at(-1)![2] * -Math.sign(dropM);
  return rides.sort((a, b) => exitHeight(a) - exitHeight(b));
}

/** Nobody boards between stations: since they were last on snow, they must have had time to go by its entry. */
function couldHaveBoarded(
  {edges}: Network,
  position: SkierSpot,
  {edge}: Projection,
): boolean {
  const {wasOnSnow} = position;
  if (!wasOnSnow) return true;
  const entry = vertexSpot(edges[edge]!.geometry[0]!);
  const byEntryM = distanceM(wasOnSnow, entry) + distanceM(entry, position);
  return byEntryM <= wasOnSnow.agoS * RIDE_MPS.most;
}

function isRiding(
  network: Network,
  position: SkierSpot,
  ride: Projection,
  pistes: Projection[],
): boolean {
  const {pkg, edges, stations} = network;
  const {refId, dropM} = edges[ride.edge]!;
  const {type, geometry} = network.liftById.get(refId)!;
  const isAtEnd = stations
    .within(vertexSpot(ride.point), PLATFORM_M)
    .some(({point}) =>
      [geometry[0]!, geometry.at(-1)!].some(
        end => end[0] === point[0] && end[1] === point[1],
      ),
    );
  if (isAtEnd) return false;

  const {altitudeM, speedMps} = position;
  const isAloft =
    altitudeM != null &&
    (type === 'gondola' || type === 'cable') &&
    altitudeM > ride.point[2] - ALOFT_M &&
    altitudeM - ALOFT_M >
      (pistes[0]?.point[2] ?? terrainHeightAt(pkg.terrain, position));

  const angle = offCourse(network, position, ride);
  if (angle !== null && speedMps != null) {
    const least = type === 'carpet' ? CARPET_MPS : RIDE_MPS.least;
    const couldBeSkiing =
      pistes.some(
        piste => offCourse(network, position, piste)! < (dropM > 0 ? 90 : 45),
      ) ||
      (dropM > 0 && !couldHaveBoarded(network, position, ride));
    return (
      angle < SAME_COURSE_DEG &&
      speedMps >= least &&
      speedMps <= RIDE_MPS.most &&
      (isAloft || !couldBeSkiing)
    );
  }

  if (dropM > 0) return false;
  return (
    isAloft ||
    (ride.distanceM <= EXACTLY_ON_CABLE_M &&
      pistes.length === 0 &&
      stations.within(position, PLATFORM_M).length === 0 &&
      !poiAt(network, position))
  );
}
