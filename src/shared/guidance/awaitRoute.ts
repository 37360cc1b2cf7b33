import type {Spot} from '../geo/types';
import type {GuidanceState} from './types';

/** Guidance with no route yet. It plans one from the first good fix, and does not repeat `told`. */
export function awaitRoute(to: Spot, told: string[] = []): GuidanceState {
  return {
    to,
    course: null,
    alongM: 0,
    placedBy: null,
    trail: [],
    strayRide: null,
    offMs: null,
    stuck: null,
    told,
    reroutedAt: null,
    hasArrived: false,
  };
}
