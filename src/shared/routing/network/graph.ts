import type {GraphEdge} from '../../resort/model';

/** Edges by node, as linked lists in typed arrays. -1 ends a list. */
interface Adjacency {
  /** By node. */
  first: Int32Array;
  /** By edge. */
  next: Int32Array;
  /** By edge: the node at its other end. */
  far: Int32Array;
}

export interface Graph {
  nodeCount: number;
  /** By edge: the node that it leaves. */
  tail: Int32Array;
  /** By edge: the node that it reaches. */
  head: Int32Array;
  outgoing: Adjacency;
  incoming: Adjacency;
}

export function buildGraph(edges: readonly GraphEdge[]): Graph {
  const nodes = new Map<string, number>();
  const numberOf = (id: string): number => {
    let node = nodes.get(id);
    if (node === undefined) nodes.set(id, (node = nodes.size));
    return node;
  };
  const tail = new Int32Array(edges.length);
  const head = new Int32Array(edges.length);
  edges.forEach(({fromNode, toNode}, edge) => {
    tail[edge] = numberOf(fromNode);
    head[edge] = numberOf(toNode);
  });
  return {
    nodeCount: nodes.size,
    tail,
    head,
    outgoing: link(nodes.size, tail, head),
    incoming: link(nodes.size, head, tail),
  };
}

function link(nodeCount: number, near: Int32Array, far: Int32Array): Adjacency {
  const first = new Int32Array(nodeCount).fill(-1);
  const next = new Int32Array(near.length);
  for (let edge = near.length - 1; edge >= 0; edge--) {
    next[edge] = first[near[edge]!]!;
    first[near[edge]!] = edge;
  }
  return {first, next, far};
}

export function edgesAt({first, next}: Adjacency, node: number): number[] {
  const edges: number[] = [];
  for (let edge = first[node]!; edge >= 0; edge = next[edge]!) edges.push(edge);
  return edges;
}

function reachable({first, next, far}: Adjacency, start: number): Uint8Array {
  const seen = new Uint8Array(first.length);
  const stack = [start];
  seen[start] = 1;
  while (stack.length > 0) {
    for (let edge = first[stack.pop()!]!; edge >= 0; edge = next[edge]!) {
      const node = far[edge]!;
      if (seen[node]) continue;
      seen[node] = 1;
      stack.push(node);
    }
  }
  return seen;
}

/** By node, how it stands to the largest set of lifts that all reach one another. */
export interface MainNetwork {
  reachedFrom: Uint8Array;
  leadsTo: Uint8Array;
}

export function findMainNetwork(
  graph: Graph,
  rides: readonly number[],
): MainNetwork {
  const nowhere = new Uint8Array(graph.nodeCount);
  let main: MainNetwork = {reachedFrom: nowhere, leadsTo: nowhere};
  let most = 0;
  let rest = rides.map(ride => graph.head[ride]!);
  while (rest.length > most) {
    const station = rest[rest.length >> 1]!;
    const reachedFrom = reachable(graph.outgoing, station);
    const leadsTo = reachable(graph.incoming, station);
    const others = rest.filter(node => !reachedFrom[node] || !leadsTo[node]);
    if (rest.length - others.length > most) {
      most = rest.length - others.length;
      main = {reachedFrom, leadsTo};
    }
    rest = others;
  }
  return main;
}
