// Finds where a skier must choose or act. Forks and changes of way that lie within
// one move of each other make one junction.

import {courseDeg, gapM, pointBeyond, turnDeg} from '../../geo/lines';
import type {Line, Vertex} from '../../geo/types';
import {isHarder} from '../../resort/levels';
import type {Stretch} from '../ends/stretch';
import {edgesAt} from '../network/graph';
import {type Network, slopeOf} from '../network/network';
import type {Junction, Leg, Turn} from '../types';
import {isSameStretch} from './legs';
import {endOf, legToFollow, ONE_MOVE_M} from './ways';

/** Courses are taken over this distance, so that a kink in the line is no turn. */
const COURSE_M = 40;
/** A piste that starts at the end of a link this short forks from here. */
const SHORT_LINK_M = 35;
const TURN_DEG = 50;
const SHARP_DEG = 130;
/** A branch at a wider angle than this tempts nobody who is told nothing. */
const TEMPTING_DEG = 60;
const ROUNDING_M = 0.01;

/** Where one stretch meets the next, with a branch or a new leg. */
interface Joint {
  atM: number;
  /** In the route's line. */
  index: number;
  before: Leg;
  after: Leg;
  /** A point some way down each other piste that leaves from here. */
  branches: Vertex[];
}

/** A joint as the skier meets it. */
interface Turning extends Joint {
  /** On arrival. */
  course: number;
  /** Of the route itself. */
  angle: number;
  /** The branches that could be taken by mistake. */
  rivals: Vertex[];
}

export function junctionsOf(
  network: Network,
  stretches: Stretch[],
  legs: Leg[],
): Junction[] {
  const {scale} = network;
  const {line, joints} = layOut(network, stretches, legs);
  const beyond = ({index}: Joint, metres: number) =>
    pointBeyond(scale, line, index, metres);
  const angleTo = ({index, course}: Turning, to: Vertex) =>
    turnDeg(course, courseDeg(scale, line[index]!, to));
  function turningAt(joint: Joint): Turning {
    const {index, atM, branches} = joint;
    const course = courseDeg(scale, beyond(joint, -COURSE_M), line[index]!);
    const turning = {...joint, course, angle: 0, rivals: branches};
    turning.angle = angleTo(turning, beyond(joint, COURSE_M));
    const widestDeg = Math.max(TEMPTING_DEG, Math.abs(turning.angle));
    // At the line's first point there is no course yet to keep left or right of.
    if (index === 0) turning.rivals = [];
    // Someone who has just set off has no speed to carry them past a side turning.
    else if (atM > COURSE_M)
      turning.rivals = branches.filter(
        to => Math.abs(angleTo(turning, to)) < widestDeg,
      );
    return turning;
  }

  const junctions: Junction[] = [];
  const lastM = endOf(legs.at(-1)!) - ONE_MOVE_M;
  const opening = legToFollow(legs, 0);
  const notable = joints
    .map(turningAt)
    .filter(
      joint =>
        joint.rivals.length > 0 ||
        (joint.before !== joint.after &&
          joint.atM > opening.startM + ROUNDING_M &&
          !isMereContinuation(joint, joint.angle)),
    );
  for (let i = 0; i < notable.length;) {
    const first = notable[i]!;
    const way = legToFollow(legs, first.atM);
    const untilM =
      way.kind === 'lift' ? way.startM + ROUNDING_M : first.atM + ONE_MOVE_M;
    const move = [first];
    for (i++; (notable[i]?.atM ?? Infinity) < untilM; i++)
      move.push(notable[i]!);
    if (first.atM > lastM && way.kind !== 'lift') break;

    const angle = angleTo(first, beyond(move.at(-1)!, COURSE_M));
    const rivals = move
      .flatMap(each => each.rivals)
      .map(to => angleTo(first, to));
    const action = actionFor(first.before, way);
    if (action === 'stay' && rivals.length === 0) continue;
    const turn = turnFor(angle, rivals);
    junctions.push({at: line[first.index]!, atM: first.atM, turn, action});
  }
  return junctions;
}

function layOut(
  network: Network,
  stretches: Stretch[],
  legs: Leg[],
): {line: Line; joints: Joint[]} {
  const onRoute = new Set(stretches.map(({edge}) => edge));
  let line: Line = [];
  const joints: Joint[] = [];
  let [atM, legIndex] = [0, 0];
  stretches.forEach((stretch, i) => {
    const before = legs[legIndex]!;
    if ((legs[legIndex + 1]?.startM ?? Infinity) < atM + ROUNDING_M) legIndex++;
    const after = legs[legIndex]!;
    const previous = stretches[i - 1];
    const opens = previous
      ? i === 1 && previous.edge < 0 && atM < ONE_MOVE_M
      : true;
    if (opens) line = approachTo(network, stretch);
    if (previous && (before !== after || after.kind === 'slope')) {
      const branches = branchesBetween(network, previous, stretch, onRoute);
      if (before !== after || branches.length > 0) {
        joints.push({atM, index: line.length - 1, before, after, branches});
      }
    }
    line.push(...stretch.geometry.slice(1));
    atM += stretch.lengthM;
  });
  return {line, joints};
}

/** Someone who starts part-way down a piste faces along it, whatever few steps bring them onto its line. */
function approachTo({edges}: Network, {edge, geometry}: Stretch): Line {
  const whole = edges[edge]?.geometry ?? [];
  const next = whole.indexOf(geometry[1]!);
  const isPart = whole[0] !== geometry[0];
  return [...(isPart ? whole.slice(0, Math.max(0, next)) : []), geometry[0]!];
}

function actionFor(before: Leg, way: Leg): Junction['action'] {
  if (before.kind === 'lift') return 'alight';
  const isSame =
    before.kind === 'slope' &&
    way.kind === 'slope' &&
    isSameStretch(before.slope, way.slope);
  return isSame ? 'stay' : 'enter';
}

/** One piste runs into one that is no harder, with no other way to go. */
function isMereContinuation(
  {before, after, branches}: Joint,
  angle: number,
): boolean {
  return (
    branches.length === 0 &&
    before.kind === 'slope' &&
    after.kind === 'slope' &&
    !isHarder(after.slope.difficulty, before.slope.difficulty) &&
    Math.abs(angle) < TURN_DEG
  );
}

/** The other pistes that leave where two stretches meet, whatever their colour or status. */
function branchesBetween(
  network: Network,
  arrival: Stretch,
  departure: Stretch,
  onRoute: ReadonlySet<number>,
): Vertex[] {
  const {edges, head, tail, outgoing, scale} = network;
  const isHere = (vertex?: Vertex) =>
    vertex !== undefined && gapM(scale, vertex, departure.geometry[0]!) < 1;
  const node = isHere(edges[arrival.edge]?.geometry.at(-1))
    ? head[arrival.edge]!
    : isHere(edges[departure.edge]?.geometry[0])
      ? tail[departure.edge]!
      : null;
  if (node === null) return [];
  const own =
    edges[departure.edge]?.kind === 'slope' && slopeOf(network, departure.edge);
  return edgesAt(outgoing, node)
    .filter(
      edge => edge !== departure.edge && head[edge] !== tail[arrival.edge],
    )
    .flatMap(edge =>
      edges[edge]!.kind === 'link' && edges[edge]!.lengthM <= SHORT_LINK_M
        ? edgesAt(outgoing, head[edge]!)
        : [edge],
    )
    .filter(edge => {
      if (edges[edge]!.kind !== 'slope' || onRoute.has(edge)) return false;
      // A variant of the same piste that soon rejoins the route is no choice.
      return !(
        own &&
        edgesAt(outgoing, head[edge]!).some(next => onRoute.has(next)) &&
        isSameStretch(slopeOf(network, edge), own)
      );
    })
    .map(edge => pointBeyond(scale, edges[edge]!.geometry, 0, COURSE_M));
}

function turnFor(angle: number, rivals: number[]): Turn {
  const side = angle < 0 ? 'left' : 'right';
  if (Math.abs(angle) >= SHARP_DEG) return `sharp_${side}`;
  if (Math.abs(angle) >= TURN_DEG) return side;
  if (rivals.length === 0) return 'straight';
  if (rivals.every(other => other > angle)) return 'keep_left';
  return rivals.every(other => other < angle) ? 'keep_right' : 'straight';
}
