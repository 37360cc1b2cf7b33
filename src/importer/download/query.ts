import type {Bbox} from '../../shared/geo/types';
import {WANTED_TAGS} from '../normalise/wantedTags';

/** How long the server may work on the query. */
export const QUERY_TIMEOUT_S = 180;

/** A value matches inside a semicolon list too, as it does for the importer. */
const FILTERS = Object.entries(WANTED_TAGS).map(([key, values]) =>
  values === 'any'
    ? `["${key}"]`
    : `["${key}"~"(^|;) *(${values.join('|')}) *(;|$)"]`,
);

/** Asks, in Overpass QL, for everything in a box that the importer reads. */
export function overpassQuery([west, south, east, north]: Bbox): string {
  const box = `(${south},${west},${north},${east})`;
  return [
    `[out:json][timeout:${QUERY_TIMEOUT_S}];`,
    '(',
    ...FILTERS.map(filter => `nwr${filter}${box};`),
    ')->.tagged;',
    // A route's ways may have no piste tags of their own, but their tunnel and access tags count.
    `(.tagged; way(r.tagged)${box};);`,
    'out geom;',
  ].join('\n');
}
