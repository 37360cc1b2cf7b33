import {defineMessages, type IntlShape} from 'react-intl';
import type {SosAlert} from '../../shared/contracts/sos';
import type {LatLng} from '../../shared/geo/types';
import type {ResortInfo, ResortPackage} from '../../shared/resort/model';
import {MINUTE_MS} from '../../shared/time/durations';
import {formatDegrees} from '../../shared/sos/message';
import {formatAge, formatClock, formatMetres} from './format';
import {whereText} from './whereWords';

const m = defineMessages({
  title: {id: 'sosAlert.title', defaultMessage: 'SOS from {name}'},
  safeTitle: {id: 'sosAlert.safeTitle', defaultMessage: '{name} is safe'},
  safe: {
    id: 'sosAlert.safe',
    defaultMessage: 'Said so at {time}, after the SOS of {raised}.',
  },
  time: {id: 'sosAlert.time', defaultMessage: 'Called for help at {time}.'},
  timeAndAge: {
    id: 'sosAlert.timeAndAge',
    defaultMessage: 'Called for help at {time}, {age}.',
  },
  position: {
    id: 'sosAlert.position',
    defaultMessage: 'Position: {coordinates}.',
  },
  oldPosition: {
    id: 'sosAlert.oldPosition',
    defaultMessage: 'Last known position, from {time}: {coordinates}.',
  },
  noPosition: {
    id: 'sosAlert.noPosition',
    defaultMessage: 'Their position is not known.',
  },
});

export function coordinatesText({lat, lng}: LatLng): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`;
}

export interface AlertSetting {
  pkg: ResortPackage | null;
  resorts: ResortInfo[];
  /** By the server's clock. */
  now: number;
}

export function alertTitle(intl: IntlShape, alert: SosAlert): string {
  return intl.formatMessage(alert.safeAt ? m.safeTitle : m.title, {
    name: alert.displayName,
  });
}

/** `now` is by the server's clock. */
export function alertTime(
  intl: IntlShape,
  alert: SosAlert,
  now: number,
): string {
  const at = Date.parse(alert.at);
  const time = formatClock(intl, at);
  if (alert.safeAt) {
    return intl.formatMessage(m.safe, {
      time: formatClock(intl, Date.parse(alert.safeAt)),
      raised: time,
    });
  }
  return intl.formatMessage(now - at < MINUTE_MS ? m.time : m.timeAndAge, {
    time,
    age: formatAge(intl, now - at),
  });
}

/** When and where, a line each. */
export function alertLines(
  intl: IntlShape,
  alert: SosAlert,
  {pkg, resorts, now}: AlertSetting,
): string[] {
  const {lat, lng, altitudeM, accuracyM, resortId} = alert;
  const at = Date.parse(alert.at);
  const when = alertTime(intl, alert, now);
  if (alert.safeAt) return [when];
  if (lat === null || lng === null) {
    return [when, intl.formatMessage(m.noPosition)];
  }
  const fixAt = Date.parse(alert.fixAt ?? alert.at);
  const accuracy =
    accuracyM === null ? '' : ` ±${formatMetres(intl, accuracyM)}`;
  const position = intl.formatMessage(
    at - fixAt < MINUTE_MS ? m.position : m.oldPosition,
    {
      coordinates: coordinatesText({lat, lng}) + accuracy,
      time: formatClock(intl, fixAt),
    },
  );
  const resort = resorts.find(({id}) => id === resortId);
  const place =
    pkg?.resort.id === resortId
      ? [whereText(intl, pkg, {lat, lng, altitudeM}, 'patrol')]
      : [];
  return [when, ...place, ...(resort ? [resort.name] : []), position];
}
