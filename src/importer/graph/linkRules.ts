import type {Line} from '../../shared/geo/types';
import type {Ground} from './Ground';
import {dropOf} from './lines';
import {makesLongClimb, type Mesh, type MeshNode} from './Mesh';
import {cheapestWays, reachable} from './search';

export const LINK_LIMIT = {lengthM: 299, climbM: 15, dropM: 30};

/** Links may save this much of a piste's descent: the apron of a station, not a pitch. */
const APRON = {dropM: 10, lengthM: 80};
/** How far a piste is followed to see whether links would go round it. */
const PISTE_DETOUR_M = 1000;
/** Ground that nobody has checked is walked only where it is no steeper than this. */
const WALKABLE = {gradient: 0.3, noiseM: 4};

/** A link that might be added. */
export interface Walk {
  from: MeshNode;
  to: MeshNode;
  lengthM: number;
}

export function isWithinLimits({from, to, lengthM}: Walk): boolean {
  const dropM = from.at[2] - to.at[2];
  return (
    lengthM <= LINK_LIMIT.lengthM &&
    dropM <= LINK_LIMIT.dropM &&
    -dropM <= LINK_LIMIT.climbM
  );
}

export function isWalkable(walk: Walk): boolean {
  const {from, to, lengthM} = walk;
  const steepestM = WALKABLE.noiseM + WALKABLE.gradient * lengthM;
  return (
    from !== to &&
    isWithinLimits(walk) &&
    Math.abs(from.at[2] - to.at[2]) <= steepestM
  );
}

/**
 * Adds the link unless it would be unsafe together with those already there.
 * One that follows a piste takes its id and colour, and is shut along with it.
 */
export function tryLink(
  mesh: Mesh,
  ground: Ground,
  {from, to, lengthM}: Walk,
  through: Line = [],
): boolean {
  if (makesLongClimb(from, to) || makesWayRound(from, to)) return false;
  const line = [from.at, ...through, to.at];
  const isBeyondApron = dropOf(line) > APRON.dropM || lengthM > APRON.lengthM;
  const piste = isBeyondApron ? ground.pisteUnder(line) : undefined;
  mesh.addEdge(
    from,
    to,
    {
      kind: 'link',
      refId: piste?.id ?? '',
      difficulty: piste?.difficulty ?? null,
    },
    through,
  );
  return true;
}

/**
 * Routers cannot tell a chain of links from a single one, so no chain may drop
 * further than one link can, nor make a descent that a piste makes.
 */
function makesWayRound(from: MeshNode, to: MeshNode): boolean {
  const starts = reachable(from, node =>
    node.arriving.filter(step => step.kind === 'link').map(step => step.from),
  );
  const finishes = [
    ...reachable(to, node =>
      node.leaving.filter(step => step.kind === 'link').map(step => step.to),
    ),
  ];
  return [...starts].some(start => {
    const dropTo = (finish: MeshNode): number => start.at[2] - finish.at[2];
    const below = finishes.filter(finish => dropTo(finish) > APRON.dropM);
    if (below.length === 0) return false;
    if (below.some(finish => dropTo(finish) > LINK_LIMIT.dropM)) return true;
    const skied = cheapestWays(
      start,
      node =>
        node.leaving
          .filter(step => step.kind === 'slope')
          .map(step => [step.to, step.lengthM]),
      PISTE_DETOUR_M,
    );
    return below.some(finish => skied.has(finish));
  });
}
