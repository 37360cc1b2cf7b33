import type {Vertex} from '../geo/types';
import type {StatusById} from '../resort/model';
import {courseDeg, gapM, type Scale} from '../geo/lines';
import {wayAhead} from '../routing/describe/ways';
import type {Leg, LiftLeg, Route} from '../routing/types';
import type {Cue, StepToFollow} from './types';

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

/** A route laid out for following. */
export interface Course {
  route: Route;
  scale: Scale;
  segments: Segment[];
  /** In order. The last is the destination. */
  cues: Cue[];
}

export function courseOf(route: Route, scale: Scale): Course {
  const segments = route.legs.flatMap(leg => segmentsOf(leg, scale));
  return {route, scale, segments, cues: cuesOf(route)};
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

export function wayAt(route: Route, atM: number): StepToFollow {
  const {leg, towards} = wayAhead(route, atM);
  return {step: leg, following: towards};
}

function cuesOf(route: Route): Cue[] {
  const turns = route.junctions.map(({at, atM, turn, action}) => {
    const way = wayAt(route, atM);
    return {key: keyOf(at, way.step), atM, turn, action, ...way};
  });
  const isOnLift = route.steps.at(-1)!.kind === 'lift';
  return [
    ...turns,
    {key: 'finish', atM: route.distanceM, action: 'finish', isOnLift},
  ];
}

function keyOf([lng, lat]: Vertex, step: Leg): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)},${idOf(step) ?? 'walk'}`;
}

function idOf(leg: Leg): string | null {
  if (leg.kind === 'walk') return null;
  return leg.kind === 'lift' ? leg.lift.id : leg.slope.id;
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

/** Whether a piste or lift that the skier has yet to enter is closed. */
export function isClosedAhead(
  {route}: Course,
  alongM: number,
  statusById: StatusById = {},
): boolean {
  // A route that starts on a closed piste knows so, and leaves it as soon as it can.
  const escape = route.warnings.find(({type}) => type === 'starts_closed');
  const escapeM = escape && 'lengthM' in escape ? escape.lengthM : 0;
  return route.legs.some(
    leg =>
      leg.startM > Math.max(alongM, escapeM) &&
      statusById[idOf(leg) ?? ''] === 'closed',
  );
}
