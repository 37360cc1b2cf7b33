import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import {foldText} from '../../shared/text/fold';
import {nameKey} from '../../shared/text/names';
import {titleAndOthers} from '../read/nameTags';
import type {SourcePlace} from '../sourceModel';

/** A point and its building's outline, or the same name typed by the operator. */
const SAME_NAME_M = 80;
/** Without two names to compare, only the same spot counts. */
const SAME_SPOT_M = 20;
const MAX_NEIGHBOURS = 200;

/** Folds each place into an earlier one that is the same, which takes on the details that it lacked. */
export function withoutRepeats(places: readonly SourcePlace[]): SourcePlace[] {
  const index = new SpatialIndex(places, ({lng, lat}) => [[lng, lat]]);
  const kept = new Map<SourcePlace, SourcePlace>();
  for (const place of places) {
    const twin = index
      .nearest([place.lng, place.lat], SAME_NAME_M, MAX_NEIGHBOURS)
      .find(({item, distanceM}) => {
        const other = kept.get(item);
        return other && isSame(place, other, distanceM);
      })?.item;
    kept.set(twin ?? place, twin ? completed(kept.get(twin)!, place) : place);
  }
  return [...kept.values()];
}

function isSame(a: SourcePlace, b: SourcePlace, distanceM: number): boolean {
  if (a.category !== b.category) return false;
  if (!a.name || !b.name) return distanceM <= SAME_SPOT_M;
  return bareName(a.name) === bareName(b.name);
}

/** "Hotel Alpina" and "Alpina" are one place. */
function bareName(name: string): string {
  const bare = foldText(name).replace(/\b(hotel|restaurant|ristorante)\b/g, '');
  return nameKey(bare) || nameKey(name);
}

function completed(place: SourcePlace, twin: SourcePlace): SourcePlace {
  const isTyped = place.id.startsWith('o');
  return {
    ...place,
    // An OSM id outlives the operator's correction of a name or position.
    id: isTyped && !twin.id.startsWith('o') ? twin.id : place.id,
    ...titleAndOthers(
      [place, twin].flatMap(each => [each.name, ...each.otherNames]),
    ),
    isInsideVenue: place.name ? place.isInsideVenue : twin.isInsideVenue,
    altitudeM: place.altitudeM ?? twin.altitudeM,
    openingHours: place.openingHours ?? twin.openingHours,
    phone: place.phone ?? twin.phone,
    website: place.website ?? twin.website,
  };
}
