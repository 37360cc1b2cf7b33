import * as v from 'valibot';
import {DIFFICULTIES} from '../../../shared/resort/vocabulary';
import type {Conditions} from '../../../shared/routing/types';
import {localDay, localMinutes} from '../../../shared/time/localTime';
import {usualMaximum, type PreferencesState} from '../core/preferences';
import {avoidedAt, closingsAt, type NotesState} from './wayNotes';

const flag = v.optional(v.boolean());
const ids = v.optional(
  v.array(v.string()) as v.GenericSchema<readonly string[]>,
);

/** What one route does differently from the skier's preferences and notes. Guidance stores it. */
export const RouteOptions = v.object({
  maxDifficulty: v.optional(v.picklist(DIFFICULTIES)),
  avoidDragLifts: flag,
  isPlanningOnly: flag,
  rideDown: flag,
  /** Pistes that are allowed above the maximum. */
  allowedIds: ids,
  /** Lifts and pistes that it avoids, besides those avoided for today. */
  avoidedIds: ids,
  /** Those that it uses though they are avoided. */
  exemptIds: ids,
  /** Counts only while it is ahead. */
  departAt: v.optional(v.number()),
});
export type RouteOptions = v.InferOutput<typeof RouteOptions>;

export type FullConditions = Required<Conditions>;

type News = Pick<
  FullConditions,
  'statusById' | 'hoursById' | 'reportedClosedIds'
>;

/** All that routes depend on and that is not a route's own. */
export interface Circumstances extends News {
  preferences: PreferencesState;
  notes: NotesState;
  timezone: string;
  now: number;
}

const FIRST_LIFTS_MINUTE_OF_DAY = 8 * 60;

/** From the evening until the first lifts, all may be closed, which says nothing of the day to come. */
function isAfterNight(timezone: string, now: number, at: number): boolean {
  return (
    localDay(timezone, at) > localDay(timezone, now) ||
    (at > now && localMinutes(timezone, now) < FIRST_LIFTS_MINUTE_OF_DAY)
  );
}

export function conditionsFor(
  {preferences, notes, timezone, now, ...news}: Circumstances,
  options: RouteOptions,
): FullConditions {
  const departAt = Math.max(now, options.departAt ?? now);
  const avoided = [...avoidedAt(notes, now), ...(options.avoidedIds ?? [])];
  return {
    level: preferences.level,
    maxDifficulty: options.maxDifficulty ?? usualMaximum(preferences),
    avoidDragLifts: options.avoidDragLifts ?? preferences.avoidDragLifts,
    isPlanningOnly: options.isPlanningOnly ?? false,
    rideDown: options.rideDown ?? false,
    allowedIds: options.allowedIds ?? [],
    avoidedIds: [...new Set(avoided)].filter(
      id => !options.exemptIds?.includes(id),
    ),
    closingById: closingsAt(notes, now),
    departAt,
    ...news,
    ...(isAfterNight(timezone, now, departAt) && {
      statusById: {},
      reportedClosedIds: [],
    }),
  };
}
