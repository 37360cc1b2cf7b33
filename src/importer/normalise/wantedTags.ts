import {CATEGORIES} from '../../shared/resort/categories';
import {COVER_TAGS} from '../cover/kinds';
import {LANDMARK_TAGS} from '../landmarks/kinds';
import type {TagSet} from '../read/mapData';

/** A download needs every OSM object that has one of these keys, with one of its values. */
export const WANTED_TAGS: TagSet = {
  'piste:type': 'any',
  aerialway: 'any',
  rack: 'any',
  route: ['piste', 'ski'],
  railway: ['funicular', 'station', 'halt', 'stop'],
  ...merged([
    ...Object.values(CATEGORIES).map(({tags}) => tags),
    ...Object.values(LANDMARK_TAGS),
    ...Object.values(COVER_TAGS),
  ]),
};

function merged(tagSets: readonly TagSet[]): TagSet {
  const wanted: Record<string, TagSet[string]> = {};
  for (const [key, values] of tagSets.flatMap(tags => Object.entries(tags))) {
    const before = wanted[key] ?? [];
    wanted[key] =
      before === 'any' || values === 'any' ? 'any' : [...before, ...values];
  }
  return wanted;
}
