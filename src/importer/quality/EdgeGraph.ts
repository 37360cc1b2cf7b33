import type {Vertex} from '../../shared/geo/types';
import type {GraphEdge} from '../../shared/resort/model';
import {strongParts} from '../graph/search';
import {groupBy, itemAt} from '../lists';

/** Nodes that all lead to one another, and the lifts that can be ridden without leaving them. */
interface Loop {
  nodes: string[];
  liftIds: Set<string>;
}

/** A package's edges, arranged for following in either direction. */
export class EdgeGraph {
  private readonly byStart: Map<string, GraphEdge[]>;
  private readonly byEnd: Map<string, GraphEdge[]>;

  constructor(readonly edges: readonly GraphEdge[]) {
    this.byStart = groupBy(edges, edge => edge.fromNode);
    this.byEnd = groupBy(edges, edge => edge.toNode);
  }

  readonly next = (node: string): string[] =>
    (this.byStart.get(node) ?? []).map(edge => edge.toNode);

  readonly previous = (node: string): string[] =>
    (this.byEnd.get(node) ?? []).map(edge => edge.fromNode);

  /** Where one can stand among these nodes: at each of them, and on the snow between them. */
  pointsOn(nodes: ReadonlySet<string>): Vertex[] {
    return [...nodes].flatMap(node => [
      ...(this.byEnd.get(node) ?? []).map(edge => itemAt(edge.geometry, -1)),
      ...(this.byStart.get(node) ?? []).flatMap(({kind, toNode, geometry}) =>
        kind !== 'lift' && nodes.has(toNode) ? geometry : geometry.slice(0, 1),
      ),
    ]);
  }

  /** The loops that hold any of these lifts, the one with most of them first. */
  loops(liftIds: ReadonlySet<string>): Loop[] {
    return strongParts([...this.byStart.keys()], this.next, this.previous)
      .map(nodes => {
        const inside = new Set(nodes);
        const rides = nodes
          .flatMap(node => this.byStart.get(node) ?? [])
          .filter(
            edge =>
              liftIds.has(edge.refId) &&
              edge.kind === 'lift' &&
              inside.has(edge.toNode),
          );
        return {nodes, liftIds: new Set(rides.map(ride => ride.refId))};
      })
      .filter(loop => loop.liftIds.size > 0)
      .sort((a, b) => b.liftIds.size - a.liftIds.size);
  }
}
