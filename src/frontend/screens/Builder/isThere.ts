import {distanceM} from '../../../shared/geo/measure';
import type {LatLng} from '../../../shared/geo/types';
import {ARRIVAL_M} from '../../../shared/guidance/arrival';
import type {Route} from '../../../shared/routing/types';

/** Whether guidance would end as it began. Someone whom a lift carries over the place is not there. */
export function isThere(from: LatLng, to: LatLng, route?: Route): boolean {
  const first = route?.steps[0];
  const isRiding = first?.kind === 'lift' && first.isUnderWay;
  return !isRiding && distanceM(from, to) <= ARRIVAL_M;
}
