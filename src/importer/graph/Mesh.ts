import {gapM, lineLengthM, type Scale} from '../../shared/geo/lines';
import {placeKey} from '../../shared/geo/rounding';
import type {Line, Vertex} from '../../shared/geo/types';
import type {GraphEdge, Slope} from '../../shared/resort/model';
import {ends} from '../lists';
import type {SourceRun} from '../sourceModel';
import {reachable} from './search';

/** No sequence of pistes and walks may gain more height than this. */
const MOST_CLIMB_ON_SNOW_M = 45;

export const HEADINGS = ['leaving', 'arriving'] as const;
export type Heading = (typeof HEADINGS)[number];

export interface MeshNode {
  at: Vertex;
  leaving: Step[];
  arriving: Step[];
  /** The piste lines through this point. */
  tracks: Track[];
  /** Edges begin and end here. Other points only shape them. */
  isJunction: boolean;
  /** A vertex of the source. The points between them exist only for links to land on. */
  isDrawn: boolean;
  /** The lowest height from which this point is reached without a lift. */
  floorM: number;
}

export interface Step extends Pick<
  GraphEdge,
  'kind' | 'refId' | 'difficulty' | 'lengthM'
> {
  from: MeshNode;
  to: MeshNode;
  /** The vertices between the two nodes. */
  through: Line;
}

/** A piste's line in the mesh, from its top to its bottom. */
export interface Track {
  slope: Slope;
  level: SourceRun['level'];
  nodes: MeshNode[];
}

/**
 * The network while it is built. It has a node every few metres along each
 * piste, so a link can land anywhere without splitting anything.
 */
export class Mesh {
  readonly nodes: MeshNode[] = [];
  readonly steps: Step[] = [];
  private readonly drawnByPlace = new Map<string, MeshNode>();

  constructor(readonly scale: Scale) {}

  /** Everything that is drawn through one place shares its node. */
  drawnNode(at: Vertex): MeshNode {
    const key = placeKey(at);
    const node = this.drawnByPlace.get(key) ?? this.newNode(at);
    node.isDrawn = true;
    this.drawnByPlace.set(key, node);
    return node;
  }

  newNode(at: Vertex): MeshNode {
    const node: MeshNode = {
      at,
      leaving: [],
      arriving: [],
      tracks: [],
      isJunction: false,
      isDrawn: false,
      floorM: at[2],
    };
    this.nodes.push(node);
    return node;
  }

  addStep(
    from: MeshNode,
    to: MeshNode,
    {kind, refId, difficulty}: Pick<Step, 'kind' | 'refId' | 'difficulty'>,
    through: Line = [],
  ): void {
    const lengthM =
      through.length === 0
        ? gapM(this.scale, from.at, to.at)
        : lineLengthM(this.scale, [from.at, ...through, to.at]);
    const step = {from, to, kind, refId, difficulty, lengthM, through};
    this.steps.push(step);
    from.leaving.push(step);
    to.arriving.push(step);
    if (kind === 'lift' || from.floorM >= to.floorM) return;
    for (const node of loweredBy(from, to)) node.floorM = from.floorM;
  }

  /** Adds a step that is a whole edge. */
  addEdge(...step: Parameters<Mesh['addStep']>): void {
    step[0].isJunction = step[1].isJunction = true;
    this.addStep(...step);
  }

  addRide(liftId: string, line: Line): [MeshNode, MeshNode] {
    const [entry, exit] = ends(line);
    const [from, to] = [this.drawnNode(entry), this.drawnNode(exit)];
    this.addEdge(
      from,
      to,
      {kind: 'lift', refId: liftId, difficulty: null},
      line.slice(1, -1),
    );
    return [from, to];
  }
}

export function isStation(node: MeshNode): boolean {
  return hasRide(node, 'leaving') || hasRide(node, 'arriving');
}

export function hasRide(node: MeshNode, heading: Heading): boolean {
  return node[heading].some(step => step.kind === 'lift');
}

export function opposite(heading: Heading): Heading {
  return heading === 'leaving' ? 'arriving' : 'leaving';
}

/** Whether a step between these nodes would let small climbs add up to a hike. */
export function makesLongClimb(from: MeshNode, to: MeshNode): boolean {
  return [...loweredBy(from, to)].some(
    node => node.at[2] - from.floorM > MOST_CLIMB_ON_SNOW_M,
  );
}

/** The nodes whose floor a step between these two would lower. */
function loweredBy(from: MeshNode, to: MeshNode): Set<MeshNode> {
  if (from.floorM >= to.floorM) return new Set();
  return reachable(to, node =>
    node.leaving
      .filter(step => step.kind !== 'lift' && step.to.floorM > from.floorM)
      .map(step => step.to),
  );
}
