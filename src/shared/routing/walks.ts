import {vertexSpot} from '../geo/measure';
import type {Vertex} from '../geo/types';
import {terrainHeightAt} from '../package/terrain';
import {courseAt, courseDeg, gapM, pointAt, turnDeg} from './lines';
import {type Network, pistesNear} from './network';
import {walkMs} from './pace';
import {allows, type Rules} from './rules';

export const MAX_WALK_M = 1000;

/** Points closer than this differ only by rounding. */
export const NO_DISTANCE_M = 1;

/** A few steps, which cannot replace a piste. */
const STEPS_M = 30;
/** The reach of a station's forecourt, within which a level walk is nobody's piste. */
const FORECOURT_M = 80;
const LEVEL_DROP_M = 3;
const DESCENT_M = 8;
const ALONGSIDE_M = 20;
const ALONGSIDE_DEG = 40;
/** Pistes this close together share their ground. */
const SAME_GROUND_M = 10;
/** The terrain's grid says nothing about a shorter walk. */
const TERRAIN_FROM_M = 150;
/** Where along a walk its ground is sampled. */
const QUARTERS = [0.25, 0.5, 0.75];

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
  const ms = lengthM < NO_DISTANCE_M ? 0 : walkMs(lengthM);
  return {from, to, lengthM, ms, pistes};
}

/** False where a ridge or a gorge lies between two points, however well their heights match. */
export function isEvenGround(network: Network, a: Vertex, b: Vertex): boolean {
  const lengthM = gapM(network.scale, a, b);
  if (lengthM < TERRAIN_FROM_M) return true;
  const heightAt = (share: number) =>
    terrainHeightAt(network.pkg.terrain, {
      lng: a[0] + (b[0] - a[0]) * share,
      lat: a[1] + (b[1] - a[1]) * share,
    });
  const start = heightAt(0);
  const end = heightAt(1);
  return QUARTERS.every(share =>
    isWalkable(lengthM / 2, heightAt(share) - start - (end - start) * share),
  );
}

/** Whether a walk would stand in for a piste that is closed or too hard. */
export function replacesPiste(rules: Rules, walk: Walk): boolean {
  const pistes = (walk.pistes ??= pistesAlong(rules.network, walk));
  return (
    pistes.length > 0 &&
    pistes.some(group => !group.some(edge => allows(rules, edge)))
  );
}

/**
 * A walk does a piste's work where it goes downhill near one, even across its
 * bends, or where it runs right along one, unless that is across a forecourt.
 */
function pistesAlong(network: Network, {from, to, lengthM}: Walk): number[][] {
  const {scale, edges} = network;
  const dropM = from[2] - to[2];
  if (dropM <= LEVEL_DROP_M && lengthM <= FORECOURT_M) return [];
  const descends = dropM > DESCENT_M;
  const course = courseDeg(scale, from, to);
  const radiusM = descends ? Math.max(ALONGSIDE_M, lengthM / 4) : ALONGSIDE_M;

  return QUARTERS.flatMap(share => {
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
