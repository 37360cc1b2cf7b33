import type {Fix} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {networkOf} from '../routing/network/network';
import {ridesUnderWay} from '../routing/network/whereAmI';
import type {Motion} from './motion';
import type {GuidanceState} from './types';

/** Slower than this, a lift has stopped or is stopping. */
const RUNNING_MPS = 1.5;
/** Within this of a ride's ends, it is the route's own lift that the skier boards or leaves. */
const AT_RIDE_M = 100;

/** The motion that shows the skier to be on a lift that the route does not take here, or null. */
export function strayRideOf(
  pkg: ResortPackage,
  {course, alongM, strayRide}: GuidanceState,
  fix: Fix,
  motion: Motion | null,
): Motion | null {
  // A stopped lift still carries whoever it carried, as long as they stay on its line.
  const telling = motion && motion.speedMps >= RUNNING_MPS ? motion : strayRide;
  if (!telling) return null;
  const network = networkOf(pkg);
  const [ride] = ridesUnderWay(network, {...fix, ...telling});
  if (!ride) return null;
  const liftId = network.edges[ride.edge]!.refId;
  const isOwn = course?.route.legs.some(
    leg =>
      leg.kind === 'lift' &&
      leg.lift.id === liftId &&
      alongM > leg.startM - AT_RIDE_M &&
      alongM < leg.startM + leg.lengthM + AT_RIDE_M,
  );
  return isOwn ? null : telling;
}
