import type {Lift} from '../resort/model';
import {rideMs} from '../routing/network/pace';
import {factsOf} from './profile';

interface LiftFacts {
  lengthM: number;
  /** The stations' heights, in whole metres so that the rise shown is their difference. */
  footM: number;
  topM: number;
  /** As mapped, else by the formula that routes use. */
  rideMs: number;
}

export function liftFacts({
  geometry,
  rideSeconds,
}: Pick<Lift, 'geometry' | 'rideSeconds'>): LiftFacts {
  const {lengthM} = factsOf([geometry]);
  return {
    lengthM,
    // The line may cross a ridge, or run under one, that is higher than its stations.
    footM: Math.round(geometry[0]![2]),
    topM: Math.round(geometry.at(-1)![2]),
    rideMs: rideSeconds ? rideSeconds * 1000 : rideMs(lengthM),
  };
}
