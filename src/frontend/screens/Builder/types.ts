import type {Itinerary} from '../../../shared/contracts/saved';
import type {Trip} from '../../hooks/useTrip';
import type {End} from '../../lib/routeEnd';
import type {FullConditions} from '../../runtime/planning/conditions';
import type {Draft} from '../../runtime/planning/draft';

/** The builder's question and its answer, as each of its parts is given them. */
export interface Planned {
  draft: Draft;
  /** The draft's ends, with people at their latest positions. */
  ends: {from: End; to: End};
  conditions: FullConditions;
  /** Null while the position is missing, or the skier is there already. */
  trip: Trip | null;
  /** The itinerary that was opened, or last saved. */
  saved: Itinerary | undefined;
  /** Its departure is still to come. */
  isForLater: boolean;
  titleOf: (end: End) => string;
  onChange: (draft: Draft) => void;
}
