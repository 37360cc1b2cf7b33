import {turnDeg} from '../geo/lines';
import {nearestShare} from '../geo/nearest';
import type {Fix} from '../geo/types';
import type {LiftLeg} from '../routing/types';
import {CARPET_MPS} from '../routing/network/whereAmI';
import {segmentAt, type Course, type Segment} from './course';
import {MOVING_MPS, type Motion} from './track';

const OFF_ROUTE_M = 40;
/** Someone this near may be on a piste that is wide, or drawn off its true line. */
const BESIDE_M = 80;
/** A cabin's walls throw fixes about, and nobody leaves one between stations. */
const OFF_CABLE_M = 150;
/** This near a lift's ends, the skier may be on it or beside it. */
const PLATFORM_M = 30;
const BEHIND_M = 200;
const AHEAD_M = 300;
const ALONG_CABLE_DEG = 45;
const FORESIGHT_S = [4, 8];

// Where a route doubles back, these tip the choice, as metres of distance.
const COST_PER_METRE_SKIPPED = 0.06;
const COST_OF_OPPOSITE_COURSE = 20;

export interface Sighting {
  fix: Fix;
  motion: Motion | null;
  /** Where along the route the skier was last placed, and how far they are from there. */
  lastAlongM: number;
  movedM: number;
}

interface Search {
  fromM: number;
  toM: number;
  withinM: number;
  admits(segment: Segment, alongM: number): boolean;
}

/** The route's lift that carries someone who is this far along, once clear of its stations. */
export function rideAt(course: Course, alongM: number): LiftLeg | null {
  const {ride} = course.segments[segmentAt(course, alongM)]!;
  return ride && !isAtStation(ride, alongM) ? ride : null;
}

/** How far along the route the skier is, or null when they are off it. */
export function locate(course: Course, sighting: Sighting): number | null {
  const {fix, motion, lastAlongM, movedM} = sighting;
  const ride = rideAt(course, lastAlongM);
  const aboard = ride && locateAboard(course, sighting, ride);
  if (aboard !== null) return aboard;

  const toM = lastAlongM + AHEAD_M + 2 * movedM;
  const ground: Search = {
    fromM: lastAlongM - BEHIND_M,
    toM,
    withinM: Math.max(OFF_ROUTE_M, fix.accuracyM ?? 0),
    // Pistes run under lifts, so a lift counts only for someone who moves with it.
    admits: (segment, alongM) =>
      !segment.ride ||
      !motion ||
      isAtStation(segment.ride, alongM) ||
      movesWith(segment, motion),
  };
  return (
    nearest(course, sighting, ground) ??
    nearest(course, sighting, {...ground, fromM: toM, toM: Infinity})
  );
}

/** How far along the route someone is who is off it, but skis on beside it. Else null. */
export function locateBeside(
  course: Course,
  sighting: Sighting,
): number | null {
  const {motion, lastAlongM, movedM} = sighting;
  return nearest(course, sighting, {
    fromM: lastAlongM,
    toM: lastAlongM + BESIDE_M + 2 * movedM,
    withinM: BESIDE_M,
    admits: (segment, alongM) =>
      !segment.ride &&
      alongM >= lastAlongM &&
      motion !== null &&
      movesWith(segment, motion),
  });
}

/** Whether a few seconds more of the same motion would end on the route. */
export function isComingBack(course: Course, sighting: Sighting): boolean {
  const {fix, motion} = sighting;
  if (!motion) return false;
  const {kx, ky} = course.scale;
  const radians = (motion.headingDeg * Math.PI) / 180;
  return FORESIGHT_S.some(seconds => {
    const aheadM = motion.speedMps * seconds;
    const lng = fix.lng + (aheadM * Math.sin(radians)) / kx;
    const lat = fix.lat + (aheadM * Math.cos(radians)) / ky;
    return locate(course, {...sighting, fix: {...fix, lat, lng}}) !== null;
  });
}

/** Someone on a lift stays on it, whatever passes below, until they plainly move another way. */
function locateAboard(
  course: Course,
  sighting: Sighting,
  ride: LiftLeg,
): number | null {
  const {motion, lastAlongM, movedM} = sighting;
  const segment = course.segments[segmentAt(course, lastAlongM)]!;
  const isCarried = motion !== null && movesWith(segment, motion);
  const isStill = motion ? motion.speedMps < MOVING_MPS : movedM < OFF_ROUTE_M;
  if (!isCarried && !isStill) return null;
  const isAloft = ride.lift.type !== 'drag' && ride.lift.type !== 'carpet';
  const alongM = nearest(course, sighting, {
    fromM: ride.startM,
    toM: ride.startM + ride.lengthM,
    withinM: isCarried && isAloft ? OFF_CABLE_M : OFF_ROUTE_M,
    admits: other => other.ride === ride,
  });
  const hasLanded =
    alongM === null || alongM > ride.startM + ride.lengthM - PLATFORM_M;
  return hasLanded ? null : alongM;
}

/** Whether someone this far along is still where the lift is boarded. */
export function isAtEntry(ride: LiftLeg, alongM: number): boolean {
  return alongM - ride.startM < PLATFORM_M && !ride.isUnderWay;
}

function isAtStation(ride: LiftLeg, alongM: number): boolean {
  const leftM = ride.startM + ride.lengthM - alongM;
  return isAtEntry(ride, alongM) || leftM < PLATFORM_M;
}

/** Whether someone this far along the route stands still, or goes its way. */
export function movesWithRoute(
  course: Course,
  alongM: number,
  motion: Motion | null,
): boolean {
  return (
    motion === null ||
    motion.speedMps < CARPET_MPS ||
    movesWith(course.segments[segmentAt(course, alongM)]!, motion)
  );
}

function movesWith(segment: Segment, {headingDeg, speedMps}: Motion): boolean {
  return (
    speedMps >= CARPET_MPS &&
    Math.abs(turnDeg(headingDeg, segment.headingDeg)) < ALONG_CABLE_DEG
  );
}

function nearest(
  course: Course,
  {fix, motion, lastAlongM, movedM}: Sighting,
  {fromM, toM, withinM, admits}: Search,
): number | null {
  const {segments, scale} = course;
  const [x, y] = [fix.lng * scale.kx, fix.lat * scale.ky];
  const headingDeg =
    motion && motion.speedMps >= MOVING_MPS ? motion.headingDeg : null;
  const last = segmentAt(course, toM);
  let best: number | null = null;
  let bestCost = Infinity;
  for (let i = segmentAt(course, fromM); i <= last; i++) {
    const segment = segments[i]!;
    const east = x - segment.x;
    const north = y - segment.y;
    const share = nearestShare(east, north, segment.dx, segment.dy);
    const offEast = east - segment.dx * share;
    const offNorth = north - segment.dy * share;
    const squareM = offEast * offEast + offNorth * offNorth;
    if (squareM > withinM * withinM) continue;

    const alongM = segment.startM + segment.lengthM * share;
    const skippedM = Math.max(0, Math.abs(alongM - lastAlongM) - movedM);
    const offCourse =
      headingDeg === null ? 0 : turnDeg(headingDeg, segment.headingDeg) / 180;
    const cost =
      Math.sqrt(squareM) +
      skippedM * COST_PER_METRE_SKIPPED +
      offCourse * offCourse * COST_OF_OPPOSITE_COURSE;
    if (cost < bestCost && admits(segment, alongM)) {
      best = alongM;
      bestCost = cost;
    }
  }
  return best;
}
