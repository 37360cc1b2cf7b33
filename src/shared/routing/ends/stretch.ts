import type {Line} from '../../geo/types';
import {shareAt, sliceLine} from '../../geo/lines';
import type {Slope} from '../../resort/model';
import {LIFT_WAIT_MS} from '../network/pace';
import type {Rules} from '../search/rules';
import type {Walk} from './walks';

/** A piece of a trip: an edge, a part of one, or a walk off the network. */
export interface Stretch {
  /** -1 for a walk off the network. */
  edge: number;
  geometry: Line;
  lengthM: number;
  ms: number;
  /** For a walk off the network. */
  walk?: Walk;
  /** For a walk, the barred piste that it takes the skier past. */
  standsInFor?: Slope;
}

export function walkStretch(walk: Walk): Stretch {
  const {from, to, lengthM, ms} = walk;
  return {edge: -1, geometry: [from, to], lengthM, ms, walk};
}

export function edgeStretch({network, costs}: Rules, edge: number): Stretch {
  const {geometry, lengthM} = network.edges[edge]!;
  return {edge, geometry, lengthM, ms: costs[edge]!};
}

/** Between two positions, by default to the end. Part of a ride has no wait. */
export function partStretch(
  {network, costs}: Rules,
  edge: number,
  from: number,
  until?: number,
): Stretch {
  const {kind, geometry, lengthM} = network.edges[edge]!;
  const to = until ?? geometry.length - 1;
  const start = shareAt(network.scale, geometry, from);
  const end = shareAt(network.scale, geometry, to);
  const wholeMs = costs[edge]! - (kind === 'lift' ? LIFT_WAIT_MS : 0);
  return {
    edge,
    geometry: sliceLine(geometry, from, to),
    lengthM: lengthM * (end - start),
    ms: Math.round(wholeMs * end) - Math.round(wholeMs * start),
  };
}

export function totalMs(stretches: readonly Stretch[]): number {
  return stretches.reduce((sum, {ms}) => sum + ms, 0);
}
