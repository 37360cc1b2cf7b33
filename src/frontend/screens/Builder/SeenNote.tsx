import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {MINUTE_MS} from '../../../shared/time/durations';
import {useNow} from '../../hooks/useNow';
import {useResort} from '../../hooks/useResort';
import {formatAge} from '../../wording/format';
import {onLiftText} from '../../wording/guidanceNews';
import {Remark} from '../../sharedComponents/Remark';
import type {End} from '../../lib/routeEnd';

const m = defineMessages({
  seen: {id: 'builder.seen', defaultMessage: '{name} was there {age}.'},
  seenLongAgo: {
    id: 'builder.seenLongAgo',
    defaultMessage: '{name} was there {age}, and may have moved on.',
  },
});

/** Time enough to ski a whole run. */
const LONG_AGO_MS = 5 * MINUTE_MS;

/** The age of a person's position, and the lift that they are on, for an end that is one. */
export function SeenNote({end}: {end: End}): ReactElement | null {
  const intl = useIntl();
  const now = useNow();
  const pkg = useResort();
  if (end === 'here' || end.seenAt === undefined) return null;
  const ageMs = now - end.seenAt;
  const isOld = ageMs >= LONG_AGO_MS;
  const onLift = onLiftText(intl, pkg, end);
  const seen = (
    <Remark
      icon="account-clock"
      tone={isOld ? 'warning' : 'muted'}
      text={intl.formatMessage(isOld ? m.seenLongAgo : m.seen, {
        name: end.name,
        age: formatAge(intl, ageMs),
      })}
    />
  );
  return onLift ? (
    <>
      <Remark icon="gondola" tone="muted" text={onLift} />
      {seen}
    </>
  ) : (
    seen
  );
}
