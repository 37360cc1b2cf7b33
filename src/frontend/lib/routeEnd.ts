import type {Spot} from '../../shared/geo/types';
import type {Landmark, ResortPackage} from '../../shared/resort/model';

/** Somewhere that a route starts or ends. */
export interface RouteEnd extends Spot {
  kind:
    'point' | 'poi' | 'slope' | 'lift' | 'landmark' | 'friend' | 'home' | 'sos';
  /** Of the place, slope, lift, landmark, friend, ski room point or alert. */
  id?: string;
  /** As shown to the user. A bare map point has none. */
  name?: string;
  /** For a person: when they were there, by the phone's clock. */
  seenAt?: number;
}

/** The village, peak or pass that an end stands for. */
export function landmarkAt(
  pkg: ResortPackage,
  {kind, id}: RouteEnd,
): Landmark | undefined {
  return kind === 'landmark'
    ? pkg.landmarks.find(landmark => landmark.id === id)
    : undefined;
}
