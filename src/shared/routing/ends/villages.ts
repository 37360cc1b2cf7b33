import {gapM} from '../../geo/lines';
import type {Vertex} from '../../geo/types';
import type {Network} from '../network/network';

/** Of a village's point. Where the map names none, its lowest station stands at the edge of one. */
const REACH_M = {fromCentre: 1200, fromEdge: 2000};
const VILLAGE_HEIGHTS_M = 100;
/** The mountain begins this far above the nearest village, and at the tree line in any case. */
const ABOVE_VALLEY_M = 150;
const TREE_LINE_M = 1900;

/** Where a point lies, which decides how far a walk from it may go and whether it needs a warning. */
export type Setting = 'village' | 'valley' | 'mountain';

interface Villages {
  points: Vertex[];
  reachM: number;
}

const villagesByNetwork = new WeakMap<Network, Villages>();

/** For a point so far from a village's own, and so far above it. */
export function isInVillage(
  awayM: number,
  aboveM: number,
  reachM = REACH_M.fromCentre,
): boolean {
  return awayM <= reachM && Math.abs(aboveM) <= VILLAGE_HEIGHTS_M;
}

export function settingOf(network: Network, point: Vertex): Setting {
  const {points: villages, reachM} = villagesOf(network);
  let nearestM = Infinity;
  let aboveNearestM = 0;
  for (let i = 0; i < villages.length; i++) {
    const awayM = gapM(network.scale, point, villages[i]!);
    const aboveM = point[2] - villages[i]![2];
    if (isInVillage(awayM, aboveM, reachM)) return 'village';
    if (awayM < nearestM) {
      nearestM = awayM;
      aboveNearestM = aboveM;
    }
  }
  return aboveNearestM > ABOVE_VALLEY_M || point[2] > TREE_LINE_M
    ? 'mountain'
    : 'valley';
}

function villagesOf(network: Network): Villages {
  let villages = villagesByNetwork.get(network);
  if (villages) return villages;
  const {landmarks, lifts} = network.pkg;
  const named = landmarks
    .filter(({kind}) => kind === 'village')
    .map(({lng, lat, altitudeM}): Vertex => [lng, lat, altitudeM]);
  const feet = lifts.map(({geometry}) => geometry[0]!);
  villages =
    named.length > 0
      ? {points: named, reachM: REACH_M.fromCentre}
      : {
          points: feet.sort((a, b) => a[2] - b[2]).slice(0, 1),
          reachM: REACH_M.fromEdge,
        };
  villagesByNetwork.set(network, villages);
  return villages;
}
