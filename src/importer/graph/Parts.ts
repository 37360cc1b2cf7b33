import {isStation, type Mesh, type MeshNode} from './Mesh';
import {reachable, strongParts} from './search';

/** Nodes that all lead to one another. */
interface Part {
  next: Set<Part>;
  previous: Set<Part>;
  /** Holds a station, or the start or end of a piste that joins nothing. */
  isLandmark: boolean;
}

type Direction = 'next' | 'previous';

/** Says quickly whether a link would join what is otherwise separate, while links are added. */
export class Parts {
  private readonly parts = new Map<MeshNode, Part>();

  constructor(mesh: Mesh) {
    const groups = strongParts(
      mesh.nodes,
      node => node.leaving.map(step => step.to),
      node => node.arriving.map(step => step.from),
    );
    for (const nodes of groups) {
      const part: Part = {
        next: new Set(),
        previous: new Set(),
        isLandmark: nodes.some(isStation),
      };
      for (const node of nodes) this.parts.set(node, part);
    }
    for (const {from, to} of mesh.steps) this.connect(from, to);
    for (const part of this.parts.values()) {
      part.isLandmark ||= part.next.size === 0 || part.previous.size === 0;
    }
  }

  areTogether(a: MeshNode, b: MeshNode): boolean {
    return this.partOf(a) === this.partOf(b);
  }

  /** Whether nothing leads on from the node's part (or, for `previous`, to it). */
  isDeadEnd(node: MeshNode, way: Direction): boolean {
    return this.partOf(node)[way].size === 0;
  }

  connect(from: MeshNode, to: MeshNode): void {
    const [a, b] = [this.partOf(from), this.partOf(to)];
    if (a === b) return;
    a.next.add(b);
    b.previous.add(a);
  }

  /** Reaching a few more metres of a piste does not count: a landmark must come within reach. */
  wouldJoin(from: MeshNode, to: MeshNode): boolean {
    const [start, end] = [this.partOf(from), this.partOf(to)];
    if (leads(start, end)) return false;
    const ahead = nearestLandmarks(end, 'next');
    return nearestLandmarks(start, 'previous').some(a =>
      ahead.some(b => !leads(a, b)),
    );
  }

  private partOf(node: MeshNode): Part {
    const part = this.parts.get(node);
    if (!part) throw new RangeError('The node is not in the mesh.');
    return part;
  }
}

function nearestLandmarks(start: Part, way: Direction): Part[] {
  return [
    ...reachable(start, part => (part.isLandmark ? [] : part[way])),
  ].filter(part => part.isLandmark);
}

/** Searches from both ends, always on the cheaper side, so the main part is seldom entered. */
function leads(start: Part, end: Part): boolean {
  if (start === end) return true;
  const forward = {
    seen: new Set([start]),
    open: [start],
    way: 'next' as Direction,
  };
  const backward = {
    seen: new Set([end]),
    open: [end],
    way: 'previous' as Direction,
  };
  for (;;) {
    const [ahead, behind] = [forward.open.at(-1), backward.open.at(-1)];
    if (!ahead || !behind) return false;
    const isForward =
      forward.seen.size + ahead.next.size <=
      backward.seen.size + behind.previous.size;
    const [side, other, part] = isForward
      ? [forward, backward, ahead]
      : [backward, forward, behind];
    side.open.pop();
    for (const neighbour of part[side.way]) {
      if (other.seen.has(neighbour)) return true;
      if (!side.seen.has(neighbour)) side.open.push(neighbour);
      side.seen.add(neighbour);
    }
  }
}
