import type {Fix} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {networkOf} from '../routing/network/network';
import {ridesUnderWay} from '../routing/network/whereAmI';
import {SECOND_MS} from '../time/durations';
import {spotOf, type Motion, type OtherRide} from './track';
import type {Trip, Progress} from './types';

/** Slower than this, a lift has stopped or is stopping. */
const RUNNING_MPS = 1.5;
/** Within this of a ride's ends, it is the route's own lift that the skier boards or leaves. */
const AT_RIDE_M = 100;
/** A turn onto a way that runs under a lift looks like a ride for a moment. */
const CERTAIN_MS = 8 * SECOND_MS;
/** Further than this from a cable, someone who follows a piste is not hanging from it. */
const CLEAR_OF_CABLE_M = 40;

export const isClearOfCables = (pkg: ResortPackage, fix: Fix): boolean =>
  networkOf(pkg).rides.within(fix, CLEAR_OF_CABLE_M).length === 0;

export const isCertain = (ride: OtherRide | null): ride is OtherRide =>
  ride !== null && ride.unexplainedMs >= CERTAIN_MS;

/**
 * Whether the skier seems to be on a lift that the route does not take here. `unexplainedMs` is
 * the time since the last fix, or 0 if they move as the route does, which may run under a lift.
 */
export function otherRideOf(
  pkg: ResortPackage,
  {track, progress}: Trip & {progress: Progress | null},
  {fix, motion}: {fix: Fix; motion: Motion | null},
  unexplainedMs: number,
): OtherRide | null {
  const {otherRide} = track;
  const isRunning = motion !== null && motion.speedMps >= RUNNING_MPS;
  // A stopped lift still carries whoever it carried, as long as they stay on its line.
  const telling = isRunning ? motion : isCertain(otherRide) && otherRide.motion;
  if (!telling) return null;
  const network = networkOf(pkg);
  const [ride] = ridesUnderWay(network, spotOf(track, fix, telling));
  if (!ride) return null;
  const liftId = network.edges[ride.edge]!.refId;
  const isOwn = progress?.course.route.pieces.some(
    ({id, startM, endM}) =>
      id === liftId &&
      progress.alongM > startM - AT_RIDE_M &&
      progress.alongM < endM + AT_RIDE_M,
  );
  if (isOwn) return null;
  const soFarMs = otherRide?.unexplainedMs ?? 0;
  return {motion: telling, unexplainedMs: soFarMs + unexplainedMs};
}
