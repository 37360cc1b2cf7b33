import type {Line} from '../../shared/geo/types';
import {isHarder} from '../../shared/resort/levels';
import type {Slope} from '../../shared/resort/model';
import {dropAcross, gapAt, type Gap} from './gaps';
import {isRouted, type Ground} from './Ground';
import {makesLongClimb, type Mesh, type MeshNode, type Step} from './Mesh';
import {cheapestWays, reachable} from './search';

/** The length stays a metre short, so that it is within 300 m by any map projection. */
export const LINK_LIMIT = {lengthM: 299, climbM: 15, dropM: 30};

/** Links may save this much of a piste: the apron of a station, not a pitch. */
const APRON = {dropM: 10, gentleDropM: 15, lengthM: 80};
/** How far a piste is followed to see whether links would go round it. */
const PISTE_DETOUR_M = 1000;
/** Ground that nobody has checked is walked where it is easy, and steeper only if nothing else leads on. */
export const WALK_GRADIENT = {easy: 0.2, lastResort: 0.3};
const HEIGHT_NOISE_M = 4;
const LEVEL_M = 10;
/** A link is needless if the walk is hardly longer without it. */
const DETOUR = {factor: 1.5, extraM: 30};
/** A metre of skiing takes about as long as this much walking. */
const SKIING_COST = 0.25;

export function isWithinLimits(gap: Gap): boolean {
  const dropM = dropAcross(gap);
  return (
    gap.lengthM <= LINK_LIMIT.lengthM &&
    dropM <= LINK_LIMIT.dropM &&
    -dropM <= LINK_LIMIT.climbM
  );
}

export function isWalkable(gap: Gap, gradient: number): boolean {
  const steepestM = HEIGHT_NOISE_M + gradient * gap.lengthM;
  return (
    gap.from !== gap.to &&
    isWithinLimits(gap) &&
    Math.abs(dropAcross(gap)) <= steepestM
  );
}

export function isLevel(gap: Gap): boolean {
  return (
    Math.abs(dropAcross(gap)) <= LEVEL_M && isWalkable(gap, WALK_GRADIENT.easy)
  );
}

/** Whether a beginner may take it without a lift. */
export function isEasy({kind, difficulty}: Step): boolean {
  return kind !== 'lift' && !(difficulty && isHarder(difficulty, 'blue'));
}

/** Whether the steps that count already lead across the gap, with hardly more effort than a link. */
export function hasNearlySameWay(
  {from, to, lengthM}: Gap,
  counts: (step: Step) => boolean,
): boolean {
  return cheapestWays(
    from,
    node =>
      node.leaving
        .filter(counts)
        .map(step => [
          step.to,
          step.lengthM * (step.kind === 'slope' ? SKIING_COST : 1),
        ]),
    lengthM * DETOUR.factor + DETOUR.extraM,
  ).has(to);
}

function isDescent(gap: Gap): boolean {
  const gentleM = Math.min(APRON.gentleDropM, WALK_GRADIENT.easy * gap.lengthM);
  return dropAcross(gap) > Math.max(APRON.dropM, gentleM);
}

/** The piste that a link would stand in for, by going down its ground or far along its line. */
export function coveredPiste(
  ground: Ground,
  gap: Gap,
  through: Line = [],
): Slope | undefined {
  const descends = isDescent(gap);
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
  if (makesLongClimb(from, to) || makesWayRound(mesh, gap)) return false;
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
function makesWayRound(mesh: Mesh, {from, to}: Gap): boolean {
  const finishes = [...reachable(to, walksFrom)];
  return [...reachable(from, walksTo)].some(start => {
    const descents = finishes
      .map(finish => gapAt(mesh, start, 'leaving', finish))
      .filter(isDescent);
    return (
      descents.some(gap => dropAcross(gap) > LINK_LIMIT.dropM) ||
      (descents.length > 0 &&
        pistesDescend(
          mesh,
          start,
          descents.map(gap => gap.to),
        ))
    );
  });
}

/** Whether pistes lead down from the start to any of the finishes, give or take a link at each end. */
function pistesDescend(
  mesh: Mesh,
  start: MeshNode,
  finishes: MeshNode[],
): boolean {
  const feet = finishes.flatMap(finish => [finish, ...walksTo(finish)]);
  return [start, ...walksFrom(start)].some(top => {
    const below = feet.filter(foot =>
      isDescent(gapAt(mesh, top, 'leaving', foot)),
    );
    if (below.length === 0) return false;
    const skied = cheapestWays(
      top,
      node =>
        node.leaving
          .filter(step => step.kind === 'slope')
          .map(step => [step.to, step.lengthM]),
      PISTE_DETOUR_M,
    );
    return below.some(foot => skied.has(foot));
  });
}

function walksFrom({leaving}: MeshNode): MeshNode[] {
  return leaving.filter(step => step.kind === 'link').map(step => step.to);
}

function walksTo({arriving}: MeshNode): MeshNode[] {
  return arriving.filter(step => step.kind === 'link').map(step => step.from);
}
