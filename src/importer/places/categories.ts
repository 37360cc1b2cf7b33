import {CATEGORIES} from '../../shared/resort/categories';
import type {PoiCategory} from '../../shared/resort/vocabulary';
import {valuesOf, type Tags} from '../read/mapData';

const TREATS_INJURIES = /general|emergency|trauma|orthopaed|sport|surgery/;

/** The main one first. */
export function categoriesOf(tags: Tags): PoiCategory[] {
  return (Object.keys(CATEGORIES) as PoiCategory[]).filter(category =>
    Object.entries<readonly string[]>(CATEGORIES[category].tags).some(
      ([key, values]) =>
        valuesOf(tags[key]).some(value => values.includes(value)),
    ),
  );
}

/** Why a place is no use in its category, though its main tag fits. */
export function whyUnsuitable(
  category: PoiCategory,
  tags: Tags,
): string | null {
  if (category === 'restaurant' && !tags.amenity) {
    const servesNothing = tags.food === 'no' || tags.restaurant === 'no';
    return servesNothing ? 'hut without food' : null;
  }
  if (category === 'first_aid') {
    const speciality = tags['healthcare:speciality'] ?? 'general';
    if (!TREATS_INJURIES.test(speciality)) return 'specialist practice';
    if (tags.staffed === 'no') return 'first aid without staff';
  }
  return null;
}
