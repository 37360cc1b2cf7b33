// What the importer, the scene and the app know of each category of place. A
// category in POI_CATEGORIES does not compile until it has its row here, its
// words in the app's wording/ and its picture in images/symbolArt.ts.
import type {PoiCategory} from './vocabulary';

interface CategoryFacts {
  /** The OSM tags that make a place of it. */
  tags: Record<string, readonly string[]>;
  /** How an operator may write it in places.csv, once folded. */
  spellings: RegExp;
  /** A name in Material Design Icons. */
  icon: string;
  colour: `#${string}`;
  /** The zoom from which the map shows it. */
  shownFrom: 'valley' | 'hillside' | 'sector' | 'piste';
  /** Where two marks would overlap, the lower wins. Lifts and summits come from 20 to 29. */
  precedence: number;
}

/** Where a place fits several, the first here is its main one. */
export const CATEGORIES = {
  hotel: {
    tags: {tourism: ['hotel', 'guest_house', 'hostel', 'motel']},
    spellings:
      /^(hotel(s|es)?|hebergement|unterkunft|albergo|alberghi|alojamiento)$/,
    icon: 'bed',
    colour: '#7A4A8C',
    shownFrom: 'piste',
    precedence: 34,
  },
  restaurant: {
    tags: {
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
    spellings:
      /^(restaurante?|cafe|bar|hut|refuge|hutte|gasthaus|gasthof|ristorante|rifugio|cafeteria)s?$/,
    icon: 'silverware-fork-knife',
    colour: '#C85200',
    shownFrom: 'hillside',
    precedence: 30,
  },
  first_aid: {
    // Staffed places only: never a kit or a defibrillator.
    tags: {
      amenity: [
        'clinic',
        'doctors',
        'hospital',
        'first_aid',
        'mountain_rescue',
      ],
      emergency: ['mountain_rescue', 'ski_patrol', 'ski_rescue', 'first_aid'],
      healthcare: ['clinic', 'doctor', 'hospital', 'centre'],
    },
    spellings:
      /^(first ?aid|(poste de |premiers )?secours|erste hilfe|pistenrettung|(pronto |primo )?soccorso|primeros auxilios)$/,
    icon: 'hospital',
    colour: '#D0002F',
    shownFrom: 'valley',
    precedence: 10,
  },
  lift_pass: {
    tags: {shop: ['ticket'], amenity: ['ticket_booth']},
    spellings:
      /^((lift|ski) ?pass(es|e)?|ticket offices?|forfaits?|caisses?|billetterie|kass[ae]|biglietteria|taquillas?)$/,
    icon: 'ticket-confirmation',
    colour: '#8A6400',
    shownFrom: 'sector',
    precedence: 31,
  },
  viewpoint: {
    tags: {tourism: ['viewpoint']},
    spellings:
      /^(view ?points?|point de vue|panorama|aussichtspunkt|belvedere|punto panoramico|mirador)$/,
    icon: 'binoculars',
    colour: '#55741B',
    shownFrom: 'hillside',
    precedence: 32,
  },
  parking: {
    tags: {amenity: ['parking']},
    spellings: /^(parkings?|car parks?|parkplatz|parcheggio|aparcamiento)$/,
    icon: 'parking',
    colour: '#3B4FA3',
    shownFrom: 'sector',
    precedence: 33,
  },
  toilet: {
    tags: {amenity: ['toilets'], toilets: ['yes']},
    spellings:
      /^(toilets?|toilette[ns]?|wc|bagn[io]|servizi igienici|aseos?|banos?)$/,
    icon: 'human-male-female',
    colour: '#007C91',
    shownFrom: 'valley',
    precedence: 11,
  },
} as const satisfies Record<PoiCategory, CategoryFacts>;
