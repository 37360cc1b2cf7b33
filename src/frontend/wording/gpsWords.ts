import {defineMessages, type IntlShape} from 'react-intl';
import {distanceToBboxM} from '../../shared/geo/bbox';
import type {Fix} from '../../shared/geo/types';
import type {ResortPackage} from '../../shared/resort/model';
import {MINUTE_MS} from '../../shared/time/durations';
import type {GpsState} from '../lib/gpsStates';
import {formatAge, formatDistance} from './format';
import {resortName} from './resortWords';
import {whereText} from './whereWords';

const m = defineMessages({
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

/** Where the skier is, or else why that is not known. */
export function gpsHeadline(
  intl: IntlShape,
  pkg: ResortPackage,
  state: GpsState,
  fix: Fix | null,
  now: number,
): string {
  if (state === 'good' || state === 'pretend')
    return fix ? whereText(intl, pkg, fix, 'skier') : '';
  // "Last known position, just now" would contradict itself.
  if (state === 'old' && fix && now - fix.at < MINUTE_MS) {
    return intl.formatMessage(headlines.searching);
  }
  return intl.formatMessage(headlines[state], {
    resort: resortName(intl, pkg.resort),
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
