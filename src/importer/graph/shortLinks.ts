import {isHarder} from '../../shared/resort/levels';
import type {Slope} from '../../shared/resort/model';
import type {Ground} from './Ground';
import {ends, groupBy, least} from './lines';
import {isWalkable, tryLink, type Walk} from './linkRules';
import type {Mesh, MeshNode, Step, Track} from './Mesh';
import {cheapestWays} from './search';

const LOOSE_END_REACH_M = 35;
const STATION_REACH_M = 80;
const NEXT_STATION_REACH_M = 150;
/** A link goes this much further to land on a junction, rather than make a new one. */
const JUNCTION_PULL_M = 12;
/** A link is needless if the walk is hardly longer without it. */
const DETOUR = {factor: 1.3, extraM: 25};
/** A metre of skiing takes about as long as this much walking. */
const SKIING_COST = 0.25;

type Heading = 'leaving' | 'arriving';

interface Candidate extends Walk {
  /** The pistes that the link serves. */
  serves: Slope[];
}

/** Joins loose ends and stations to what lies around them, shortest link first. */
export function addShortLinks(
  mesh: Mesh,
  ground: Ground,
  tracks: Track[],
): void {
  const slopes = new Map(tracks.map(({slope}) => [slope.id, slope]));
  const candidates = [
    ...mesh.nodes
      .filter(isStation)
      .flatMap(station => stationLinks(mesh, ground, station)),
    ...tracks.flatMap(track => looseEndLinks(mesh, ground, track)),
  ];
  for (const candidate of candidates.sort((a, b) => a.lengthM - b.lengthM)) {
    if (!isNeedless(candidate, slopes)) tryLink(mesh, ground, candidate);
  }
}

export function isStation({leaving, arriving}: MeshNode): boolean {
  const isRide = (step: Step): boolean => step.kind === 'lift';
  return leaving.some(isRide) || arriving.some(isRide);
}

export function walkBetween(mesh: Mesh, from: MeshNode, to: MeshNode): Walk {
  return {from, to, lengthM: mesh.plane.distance(from.at, to.at)};
}

function stationLinks(
  mesh: Mesh,
  ground: Ground,
  station: MeshNode,
): Candidate[] {
  return [
    ...pisteLinks(mesh, ground, station, 'leaving', STATION_REACH_M),
    ...pisteLinks(mesh, ground, station, 'arriving', STATION_REACH_M),
    ...ground
      .nodesNear(station.at, NEXT_STATION_REACH_M)
      .filter(isStation)
      .map(other => ({...walkBetween(mesh, station, other), serves: []}))
      .filter(isWalkable),
  ];
}

function looseEndLinks(mesh: Mesh, ground: Ground, track: Track): Candidate[] {
  return ends(track.nodes).flatMap(end =>
    (['leaving', 'arriving'] as const)
      .filter(heading => isLoose(end, track.slope, heading))
      .flatMap(heading =>
        pisteLinks(mesh, ground, end, heading, LOOSE_END_REACH_M),
      )
      .map(link => ({...link, serves: [...link.serves, track.slope]})),
  );
}

/** Whether the piste's skiers come to this end, and no other piste as easy takes them on (or the reverse). */
export function isLoose(
  end: MeshNode,
  slope: Slope,
  heading: Heading,
): boolean {
  const continues = end[heading].some(
    ({kind, refId, difficulty}) =>
      kind === 'slope' &&
      refId !== slope.id &&
      !isHarder(difficulty ?? slope.difficulty, slope.difficulty),
  );
  return (
    !continues &&
    runs(end, slope, heading === 'leaving' ? 'arriving' : 'leaving')
  );
}

function runs(node: MeshNode, slope: Slope, heading: Heading): boolean {
  return node[heading].some(step => step.refId === slope.id);
}

/** One link between the node and each piste within reach. */
function pisteLinks(
  mesh: Mesh,
  ground: Ground,
  node: MeshNode,
  heading: Heading,
  reachM: number,
): Candidate[] {
  const options = ground.nodesNear(node.at, reachM).flatMap(other => {
    const walk =
      heading === 'leaving'
        ? walkBetween(mesh, node, other)
        : walkBetween(mesh, other, node);
    return isWalkable(walk)
      ? other.tracks.map(track => ({walk, other, track}))
      : [];
  });
  return [...groupBy(options, option => option.track)].flatMap(
    ([track, landings]) => {
      if (node.tracks.includes(track)) return [];
      const best = least(
        landings,
        ({walk, other}) =>
          walk.lengthM - (other.isJunction ? JUNCTION_PULL_M : 0),
      );
      // Nobody walks to a piste's very end, or from its very start.
      return best && runs(best.other, track.slope, heading)
        ? [{...best.walk, serves: [track.slope]}]
        : [];
    },
  );
}

/** Only the link's own pistes count as another way, since any other may be closed. */
function isNeedless(
  {from, to, lengthM, serves}: Candidate,
  slopes: Map<string, Slope>,
): boolean {
  const isOwn = ({refId}: Step): boolean => {
    const slope = slopes.get(refId);
    return serves.some(own => slope !== undefined && isSamePiste(slope, own));
  };
  return cheapestWays(
    from,
    node =>
      node.leaving
        .filter(step => step.refId === '' || isOwn(step))
        .map(step => [
          step.to,
          step.lengthM * (step.kind === 'slope' ? SKIING_COST : 1),
        ]),
    lengthM * DETOUR.factor + DETOUR.extraM,
  ).has(to);
}

function isSamePiste(a: Slope, b: Slope): boolean {
  const isNamed = a.name !== '' || a.ref !== null;
  return (
    a === b ||
    (isNamed &&
      a.name === b.name &&
      a.ref === b.ref &&
      a.difficulty === b.difficulty)
  );
}
