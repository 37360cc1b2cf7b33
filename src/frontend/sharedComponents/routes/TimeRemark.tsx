import type {ReactElement} from 'react';
import type {TimeNote} from '../../wording/lastLiftWords';
import {Remark} from '../Remark';

export function TimeRemark({
  note,
}: {
  note: TimeNote | null;
}): ReactElement | null {
  return (
    note && (
      <Remark
        tone={note.isWarning ? 'warning' : 'text'}
        icon={note.isWarning ? 'alert' : 'clock-outline'}
        text={note.text}
      />
    )
  );
}
