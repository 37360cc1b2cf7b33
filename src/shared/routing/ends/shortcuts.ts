import {type Access, canArriveBy, canLeaveBy} from './access';
import {gapM} from '../../geo/lines';
import type {Network} from '../network/network';
import {walkMs} from '../network/pace';
import type {Place} from './place';
import type {Rules} from '../search/rules';
import {partStretch, type Stretch, totalMs, walkStretch} from './stretch';
import {
  isEvenGround,
  isVillageWalk,
  isWalkable,
  MAX_VILLAGE_WALK_M,
  NO_DISTANCE_M,
  replacesPiste,
  type Walk,
  walkBetween,
} from './walks';

const NEXT_DOOR_M = 150;

/**
 * The quickest way between two places that passes no node: on foot, or down the
 * edge that both are on. A walk is not tried unless it takes at most `withinMs`.
 */
export function shortcutBetween(
  rules: Rules,
  from: Place,
  to: Place,
  withinMs = Infinity,
): Stretch[] | null {
  // A list asks this twice a row, and nearly always of places that lie far apart.
  const apartM = gapM(rules.network.scale, from.point, to.point);
  const walk =
    apartM <= MAX_VILLAGE_WALK_M && walkMs(apartM - NO_DISTANCE_M) <= withinMs
      ? directWalk(rules.network, from, to)
      : null;
  let best = walk && !replacesPiste(rules, walk) ? [walkStretch(walk)] : null;
  if (apartM > from.spanM + to.spanM) return best;

  for (const start of from.accesses) {
    if (start.edge < 0) continue;
    for (const end of to.accesses) {
      if (end.edge !== start.edge || !isOpenBetween(rules, start, end))
        continue;
      const stretches = [
        walkStretch(start.outward),
        partStretch(rules, start.edge, start.position, end.position),
        walkStretch(end.inward),
      ];
      if (!best || totalMs(stretches) < totalMs(best)) best = stretches;
    }
  }
  return best;
}

function isOpenBetween(rules: Rules, start: Access, end: Access): boolean {
  return (
    start.position < end.position &&
    canLeaveBy(rules, start) &&
    canArriveBy(rules, end)
  );
}

/** A long walk suits a village. From the middle of a piste it would be a traverse over open mountain. */
export function directWalk(
  network: Network,
  from: Place,
  to: Place,
): Walk | null {
  const lengthM = gapM(network.scale, from.point, to.point);
  const isInVillage = from.setting === 'village' && to.setting === 'village';
  if (!isWalkable(lengthM, to.point[2] - from.point[2], isInVillage))
    return null;
  const offNetworkM = from.offNetworkM + to.offNetworkM;
  if (offNetworkM === Infinity) return null;
  const isSensible =
    lengthM <= NEXT_DOOR_M + 3 * offNetworkM ||
    ((isInVillage || from.isOnFoot || to.isOnFoot) &&
      !from.isMidPiste &&
      !to.isMidPiste) ||
    (isInVillage &&
      !(from.isMidPiste && to.isMidPiste) &&
      isVillageWalk(lengthM, to.point[2] - from.point[2]));
  const isHigh = from.setting === 'mountain' || to.setting === 'mountain';
  return isSensible && isEvenGround(network, from.point, to.point)
    ? walkBetween(network, from.point, to.point, 0, isHigh)
    : null;
}
