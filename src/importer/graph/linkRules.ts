import type {Line} from '../../shared/geo/types';
import type {Slope} from '../../shared/resort/model';
import {dropAcross, type Gap} from './gaps';
import {isRouted, type Ground} from './Ground';
import {makesLongClimb, type Mesh, type MeshNode} from './Mesh';
import {cheapestWays, reachable} from './search';

/** The length stays a metre short, so that it is within 300 m by any map projection. */
export const LINK_LIMIT = {lengthM: 299, climbM: 15, dropM: 30};

/** Links may save this much of a piste: the apron of a station, not a pitch. */
const APRON = {dropM: 10, lengthM: 80};
/** How far a piste is followed to see whether links would go round it. */
const PISTE_DETOUR_M = 1000;
/** Ground that nobody has checked is walked only where it is no steeper than this. */
const WALKABLE = {gradient: 0.3, noiseM: 4};

export function isWithinLimits(gap: Gap): boolean {
  const dropM = dropAcross(gap);
  return (
    gap.lengthM <= LINK_LIMIT.lengthM &&
    dropM <= LINK_LIMIT.dropM &&
    -dropM <= LINK_LIMIT.climbM
  );
}

export function isWalkable(gap: Gap): boolean {
  const steepestM = WALKABLE.noiseM + WALKABLE.gradient * gap.lengthM;
  return (
    gap.from !== gap.to &&
    isWithinLimits(gap) &&
    Math.abs(dropAcross(gap)) <= steepestM
  );
}

/** The piste that a link would stand in for, by going down its ground or far along its line. */
export function coveredPiste(
  ground: Ground,
  gap: Gap,
  through: Line = [],
): Slope | undefined {
  const descends = dropAcross(gap) > APRON.dropM;
  if (!descends && gap.lengthM <= APRON.lengthM) return undefined;
  const piste = ground.runUnder([gap.from.at, ...through, gap.to.at]);
  return descends || (piste && isRouted(piste)) ? piste : undefined;
}

/**
 * Adds the link unless it would be unsafe together with those already there.
 * One that covers a piste takes its id and colour, and so is shut along with it.
 */
export function tryLink(
  mesh: Mesh,
  ground: Ground,
  gap: Gap,
  through: Line = [],
): boolean {
  const {from, to} = gap;
  if (makesLongClimb(from, to) || makesWayRound(from, to)) return false;
  const piste = coveredPiste(ground, gap, through);
  if (piste?.kind === 'off_piste') return false;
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
 * The router cannot tell a chain of links from a single one, so no chain may
 * drop further than one link can, nor make a descent that pistes make.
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
