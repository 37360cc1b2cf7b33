import {defineMessages, type IntlShape} from 'react-intl';
import type {Resort} from '../../../shared/contracts/resorts';
import {distanceToBboxM} from '../../../shared/geo/bbox';
import {distanceM} from '../../../shared/geo/measure';
import type {LatLng} from '../../../shared/geo/types';
import {COUNTRIES, type Country} from '../../../shared/resort/vocabulary';
import {foldText, wordMatcher} from '../../../shared/text/fold';

const countryNames = defineMessages<Country>({
  FR: {id: 'country.FR', defaultMessage: 'France'},
  CH: {id: 'country.CH', defaultMessage: 'Switzerland'},
  IT: {id: 'country.IT', defaultMessage: 'Italy'},
  ES: {id: 'country.ES', defaultMessage: 'Spain'},
  AT: {id: 'country.AT', defaultMessage: 'Austria'},
});

const m = defineMessages({
  nearest: {id: 'resortPicker.nearest', defaultMessage: 'Nearest'},
  other: {id: 'resortPicker.other', defaultMessage: 'Other areas'},
});

/** Skiers often know an area by the village where they sleep. */
// prettier-ignore
const VILLAGES: Record<string, string> = {
  'alpe-dhuez': 'Vaujany, Oz, Auris',
  'arosa-lenzerheide': 'Valbella, Parpan, Churwalden',
  'grand-massif': 'Flaine, Samoëns, Les Carroz, Morillon',
  kronplatz: 'Plan de Corones, Bruneck, San Vigilio',
  laax: 'Flims, Falera',
  'les-2-alpes': 'Les Deux Alpes',
  'les-3-vallees': 'Val Thorens, Courchevel, Méribel, Les Menuires',
  paradiski: 'La Plagne, Les Arcs, Peisey-Vallandry',
  'portes-du-soleil': 'Avoriaz, Morzine, Châtel, Les Gets, Champéry',
  saalbach: 'Leogang, Fieberbrunn',
  'sella-ronda': 'Val Gardena, Alta Badia, Arabba, Canazei',
  'serre-chevalier': 'Briançon, Chantemerle, Le Monêtier',
  'ski-arlberg': 'St. Anton, Lech, Zürs, Warth',
  skiwelt: 'Söll, Ellmau, Scheffau, Westendorf, Brixen',
  'verbier-4-vallees': 'Nendaz, Veysonnaz, Thyon, La Tzoumaz',
  'via-lattea': 'Sestriere, Sauze d’Oulx, Montgenèvre',
};

export interface ResortSection {
  title: string;
  data: Resort[];
}

export function villagesOf(resort: Resort): string | undefined {
  return VILLAGES[resort.id];
}

function nearestTo(from: LatLng, resorts: Resort[]): Resort | undefined {
  return [...resorts].sort(
    (a, b) =>
      distanceToBboxM(a.bbox, from) - distanceToBboxM(b.bbox, from) ||
      distanceM(a.centre, from) - distanceM(b.centre, from),
  )[0];
}

/** The nearest match first, then the rest by country and name. */
export function arrangeResorts(
  intl: IntlShape,
  resorts: Resort[],
  query: string,
  from: LatLng | null,
): ResortSection[] {
  const countryOf = (code: string | null): string | undefined => {
    const country = COUNTRIES.find(known => known === code);
    return country && intl.formatMessage(countryNames[country]);
  };
  const matches = wordMatcher(query);
  const found = resorts
    .filter(resort => {
      const {id, name, country, secondCountry} = resort;
      const words = [
        name,
        id,
        villagesOf(resort),
        countryOf(country),
        countryOf(secondCountry),
      ];
      return matches(foldText(words.join(' ')));
    })
    .sort((a, b) => a.name.localeCompare(b.name));

  // The invented area is nobody's nearest, unless they stand in it.
  const nearest =
    from &&
    nearestTo(
      from,
      found.filter(
        ({isPractice, bbox}) =>
          !isPractice || distanceToBboxM(bbox, from) === 0,
      ),
    );
  const other = intl.formatMessage(m.other);
  const titleOf = (resort: Resort): string =>
    (!resort.isPractice && countryOf(resort.country)) || other;
  const titles = COUNTRIES.map(code =>
    intl.formatMessage(countryNames[code]),
  ).sort((a, b) => a.localeCompare(b));

  return [
    {title: intl.formatMessage(m.nearest), data: nearest ? [nearest] : []},
    ...[...titles, other].map(title => ({
      title,
      data: found.filter(
        resort => resort !== nearest && titleOf(resort) === title,
      ),
    })),
  ].filter(section => section.data.length > 0);
}
