import type {Fix} from '../../../shared/geo/types';
import type {Unsubscribe} from '../types';

/** `denied` can be asked for again; `blocked` can be changed only in Settings. */
export type LocationPermission =
  'unasked' | 'precise' | 'approximate' | 'denied' | 'blocked';

export interface LocationAccess {
  permission: LocationPermission;
  servicesOn: boolean;
}

export interface LocationService {
  access(): Promise<LocationAccess>;
  /** Asks for while-in-use permission. */
  request(): Promise<void>;
  lastKnown(): Promise<Fix | null>;
  /** `onTrouble` means that access may have changed. */
  watch(onFix: (fix: Fix) => void, onTrouble: () => void): Promise<Unsubscribe>;
  /** The way that the device points, clockwise from north. */
  watchHeading(onHeading: (degrees: number) => void): Promise<Unsubscribe>;
}
