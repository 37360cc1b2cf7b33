import {defineMessages, type IntlShape} from 'react-intl';
import type {SosAlert} from '../../shared/contracts/sos';
import type {LatLng} from '../../shared/geo/types';
import {neighbourOf} from '../../shared/nearby/neighbour';
import type {ResortInfo, ResortPackage} from '../../shared/resort/model';
import type {SkierSpot} from '../../shared/routing/types';
import {whereAmI} from '../../shared/routing/network/whereAmI';
import {MINUTE_MS} from '../../shared/time/durations';
import {formatDegrees} from '../../shared/sos/message';
import {formatAge, formatClock, formatMetres} from './format';
import {whereaboutsOf} from './placeWords';
import {targetTitle} from './routeWords';

const m = defineMessages({
  title: {id: 'sosAlert.title', defaultMessage: 'SOS from {name}'},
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
  on: {
    id: 'sos.on',
    defaultMessage: '{kind, select, lift {Lift: {name}} other {Piste: {name}}}',
  },
  noPosition: {
    id: 'sosAlert.noPosition',
    defaultMessage: 'Their position is not known.',
  },
});

export function coordinatesText({lat, lng}: LatLng): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`;
}

/** The piste or lift and the nearest landmark, which tell a patrol more than coordinates do. */
export function placeLines(
  intl: IntlShape,
  pkg: ResortPackage,
  spot: SkierSpot,
): string[] {
  const found = whereAmI(pkg, spot);
  const isUnnamed =
    found?.kind === 'slope' && !found.slope.name && !found.slope.ref;
  const on = isUnnamed ? null : found;
  const isRepeat =
    on?.kind === 'slope' && neighbourOf(pkg, spot)?.relation === 'beside';
  const place = !isRepeat && whereaboutsOf(intl, pkg, spot);
  return [
    ...(on
      ? [intl.formatMessage(m.on, {kind: on.kind, name: targetTitle(intl, on)})]
      : []),
    ...(place ? [place] : []),
  ];
}

export interface AlertSetting {
  pkg: ResortPackage | null;
  resorts: ResortInfo[];
  /** By the server's clock. */
  now: number;
}

export function alertTitle(intl: IntlShape, alert: SosAlert): string {
  return intl.formatMessage(m.title, {name: alert.displayName});
}

/** When and where, a line each. */
export function alertLines(
  intl: IntlShape,
  alert: SosAlert,
  {pkg, resorts, now}: AlertSetting,
): string[] {
  const {lat, lng, altitudeM, accuracyM, resortId} = alert;
  const at = Date.parse(alert.at);
  const when = intl.formatMessage(
    now - at < MINUTE_MS ? m.time : m.timeAndAge,
    {
      time: formatClock(intl, at),
      age: formatAge(intl, now - at),
    },
  );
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
      ? placeLines(intl, pkg, {lat, lng, altitudeM})
      : [];
  return [when, ...place, ...(resort ? [resort.name] : []), position];
}
