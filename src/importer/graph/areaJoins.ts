import {isHarder} from '../../shared/resort/levels';
import type {Slope} from '../../shared/resort/model';
import type {Difficulty} from '../../shared/resort/vocabulary';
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
import {between, groupBy, least, ringContains} from './lines';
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
const OTHER_WAY_M = 1500;
const SAMPLE_SPACING_M = 5;
/** An area is the surface of a line that runs through it this close to a join. */
const CENTRE_LINE_REACH_M = 80;

interface Join extends Gap {
  area: Slope;
}

/**
 * Lets skiers cross a piste area between a station or loose end and the lines
 * that touch it: straight, downhill, and only where nothing else leads there.
 */
export function addAreaJoins(
  mesh: Mesh,
  ground: Ground,
  tracks: Track[],
): void {
  const ports = [
    ...tracks.flatMap(looseEnds),
    ...mesh.nodes
      .filter(isStation)
      .flatMap(node => HEADINGS.map(heading => ({node, heading}))),
  ];
  const joins = ports.flatMap(({node, heading}) =>
    ground
      .areasAt(node.at, TOUCH_M)
      .filter(area => area.kind !== 'off_piste')
      .flatMap(area => joinsAt(mesh, ground, area, node, heading)),
  );
  for (const join of shortestFirst(joins)) {
    if (hasOtherWay(join) || !staysOnArea(mesh, ground, join)) continue;
    const {id, difficulty} = centreLine(mesh, ground, join) ?? join.area;
    mesh.addEdge(join.from, join.to, {kind: 'slope', refId: id, difficulty});
  }
}

/** The shortest join between the node and each line or station on the area. */
function joinsAt(
  mesh: Mesh,
  ground: Ground,
  area: Slope,
  node: MeshNode,
  heading: Heading,
): Join[] {
  const options = ground.nodesNear(node.at, LONGEST_JOIN_M).flatMap(other => {
    const gap = gapAt(mesh, node, heading, other);
    if (
      !isSkiable(gap, area.difficulty) ||
      !ground.touches(area, other.at, TOUCH_M)
    )
      return [];
    const targets = isStation(other)
      ? [other]
      : other.tracks.filter(track => isSkied(track.slope, other, heading));
    return targets.map(target => ({target, gap}));
  });
  return [...groupBy(options, option => option.target).values()].flatMap(
    choices => {
      const best = least(choices, ({gap}) => gap.lengthM);
      return best ? [{...best.gap, area}] : [];
    },
  );
}

function isSkiable(gap: Gap, difficulty: Difficulty): boolean {
  const dropM = dropAcross(gap);
  return dropM > 0 && dropM <= STEEPEST_GRADIENT[difficulty] * gap.lengthM;
}

function hasOtherWay({from, to}: Join): boolean {
  return cheapestWays(
    from,
    node =>
      node.leaving
        .filter(step => step.kind !== 'lift')
        .map(step => [step.to, step.lengthM]),
    OTHER_WAY_M,
  ).has(to);
}

/** Inside the outline but for its very ends, and not down a harder piste that the outline takes in. */
function staysOnArea(
  {plane}: Mesh,
  ground: Ground,
  {from, to, area}: Join,
): boolean {
  const isInside = plane
    .pointsBetween(from.at, to.at, SAMPLE_SPACING_M)
    .filter(
      at =>
        Math.min(plane.distance(at, from.at), plane.distance(at, to.at)) >
        TOUCH_M,
    )
    .every(at => ringContains(area.geometry, at));
  const under = isInside ? ground.runUnder([from.at, to.at]) : undefined;
  return (
    under !== undefined &&
    under.kind !== 'off_piste' &&
    !isHarder(under.difficulty, area.difficulty)
  );
}

/** Names and closures are given to lines, so a join belongs to the area's line where it has one. */
function centreLine(
  {plane}: Mesh,
  ground: Ground,
  {from, to, area}: Join,
): Slope | undefined {
  const middle = between(from.at, to.at, 0.5);
  const options = ground
    .nodesNear(middle, CENTRE_LINE_REACH_M)
    .filter(node => ringContains(area.geometry, node.at))
    .flatMap(({at, tracks}) => tracks.map(({slope}) => ({at, slope})))
    .filter(({slope}) => slope.difficulty === area.difficulty);
  return least(options, ({at}) => plane.distance(at, middle))?.slope;
}
