import type {PoiCategory} from '../../shared/resort/vocabulary';
import {valuesOf, type Tags} from '../read/mapData';

/** The tags that make a place of each category. The first that fits is a place's main one. */
export const PLACE_TAGS: Record<PoiCategory, Record<string, string[]>> = {
  hotel: {tourism: ['hotel', 'guest_house', 'hostel', 'motel']},
  restaurant: {
    amenity: [
      'restaurant',
      'cafe',
      'bar',
      'pub',
      'fast_food',
      'biergarten',
      'food_court',
    ],
    tourism: ['alpine_hut'],
  },
  // Staffed places only: never a kit or a defibrillator.
  first_aid: {
    amenity: ['clinic', 'doctors', 'hospital', 'first_aid', 'mountain_rescue'],
    emergency: ['mountain_rescue', 'ski_patrol', 'ski_rescue', 'first_aid'],
    healthcare: ['clinic', 'doctor', 'hospital', 'centre'],
  },
  lift_pass: {shop: ['ticket'], amenity: ['ticket_booth']},
  viewpoint: {tourism: ['viewpoint']},
  parking: {amenity: ['parking']},
  toilet: {amenity: ['toilets'], toilets: ['yes']},
};

const TREATS_INJURIES = /general|emergency|trauma|orthopaed|sport|surgery/;

export function categoriesOf(tags: Tags): PoiCategory[] {
  return (Object.keys(PLACE_TAGS) as PoiCategory[]).filter(category =>
    Object.entries(PLACE_TAGS[category]).some(([key, values]) =>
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
