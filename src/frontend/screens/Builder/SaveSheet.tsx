import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {Itinerary} from '../../../shared/contracts/saved';
import {MAX_SAVED_ITINERARIES} from '../../../shared/rules/skiRoom';
import type {Plan} from '../../runtime/planning/itineraries';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import {NameSheet} from '../../sharedComponents/forms/NameSheet';

const m = defineMessages({
  title: {id: 'builder.saveTitle', defaultMessage: 'Save itinerary'},
  done: {
    id: 'builder.saveDone',
    defaultMessage: 'Saved. You will find it under Ski room.',
  },
  full: {
    id: 'builder.saveFull',
    defaultMessage: 'Not saved: you have {max} itineraries. Delete one first.',
  },
});

interface Props {
  plan: Plan;
  /** The itinerary that this one replaces. */
  saved: Itinerary | undefined;
  destination: string;
  onSaved: (id: string) => void;
  onClose: () => void;
}

export function SaveSheet({
  plan,
  saved,
  destination,
  onSaved,
  onClose,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {planning, notices} = useRuntime();
  const resortId = useResort().resort.id;

  function save(name: string): void {
    const id = planning.itineraries.save({
      ...plan,
      id: saved?.id,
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
      suggestion={saved?.savedName ?? destination}
      onSave={save}
      onClose={onClose}
    />
  );
}
