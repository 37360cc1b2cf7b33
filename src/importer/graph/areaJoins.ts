import {gapM} from '../../shared/geo/lines';
import {between, pointsBetween} from '../../shared/geo/rounding';
import {ringContains} from '../../shared/geo/shapes';
import {difficultyRank, isHarder} from '../../shared/resort/levels';
import type {Slope} from '../../shared/resort/model';
import {least} from '../lists';
import {
  dropAcross,
  gapAt,
  isSkied,
  looseEnds,
  shortestFirst,
  type Gap,
} from './gaps';
import {STEEPEST_GRADIENT} from './grades';
import type {Ground} from './Ground';
import {
  HEADINGS,
  isStation,
  type Heading,
  type Mesh,
  type MeshNode,
  type Track,
} from './Mesh';
import {cheapestWays} from './search';

/** A line or station this close to an area's outline touches it. */
const TOUCH_M = 12;
const LONGEST_JOIN_M = 300;
/** A join is needless, and might be a way round a piste, if there is another way this short. */
const OTHER_WAY_M = 1000;
const SAMPLE_SPACING_M = 5;
/** An area is the surface of a line that runs through it this close to a join. */
const CENTRE_LINE_REACH_M = 80;

/** A station or loose end, for those who leave it or those who arrive. */
interface Port {
  node: MeshNode;
  heading: Heading;
}

/**
 * Lets skiers cross a piste area between a station or loose end and a line
 * that touches it: straight, downhill, and only where nothing else leads there.
 */
export function addAreaJoins(
  mesh: Mesh,
  ground: Ground,
  tracks: Track[],
): void {
  const ports: Port[] = [
    ...tracks.flatMap(looseEnds),
    ...mesh.nodes
      .filter(isStation)
      .flatMap(node => HEADINGS.map(heading => ({node, heading}))),
  ];
  for (const port of ports) {
    const areas = ground
      .areasAt(port.node.at, TOUCH_M)
      .filter(area => area.kind !== 'off_piste');
    if (areas.length === 0) continue;
    for (const gap of gapsToUnreached(mesh, ground, port)) {
      const area = least(
        areas.filter(area => canCross(mesh, ground, area, gap)),
        area => difficultyRank(area.difficulty),
      );
      if (!area) continue;
      const {id, difficulty} = centreLine(mesh, ground, area, gap) ?? area;
      mesh.addEdge(gap.from, gap.to, {kind: 'slope', refId: id, difficulty});
      break;
    }
  }
}

/** Downhill gaps between the port and the lines and stations that it has no way to or from, shortest first. */
function gapsToUnreached(
  mesh: Mesh,
  ground: Ground,
  {node, heading}: Port,
): Gap[] {
  const far = heading === 'leaving' ? 'to' : 'from';
  const reached = cheapestWays(
    node,
    here =>
      here[heading]
        .filter(step => step.kind !== 'lift')
        .map(step => [step[far], step.lengthM]),
    OTHER_WAY_M,
  );
  const near = ground.nodesNear(node.at, LONGEST_JOIN_M);
  const reachedTracks = new Set(
    near
      .filter(other => reached.has(other))
      .flatMap(other => tracksAt(other, heading)),
  );
  const isNew = (other: MeshNode): boolean =>
    !reached.has(other) &&
    (isStation(other) ||
      tracksAt(other, heading).some(track => !reachedTracks.has(track)));
  return shortestFirst(
    near
      .filter(isNew)
      .map(other => gapAt(mesh, node, heading, other))
      .filter(gap => dropAcross(gap) > 0),
  );
}

function tracksAt(node: MeshNode, heading: Heading): Track[] {
  return node.tracks.filter(track => isSkied(track.slope, node, heading));
}

/** No steeper than the area's colour, on its snow, and not down a harder run that the outline takes in. */
function canCross(
  {scale}: Mesh,
  ground: Ground,
  area: Slope,
  gap: Gap,
): boolean {
  const [from, to] = [gap.from.at, gap.to.at];
  const isInside = (): boolean =>
    pointsBetween(scale, from, to, SAMPLE_SPACING_M).every(
      at =>
        Math.min(gapM(scale, at, from), gapM(scale, at, to)) <= TOUCH_M ||
        ground.isOnSnow(area, at),
    );
  if (dropAcross(gap) > STEEPEST_GRADIENT[area.difficulty] * gap.lengthM)
    return false;
  if (!ground.isOnSnow(area, between(from, to, 0.5)) || !isInside())
    return false;
  const under = ground.runUnder([from, to]);
  return (
    under !== undefined &&
    under.kind !== 'off_piste' &&
    !isHarder(under.difficulty, area.difficulty)
  );
}

/** Names and closures are given to lines, so a join belongs to the area's line where it has one. */
function centreLine(
  {scale}: Mesh,
  ground: Ground,
  area: Slope,
  {from, to}: Gap,
): Slope | undefined {
  const middle = between(from.at, to.at, 0.5);
  const options = ground
    .nodesNear(middle, CENTRE_LINE_REACH_M)
    .filter(node => ringContains(area.geometry, node.at))
    .flatMap(({at, tracks}) => tracks.map(({slope}) => ({at, slope})))
    .filter(({slope}) => slope.difficulty === area.difficulty);
  return least(options, ({at}) => gapM(scale, at, middle))?.slope;
}
