import {vertexSpot} from '../geo/measure';
import type {Vertex} from '../geo/types';
import {terrainHeightAt} from '../package/terrain';
import {courseAt, courseDeg, gapM, pointAt, turnDeg} from './lines';
import {type Network, pistesNear} from './network';
import {walkMs} from './pace';
import {allows, type Rules} from './rules';

export const MAX_WALK_M = 1000;

/** A few steps, which cannot replace a piste. */
const STEPS_M = 30;
/** The reach of a station's forecourt, within which a level walk is nobody's piste. */
const FORECOURT_M = 80;
const LEVEL_DROP_M = 8;
const ALONGSIDE_M = 20;
const ALONGSIDE_DEG = 40;
/** Pistes this close together share their ground. */
const SAME_GROUND_M = 10;
/** The terrain's grid says nothing about a shorter walk. */
const TERRAIN_FROM_M = 150;

/** A first or last walk, off the network. */
export interface Walk {
  from: Vertex;
  to: Vertex;
  lengthM: number;
  ms: number;
  /** At points along it, the piste edges whose work it does. Found when first asked for. */
  pistes: number[][] | undefined;
}

export function isWalkable(lengthM: number, riseM: number): boolean {
  return lengthM <= MAX_WALK_M && Math.abs(riseM) <= 15 + lengthM / 10;
}

/** `unavoidableM` is the distance to the network, which is walked whatever the route. */
export function walkBetween(
  network: Network,
  from: Vertex,
  to: Vertex,
  unavoidableM: number,
): Walk {
  const lengthM = gapM(network.scale, from, to);
  const pistes = lengthM <= unavoidableM + STEPS_M ? [] : undefined;
  return {from, to, lengthM, ms: walkMs(lengthM), pistes};
}

/** False where a ridge or a gorge lies between two points, however well their heights match. */
export function isEvenGround(network: Network, a: Vertex, b: Vertex): boolean {
  const lengthM = gapM(network.scale, a, b);
  if (lengthM < TERRAIN_FROM_M) return true;
  const heightAt = (share: number) =>
    terrainHeightAt(network.pkg.terrain, vertexSpot(pointAt([a, b], share)));
  const [start, end] = [heightAt(0), heightAt(1)];
  return [0.25, 0.5, 0.75].every(share =>
    isWalkable(lengthM / 2, heightAt(share) - start - (end - start) * share),
  );
}

/** The closed or too hard piste edge that a walk would stand in for, or -1. */
export function pisteReplacedBy(rules: Rules, walk: Walk): number {
  const pistes = (walk.pistes ??= pistesAlong(rules.network, walk));
  for (let i = 0; i < pistes.length; i++) {
    if (!pistes[i]!.some(edge => allows(rules, edge))) return pistes[i]![0]!;
  }
  return -1;
}

/**
 * A walk does a piste's work where it goes downhill near one, even across its
 * bends, or where it runs far along one on the level.
 */
function pistesAlong(network: Network, {from, to, lengthM}: Walk): number[][] {
  const {scale, edges} = network;
  const descends = from[2] - to[2] > LEVEL_DROP_M;
  if (!descends && lengthM <= FORECOURT_M) return [];
  const course = courseDeg(scale, from, to);
  const radiusM = descends ? Math.max(ALONGSIDE_M, lengthM / 4) : ALONGSIDE_M;

  return [0.25, 0.5, 0.75].flatMap(share => {
    const near = pistesNear(
      network,
      vertexSpot(pointAt([from, to], share)),
      radiusM,
    ).filter(({edge, position}) => {
      const {geometry} = edges[edge]!;
      // Beyond a piste's end, the ground is no longer the piste's.
      if (position === 0 || position === geometry.length - 1) return false;
      const angle = turnDeg(course, courseAt(scale, geometry, position));
      return descends || Math.abs(angle) < ALONGSIDE_DEG;
    });
    const limitM = (near[0]?.distanceM ?? 0) + SAME_GROUND_M;
    const group = near.filter(({distanceM}) => distanceM <= limitM);
    return group.length > 0 ? [group.map(({edge}) => edge)] : [];
  });
}
