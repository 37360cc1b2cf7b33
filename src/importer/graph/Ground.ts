import {gapM} from '../../shared/geo/lines';
import {nearestOnLine} from '../../shared/geo/nearest';
import {pointsBetween} from '../../shared/geo/rounding';
import {ringContains} from '../../shared/geo/shapes';
import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import type {Line, Vertex} from '../../shared/geo/types';
import {difficultyRank} from '../../shared/resort/levels';
import type {Slope} from '../../shared/resort/model';
import {groupBy, least, pairs} from '../lists';
import type {RawVertex, SourceRun} from '../sourceModel';
import type {Mesh, MeshNode, Track} from './Mesh';

/** A run's line stands for the ground this far to either side. */
const HALF_WIDTH_M = 15;
const SAMPLE_SPACING_M = 10;

/** Areas and off-piste runs are drawn, but no route follows them. */
export function isRouted({
  shape,
  kind,
}: Pick<Slope, 'shape' | 'kind'>): boolean {
  return shape === 'line' && kind !== 'off_piste';
}

/** Says what lies near a point or under a line. */
export class Ground {
  private readonly nodes: SpatialIndex<MeshNode>;
  private readonly unrouted: SpatialIndex<Slope>;
  private readonly holes: Map<Slope, RawVertex[][] | undefined>;

  constructor(
    private readonly mesh: Mesh,
    runs: {run: SourceRun; slope: Slope}[],
  ) {
    const slopes = runs.map(({slope}) => slope);
    this.holes = new Map(runs.map(({run, slope}) => [slope, run.holes]));
    this.nodes = new SpatialIndex(mesh.nodes, node => [node.at], mesh.scale);
    this.unrouted = new SpatialIndex(
      slopes.filter(slope => !isRouted(slope)),
      slope => slope.geometry,
      mesh.scale,
    );
  }

  /** The nodes within reach at which one can step on or off, so none inside a tunnel or on a bridge. */
  nodesNear(at: Vertex, reachM: number): MeshNode[] {
    return this.nodes
      .near([at], reachM)
      .filter(
        node =>
          gapM(this.mesh.scale, at, node.at) <= reachM &&
          (node.isJunction || node.tracks.some(isInTheOpen)),
      );
  }

  /** The areas that hold the point, or whose outline passes within reach of it. */
  areasAt(at: Vertex, reachM: number): Slope[] {
    return this.unrouted
      .near([at], reachM)
      .filter(
        slope => slope.shape === 'area' && this.touches(slope, at, reachM),
      );
  }

  /** Whether the point is inside the area's outline, and on none of its islands. */
  isOnSnow(area: Slope, at: Vertex): boolean {
    return (
      ringContains(area.geometry, at) &&
      !this.holes.get(area)?.some(hole => ringContains(hole, at))
    );
  }

  private touches(
    {shape, geometry}: Slope,
    at: Vertex,
    reachM: number,
  ): boolean {
    return (
      (shape === 'area' && ringContains(geometry, at)) ||
      (reachM > 0 &&
        nearestOnLine(this.mesh.scale, geometry, at, reachM) !== null)
    );
  }

  /** The run whose ground makes up most of the line, if runs make up over half of it. */
  runUnder(line: Line): Slope | undefined {
    const samples = pairs(line).flatMap(([a, b]) =>
      pointsBetween(this.mesh.scale, a, b, SAMPLE_SPACING_M),
    );
    const under = samples.flatMap(sample => this.runAt(sample) ?? []);
    if (under.length * 2 <= samples.length) return undefined;
    return least(
      groupBy(under, slope => slope),
      ([, hits]) => -hits.length,
    )?.[0];
  }

  /** Lines say more about the ground than areas, which often take in several runs. */
  private runAt(at: Vertex): Slope | undefined {
    return (
      easiest(
        this.nodesNear(at, HALF_WIDTH_M).flatMap(node =>
          node.tracks.map(track => track.slope),
        ),
      ) ??
      this.unrouted
        .near([at], HALF_WIDTH_M)
        .find(
          slope =>
            slope.shape === 'line' && this.touches(slope, at, HALF_WIDTH_M),
        ) ??
      easiest(this.areasAt(at, 0))
    );
  }
}

function easiest(slopes: Slope[]): Slope | undefined {
  return least(slopes, slope => difficultyRank(slope.difficulty));
}

function isInTheOpen({level}: Track): boolean {
  return level !== 'tunnel' && level !== 'bridge';
}
