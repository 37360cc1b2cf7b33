import {defineMessages, useIntl} from 'react-intl';
import {headingOf, isOldFix} from '../../runtime/position/gpsState';
import {useWatchedPosition} from '../../hooks/useWatchedPosition';
import type {Skier} from './types';

const m = defineMessages({
  fresh: {id: 'map.skier.fresh', defaultMessage: 'Your position'},
  old: {id: 'map.skier.old', defaultMessage: 'Your position, last known'},
  pretend: {id: 'map.skier.pretend', defaultMessage: 'Your position, pretend'},
  pretendTag: {id: 'map.skier.pretendTag', defaultMessage: 'Pretend'},
});

/** The blue dot. Only the component that draws it may use this, since it changes with every fix. */
export function useSkier(): Skier | null {
  const {formatMessage} = useIntl();
  const {fix, isPretend, compassDeg, now} = useWatchedPosition();
  if (!fix) return null;
  const isOld = isOldFix(fix, now);
  return {
    fix,
    symbol: isOld ? 'skier_old' : 'skier',
    headingDeg: isOld ? null : headingOf(fix, compassDeg),
    name: formatMessage(isPretend ? m.pretend : isOld ? m.old : m.fresh),
    tag: isPretend ? formatMessage(m.pretendTag) : null,
  };
}
