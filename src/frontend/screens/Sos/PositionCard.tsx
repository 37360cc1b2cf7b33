import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {isLastKnown} from '../../../shared/sos/message';
import {MINUTE_MS} from '../../../shared/time/durations';
import {useRuntime} from '../../contexts/RuntimeContext';
import type {Whereabouts} from '../../runtime/sos/whereabouts';
import {formatAge, formatMetres} from '../../wording/format';
import {coordinatesText} from '../../wording/sosWords';
import {Banner} from '../../sharedComponents/Banner';
import {Card} from '../../sharedComponents/Card';
import {LocationRemedy} from '../../sharedComponents/gps/LocationRemedy';
import {Txt} from '../../sharedComponents/Txt';
import {resortName} from '../../wording/resortWords';

const m = defineMessages({
  title: {
    id: 'sos.position',
    defaultMessage: 'Tell the operator where you are',
  },
  altitude: {id: 'sos.altitude', defaultMessage: 'Altitude {height}'},
  noAltitude: {id: 'sos.noAltitude', defaultMessage: 'Altitude unknown'},
  accuracy: {id: 'sos.accuracy', defaultMessage: 'Accurate to {distance}'},
  lastKnown: {
    id: 'sos.lastKnown',
    defaultMessage:
      '{isRecent, select, true {This is your last known position, from under a minute ago.} other {This is your last known position, from {age}.}}',
  },
  unknown: {
    id: 'sos.unknown',
    defaultMessage:
      '{cause, select, searching {Your position is unknown. The phone is still searching for GPS.} other {Your position is unknown, because location is off for this app.}} Give the operator the number on the nearest piste marker, or the name of a lift.',
  },
  pretend: {
    id: 'sos.pretend',
    defaultMessage: 'This is the pretend position, not a real one.',
  },
});

export function PositionCard({
  fix,
  resort,
  isPretend,
  place,
  now,
}: Whereabouts & {place: string | null; now: number}): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {position} = useRuntime();
  const canLocate = useStore(
    position.store,
    ({permission, servicesOn}) =>
      servicesOn && (permission === 'precise' || permission === 'approximate'),
  );

  if (!fix) {
    const cause = canLocate ? 'searching' : 'off';
    return (
      <Banner
        tone="warning"
        icon="crosshairs-question"
        text={formatMessage(m.unknown, {cause})}>
        <LocationRemedy />
      </Banner>
    );
  }

  const {altitudeM, accuracyM} = fix;
  const measures = [
    altitudeM === null
      ? formatMessage(m.noAltitude)
      : formatMessage(m.altitude, {height: formatMetres(intl, altitudeM)}),
    accuracyM !== null &&
      formatMessage(m.accuracy, {distance: formatMetres(intl, accuracyM)}),
  ];
  const ageMs = now - fix.at;
  return (
    <Card>
      <Txt variant="smallLabel" tone="muted">
        {formatMessage(m.title)}
      </Txt>
      <Txt selectable variant="title" maxFontSizeMultiplier={1.75}>
        {coordinatesText(fix)}
      </Txt>
      <Txt>{measures.filter(Boolean).join(' · ')}</Txt>
      {resort && <Txt variant="subheading">{resortName(intl, resort)}</Txt>}
      {place !== null && (
        <Txt selectable variant="label">
          {place}
        </Txt>
      )}
      {isLastKnown(fix, now) && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          text={formatMessage(m.lastKnown, {
            isRecent: String(ageMs < MINUTE_MS),
            age: formatAge(intl, ageMs),
          })}
        />
      )}
      {isPretend ? (
        <Banner tone="warning" text={formatMessage(m.pretend)} />
      ) : (
        <LocationRemedy />
      )}
    </Card>
  );
}
