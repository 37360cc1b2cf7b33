import {distanceM, latLngOf} from '../geo/measure';
import type {Landmark, ResortPackage} from '../resort/model';
import type {LandmarkKind} from '../resort/vocabulary';
import type {Mark} from './types';
import {ZOOM} from './zooms';

/** How many of each kind may show from the overview, from a valley's zoom and from a hillside's. The rest wait for a sector's. */
const SHOWN: Record<LandmarkKind, readonly [number, number, number]> = {
  village: [10, 24, Infinity],
  peak: [7, 20, 60],
  pass: [2, 6, 20],
};
const FROM_ZOOMS = [0, ZOOM.valley, ZOOM.hillside];

const MAIN_VILLAGES = 6;
const MAIN_VILLAGE_TO_LIFT_M = 1500;

/** The few villages that skiers steer by: ranked high, and with a lift of their own. */
export function mainVillagesOf({landmarks, lifts}: ResortPackage): Landmark[] {
  return landmarks.filter(
    village =>
      village.kind === 'village' &&
      village.rank < MAIN_VILLAGES &&
      lifts.some(({geometry}) => distanceM(village, latLngOf(geometry[0]!)) < MAIN_VILLAGE_TO_LIFT_M),
  );
}

/** Villages, peaks and passes, each kind by rank. */
export function landmarkMarks(pkg: ResortPackage, formatHeight: (metres: number) => string): Mark[] {
  const main = mainVillagesOf(pkg);
  return pkg.landmarks.map(landmark => {
    const {id, kind, name, lat, lng, rank, altitudeM, isHeightEstimated} = landmark;
    const minZoom = FROM_ZOOMS[SHOWN[kind].findIndex(count => rank < count)] ?? ZOOM.sector;
    const common = {key: `landmark:${id}`, lat, lng, minZoom, ink: 'landmark'} as const;
    if (kind === 'village') {
      return {...common, kind: main.includes(landmark) ? 'main_village' : kind, caption: name};
    }
    const caption = isHeightEstimated ? name : `${name}\n${formatHeight(altitudeM)}`;
    return {...common, kind: 'summit', symbol: kind, caption};
  });
}
