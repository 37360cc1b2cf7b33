import {vertexSpot} from '../../geo/measure';
import type {Vertex} from '../../geo/types';
import {groundBulgeM} from '../../package/terrain';
import type {Projection} from '../network/edgeIndex';
import {ON_PISTE_M} from '../network/groundHeight';
import {courseAt, courseDeg, gapM, pointAt, turnDeg} from '../../geo/lines';
import {type Network, pistesNear, poiAt} from '../network/network';
import {walkMs} from '../network/pace';
import {AVOIDED, CLOSED, COLOURS} from '../network/traits';
import {allows, type Rules} from '../search/rules';

export const MAX_WALK_M = 1000;
/** On the level, from one part of a village to another. */
export const MAX_VILLAGE_WALK_M = 2000;
/** High on the mountain, a longer walk off the pistes may cross cliffs or a glacier. */
const EXPOSED_M = 300;

/** Points closer than this differ only by rounding. */
export const NO_DISTANCE_M = 1;

/** A few steps, which cannot replace a piste. */
export const STEPS_M = 30;
/** The reach of a building's forecourt, within which a level walk is nobody's piste. */
const FORECOURT_M = 80;
const LEVEL_DROP_M = 3;
const LEVEL_GRADIENT = 0.05;
const DESCENT_M = 8;
const ALONGSIDE_M = 20;
const ALONGSIDE_DEG = 40;
/** Pistes this close together share their ground. */
const SAME_GROUND_M = 10;
/** The terrain's grid says nothing about a shorter walk. */
const TERRAIN_FROM_M = 150;
/** Where along a walk its ground is sampled. */
const QUARTERS = [0.25, 0.5, 0.75];

const PISTE_BARS = COLOURS | CLOSED | AVOIDED;

/** A first or last walk, off the network. */
export interface Walk {
  from: Vertex;
  to: Vertex;
  lengthM: number;
  ms: number;
  /** Long, and high on the mountain. */
  isExposed: boolean;
  /** At its ends and at points along it, the piste edges whose work it does. Found when first asked for. */
  pistes: number[][] | undefined;
  /** The same walk the other way, and the piste that it would start on. Found when first asked for. */
  back?: {walk: Walk; ground: number[]};
}

export function isWalkable(
  lengthM: number,
  riseM: number,
  isInVillage = false,
): boolean {
  return lengthM <= MAX_WALK_M
    ? Math.abs(riseM) <= 15 + lengthM / 10
    : isInVillage && isVillageWalk(lengthM, riseM);
}

export function isVillageWalk(lengthM: number, riseM: number): boolean {
  return lengthM <= MAX_VILLAGE_WALK_M && Math.abs(riseM) <= 15 + lengthM / 25;
}

/** `unavoidableM` is the distance to the network, which is walked whatever the route. */
export function walkBetween(
  network: Network,
  from: Vertex,
  to: Vertex,
  unavoidableM: number,
  isHigh: boolean,
): Walk {
  const lengthM = gapM(network.scale, from, to);
  const pistes = lengthM <= unavoidableM + STEPS_M ? [] : undefined;
  const ms = lengthM < NO_DISTANCE_M ? 0 : walkMs(lengthM);
  const isExposed = isHigh && lengthM > EXPOSED_M;
  return {from, to, lengthM, ms, isExposed, pistes};
}

/** False where a ridge or a gorge lies between two points, however well their heights match. */
export function isEvenGround(network: Network, a: Vertex, b: Vertex): boolean {
  const lengthM = gapM(network.scale, a, b);
  return (
    lengthM < TERRAIN_FROM_M ||
    isWalkable(
      Math.min(lengthM, MAX_WALK_M) / 2,
      groundBulgeM(network.pkg.terrain, a, b),
    )
  );
}

/** The edges of the first barred piste whose work a walk does, if there is one. */
export function barredPisteUnder(
  rules: Rules,
  walk: Walk,
): number[] | undefined {
  if (!(rules.barred & rules.traitsInUse & PISTE_BARS)) return undefined;
  const pistes = (walk.pistes ??= [
    ...pistesAtEnds(rules.network, walk),
    ...pistesAlong(rules.network, walk),
  ]);
  return pistes.length > 0
    ? pistes.find(group => isBarred(rules, group))
    : undefined;
}

function isBarred(rules: Rules, group: number[]): boolean {
  return group.length > 0 && !group.some(edge => allows(rules, edge));
}

/**
 * Whether a walk would stand in for a piste that is closed or too hard. A level
 * walk that is allowed one way is allowed back, unless it would end on such a
 * piste or follow a closed one.
 */
export function replacesPiste(rules: Rules, walk: Walk): boolean {
  if (walk.pistes?.length === 0 || !barredPisteUnder(rules, walk)) return false;
  const {from, to, lengthM} = walk;
  if (Math.abs(from[2] - to[2]) > LEVEL_DROP_M + lengthM * LEVEL_GRADIENT)
    return true;
  walk.back ??= {
    walk: {...walk, from: to, to: from, pistes: undefined},
    ground: groundAt(rules.network, to),
  };
  const closures = {...rules, barred: CLOSED};
  return (
    isBarred(rules, walk.back.ground) ||
    barredPisteUnder(rules, walk.back.walk) !== undefined ||
    barredPisteUnder(closures, walk) !== undefined
  );
}

/** The edges of the piste that a point is on. None at a station, which is reached by lift. */
export function groundAt(network: Network, point: Vertex): number[] {
  const spot = vertexSpot(point);
  return hasStation(network, point, STEPS_M)
    ? []
    : sameGround(network.ground.within(spot, ON_PISTE_M));
}

function hasStation(
  {stations}: Network,
  point: Vertex,
  withinM: number,
): boolean {
  return stations.within(vertexSpot(point), withinM).length > 0;
}

function sameGround(nearestFirst: Projection[]): number[] {
  const limitM = (nearestFirst[0]?.distanceM ?? 0) + SAME_GROUND_M;
  return nearestFirst
    .filter(({distanceM}) => distanceM <= limitM)
    .map(({edge}) => edge);
}

/**
 * A walk does a piste's work when it ends on one, from whichever side, or goes
 * down from one. To step off a piste sideways or back uphill does not.
 */
function pistesAtEnds(network: Network, {from, to, lengthM}: Walk): number[][] {
  const dropM = from[2] - to[2];
  const descends = dropM > LEVEL_DROP_M;
  const isAcrossForecourt =
    !descends &&
    -dropM <= DESCENT_M &&
    lengthM <= FORECOURT_M &&
    (hasStation(network, to, FORECOURT_M) || poiAt(network, vertexSpot(to)));
  if (isAcrossForecourt) return [];
  return (descends ? [to, from] : [to])
    .map(end => groundAt(network, end))
    .filter(group => group.length > 0);
}

/**
 * A walk does a piste's work where it goes downhill near one, even across its
 * bends, or where it runs right along one or climbs it. Crossing a forecourt
 * does not count, nor does walking back up the piste that one stands on.
 */
function pistesAlong(network: Network, {from, to, lengthM}: Walk): number[][] {
  const {scale, edges} = network;
  const dropM = from[2] - to[2];
  if (dropM <= LEVEL_DROP_M && lengthM <= FORECOURT_M) return [];
  const descends = dropM > DESCENT_M;
  const course = courseDeg(scale, from, to);
  const radiusM = descends ? Math.max(ALONGSIDE_M, lengthM / 4) : ALONGSIDE_M;
  const climbsInto = (refId: string) =>
    -dropM > DESCENT_M &&
    groundAt(network, from).every(edge => edges[edge]!.refId !== refId);

  return QUARTERS.flatMap(share => {
    const near = pistesNear(
      network,
      vertexSpot(pointAt([from, to], share)),
      radiusM,
    ).filter(({edge, position}) => {
      const {geometry, refId} = edges[edge]!;
      // Beyond a piste's end, the ground is no longer the piste's.
      if (position === 0 || position === geometry.length - 1) return false;
      if (descends) return true;
      const angle = Math.abs(
        turnDeg(course, courseAt(scale, geometry, position)),
      );
      return (
        angle < ALONGSIDE_DEG ||
        (angle > 180 - ALONGSIDE_DEG && climbsInto(refId))
      );
    });
    return near.length > 0 ? [sameGround(near)] : [];
  });
}
