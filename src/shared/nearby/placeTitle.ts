/** The one title of a place, for the app, speech and the commands. */
import type {Poi, ResortPackage} from '../resort/model';
import {
  ENGLISH_TITLE_WORDS,
  liftTitle,
  pisteTitle,
  type TitleWords,
} from '../resort/titles';
import type {PoiCategory} from '../resort/vocabulary';
import {neighbourOf, type Neighbour} from './neighbour';

/** What a place's title needs in the reader's language. */
export interface PlaceWords extends TitleWords {
  category: (category: PoiCategory) => string;
  toiletsIn: (venue: string) => string;
  located: (
    category: string,
    relation: Neighbour['relation'],
    neighbour: string,
  ) => string;
}

const CATEGORY_NAMES: Record<PoiCategory, string> = {
  toilet: 'Toilets',
  restaurant: 'Restaurant',
  first_aid: 'First aid',
  viewpoint: 'Viewpoint',
  lift_pass: 'Lift passes',
  hotel: 'Hotel',
  parking: 'Parking',
};

export const ENGLISH_PLACE_WORDS: PlaceWords = {
  ...ENGLISH_TITLE_WORDS,
  category: category => CATEGORY_NAMES[category],
  toiletsIn: venue => `Toilets in ${venue}`,
  located: (category, relation, neighbour) =>
    relation === 'mid_station_of'
      ? `${category}, ${neighbour} mid-station`
      : `${category}, ${relation.replace('_', ' ')} ${neighbour}`,
};

export function neighbourTitle(near: Neighbour, words: TitleWords): string {
  if ('poi' in near) return near.poi.name;
  return 'slope' in near
    ? pisteTitle(near.slope, words)
    : liftTitle(near.lift, words);
}

/** Its name, else what it is and where: "Toilets, top of Sunnegga". */
export function placeTitle(
  pkg: ResortPackage,
  poi: Poi,
  words: PlaceWords = ENGLISH_PLACE_WORDS,
): string {
  if (poi.name) return poi.isInsideVenue ? words.toiletsIn(poi.name) : poi.name;
  const category = words.category(poi.category);
  const near = neighbourOf(pkg, poi);
  return near
    ? words.located(category, near.relation, neighbourTitle(near, words))
    : category;
}
