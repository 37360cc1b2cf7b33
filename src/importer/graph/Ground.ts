import type {Line, Vertex} from '../../shared/geo/types';
import {difficultyRank} from '../../shared/resort/levels';
import type {Slope} from '../../shared/resort/model';
import {groupBy, least, pairs, ringContains} from './lines';
import type {Mesh, MeshNode, Track} from './Mesh';
import {SpatialIndex} from './SpatialIndex';

/** A piste's line stands for the ground this far to either side. */
const PISTE_HALF_WIDTH_M = 15;
const SAMPLE_SPACING_M = 10;

/** Says which pistes lie near a point or under a line. */
export class Ground {
  private readonly nodes: SpatialIndex<MeshNode>;
  private readonly areas: SpatialIndex<Slope>;

  constructor(
    private readonly mesh: Mesh,
    areas: Slope[],
  ) {
    this.nodes = new SpatialIndex(mesh.plane, [...mesh.nodes], node => [
      node.at,
    ]);
    this.areas = new SpatialIndex(mesh.plane, areas, area => area.geometry);
  }

  /** The nodes within reach at which one can step on or off, so none inside a tunnel or on a bridge. */
  nodesNear(at: Vertex, reachM: number): MeshNode[] {
    return this.nodes
      .near([at], reachM)
      .filter(
        node =>
          this.mesh.plane.distance(at, node.at) <= reachM &&
          (node.isJunction || node.tracks.some(isInTheOpen)),
      );
  }

  areasNear(at: Vertex, marginM: number): Slope[] {
    return this.areas.near([at], marginM);
  }

  /** The piste whose ground makes up most of the line, if pistes make up over half of it. */
  pisteUnder(line: Line): Slope | undefined {
    const samples = pairs(line).flatMap(([a, b]) =>
      this.mesh.plane.pointsBetween(a, b, SAMPLE_SPACING_M),
    );
    const under = samples.flatMap(sample => this.easiestAt(sample) ?? []);
    if (under.length * 2 <= samples.length) return undefined;
    return least(
      groupBy(under, slope => slope),
      ([, hits]) => -hits.length,
    )?.[0];
  }

  /** Lines beat areas: they are what signs and closures name. */
  private easiestAt(at: Vertex): Slope | undefined {
    const lines = this.nodesNear(at, PISTE_HALF_WIDTH_M).flatMap(node =>
      node.tracks.map(track => track.slope),
    );
    const pistes =
      lines.length > 0
        ? lines
        : this.areasNear(at, 0).filter(area => ringContains(area.geometry, at));
    return least(pistes, slope => difficultyRank(slope.difficulty));
  }
}

function isInTheOpen({level}: Track): boolean {
  return level !== 'tunnel' && level !== 'bridge';
}
