import {distanceM} from '../../../shared/geo/measure';
import type {LatLng} from '../../../shared/geo/types';
import {ARRIVAL_M, isOneLevel} from '../../../shared/guidance/arrival';
import type {Route} from '../../../shared/routing/types';

/** Whether guidance would end as it began. Someone on a lift over the place, or on a piste below it, is not there. */
export function isThere(from: LatLng, to: LatLng, route?: Route): boolean {
  const first = route?.steps[0];
  const isRiding = first?.kind === 'lift' && first.isUnderWay;
  const riseM = route?.legs.reduce((sum, {dropM}) => sum - dropM, 0) ?? 0;
  return !isRiding && isOneLevel(riseM) && distanceM(from, to) <= ARRIVAL_M;
}
