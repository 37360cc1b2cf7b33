import type {Mesh, MeshNode} from './Mesh';
import {strongParts} from './search';

interface Part {
  next: Set<Part>;
  previous: Set<Part>;
}

/** Says quickly whether any route leads from one node to another, while links are added. */
export class Parts {
  private readonly partOf = new Map<MeshNode, Part>();

  constructor(mesh: Mesh) {
    const numbers = strongParts(
      mesh.nodes,
      node => node.leaving.map(step => step.to),
      node => node.arriving.map(step => step.from),
    );
    const parts = new Map<number, Part>();
    for (const [node, number] of numbers) {
      const part = parts.get(number) ?? {next: new Set(), previous: new Set()};
      parts.set(number, part);
      this.partOf.set(node, part);
    }
    for (const {from, to} of mesh.steps) this.connect(from, to);
  }

  /** Whether each led to the other before any link was added. */
  areTogether(a: MeshNode, b: MeshNode): boolean {
    return this.partOf.get(a) === this.partOf.get(b);
  }

  connect(from: MeshNode, to: MeshNode): void {
    const [a, b] = [this.partOf.get(from), this.partOf.get(to)];
    if (!a || !b || a === b) return;
    a.next.add(b);
    b.previous.add(a);
  }

  /** Searches from both ends, always on the cheaper side, so the main part is seldom entered. */
  leads(from: MeshNode, to: MeshNode): boolean {
    const [start, end] = [this.partOf.get(from), this.partOf.get(to)];
    if (!start || !end || start === end) return start === end;
    const forward = {
      seen: new Set([start]),
      open: [start],
      way: 'next' as const,
    };
    const backward = {
      seen: new Set([end]),
      open: [end],
      way: 'previous' as const,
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
}
