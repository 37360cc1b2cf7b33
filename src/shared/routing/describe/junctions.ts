import type {Line} from '../../geo/types';
import {isHarder} from '../../resort/levels';
import {edgesAt} from '../network/graph';
import {isSameStretch} from './legs';
import {courseDeg, pointBeyond, turnDeg} from '../../geo/lines';
import {type Network, slopeOf} from '../network/network';
import type {Stretch} from '../ends/stretch';
import type {Junction, Leg, Turn} from '../types';

/** Courses are taken over this distance, so that a kink in the line is no turn. */
const COURSE_M = 40;
/** Forks closer together than this are one junction to a skier. */
const CLUSTER_M = 40;
/** A piste that starts at the end of a link this short forks from here. */
const SHORT_LINK_M = 35;
const TURN_DEG = 50;
const SHARP_DEG = 130;
/** A branch at a wider angle than this tempts nobody who is told nothing. */
const TEMPTING_DEG = 60;

export function junctionsOf(
  network: Network,
  stretches: Stretch[],
  steps: Leg[],
): Junction[] {
  const {scale} = network;
  const onRoute = new Set(stretches.map(({edge}) => edge));
  const line: Line = [stretches[0]!.geometry[0]!];
  const starts = stretches.map(({geometry}) => {
    line.push(...geometry.slice(1));
    return line.length - geometry.length;
  });

  const junctions: Junction[] = [];
  let [atM, stepIndex] = [0, 0];
  for (let i = 1; i < stretches.length; i++) {
    atM += stretches[i - 1]!.lengthM;
    const isNewStep = (steps[stepIndex + 1]?.startM ?? Infinity) < atM + 0.01;
    if (isNewStep) stepIndex++;
    const step = steps[stepIndex]!;
    if (!isNewStep && step.kind !== 'slope') continue;

    const {edge} = stretches[i - 1]!;
    const branches =
      edge < 0 ? [] : branchesAfter(network, edge, onRoute, step);
    if (!isNewStep && branches.length === 0) continue;

    const at = line[starts[i]!]!;
    const behind = pointBeyond(scale, line, starts[i]!, -COURSE_M);
    const angleTo = (way: Line, index: number) =>
      turnDeg(
        courseDeg(scale, behind, at),
        courseDeg(scale, at, pointBeyond(scale, way, index, COURSE_M)),
      );
    const angle = angleTo(line, starts[i]!);
    const rivals = branches
      .map(branch => angleTo(network.edges[branch]!.geometry, 0))
      .filter(
        other => Math.abs(other) < Math.max(TEMPTING_DEG, Math.abs(angle)),
      );
    const turn = turnFor(angle, rivals);

    const previous = steps[stepIndex - 1];
    if (!isNewStep) {
      const last = junctions.at(-1);
      const endM = step.startM + step.lengthM;
      const isApart =
        atM - (last?.atM ?? 0) > CLUSTER_M && endM - atM > CLUSTER_M;
      if (rivals.length > 0 && isApart) {
        junctions.push({at, atM, turn, stepIndex, action: 'stay'});
      }
    } else if (previous?.kind === 'lift') {
      junctions.push({at, atM, turn, stepIndex, action: 'alight'});
    } else if (
      branches.length > 0 ||
      !isMereContinuation(previous, step, angle)
    ) {
      junctions.push({at, atM, turn, stepIndex, action: 'enter'});
    }
  }
  return junctions;
}

/** One piste runs into one that is no harder, with no other way to go. */
function isMereContinuation(
  previous: Leg | undefined,
  step: Leg,
  angle: number,
): boolean {
  return (
    previous?.kind === 'slope' &&
    step.kind === 'slope' &&
    !isHarder(step.slope.difficulty, previous.slope.difficulty) &&
    Math.abs(angle) < TURN_DEG
  );
}

/** The other pistes that leave from an edge's end, whatever their colour or status. */
function branchesAfter(
  network: Network,
  arrival: number,
  onRoute: ReadonlySet<number>,
  step: Leg,
): number[] {
  const {edges, head, tail, outgoing} = network;
  return edgesAt(outgoing, head[arrival]!)
    .filter(edge => !onRoute.has(edge) && head[edge] !== tail[arrival])
    .flatMap(edge =>
      edges[edge]!.kind === 'link' && edges[edge]!.lengthM <= SHORT_LINK_M
        ? edgesAt(outgoing, head[edge]!)
        : [edge],
    )
    .filter(edge => {
      if (edges[edge]!.kind !== 'slope' || onRoute.has(edge)) return false;
      const slope = slopeOf(network, edge);
      // A variant of the same piste that soon rejoins the route is no choice.
      return !(
        step.kind === 'slope' &&
        edgesAt(outgoing, head[edge]!).some(next => onRoute.has(next)) &&
        isSameStretch(slope, step.slope)
      );
    });
}

function turnFor(angle: number, rivals: number[]): Turn {
  const side = angle < 0 ? 'left' : 'right';
  if (Math.abs(angle) >= SHARP_DEG) return `sharp_${side}`;
  if (Math.abs(angle) >= TURN_DEG) return side;
  if (rivals.length === 0) return 'straight';
  if (rivals.every(other => other > angle)) return 'keep_left';
  return rivals.every(other => other < angle) ? 'keep_right' : 'straight';
}
