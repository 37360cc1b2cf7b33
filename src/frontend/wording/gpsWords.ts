import {defineMessages, type IntlShape} from 'react-intl';
import {distanceToBboxM} from '../../shared/geo/bbox';
import type {Fix} from '../../shared/geo/types';
import {terrainHeightAt} from '../../shared/package/terrain';
import type {ResortPackage} from '../../shared/resort/model';
import {whereAmI} from '../../shared/routing/network/whereAmI';
import type {GpsState} from '../lib/gpsStates';
import {formatAge, formatDistance, formatMetres} from './format';
import {whereaboutsOf} from './placeWords';
import {liftTitle, slopeTitle} from './skiWords';

const m = defineMessages({
  onPiste: {
    id: 'where.onPiste',
    defaultMessage:
      'On {piste}, {colour, select, green {green} blue {blue} red {red} other {black}}, {height}',
  },
  onUnnamedPiste: {
    id: 'where.onUnnamedPiste',
    defaultMessage:
      'On a {colour, select, green {green} blue {blue} red {red} other {black}} piste, {height}',
  },
  onLift: {id: 'where.onLift', defaultMessage: 'Riding {lift}, {height}'},
  nearPlace: {id: 'where.nearPlace', defaultMessage: '{place}, {height}'},
  offPistes: {
    id: 'where.offPistes',
    defaultMessage: 'Off the pistes, altitude {height}',
  },
  accuracy: {id: 'gps.accuracy', defaultMessage: '±{distance}'},
});

const headlines = defineMessages<Exclude<GpsState, 'good' | 'pretend'>>({
  not_allowed: {id: 'gps.notAllowed', defaultMessage: 'Location not allowed'},
  services_off: {
    id: 'gps.servicesOff',
    defaultMessage: 'Location is switched off',
  },
  approximate: {
    id: 'gps.approximate',
    defaultMessage: 'Approximate position only',
  },
  searching: {id: 'gps.searching', defaultMessage: 'Searching for GPS…'},
  old: {id: 'gps.old', defaultMessage: 'Last known position, {age}'},
  far: {id: 'gps.far', defaultMessage: '{distance} from {resort}'},
  weak: {id: 'gps.weak', defaultMessage: 'Weak GPS'},
});

function whereText(intl: IntlShape, pkg: ResortPackage, fix: Fix): string {
  const height = formatMetres(
    intl,
    fix.altitudeM ?? terrainHeightAt(pkg.terrain, fix),
  );
  const on = whereAmI(pkg, fix);
  if (on?.kind === 'lift') {
    return intl.formatMessage(m.onLift, {
      lift: liftTitle(intl, on.lift),
      height,
    });
  }
  if (on) {
    const {name, ref, difficulty: colour} = on.slope;
    const piste = slopeTitle(intl, on.slope);
    return intl.formatMessage(name || ref ? m.onPiste : m.onUnnamedPiste, {
      piste,
      colour,
      height,
    });
  }
  const place = whereaboutsOf(intl, pkg, fix);
  return intl.formatMessage(place ? m.nearPlace : m.offPistes, {place, height});
}

/** Where the skier is, or else why that is not known. */
export function gpsHeadline(
  intl: IntlShape,
  pkg: ResortPackage,
  state: GpsState,
  fix: Fix | null,
  now: number,
): string {
  if (state === 'good' || state === 'pretend')
    return fix ? whereText(intl, pkg, fix) : '';
  return intl.formatMessage(headlines[state], {
    resort: pkg.resort.name,
    age: fix && formatAge(intl, now - fix.at),
    distance:
      fix && formatDistance(intl, distanceToBboxM(pkg.resort.bbox, fix)),
  });
}

export function accuracyText(intl: IntlShape, accuracyM: number): string {
  return intl.formatMessage(m.accuracy, {
    distance: formatDistance(intl, accuracyM),
  });
}
