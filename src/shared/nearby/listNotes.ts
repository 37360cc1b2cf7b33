import {SpatialIndex} from '../geo/SpatialIndex';
import type {ResortPackage} from '../resort/model';
import type {PoiCategory} from '../resort/vocabulary';
import {mappedPlaces} from './likelyPlaces';
import {quickestRow} from './listNearby';
import type {NearbyRow} from './types';

const NEAR_A_LIFT_M = 1000;
/** In a well mapped area, this share of the lifts has such a place near one of its ends. */
const WELL_MAPPED: Record<PoiCategory, number> = {
  toilet: 0.6,
  restaurant: 0.6,
  first_aid: 0.25,
  viewpoint: 0.15,
  lift_pass: 0.15,
  hotel: 0.15,
  parking: 0.15,
};
/** Skiers expect one sooner than this, so a nearer one is probably not on the map. */
const FAR_MIN = 20;

/** What to say once, above a list. */
export interface ListNotes {
  mappedCount: number;
  isThin: boolean;
  isQuickestFar: boolean;
  /** No lift leads back to the start, so the rows say nothing of a way back. */
  isStartOneWay: boolean;
}

export function listNotes(
  pkg: ResortPackage,
  rows: readonly NearbyRow[],
  category?: PoiCategory | null,
): ListNotes {
  const mapped = category ? mappedPlaces(pkg, category) : pkg.pois;
  const index = new SpatialIndex(mapped, ({lng, lat}) => [[lng, lat]]);
  const served = pkg.lifts.filter(({geometry}) =>
    [geometry[0]!, geometry.at(-1)!].some(end =>
      index.hasNear(end, NEAR_A_LIFT_M),
    ),
  );
  return {
    mappedCount: mapped.length,
    isThin:
      served.length < WELL_MAPPED[category ?? 'restaurant'] * pkg.lifts.length,
    isQuickestFar: (quickestRow(rows)?.trip?.etaMin ?? 0) > FAR_MIN,
    isStartOneWay: rows.some(({trip}) => trip?.wayHome === null),
  };
}
