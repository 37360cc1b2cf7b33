import type {Conditions} from '../../../shared/routing/types';
import {usualMaximum, type PreferencesState} from '../core/preferences';

/** What one route does differently from the skier's preferences. */
export type RouteOptions = Pick<
  Conditions,
  'maxDifficulty' | 'avoidDragLifts' | 'isPlanningOnly'
>;

export type FullConditions = Conditions &
  Required<
    Omit<Conditions, 'rideDown' | 'avoidedIds' | 'allowedIds' | 'closingById'>
  >;

export function conditionsFor(
  preferences: PreferencesState,
  moment: Pick<
    FullConditions,
    'statusById' | 'hoursById' | 'reportedClosedIds' | 'departAt'
  >,
  options: RouteOptions,
): FullConditions {
  return {
    level: preferences.level,
    maxDifficulty: options.maxDifficulty ?? usualMaximum(preferences),
    avoidDragLifts: options.avoidDragLifts ?? preferences.avoidDragLifts,
    isPlanningOnly: options.isPlanningOnly ?? false,
    ...moment,
  };
}
