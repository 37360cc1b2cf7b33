/** The one title of a place, for the app, speech and the commands. */
import type {Poi, ResortPackage} from '../resort/model';
import {
  ENGLISH_TITLE_WORDS,
  liftTitle,
  pisteTitle,
  type TitleWords,
} from '../resort/titles';
import type {PoiCategory} from '../resort/vocabulary';
import {villageNear} from './locality';
import {neighbourOf, type Neighbour} from './neighbour';

/** What a place's title needs in the reader's language. */
export interface PlaceWords extends TitleWords {
  category: (category: PoiCategory) => string;
  toiletsIn: (venue: string) => string;
  /** For toilets whose name does not say what they are. */
  toiletsAt: (name: string) => string;
  likelyToiletsIn: (venue: string) => string;
  likely: (what: 'toilets' | 'staff') => string;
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
  toiletsAt: name => `Toilets, ${name}`,
  likelyToiletsIn: venue => `Likely toilets in ${venue}`,
  likely: what => (what === 'toilets' ? 'Likely toilets' : 'Lift staff'),
  located: (category, relation, neighbour) =>
    relation === 'mid_station_of'
      ? `${category}, ${neighbour} mid-station`
      : `${category}, ${relation.replace('_', ' ')} ${neighbour}`,
};

const SAYS_TOILETS =
  /\b(?:wc|toil|klo|bagn|servizi|aseo|ba[nñ]o|servicio|sanit|restroom)/i;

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
  const {name, likely} = poi;
  const isToilet = poi.category === 'toilet';
  const category = likely
    ? words.likely(isToilet ? 'toilets' : 'staff')
    : words.category(poi.category);
  if (likely && 'lifts' in likely) {
    const lift = liftTitle(likely.lifts[0]!, words);
    return words.located(category, likely.relation, lift);
  }
  if (name) {
    if (likely) return words.likelyToiletsIn(name);
    if (poi.isInsideVenue) return words.toiletsIn(name);
    return isToilet && !SAYS_TOILETS.test(name) ? words.toiletsAt(name) : name;
  }
  const near = neighbourOf(pkg, poi);
  if (near)
    return words.located(category, near.relation, neighbourTitle(near, words));
  const around = villageNear(pkg, poi);
  return around && around.relation !== 'above'
    ? words.located(category, 'near', around.village.name)
    : category;
}
