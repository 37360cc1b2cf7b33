import {defineMessages, type IntlShape} from 'react-intl';
import type {Resort} from '../../../shared/contracts/resorts';
import {distanceToBboxM} from '../../../shared/geo/bbox';
import {distanceM} from '../../../shared/geo/measure';
import type {LatLng} from '../../../shared/geo/types';
import {ALIASES} from '../../../shared/resort/catalogue';
import {COUNTRIES, type Country} from '../../../shared/resort/vocabulary';
import {nameMatcher} from '../../../shared/text/NameIndex';
import {resortName} from '../../wording/resortWords';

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

const VILLAGES_SHOWN = 4;

export interface ResortSection {
  title: string;
  data: Resort[];
}

/** The names by which skiers know parts of an area, each with its other spellings. */
function partsOf({id, villages = []}: Resort): string[][] {
  return [
    ...villages.map(({name, otherNames}) => [name, ...otherNames]),
    ...(ALIASES[id] ?? []).map(alias => [alias]),
  ];
}

/** Its main villages, after any that the search is for. */
export function villagesOf(resort: Resort, query: string): string | undefined {
  const matches = nameMatcher(query);
  const sought =
    query.trim() && !matches(resort.name)
      ? partsOf(resort).flatMap(names => names.find(matches) ?? [])
      : [];
  const others = (resort.villages ?? [])
    .filter(
      ({name, otherNames}) =>
        ![name, ...otherNames].some(each => sought.includes(each)),
    )
    .map(({name}) => name)
    .filter(name => !nameMatcher(name)(resort.name));
  return (
    [...sought, ...others].slice(0, VILLAGES_SHOWN).join(', ') || undefined
  );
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
  const matches = nameMatcher(query);
  const found = resorts
    .filter(resort => {
      const {id, country, secondCountry} = resort;
      const name = resortName(intl, resort);
      const countries = [country, secondCountry].map(countryOf).join(' ');
      return [`${name} ${countries}`, id, ...partsOf(resort).flat()].some(
        matches,
      );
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
