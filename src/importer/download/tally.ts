import type {Bbox} from '../../shared/geo/types';
import {insideTest} from '../select/extent';
import {isLift} from '../normalise/lifts';
import {categoriesOf} from '../places/categories';
import type {MapData, SourceFeature} from '../read/mapData';
import type {RawVertex} from '../sourceModel';

/** Mapping seldom removes much. A larger loss is a server that holds only part of the data. */
const LEAST_KEPT_SHARE = 0.75;

const KINDS = ['pistes', 'lifts', 'places'] as const;

/** What a map holds of an area, before the importer judges it: enough to tell a whole answer from a partial one. */
export interface Tally extends Record<(typeof KINDS)[number], number> {
  /** Every point of the pistes and lifts. */
  vertices: RawVertex[];
  date: string | null;
}

export function tally({features, date}: MapData, bbox: Bbox): Tally {
  const isInside = insideTest(bbox);
  const inside = features.filter(({parts}) => parts.some(isInside));
  const drawn = inside.filter(({shape}) => shape !== 'point');
  const [pistes, lifts] = [drawn.filter(isPiste), drawn.filter(isLift)];
  return {
    pistes: pistes.length,
    lifts: lifts.length,
    places: inside.filter(({tags}) => categoriesOf(tags).length > 0).length,
    vertices: [...pistes, ...lifts].flatMap(({parts}) => parts.flat()),
    date,
  };
}

function isPiste({tags, relationIds}: SourceFeature): boolean {
  return tags['piste:type'] !== undefined || relationIds.length > 0;
}

export function isSkiArea({pistes, lifts}: Tally): boolean {
  return pistes > 0 && lifts > 0;
}

export function isWorse(fetched: Tally, stored: Tally): boolean {
  return (
    KINDS.some(kind => fetched[kind] < stored[kind] * LEAST_KEPT_SHARE) ||
    Boolean(fetched.date && stored.date && fetched.date < stored.date)
  );
}

export function describeTally(counted: Tally): string {
  const counts = KINDS.map(kind => `${counted[kind]} ${kind}`).join(', ');
  return counted.date ? `${counts}, as of ${counted.date}` : counts;
}
