// Lays a route out for following, one section at a time: from its start or a stop to the next.

import {courseDeg, gapM, turnDeg, type Scale} from '../geo/lines';
import {bearingDeg} from '../geo/measure';
import type {Vertex} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {endOf, ONE_MOVE_M, wayAhead} from '../routing/describe/ways';
import {networkOf} from '../routing/network/network';
import type {Leg, LiftLeg, Route, SkierSpot} from '../routing/types';
import {MOVING_MPS} from './track';
import type {Cue, Progress, Side} from './types';

/** The point this far along a route shows which way it sets off. */
const SETS_OFF_M = 40;
const ROUNDING_M = 0.01;

/** A straight piece of the route, in metres east and north. */
export interface Segment {
  x: number;
  y: number;
  dx: number;
  dy: number;
  headingDeg: number;
  startM: number;
  lengthM: number;
  ride: LiftLeg | null;
}

/** One section of a route. Its distances count from the start of the whole route. */
export interface Course {
  route: Route;
  /** How many of the route's stops lie behind. */
  section: number;
  startM: number;
  endM: number;
  scale: Scale;
  segments: Segment[];
  /** In order. The last is the stop or the destination. */
  cues: Cue[];
  /** Where it set off, for a skier who was moving some other way. */
  side: Side | null;
}

/** The skier at the start of a section. */
export function setOff(
  pkg: ResortPackage,
  route: Route,
  section: number,
  skier: SkierSpot,
  now: number,
): Progress {
  const {scale} = networkOf(pkg);
  const startM = route.stops[section - 1]?.atM ?? 0;
  const endM = route.stops[section]?.atM ?? route.distanceM;
  const within = route.legs.filter(
    leg => leg.startM > startM - ROUNDING_M && endOf(leg) < endM + ROUNDING_M,
  );
  // Two stops may be one place.
  const legs = within.length > 0 ? within : [wayAhead(route, startM).leg];
  const segments = legs.flatMap(leg => segmentsOf(leg, scale));
  const end: Cue = {
    key: 'end',
    atM: endM,
    action: section < route.stops.length ? 'stop' : 'finish',
    isOnLift: legs.some(
      leg => leg.kind === 'lift' && endOf(leg) > endM - ONE_MOVE_M,
    ),
  };
  const cues = [...turnsOf(route, startM, endM), end];
  const side = sideOf(skier, segments, startM, scale);
  return {
    course: {route, section, startM, endM, scale, segments, cues, side},
    alongM: startM,
    placedAt: skier,
    plannedAt: now,
    changedAt: -Infinity,
  };
}

function segmentsOf(leg: Leg, scale: Scale): Segment[] {
  const {geometry} = leg;
  const gaps = geometry.slice(1).map((b, i) => gapM(scale, geometry[i]!, b));
  // Stored lengths are rounded, and the junctions are placed by them.
  const stretch = leg.lengthM / (gaps.reduce((sum, gap) => sum + gap, 0) || 1);
  let startM = leg.startM;
  return gaps.map((gap, i) => {
    const [a, b] = [geometry[i]!, geometry[i + 1]!];
    const segment = {
      x: a[0] * scale.kx,
      y: a[1] * scale.ky,
      dx: (b[0] - a[0]) * scale.kx,
      dy: (b[1] - a[1]) * scale.ky,
      headingDeg: courseDeg(scale, a, b),
      startM,
      lengthM: gap * stretch,
      ride: leg.kind === 'lift' ? leg : null,
    };
    startM += segment.lengthM;
    return segment;
  });
}

function turnsOf(route: Route, startM: number, endM: number): Cue[] {
  return route.junctions
    .filter(({atM}) => atM >= startM && atM < endM)
    .map(({at, atM, turn, action}) => {
      const way = wayAhead(route, atM, endM);
      return {key: keyOf(at, way.leg), atM, turn, action, way};
    });
}

function keyOf([lng, lat]: Vertex, leg: Leg): string {
  const id =
    leg.kind === 'walk'
      ? 'walk'
      : leg.kind === 'lift'
        ? leg.lift.id
        : leg.slope.pisteId;
  return `${lat.toFixed(5)},${lng.toFixed(5)},${id}`;
}

function sideOf(
  skier: SkierSpot,
  segments: Segment[],
  startM: number,
  {kx, ky}: Scale,
): Side | null {
  const {headingDeg, speedMps} = skier;
  if (headingDeg == null || (speedMps ?? 0) < MOVING_MPS) return null;
  const atM = startM + SETS_OFF_M;
  const {x, y, dx, dy, ride, ...segment} = segments
    .filter(each => each.startM <= atM)
    .at(-1)!;
  if (ride) return null;
  const share = Math.min(1, (atM - segment.startM) / (segment.lengthM || 1));
  const ahead = {lng: (x + dx * share) / kx, lat: (y + dy * share) / ky};
  const angle = turnDeg(headingDeg, bearingDeg(skier, ahead));
  if (Math.abs(angle) < 45) return null;
  if (Math.abs(angle) > 135) return 'behind';
  return angle < 0 ? 'left' : 'right';
}

/** The index of the segment that holds a distance along the route. */
export function segmentAt({segments}: Course, alongM: number): number {
  let [low, high] = [0, segments.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (segments[middle]!.startM <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}
