import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {Itinerary} from '../../../shared/contracts/saved';
import {distanceM} from '../../../shared/geo/measure';
import {ARRIVAL_M} from '../../../shared/guidance/arrival';
import {MAX_SAVED_ITINERARIES} from '../../../shared/rules/skiRoom';
import type {Plan} from '../../runtime/planning/itineraries';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import {NameSheet} from '../../sharedComponents/forms/NameSheet';
import {Txt} from '../../sharedComponents/Txt';
import {endTitle} from '../../wording/placeWords';

const m = defineMessages({
  title: {id: 'builder.saveTitle', defaultMessage: 'Save itinerary'},
  done: {
    id: 'builder.saveDone',
    defaultMessage: 'Saved. You will find it under Ski room.',
  },
  replaces: {
    id: 'builder.saveReplaces',
    defaultMessage: 'The same name replaces “{name}”. Another name keeps both.',
  },
  full: {
    id: 'builder.saveFull',
    defaultMessage: 'Not saved: you have {max} itineraries. Delete one first.',
  },
});

interface Props {
  plan: Plan;
  /** The itinerary that was opened. Only its own name replaces it. */
  saved: Itinerary | undefined;
  onSaved: (id: string) => void;
  onClose: () => void;
}

export function SaveSheet({
  plan,
  saved,
  onSaved,
  onClose,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {planning, notices} = useRuntime();
  const pkg = useResort();
  const resortId = pkg.resort.id;
  // A round trip is known by where it goes.
  const isRound =
    plan.to.kind === 'home' || distanceM(plan.from, plan.to) <= ARRIVAL_M;
  const goal = (isRound && plan.stops[0]) || plan.to;

  function save(name: string): void {
    const id = planning.itineraries.save({
      ...plan,
      id: name === saved?.savedName ? saved.id : undefined,
      resortId,
      name,
    });
    if (id === null) {
      const max = MAX_SAVED_ITINERARIES;
      notices.show(formatMessage(m.full, {max}), 'danger');
      return;
    }
    notices.show(formatMessage(m.done));
    onSaved(id);
    onClose();
  }

  return (
    <NameSheet
      title={formatMessage(m.title)}
      kind="itineraryName"
      suggestion={saved?.savedName ?? endTitle(intl, pkg, goal)}
      onSave={save}
      onClose={onClose}>
      {saved?.savedName && (
        <Txt tone="muted">
          {formatMessage(m.replaces, {name: saved.savedName})}
        </Txt>
      )}
    </NameSheet>
  );
}
