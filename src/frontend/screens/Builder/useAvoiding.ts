import {useRuntime} from '../../contexts/RuntimeContext';
import type {Planned} from './types';

/** Avoids a lift or piste for today, or stops, whatever this route had settled about it. */
export function useAvoiding({
  draft,
  onChange,
}: Planned): (id: string, isAvoided: boolean) => void {
  const {wayNotes} = useRuntime().planning;
  return (id, isAvoided) => {
    const without = (ids?: readonly string[]) =>
      ids?.filter(each => each !== id);
    const {chosen, eased} = draft;
    wayNotes.avoid(id, isAvoided);
    onChange({
      ...draft,
      chosen: {...chosen, avoidedIds: without(chosen.avoidedIds)},
      eased: {...eased, exemptIds: without(eased.exemptIds)},
    });
  };
}
