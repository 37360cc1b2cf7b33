// What the map draws, as plain data. The phones' renderer and the browser's only paint it.

import {CATEGORIES} from '../resort/categories';
import type {Poi, ResortPackage} from '../resort/model';
import type {PoiCategory} from '../resort/vocabulary';
import {landmarkMarks} from './landmarkScene';
import {liftScene, type LiftChoices} from './liftScene';
import {inwardSide} from './outlook';
import {slopeScene, type SlopeChoices} from './slopeScene';
import type {Mark, Scene} from './types';
import {ZOOM} from './zooms';

export interface SceneChoices extends SlopeChoices, LiftChoices {
  categories: readonly PoiCategory[];
  /** Shows this category alone, at every zoom. */
  onlyCategory: PoiCategory | null;
}

/** Where two marks would overlap, the lower wins. A place has its category's precedence. */
const PRECEDENCE: Record<Mark['kind'], number> = {
  /** The one category that is shown alone. */
  poi: 0,
  start: 0,
  main_village: 19,
  lift: 20,
  cross: 21,
  summit: 22,
  village: 23,
  grade: 40,
  station: 41,
};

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
    .map(poi =>
      poiMark(poi, onlyCategory ? 0 : ZOOM[CATEGORIES[poi.category].shownFrom]),
    );

  const sideOf = inwardSide(pkg);
  const landmarks = landmarkMarks(pkg, choices.formatHeight).map(mark => ({
    ...mark,
    captionSide: sideOf(mark),
  }));

  const tiers: Mark[][] = [];
  for (const mark of [
    ...places,
    ...landmarks,
    ...lifts.marks,
    ...slopes.marks,
  ]) {
    const {kind, feature} = mark;
    const precedence =
      feature?.kind === 'poi' && !onlyCategory
        ? CATEGORIES[feature.poi.category].precedence
        : PRECEDENCE[kind];
    if (precedence < PRECEDENCE.main_village) mark.isUrgent = true;
    (tiers[precedence] ??= []).push(mark);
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
