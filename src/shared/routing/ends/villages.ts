import {gapM} from '../../geo/lines';
import type {Vertex} from '../../geo/types';
import type {Network} from '../network/network';

/** A village's point may be its church, and its streets run far along the valley. */
const VILLAGE_REACH_M = 2000;
const VILLAGE_HEIGHTS_M = 150;

/** Where a point lies, which decides how far a walk from it may go and whether it needs a warning. */
export type Setting = 'village' | 'valley' | 'mountain';

const villagesByNetwork = new WeakMap<Network, Vertex[]>();

export function settingOf(network: Network, point: Vertex): Setting {
  const villages = villagesOf(network);
  let nearestM = Infinity;
  let aboveNearestM = 0;
  for (let i = 0; i < villages.length; i++) {
    const awayM = gapM(network.scale, point, villages[i]!);
    const aboveM = point[2] - villages[i]![2];
    if (awayM <= VILLAGE_REACH_M && Math.abs(aboveM) <= VILLAGE_HEIGHTS_M) {
      return 'village';
    }
    if (awayM < nearestM) {
      nearestM = awayM;
      aboveNearestM = aboveM;
    }
  }
  return aboveNearestM > VILLAGE_HEIGHTS_M ? 'mountain' : 'valley';
}

/** Where the map names none, the lowest station stands for the village. */
function villagesOf(network: Network): Vertex[] {
  let villages = villagesByNetwork.get(network);
  if (villages) return villages;
  const {landmarks, lifts} = network.pkg;
  villages = landmarks
    .filter(({kind}) => kind === 'village')
    .map(({lng, lat, altitudeM}): Vertex => [lng, lat, altitudeM]);
  if (villages.length === 0) {
    const feet = lifts.map(({geometry}) => geometry[0]!);
    villages = feet.sort((a, b) => a[2] - b[2]).slice(0, 1);
  }
  villagesByNetwork.set(network, villages);
  return villages;
}
