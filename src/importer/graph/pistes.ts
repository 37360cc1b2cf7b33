import {dropOf, lineLengthM, type Scale} from '../../shared/geo/lines';
import {placeKey, pointsBetween} from '../../shared/geo/rounding';
import type {Line} from '../../shared/geo/types';
import type {Slope} from '../../shared/resort/model';
import {ends, groupBy, itemAt, pairs, reversed} from '../lists';
import type {SourceRun} from '../sourceModel';
import {estimateGrade} from './grades';
import {makesLongClimb, type Mesh, type MeshNode, type Track} from './Mesh';

const NODE_SPACING_M = 20;
/** A smaller rise within a piste is taken for noise in the heights, or a tunnel. */
const COUNTER_SLOPE_M = 40;
/** Heights cannot tell which end is the top when they differ by less. */
const HEIGHT_NOISE_M = 5;
const NEARLY_LEVEL = {gradient: 0.03, reliefM: 15};
/** People ski the run-out that a mapper drew uphill, with the speed that they bring. */
const NEARLY_LEVEL_AS_DRAWN = {gradient: 0.06, reliefM: 10};
const GENTLE = {gradient: 0.1, reliefM: 30};

/** A line that ends where it starts is the outline of an area, whether or not a tag says so. */
export function ringAsArea(run: SourceRun): SourceRun {
  const [first, last] = ends(run.geometry);
  return placeKey(first) === placeKey(last) ? {...run, shape: 'area'} : run;
}

export function toSlope(run: SourceRun, resortId: string, scale: Scale): Slope {
  const {id, name, ref, kind, shape, geometry, grade} = run;
  return {
    id,
    resortId,
    pisteId: id,
    name,
    otherNames: run.otherNames,
    ref,
    difficulty: grade ?? estimateGrade(run, scale),
    isEstimated: grade === null,
    kind,
    shape,
    geometry: dropOf(geometry) < 0 ? reversed(geometry) : geometry,
    isTwoWay: false,
    status: 'unknown',
  };
}

/** Lays piste lines into the mesh: downhill, and back up where that is easy. */
export function layPistes(
  mesh: Mesh,
  pistes: {run: SourceRun; slope: Slope}[],
): Track[] {
  const laid = pistes.map(({run, slope}) => {
    const track = trackOf(mesh, slope, run.level);
    const legs = descents(track);
    legs.forEach(leg => addLeg(mesh, leg, slope));
    return {run, track, legs};
  });

  markForks(laid.map(({track}) => track));

  // Ways back come last, so that each is judged against the whole network.
  for (const {run, track, legs} of laid) {
    const waysBack = legs.filter(leg => {
      const [top, bottom] = ends(leg);
      const line = leg.map(node => node.at);
      return (
        isEasyUphill(line, run, mesh.scale) && !makesLongClimb(bottom, top)
      );
    });
    waysBack.forEach(leg => addLeg(mesh, reversed(leg), track.slope));
    track.slope.isTwoWay = waysBack.length === legs.length;
  }
  return laid.map(({track}) => track);
}

function trackOf(mesh: Mesh, slope: Slope, level: Track['level']): Track {
  const drawn = slope.geometry.map(vertex => mesh.drawnNode(vertex));
  const nodes = [itemAt(drawn, 0)];
  for (const [a, b] of pairs(drawn)) {
    if (a === b) continue;
    for (const at of pointsBetween(mesh.scale, a.at, b.at, NODE_SPACING_M)) {
      nodes.push(mesh.newNode(at));
    }
    nodes.push(b);
  }
  const track = {slope, level, nodes};
  for (const node of nodes) {
    node.isJunction ||= node.tracks.includes(track);
    node.tracks.push(track);
  }
  return track;
}

/** Pistes that are drawn over the same points for a while need a junction only where they meet and part. */
function markForks(tracks: Track[]): void {
  const sides = tracks
    .flatMap(({nodes}) => pairs(nodes.filter(node => node.isDrawn)))
    .flatMap(([a, b]) => [
      {node: a, other: b},
      {node: b, other: a},
    ])
    .filter(({node}) => node.tracks.length > 1);
  for (const [node, around] of groupBy(sides, side => side.node)) {
    node.isJunction ||= new Set(around.map(side => side.other)).size > 2;
  }
}

function addLeg(mesh: Mesh, leg: MeshNode[], {id, difficulty}: Slope): void {
  for (const end of ends(leg)) end.isJunction = true;
  const piste = {kind: 'slope', refId: id, difficulty} as const;
  for (const [from, to] of pairs(leg)) mesh.addStep(from, to, piste);
}

/** One way may be drawn over a summit or through a valley floor. Each side of it runs downhill. */
function descents({nodes, level}: Track): MeshNode[][] {
  const heights = nodes.map(node => node.at[2]);
  // The heights of a tunnel or bridge are those of the ground above or below it.
  const turns =
    level === 'tunnel' || level === 'bridge' ? [] : turningPoints(heights);
  return pairs([0, ...turns, nodes.length - 1]).map(([first, last]) => {
    const leg = nodes.slice(first, last + 1);
    return itemAt(heights, first) < itemAt(heights, last) ? leg.reverse() : leg;
  });
}

/** Where the profile turns between a real descent and a real climb. */
function turningPoints(heights: number[]): number[] {
  const turns: number[] = [];
  let [highest, lowest] = [0, 0];
  let trend: 'down' | 'up' | null = null;
  heights.forEach((height, i) => {
    if (height > itemAt(heights, highest)) highest = i;
    if (height < itemAt(heights, lowest)) lowest = i;
    if (
      trend !== 'down' &&
      itemAt(heights, highest) - height > COUNTER_SLOPE_M
    ) {
      if (trend) turns.push(highest);
      [trend, lowest] = ['down', i];
    } else if (
      trend !== 'up' &&
      height - itemAt(heights, lowest) > COUNTER_SLOPE_M
    ) {
      if (trend) turns.push(lowest);
      [trend, highest] = ['up', i];
    }
  });
  return turns;
}

function isEasyUphill(line: Line, run: SourceRun, scale: Scale): boolean {
  const heights = line.map(vertex => vertex[2]).sort((a, b) => a - b);
  const reliefM = itemAt(heights, -1) - itemAt(heights, 0);
  const limits = [
    NEARLY_LEVEL,
    ...(dropOf(run.geometry) < 0 ? [NEARLY_LEVEL_AS_DRAWN] : []),
    ...(run.isTaggedTwoWay ? [GENTLE] : []),
  ];
  return limits.some(
    limit =>
      reliefM <= limit.reliefM &&
      dropOf(line) <=
        Math.max(HEIGHT_NOISE_M, limit.gradient * lineLengthM(scale, line)),
  );
}
