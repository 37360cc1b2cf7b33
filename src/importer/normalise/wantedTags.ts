import {CATEGORIES} from '../../shared/resort/categories';
import {LANDMARK_TAGS} from '../landmarks/kinds';

/** A download needs every OSM object that has one of these keys, with one of its values. */
export const WANTED_TAGS: Record<string, readonly string[] | 'any'> = {
  'piste:type': 'any',
  aerialway: 'any',
  rack: 'any',
  route: ['piste', 'ski'],
  railway: ['funicular', 'station', 'halt', 'stop'],
  ...merged([
    ...Object.values(CATEGORIES).map(({tags}) => tags),
    ...Object.values(LANDMARK_TAGS),
  ]),
};

function merged(
  tagSets: readonly Record<string, readonly string[]>[],
): Record<string, string[]> {
  const wanted: Record<string, string[]> = {};
  for (const [key, values] of tagSets.flatMap(tags => Object.entries(tags))) {
    (wanted[key] ??= []).push(...values);
  }
  return wanted;
}
