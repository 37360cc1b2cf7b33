import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useNow} from '../../hooks/useNow';
import {useResort} from '../../hooks/useResort';
import {leaveByNote} from '../../wording/lastLiftWords';
import {TimeRemark} from './TimeRemark';

/** When to set off for home, from early afternoon. */
export function HomeDeadline(): ReactElement | null {
  const intl = useIntl();
  const {timezone} = useResort().resort;
  const {deadline} = useStore(useRuntime().planning.lastLift);
  const now = useNow();
  return (
    <TimeRemark
      note={deadline && leaveByNote(intl, deadline.leaveBy, timezone, now)}
    />
  );
}
