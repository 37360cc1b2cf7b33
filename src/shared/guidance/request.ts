import type {Conditions, RouteRequest, SkierSpot} from '../routing/types';
import {rideAt} from './locate';
import {routePointAt} from './routePoint';
import {motionOf, spotOf} from './track';
import type {TripState} from './types';

/** Any speed that shows the router a ride. */
const RIDING_MPS = 4;

/** The rest of the trip, from where the skier is. */
export function requestFrom(
  state: TripState,
  conditions: Conditions,
): RouteRequest {
  const {to, via, beatsClosing} = state.goal;
  return {...conditions, from: skierOf(state), to, via, beatsClosing};
}

/** With a motion that tells whether they are on a lift, even one that has stopped. */
function skierOf(state: TripState): SkierSpot {
  const {trail, otherRide} = state.track;
  const fix = trail.at(-1);
  if (state.status === 'following') {
    const {course, alongM, placedAt} = state.progress;
    const isAboard = placedAt === fix && rideAt(course, alongM);
    if (!fix || isAboard) {
      const {lat, lng, altitudeM, headingDeg, leg} = routePointAt(
        course,
        alongM,
      );
      const speedMps = leg.kind === 'lift' && isAboard ? RIDING_MPS : 0;
      return {lat, lng, altitudeM, headingDeg, speedMps};
    }
  }
  return spotOf(state.track, fix!, otherRide?.motion ?? motionOf(trail));
}
