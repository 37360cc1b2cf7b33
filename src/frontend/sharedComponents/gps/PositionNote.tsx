import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {isWeakFix} from '../../../shared/geo/fixQuality';
import {MINUTE_MS} from '../../../shared/time/durations';
import {useNow} from '../../hooks/useNow';
import {usePosition} from '../../hooks/usePosition';
import {formatAge} from '../../wording/format';
import {Banner} from '../Banner';

const m = defineMessages({
  old: {
    id: 'positionNote.old',
    defaultMessage: 'Your last position is from {age}. Waiting for GPS.',
  },
  weak: {
    id: 'positionNote.weak',
    defaultMessage: 'Weak GPS. Your position may be well off.',
  },
});

/** A skier is a whole run away after this long. */
const OLD_MS = 5 * MINUTE_MS;

/** Says so when the position that something rests on is in doubt. */
export function PositionNote(): ReactElement | null {
  const intl = useIntl();
  const now = useNow();
  const fix = usePosition(state => state.fix);
  if (!fix) return null;
  const ageMs = now - fix.at;
  if (ageMs < OLD_MS && !isWeakFix(fix)) return null;
  return (
    <Banner
      tone="warning"
      icon="crosshairs-question"
      text={intl.formatMessage(ageMs < OLD_MS ? m.weak : m.old, {
        age: formatAge(intl, ageMs),
      })}
    />
  );
}
