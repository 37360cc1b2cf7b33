import {bboxSizeM} from '../geo/bbox';
import {distanceM, latLngOf} from '../geo/measure';
import type {Landmark, ResortPackage} from '../resort/model';
import type {LandmarkKind} from '../resort/vocabulary';
import type {Mark} from './types';
import {ZOOM} from './zooms';

/** How many of each kind may show from the overview, from a valley's zoom and from a hillside's. The rest wait for a sector's. */
const SHOWN: Record<LandmarkKind, readonly [number, number, number]> = {
  village: [12, 24, Infinity],
  peak: [5, 16, 60],
  pass: [2, 6, 20],
};
const FROM_ZOOMS = [0, ZOOM.valley, ZOOM.hillside];

const MAIN_VILLAGES = {most: 6, amongFirst: 8, toLiftM: 1500};
/** A large area's names stand further apart, as a share of its diagonal. */
const APART = {leastM: 2400, share: 0.12};

/** The few villages that skiers steer by: ranked high, with a lift of their own, and in the area's name or not next door to a better one. */
export function mainVillagesOf({
  resort,
  landmarks,
  lifts,
}: ResortPackage): Landmark[] {
  const {most, amongFirst, toLiftM} = MAIN_VILLAGES;
  const apartM = Math.max(
    APART.leastM,
    APART.share * Math.hypot(...bboxSizeM(resort.bbox)),
  );
  const main: Landmark[] = [];
  for (const village of landmarks) {
    if (
      village.kind === 'village' &&
      village.rank < amongFirst &&
      main.length < most &&
      (resort.name.includes(village.name) ||
        main.every(other => distanceM(other, village) > apartM)) &&
      lifts.some(
        ({geometry}) => distanceM(village, latLngOf(geometry[0]!)) < toLiftM,
      )
    ) {
      main.push(village);
    }
  }
  return main;
}

/** Villages, peaks and passes, each kind by rank. */
export function landmarkMarks(
  pkg: ResortPackage,
  formatHeight: (metres: number) => string,
): Mark[] {
  const main = mainVillagesOf(pkg);
  return pkg.landmarks.map(landmark => {
    const {id, kind, name, lat, lng, rank, altitudeM, isHeightEstimated} =
      landmark;
    const minZoom =
      FROM_ZOOMS[SHOWN[kind].findIndex(count => rank < count)] ?? ZOOM.sector;
    const common = {
      key: `landmark:${id}`,
      lat,
      lng,
      minZoom,
      ink: 'landmark',
    } as const;
    if (kind === 'village') {
      return {
        ...common,
        kind: main.includes(landmark) ? 'main_village' : kind,
        caption: name,
      };
    }
    const caption = isHeightEstimated
      ? name
      : `${name}\n${formatHeight(altitudeM)}`;
    return {...common, kind: 'summit', symbol: kind, caption};
  });
}
