// Where a spot lies, by what skiers go by: the piste or lift, what is next to it, and its valley's village.
import {distanceM, vertexSpot} from '../geo/measure';
import type {LatLng, Spot} from '../geo/types';
import {terrainHeightAt} from '../package/terrain';
import type {
  Landmark,
  Lift,
  ResortPackage,
  SlopeOrLift,
  Terrain,
} from '../resort/model';
import {whereAmI} from '../routing/network/whereAmI';
import type {SkierSpot} from '../routing/types';
import {neighbourOf, type Neighbour} from './neighbour';

export interface VillageNear {
  relation: 'in' | 'above' | 'near';
  village: Landmark;
  /** In a straight line. */
  distanceM: number;
}

export interface Locality {
  on: SlopeOrLift | null;
  neighbour: Neighbour | null;
  village: VillageNear | null;
}

const IN_VILLAGE = {withinM: 600, heightM: 70};
const NEAR_VILLAGE_M = 1500;
const ABOVE_VILLAGE_M = 7000;
const BELOW_LIFT_M = 1500;
/** The terrain is coarse, and a piste may cross a rise of this much. */
const RIDGE_M = 40;
/** Ground this far below a village lies in a valley that it is across. */
const VALLEY_M = 150;
/** A village behind a spur is less this slope's than one further down the open valley. */
const CLIMB_COUNTS_AS_M = 12;
/** A hamlet must be this much nearer to be named in place of the best known village. */
const MOST_OBSCURITY = 0.8;
const SAMPLE_M = 150;

export function localityOf(pkg: ResortPackage, spot: SkierSpot): Locality {
  return {
    on: whereAmI(pkg, spot),
    neighbour: neighbourOf(pkg, spot),
    village: villageNear(pkg, spot),
  };
}

/** The village that a spot is in, else the one in whose valley it lies. Never one behind a ridge. */
export function villageNear(
  {landmarks, terrain}: ResortPackage,
  spot: LatLng,
): VillageNear | null {
  const villages = landmarks.filter(({kind}) => kind === 'village');
  const heightM = terrainHeightAt(terrain, spot);
  let best: VillageNear | null = null;
  let leastCostM = Infinity;
  for (const village of villages) {
    const awayM = distanceM(spot, village);
    if (awayM > ABOVE_VILLAGE_M) continue;
    const overM = heightM - terrainHeightAt(terrain, village);
    const relation = relationTo(awayM, overM);
    if (!relation) continue;
    const climbM =
      relation === 'above' ? climbBetween(terrain, spot, village) : 0;
    const obscurity = 1 + (MOST_OBSCURITY * village.rank) / villages.length;
    const costM =
      (awayM + climbM * CLIMB_COUNTS_AS_M) * obscurity -
      (relation === 'in' ? ABOVE_VILLAGE_M : 0);
    if (costM >= leastCostM) continue;
    best = {relation, village, distanceM: awayM};
    leastCostM = costM;
  }
  return best;
}

function relationTo(
  awayM: number,
  overM: number,
): VillageNear['relation'] | null {
  if (overM > IN_VILLAGE.heightM) return 'above';
  if (awayM <= IN_VILLAGE.withinM && overM >= -IN_VILLAGE.heightM) return 'in';
  return awayM <= NEAR_VILLAGE_M ? 'near' : null;
}

/** The nearest top of a named lift from which the ground falls to the spot, as a patrol would come. */
export function liftTopAbove(
  {lifts, terrain}: ResortPackage,
  spot: Spot,
): {lift: Lift; distanceM: number} | null {
  const heightM = terrainHeightAt(terrain, spot);
  return (
    lifts
      .filter(({name, ref, type}) => (name || ref) && type !== 'carpet')
      .map(lift => ({lift, top: vertexSpot(lift.geometry.at(-1)!)}))
      .map(each => ({...each, distanceM: distanceM(each.top, spot)}))
      .filter(each => each.distanceM <= BELOW_LIFT_M)
      .sort((a, b) => a.distanceM - b.distanceM)
      .find(
        ({top}) =>
          terrainHeightAt(terrain, top) > heightM &&
          climbBetween(terrain, top, spot) <= RIDGE_M,
      ) ?? null
  );
}

/** The metres climbed along the straight way down. Infinite where it crosses a ridge or a valley. */
function climbBetween(terrain: Terrain, from: LatLng, to: LatLng): number {
  const samples = Math.ceil(distanceM(from, to) / SAMPLE_M);
  const startM = terrainHeightAt(terrain, from);
  const endM = terrainHeightAt(terrain, to);
  let [lastM, climbM] = [startM, 0];
  for (let i = 1; i <= samples; i++) {
    const heightM = terrainHeightAt(terrain, {
      lat: from.lat + ((to.lat - from.lat) * i) / samples,
      lng: from.lng + ((to.lng - from.lng) * i) / samples,
    });
    if (heightM > startM + RIDGE_M || heightM < endM - VALLEY_M)
      return Infinity;
    climbM += Math.max(0, heightM - lastM);
    lastM = heightM;
  }
  return climbM;
}
