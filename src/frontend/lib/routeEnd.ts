import type {Spot} from '../../shared/geo/types';

/** Somewhere that a route starts or ends. */
export interface RouteEnd extends Spot {
  kind: 'point' | 'poi' | 'slope' | 'lift' | 'friend' | 'home' | 'sos';
  /** Of the place, slope, lift, friend, ski room point or alert. */
  id?: string;
  /** As shown to the user. A bare map point has none. */
  name?: string;
  /** For a person: when they were there, by the phone's clock. */
  seenAt?: number;
}
