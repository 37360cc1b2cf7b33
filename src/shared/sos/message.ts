// What an SOS says, to which numbers, and when friends get a newer position.

import type {Fix} from '../geo/types';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../time/durations';

/** An older position is only the last known one, and is given with its age. */
const CURRENT_MS = 30 * SECOND_MS;

export function isLastKnown(fix: Fix, now: number): boolean {
  return now - fix.at > CURRENT_MS;
}

/** Five decimals are about a metre. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(5);
}

function ageText(ageMs: number): string {
  if (ageMs < 2 * MINUTE_MS) return `${Math.round(ageMs / SECOND_MS)} s`;
  return ageMs < 2 * HOUR_MS
    ? `${Math.round(ageMs / MINUTE_MS)} min`
    : `${Math.round(ageMs / HOUR_MS)} h`;
}

/**
 * "SOS <lat>,<lng> ±<acc>m alt <m> <resort> <UTC time>", the same in every language.
 * The coordinates come first, so that they are in the first part of a split SMS.
 */
export function sosText(
  fix: Fix | null,
  resortName: string | null,
  now: number,
): string {
  const time = new Date(now).toISOString().replace(/\.\d+Z$/, 'Z');
  const whole = (metres: number | null) =>
    metres === null ? '?' : Math.round(metres);
  const position = fix
    ? `${formatDegrees(fix.lat)},${formatDegrees(fix.lng)} ±${whole(fix.accuracyM)}m alt ${whole(fix.altitudeM)}`
    : 'position unknown';
  const age =
    fix &&
    isLastKnown(fix, now) &&
    `(last known position, ${ageText(now - fix.at)} old)`;
  return ['SOS', position, resortName, time, age].filter(Boolean).join(' ');
}
