import type {Vertex} from '../../geo/types';
import type {Projection} from '../network/edgeIndex';
import {gapM, shareAt} from '../../geo/lines';
import type {Network} from '../network/network';
import {allows, type Rules} from '../search/rules';
import {NO_DISTANCE_M, replacesPiste, type Walk, walkBetween} from './walks';

/** A way between a place and the network: a walk, to a node or to a point part-way along an edge. */
export interface Access {
  /** -1 at a node. */
  edge: number;
  position: number;
  /** How much of the edge lies before the point. */
  share: number;
  /** The nodes before and after the point, which at a node are both itself. */
  tail: number;
  head: number;
  outward: Walk;
  inward: Walk;
}

/** One for each distinct point, nearest first. */
export function accessesAt(
  network: Network,
  point: Vertex,
  found: Projection[],
  offNetworkM: number,
  isHigh: boolean,
): Access[] {
  const accesses = new Map<number, Access>();
  for (const projection of found) {
    const {edge, position, share, tail, head, reached} = settle(
      network,
      projection,
    );
    const key = edge < 0 ? ~tail : edge;
    if (accesses.has(key)) continue;
    const outward = walkBetween(network, point, reached, offNetworkM, isHigh);
    const inward = walkBetween(network, reached, point, offNetworkM, isHigh);
    accesses.set(key, {edge, position, share, tail, head, outward, inward});
  }
  return [...accesses.values()].sort(
    (a, b) => a.inward.lengthM - b.inward.lengthM,
  );
}

/** A point at an edge's very end belongs to the node, whatever the edge's colour or status. */
function settle(network: Network, {edge, position, point}: Projection) {
  const {scale, edges} = network;
  const {geometry} = edges[edge]!;
  const tail = network.tail[edge]!;
  const head = network.head[edge]!;
  const atNode = (node: number, reached: Vertex) =>
    gapM(scale, point, reached) < NO_DISTANCE_M
      ? {edge: -1, position: 0, share: 0, tail: node, head: node, reached}
      : null;
  const end = atNode(tail, geometry[0]!) ?? atNode(head, geometry.at(-1)!);
  if (end) return end;
  const share = shareAt(scale, geometry, position);
  return {edge, position, share, tail, head, reached: point};
}

export function canLeaveBy(rules: Rules, {edge, outward}: Access): boolean {
  return (edge < 0 || allows(rules, edge)) && !replacesPiste(rules, outward);
}

export function canArriveBy(rules: Rules, {edge, inward}: Access): boolean {
  return (edge < 0 || allows(rules, edge)) && !replacesPiste(rules, inward);
}

/** Time from the place to the node after its access. */
export function outwardMs({costs}: Rules, access: Access): number {
  const {edge, share, outward} = access;
  if (edge < 0) return outward.ms;
  return outward.ms + costs[edge]! - Math.round(costs[edge]! * share);
}

/** Time from the node before an access to its place. */
export function inwardMs(
  {costs}: Rules,
  {edge, share, inward}: Access,
): number {
  return inward.ms + (edge < 0 ? 0 : Math.round(costs[edge]! * share));
}
