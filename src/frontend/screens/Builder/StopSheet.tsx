import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {withoutStop, withStop, type Draft} from '../../runtime/planning/draft';
import {ChipChoice} from '../../sharedComponents/Chip';
import {PillButton} from '../../sharedComponents/PillButton';
import {Sheet} from '../../sharedComponents/Sheet';
import {Txt} from '../../sharedComponents/Txt';
import {formatMinutes} from '../../wording/format';
import type {Planned} from './types';

const m = defineMessages({
  stay: {id: 'stopSheet.stay', defaultMessage: 'Time there'},
  noStay: {id: 'stopSheet.noStay', defaultMessage: 'None'},
  earlier: {id: 'stopSheet.earlier', defaultMessage: 'Go there earlier'},
  later: {id: 'stopSheet.later', defaultMessage: 'Go there later'},
  remove: {id: 'remedy.dropStop', defaultMessage: 'Remove this stop'},
});

const STAYS_MIN = [0, 15, 30, 60, 90];

interface Props {
  plan: Planned;
  index: number;
  onClose: () => void;
}

export function StopSheet({plan, index, onClose}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {draft, onChange} = plan;
  const stop = draft.stops[index]!;
  const others = withoutStop(draft, index);
  const button = (message: typeof m.later, next: Draft): ReactElement => (
    <PillButton
      compact
      variant="outlined"
      label={formatMessage(message)}
      onPress={() => {
        onClose();
        onChange(next);
      }}
    />
  );
  return (
    <Sheet title={plan.titleOf(stop)} onClose={onClose}>
      <Txt variant="label">{formatMessage(m.stay)}</Txt>
      <ChipChoice
        label={formatMessage(m.stay)}
        options={STAYS_MIN.map(minutes => ({
          value: String(minutes),
          label: minutes
            ? formatMinutes(intl, minutes)
            : formatMessage(m.noStay),
        }))}
        value={String(stop.stayMin ?? 0)}
        onChange={minutes =>
          onChange(withStop(others, {...stop, stayMin: Number(minutes)}, index))
        }
      />
      {index > 0 && button(m.earlier, withStop(others, stop, index - 1))}
      {index < others.stops.length &&
        button(m.later, withStop(others, stop, index + 1))}
      {button(m.remove, others)}
    </Sheet>
  );
}
