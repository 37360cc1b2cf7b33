import {buildNetwork} from '../../src/importer/graph/buildNetwork';
import {reachable} from '../../src/importer/graph/search';
import type {
  SourceLift,
  SourceLink,
  SourceRun,
} from '../../src/importer/sourceModel';
import {distanceM, rulerAt, vertexSpot} from '../../src/shared/geo/measure';
import type {Vertex} from '../../src/shared/geo/types';
import {isHarder} from '../../src/shared/resort/levels';
import type {Difficulty} from '../../src/shared/resort/vocabulary';

/** Small ski areas for tests, drawn in metres. */
export type Point = [east: number, north: number, heightM: number];

export function vertex([east, north, heightM]: Point): Vertex {
  const [lng, lat] = rulerAt(46).offset([7, 46], east, north);
  return [Number(lng.toFixed(6)), Number(lat.toFixed(6)), heightM];
}

export function run(
  id: string,
  grade: Difficulty | null,
  points: Point[],
  rest: Partial<SourceRun> = {},
): SourceRun {
  return {
    id,
    name: id,
    otherNames: [],
    ref: null,
    kind: 'piste',
    use: 'downhill',
    grade,
    shape: 'line',
    geometry: points.map(vertex),
    isTaggedTwoWay: false,
    level: 'unknown',
    relationIds: [],
    isInCircuit: false,
    ...rest,
  };
}

export function area(
  id: string,
  grade: Difficulty | null,
  corners: Point[],
  rest: Partial<SourceRun> = {},
): SourceRun {
  return run(id, grade, [...corners, corners[0]!], {shape: 'area', ...rest});
}

export function lift(
  id: string,
  type: SourceLift['type'],
  points: Point[],
  rest: Partial<SourceLift> = {},
): SourceLift {
  return {
    id,
    name: id,
    otherNames: [],
    ref: null,
    type,
    isFunicular: false,
    geometry: points.map(vertex),
    taggedDirection: null,
    stations: [],
    opensAt: null,
    closesAt: null,
    timetable: [],
    rideSeconds: null,
    ...rest,
  };
}

export function station(
  at: Point,
  allowsEntry: boolean | null = null,
  allowsExit: boolean | null = null,
) {
  return {name: '', at: vertex(at), allowsEntry, allowsExit};
}

export function walk(id: string, points: Point[], isTwoWay = true): SourceLink {
  return {id, name: id, geometry: points.map(vertex), isTwoWay};
}

export type Feature = SourceRun | SourceLift | SourceLink;

export function sketch(...features: Feature[]) {
  const network = buildNetwork({
    resortId: 'sketch',
    runs: features.filter(feature => 'grade' in feature),
    lifts: features.filter(feature => 'stations' in feature),
    links: features.filter(feature => 'isTwoWay' in feature),
  });
  const {edges} = network;

  const nodeAt = (point: Point) => {
    const spot = vertexSpot(vertex(point));
    const isThere = (at: Vertex) => distanceM(spot, vertexSpot(at)) < 0.5;
    const node =
      edges.find(edge => isThere(edge.geometry[0]!))?.fromNode ??
      edges.find(edge => isThere(edge.geometry.at(-1)!))?.toNode;
    if (node === undefined) throw new Error(`No node at ${point}.`);
    return node;
  };

  return {
    ...network,
    links: edges.filter(edge => edge.kind === 'link'),
    /** The heights at which each edge of a slope or lift starts and ends. */
    heightsOf: (id: string) =>
      edges
        .filter(edge => edge.refId === id && edge.kind !== 'link')
        .map(({geometry}) => `${geometry[0]![2]}>${geometry.at(-1)![2]}`)
        .sort(),
    /** Excludes edges as the router does. */
    leads(
      from: Point,
      to: Point,
      {max = 'black' as Difficulty, closed = [] as string[]} = {},
    ) {
      const open = edges.filter(
        ({difficulty, refId}) =>
          !closed.includes(refId) && !(difficulty && isHarder(difficulty, max)),
      );
      return reachable(nodeAt(from), node =>
        open.filter(edge => edge.fromNode === node).map(edge => edge.toNode),
      ).has(nodeAt(to));
    },
  };
}
