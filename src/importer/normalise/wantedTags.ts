import {CATEGORIES} from '../../shared/resort/categories';

/** A download needs every OSM object that has one of these keys, with one of its values. */
export const WANTED_TAGS: Record<string, readonly string[] | 'any'> = {
  'piste:type': 'any',
  aerialway: 'any',
  rack: 'any',
  route: ['piste', 'ski'],
  railway: ['funicular', 'station', 'halt', 'stop'],
  ...placeTags(),
};

function placeTags(): Record<string, string[]> {
  const wanted: Record<string, string[]> = {};
  for (const [key, values] of Object.values(CATEGORIES).flatMap(({tags}) =>
    Object.entries(tags),
  )) {
    (wanted[key] ??= []).push(...values);
  }
  return wanted;
}
