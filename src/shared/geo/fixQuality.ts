import type {Fix} from './types';

export const WEAK_ACCURACY_M = 50;

/** A fix that does not state its accuracy cannot be trusted either. */
export function isWeakFix({accuracyM}: Pick<Fix, 'accuracyM'>): boolean {
  return accuracyM === null || accuracyM > WEAK_ACCURACY_M;
}
