// What the map draws, as plain data. The phones' renderer and the browser's only paint it.

import type {Poi, ResortPackage} from '../resort/model';
import type {PoiCategory} from '../resort/vocabulary';
import {liftScene, type LiftChoices} from './liftScene';
import {slopeScene, type SlopeChoices} from './slopeScene';
import type {Mark, Scene} from './types';
import {ZOOM} from './zooms';

export interface SceneChoices extends SlopeChoices, LiftChoices {
  categories: readonly PoiCategory[];
  /** Shows this category alone, at every zoom. */
  onlyCategory: PoiCategory | null;
}

const POI_ZOOMS: Record<PoiCategory, number> = {
  first_aid: ZOOM.valley,
  toilet: ZOOM.valley,
  restaurant: ZOOM.valley + 1,
  viewpoint: ZOOM.valley + 1,
  lift_pass: ZOOM.sector,
  parking: ZOOM.sector,
  hotel: ZOOM.piste,
};

/** Who wins where two marks would overlap. */
const PRECEDENCE: (Mark['kind'] | PoiCategory)[] = [
  'first_aid',
  'toilet',
  'lift',
  'cross',
  'summit',
  'restaurant',
  'lift_pass',
  'viewpoint',
  'parking',
  'hotel',
  'grade',
  'station',
];

function precedenceOf({kind, feature}: Mark): number {
  return PRECEDENCE.indexOf(
    feature.kind === 'poi' ? feature.poi.category : kind,
  );
}

export function poiMark(poi: Poi, minZoom: number): Mark {
  return {
    key: `poi:${poi.id}`,
    kind: 'poi',
    symbol: `poi_${poi.category}`,
    lat: poi.lat,
    lng: poi.lng,
    minZoom,
    ink: 'lift',
    caption: poi.name || undefined,
    captionZoom: ZOOM.piste,
    feature: {kind: 'poi', poi},
  };
}

/** The whole resort as both renderers draw it. It changes with status and filters, never with the camera or the skier. */
export function buildScene(pkg: ResortPackage, choices: SceneChoices): Scene {
  const {categories, onlyCategory} = choices;
  const lifts = liftScene(pkg, choices);
  const slopes = slopeScene(pkg, choices);
  const places = pkg.pois
    .filter(({category}) =>
      onlyCategory ? category === onlyCategory : categories.includes(category),
    )
    .map(poi => poiMark(poi, onlyCategory ? 0 : POI_ZOOMS[poi.category]));

  const tiers: Mark[][] = PRECEDENCE.map(() => []);
  for (const mark of [...places, ...lifts.marks, ...slopes.marks]) {
    tiers[onlyCategory && mark.kind === 'poi' ? 0 : precedenceOf(mark)]!.push(
      mark,
    );
  }
  return {
    strokes: [
      ...lifts.strokes,
      ...slopes.strokes.filter(({pen}) => pen !== 'area'),
      ...slopes.strokes.filter(({pen}) => pen === 'area'),
    ],
    marks: tiers.flat(),
    trails: [...lifts.trails, ...slopes.trails],
  };
}
