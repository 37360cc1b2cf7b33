import {useRuntime} from '../../contexts/RuntimeContext';
import type {RouteOptions} from '../../runtime/planning/conditions';
import type {Planned} from './types';

/** Avoids a lift or piste for today, or stops, whatever this route had settled about it. */
export function useAvoiding({
  draft,
  onChange,
}: Planned): (id: string, isAvoided: boolean) => void {
  const {wayNotes} = useRuntime().planning;
  return (id, isAvoided) => {
    const without = (options: RouteOptions, key: 'avoidedIds' | 'exemptIds') =>
      options[key]?.includes(id)
        ? {...options, [key]: options[key].filter(each => each !== id)}
        : options;
    const unsettled = (options: RouteOptions): RouteOptions =>
      without(without(options, 'avoidedIds'), 'exemptIds');
    wayNotes.avoid(id, isAvoided);
    onChange({
      ...draft,
      chosen: unsettled(draft.chosen),
      eased: unsettled(draft.eased),
    });
  };
}
