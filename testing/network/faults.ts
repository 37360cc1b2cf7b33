import {cheapestWays, reachable} from '../../src/importer/graph/search';
import {groupBy, pairs} from '../../src/importer/lists';
import {distanceM, vertexSpot} from '../../src/shared/geo/measure';
import type {Vertex} from '../../src/shared/geo/types';
import type {GraphEdge, ResortPackage} from '../../src/shared/resort/model';

type Network = Pick<ResortPackage, 'slopes' | 'lifts' | 'edges'>;

/** What must hold of every network, however odd its sources. A sound one gives nothing. */
export function networkFaults(network: Network): string[] {
  return [...edgeFaults(network), ...chainFaults(network)];
}

function* edgeFaults({slopes, lifts, edges}: Network) {
  const slopeById = new Map(slopes.map(slope => [slope.id, slope]));
  const liftIds = new Set(lifts.map(lift => lift.id));
  if (slopeById.size < slopes.length) yield 'slopes share an id';

  const places = new Map<string, string>();
  for (const edge of edges) {
    const {id, kind, refId, difficulty, lengthM, dropM} = edge;
    for (const [node, at] of nodesOf(edge)) {
      if ((places.get(node) ?? at.join()) !== at.join())
        yield `node ${node} is in two places`;
      places.set(node, at.join());
    }
    if (kind === 'link' && (lengthM > 300 || dropM > 30 || dropM < -15)) {
      yield `link ${id} is ${lengthM} m long and drops ${dropM} m`;
    }
    if (kind === 'lift' && !liftIds.has(refId)) yield `${id} rides no lift`;
    const slope = kind === 'lift' ? undefined : slopeById.get(refId);
    if (kind === 'slope' && !slope) yield `${id} follows no slope`;
    if (slope?.kind === 'off_piste') yield `${id} is off-piste`;
    if (difficulty !== (slope?.difficulty ?? null))
      yield `${id} has not its slope's colour`;
  }
}

/**
 * However many links are chained, they drop no further than one may. And
 * where pistes make the same descent, they save no more than a station's
 * apron, so closing a piste or excluding its colour leaves no way round.
 */
function* chainFaults({slopes, edges}: Network) {
  const places = new Map(edges.flatMap(nodesOf));
  const segments = new Set(
    slopes.flatMap(({id, geometry}) =>
      pairs(geometry).flatMap(([a, b]) => [
        `${id} ${a} ${b}`,
        `${id} ${b} ${a}`,
      ]),
    ),
  );
  // A join across an area bears a line's id, but is no part of that line.
  const isOnLine = ({refId, geometry: [a, b]}: GraphEdge) =>
    segments.has(`${refId} ${a} ${b}`);
  const links = groupBy(
    edges.filter(edge => edge.kind === 'link'),
    edge => edge.fromNode,
  );
  const pistes = groupBy(
    edges.filter(edge => edge.kind === 'slope' && isOnLine(edge)),
    edge => edge.fromNode,
  );

  for (const start of links.keys()) {
    const skied = cheapestWays(
      start,
      node => (pistes.get(node) ?? []).map(edge => [edge.toNode, edge.lengthM]),
      990,
    );
    for (const finish of reachable(start, node =>
      (links.get(node) ?? []).map(edge => edge.toNode),
    )) {
      const [top, foot] = [places.get(start)!, places.get(finish)!];
      const apronM = Math.max(
        10,
        Math.min(15, 0.2 * distanceM(vertexSpot(top), vertexSpot(foot))),
      );
      const dropM = top[2] - foot[2];
      if (dropM > (skied.has(finish) ? apronM : 30) + 0.15)
        yield `links drop ${dropM} m from ${top} to ${foot}`;
    }
  }
}

function nodesOf({fromNode, toNode, geometry}: GraphEdge): [string, Vertex][] {
  return [
    [fromNode, geometry[0]!],
    [toNode, geometry.at(-1)!],
  ];
}
