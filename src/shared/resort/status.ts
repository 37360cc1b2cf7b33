import type {StatusById} from './model';
import type {Status} from './vocabulary';

export function statusOf(
  {id, status}: {id: string; status: Status},
  statusById: StatusById,
): Status {
  return statusById[id] ?? status;
}
