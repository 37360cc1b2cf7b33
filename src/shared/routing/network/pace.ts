import type {GraphEdge} from '../../resort/model';
import type {Level} from '../../resort/vocabulary';
import {MINUTE_MS} from '../../time/durations';

const SKI_MPS: Record<Level, number> = {
  beginner: 4,
  intermediate: 6,
  advanced: 8,
  expert: 10,
};
const LIFT_MPS = 4;
const WALK_MPS = 1;

export const LIFT_WAIT_MS = 3 * MINUTE_MS;

/** Nine times in ten, a real trip takes less than this many times its estimate. Nobody keeps to an expert's pace all day. */
export const SLOWNESS: Record<Level, number> = {
  beginner: 1.3,
  intermediate: 1.4,
  advanced: 1.55,
  expert: 1.7,
};

/** People come to ski, so the search counts this on top of a ride down that takes `ms`. */
export function rideDownExtraMs(ms: number): number {
  return ms + 10 * MINUTE_MS;
}

// Times are whole milliseconds: sums then agree exactly in whatever order they
// are made, and an interpreter need not allocate a float for each.

export function rideMs(lengthM: number): number {
  return Math.round((lengthM / LIFT_MPS) * 1000);
}

export function walkMs(lengthM: number): number {
  return Math.round((lengthM / WALK_MPS) * 1000);
}

export function edgeMs({kind, lengthM}: GraphEdge, level: Level): number {
  if (kind === 'slope') return Math.round((lengthM / SKI_MPS[level]) * 1000);
  return kind === 'lift' ? rideMs(lengthM) + LIFT_WAIT_MS : walkMs(lengthM);
}

export function etaMinutes(ms: number): number {
  return Math.max(1, Math.round(ms / MINUTE_MS));
}
