import {groundBulgeM} from '../../shared/package/terrain';
import type {Terrain} from '../../shared/resort/model';
import {gapAt, shortestFirst, type Gap} from './gaps';
import type {Ground} from './Ground';
import {
  hasNearlySameWay,
  isEasy,
  isLevel,
  LINK_LIMIT,
  tryLink,
} from './linkRules';
import {isStation, type Mesh, type MeshNode, type Step} from './Mesh';

/**
 * Links stations that stand level with each other, both ways, so that nobody
 * rides a lift to cross a snow front. A hump or a ravine between them prevents it.
 */
export function addLevelLinks(
  mesh: Mesh,
  ground: Ground,
  checked: readonly Step[],
  terrain?: Terrain,
): void {
  const isEven = ({from, to}: Gap): boolean =>
    !terrain || groundBulgeM(terrain, from.at, to.at) <= LINK_LIMIT.climbM;
  const isRuledOn = ({from, to}: Gap): boolean =>
    checked.some(step => step.from === to && step.to === from);
  const gaps = mesh.nodes.filter(isStation).flatMap(station =>
    ground
      .nodesNear(station.at, LINK_LIMIT.lengthM)
      .filter(other => isStation(other) && !shareLift(station, other))
      .map(other => gapAt(mesh, station, 'leaving', other))
      .filter(gap => isLevel(gap) && isEven(gap) && !isRuledOn(gap)),
  );
  for (const gap of shortestFirst(gaps)) {
    if (!hasNearlySameWay(gap, isEasy)) tryLink(mesh, ground, gap);
  }
}

function shareLift(a: MeshNode, b: MeshNode): boolean {
  return [...a.leaving, ...a.arriving].some(
    ({kind, from, to}) => kind === 'lift' && (from === b || to === b),
  );
}
