import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import type {GpsState} from '../lib/gpsStates';
import {gpsStateOf} from '../runtime/position/gpsState';
import type {PositionState} from '../runtime/position/position';
import {useNow} from './useNow';
import {useResort} from './useResort';
import {useWatchedPosition} from './useWatchedPosition';
import {gpsHeadline} from '../wording/gpsWords';
import {MINUTE_MS} from '../../shared/time/durations';

export interface Gps extends PositionState {
  state: GpsState;
  headline: string;
}

export function useGps(): Gps {
  const intl = useIntl();
  const pkg = useResort();
  const position = useWatchedPosition();
  const {fix} = position;
  const now = useNow(MINUTE_MS);
  const state = gpsStateOf(position, pkg.resort.bbox, now);
  // Only an old fix's words depend on the time.
  const at = state === 'old' ? now : 0;
  const headline = useMemo(
    () => gpsHeadline(intl, pkg, state, fix, at),
    [intl, pkg, state, fix, at],
  );
  return {...position, state, headline};
}
