// A package's graph, laid out once for searching and for finding what lies near a point.
// Nothing here depends on who skis, or when.

import type {LatLng} from '../../geo/types';
import type {
  GraphEdge,
  Lift,
  Poi,
  ResortPackage,
  Slope,
  SlopeOrLift,
} from '../../resort/model';
import type {Level} from '../../resort/vocabulary';
import {EdgeIndex, type Projection} from './edgeIndex';
import {
  buildGraph,
  findMainNetwork,
  type Graph,
  type MainNetwork,
} from './graph';
import {scaleAt, type Scale} from '../../geo/lines';
import {SpatialIndex} from '../../geo/SpatialIndex';
import {edgeMs} from './pace';
import {traitsOf} from './traits';

/** A package's graph, laid out for searching. Edges go by their index in the package. */
export interface Network extends Graph {
  pkg: ResortPackage;
  edges: readonly GraphEdge[];
  scale: Scale;
  /** By edge, with the status that the package gives. */
  traits: Uint16Array;
  /** Every trait that some edge has. */
  traitsInUse: number;
  slopeById: ReadonlyMap<string, Slope>;
  liftById: ReadonlyMap<string, Lift>;
  edgesByRef: ReadonlyMap<string, number[]>;
  /** By node: 1 where a lift can be boarded or left. */
  isStation: Uint8Array;
  /** Slopes and links. */
  ground: EdgeIndex;
  rides: EdgeIndex;
  /** Each ride's two ends, as lines of no length. */
  stations: EdgeIndex;
  /** Built when first needed. */
  pois?: SpatialIndex<Poi>;
  mainNetwork: MainNetwork;
  costsByLevel: Partial<Record<Level, Int32Array>>;
}

const SAME_POINT_M = 0.1;

const networks = new WeakMap<ResortPackage, Network>();

export function networkOf(pkg: ResortPackage): Network {
  let network = networks.get(pkg);
  if (!network) networks.set(pkg, (network = buildNetwork(pkg)));
  return network;
}

function buildNetwork(pkg: ResortPackage): Network {
  const {edges} = pkg;
  const graph = buildGraph(edges);
  const slopeById = new Map(pkg.slopes.map(slope => [slope.id, slope]));
  const liftById = new Map(pkg.lifts.map(lift => [lift.id, lift]));
  const traits = new Uint16Array(edges.length);
  const edgesByRef = new Map<string, number[]>();
  const isStation = new Uint8Array(graph.nodeCount);
  let traitsInUse = 0;
  const rides: number[] = [];
  const ground: number[] = [];

  edges.forEach((edge, index) => {
    const {kind, refId} = edge;
    const owner = (kind === 'lift' ? liftById : slopeById).get(refId);
    traitsInUse |= traits[index] = traitsOf(edge, owner);
    if (owner && !edgesByRef.get(refId)?.push(index)) {
      edgesByRef.set(refId, [index]);
    }
    if (kind === 'lift') {
      rides.push(index);
      isStation[graph.tail[index]!] = isStation[graph.head[index]!] = 1;
    } else ground.push(index);
  });

  const scale = scaleAt(pkg.resort.centre.lat);
  const lineOf = (edge: number) => edges[edge]!.geometry;
  const ends = [0, -1].flatMap(end => rides.map(ride => lineOf(ride).at(end)!));
  return {
    ...graph,
    pkg,
    edges,
    scale,
    traits,
    traitsInUse,
    slopeById,
    liftById,
    edgesByRef,
    isStation,
    ground: new EdgeIndex(ground, ground.map(lineOf), scale),
    rides: new EdgeIndex(rides, rides.map(lineOf), scale),
    stations: new EdgeIndex(
      [...rides, ...rides],
      ends.map(end => [end, end]),
      scale,
    ),
    mainNetwork: findMainNetwork(graph, rides),
    costsByLevel: {},
  };
}

/** Each edge's time in milliseconds. */
export function costsFor(network: Network, level: Level): Int32Array {
  return (network.costsByLevel[level] ??= new Int32Array(
    network.edges.map(edge => edgeMs(edge, level)),
  ));
}

export function pistesNear(
  {ground, edges}: Network,
  spot: LatLng,
  radiusM: number,
): Projection[] {
  return ground.within(spot, radiusM, {
    accepts: edge => edges[edge]!.kind === 'slope',
  });
}

/** The place at these very coordinates, if there is one. */
export function poiAt(network: Network, {lat, lng}: LatLng): Poi | undefined {
  const {pkg, scale} = network;
  network.pois ??= new SpatialIndex(
    pkg.pois,
    poi => [[poi.lng, poi.lat]],
    scale,
  );
  return network.pois.near([[lng, lat]], SAME_POINT_M)[0];
}

export function liftOf(network: Network, edge: number): Lift {
  return network.liftById.get(network.edges[edge]!.refId)!;
}

/** The slope that an edge runs on, or whose ground a link covers. */
export function slopeOf(network: Network, edge: number): Slope {
  return network.slopeById.get(network.edges[edge]!.refId)!;
}

export function ownerOf(network: Network, edge: number): SlopeOrLift {
  return network.edges[edge]!.kind === 'lift'
    ? {kind: 'lift', lift: liftOf(network, edge)}
    : {kind: 'slope', slope: slopeOf(network, edge)};
}
