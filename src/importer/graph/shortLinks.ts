import type {Slope} from '../../shared/resort/model';
import {ends, groupBy, least} from '../lists';
import {gapAt, isSkied, looseEnds, shortestFirst, type Gap} from './gaps';
import type {Ground} from './Ground';
import {
  coveredPiste,
  hasNearlySameWay,
  isWalkable,
  tryLink,
  WALK_GRADIENT,
} from './linkRules';
import {
  hasRide,
  HEADINGS,
  isStation,
  opposite,
  type Heading,
  type Mesh,
  type MeshNode,
  type Track,
} from './Mesh';

const LOOSE_END_REACH_M = 35;
export const STATION_REACH_M = 80;
export const NEXT_STATION_REACH_M = 150;
/** A link goes this much further to land on a junction, rather than make a new one. */
const JUNCTION_PULL_M = 12;

interface Candidate extends Gap {
  /** The pistes at the link's ends. */
  serves: Slope[];
}

/** Joins loose ends and stations to what lies around them, shortest link first. */
export function addShortLinks(
  mesh: Mesh,
  ground: Ground,
  tracks: Track[],
): void {
  const pisteEnds = new Set(tracks.flatMap(track => ends(track.nodes)));

  const fromLooseEnds = tracks
    .flatMap(looseEnds)
    .flatMap(({node, heading, slope}) =>
      pisteLinks(
        mesh,
        node,
        heading,
        ground.nodesNear(node.at, LOOSE_END_REACH_M),
      ).map(link => ({
        ...link,
        serves: [...link.serves, slope],
      })),
    );
  const fromStations = mesh.nodes.filter(isStation).flatMap(station =>
    HEADINGS.flatMap(heading => {
      const near = ground.nodesNear(station.at, STATION_REACH_M);
      // Those who do not ride pass a station only between the ends of pistes.
      const landings = hasRide(station, opposite(heading))
        ? near
        : near.filter(node => pisteEnds.has(node));
      return pisteLinks(mesh, station, heading, landings);
    }).concat(neighbourLinks(mesh, ground, station)),
  );

  const slopes = new Map(tracks.map(({slope}) => [slope.id, slope]));
  for (const link of shortestFirst([...fromStations, ...fromLooseEnds])) {
    const covered = coveredPiste(ground, link);
    const own = covered ? [...link.serves, covered] : link.serves;
    if (!isNeedless(link, own, slopes)) tryLink(mesh, ground, link);
  }
}

function neighbourLinks(
  mesh: Mesh,
  ground: Ground,
  station: MeshNode,
): Candidate[] {
  return ground
    .nodesNear(station.at, NEXT_STATION_REACH_M)
    .filter(isStation)
    .map(other => ({...gapAt(mesh, station, 'leaving', other), serves: []}))
    .filter(gap => isWalkable(gap, WALK_GRADIENT.easy));
}

/** One link between the node and each piste among the landings. */
function pisteLinks(
  mesh: Mesh,
  node: MeshNode,
  heading: Heading,
  landings: MeshNode[],
): Candidate[] {
  const options = landings.flatMap(landing => {
    const gap = gapAt(mesh, node, heading, landing);
    return isWalkable(gap, WALK_GRADIENT.easy)
      ? landing.tracks.map(track => ({gap, landing, track}))
      : [];
  });
  return [...groupBy(options, option => option.track)].flatMap(
    ([track, choices]) => {
      if (node.tracks.includes(track)) return [];
      const best = least(
        choices,
        ({gap, landing}) =>
          gap.lengthM - (landing.isJunction ? JUNCTION_PULL_M : 0),
      );
      // Nobody walks to a piste's very end, or from its very start.
      return best && isSkied(track.slope, best.landing, heading)
        ? [{...best.gap, serves: [track.slope]}]
        : [];
    },
  );
}

/** Only the link's own pistes count as another way, since any other may be closed. */
function isNeedless(
  gap: Gap,
  own: Slope[],
  slopes: Map<string, Slope>,
): boolean {
  const isOpenWithLink = (refId: string): boolean => {
    const slope = slopes.get(refId);
    return (
      refId === '' ||
      own.some(
        ({id, pisteId, difficulty}) =>
          id === refId ||
          (pisteId === slope?.pisteId && difficulty === slope.difficulty),
      )
    );
  };
  return hasNearlySameWay(gap, step => isOpenWithLink(step.refId));
}
