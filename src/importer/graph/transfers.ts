import {pairs} from '../lists';
import {gapAt, shortestFirst, type Gap} from './gaps';
import type {Ground} from './Ground';
import {isEasy, isLevel, LINK_LIMIT, tryLink} from './linkRules';
import {hasRide, isStation, type Mesh, type MeshNode, type Step} from './Mesh';
import {cheapestWays, reachable, wayTo} from './search';
import {STATION_REACH_M} from './shortLinks';

/** A metre of new link counts as this many, so that the ways already there are preferred. */
const NEW_LINK_COST = 2;
const LONGEST_TRANSFER_M = 1000;

/**
 * Links follow the flow of skiers, so whoever alights may have no way to a
 * lift next door but to ride another. This adds the short links that such a
 * transfer lacks. `reversible` are the steps whose links may be walked back.
 */
export function addTransfers(
  mesh: Mesh,
  ground: Ground,
  reversible: ReadonlySet<Step>,
): void {
  const newLinks = (node: MeshNode, entry: MeshNode): Gap[] => {
    const near = isStation(node)
      ? ground.nodesNear(node.at, STATION_REACH_M)
      : ground.nodesNear(entry.at, STATION_REACH_M).includes(node)
        ? [entry]
        : [];
    const back = node.arriving
      .filter(step => step.kind === 'link' && reversible.has(step))
      .map(step => step.from);
    return [...near, ...back]
      .map(other => gapAt(mesh, node, 'leaving', other))
      .filter(isLevel);
  };

  for (const {from: exit, to: entry} of levelTransfers(mesh, ground)) {
    if (reachable(exit, easyNeighbours).has(entry)) continue;
    const ways = cheapestWays(
      exit,
      (node): [MeshNode, number][] => [
        ...easySteps(node).map(costed(1)),
        ...newLinks(node, entry).map(costed(NEW_LINK_COST)),
      ],
      LONGEST_TRANSFER_M,
    );
    if (!ways.has(entry)) continue;
    for (const [from, to] of pairs(wayTo(entry, ways))) {
      if (easyNeighbours(from).includes(to)) continue;
      if (!tryLink(mesh, ground, gapAt(mesh, from, 'leaving', to))) break;
    }
  }
}

/** From where people alight to where they board another lift, within a link's length. */
function levelTransfers(mesh: Mesh, ground: Ground): Gap[] {
  const transfers = mesh.nodes
    .filter(node => hasRide(node, 'arriving'))
    .flatMap(exit =>
      ground
        .nodesNear(exit.at, LINK_LIMIT.lengthM)
        .filter(entry => hasRide(entry, 'leaving') && !rides(entry, exit))
        .map(entry => gapAt(mesh, exit, 'leaving', entry)),
    );
  return shortestFirst(transfers.filter(isLevel));
}

function rides({leaving}: MeshNode, exit: MeshNode): boolean {
  return leaving.some(step => step.kind === 'lift' && step.to === exit);
}

function easySteps({leaving}: MeshNode): Step[] {
  return leaving.filter(isEasy);
}

function easyNeighbours(node: MeshNode): MeshNode[] {
  return easySteps(node).map(step => step.to);
}

function costed(perMetre: number): (gap: Gap) => [MeshNode, number] {
  return ({to, lengthM}) => [to, lengthM * perMetre];
}
