import {bboxContains} from '../../../shared/geo/bbox';
import {isWeakFix} from '../../../shared/geo/fixQuality';
import type {Bbox, Fix} from '../../../shared/geo/types';
import type {GpsState} from '../../lib/gpsStates';
import type {PositionState} from './position';

/** A skier covers some 300 m in this time. */
export const FRESH_FIX_MS = 30_000;

/** Below this, a fix's course is noise and the compass knows better. */
const COURSE_FROM_MPS = 1.5;

/** Browsers do not say when they blur the position on purpose, but no real fix is this poor. */
const APPROXIMATE_FROM_M = 1000;

export function isOldFix({at}: Fix, now: number): boolean {
  return now - at > FRESH_FIX_MS;
}

/** The one thing about the position that the skier most needs to know. */
export function gpsStateOf(
  {isPretend, permission, servicesOn, fix}: PositionState,
  resortBbox: Bbox,
  now: number,
): GpsState {
  if (isPretend) return 'pretend';
  // With the services off, iOS reports every app as refused.
  if (!servicesOn) return 'services_off';
  if (permission === 'approximate') return 'approximate';
  if (permission !== 'precise') return 'not_allowed';
  if (!fix) return 'searching';
  if (isOldFix(fix, now)) return 'old';
  if (!bboxContains(resortBbox, fix)) return 'far';
  if ((fix.accuracyM ?? 0) >= APPROXIMATE_FROM_M) return 'approximate';
  return isWeakFix(fix) ? 'weak' : 'good';
}

export function headingOf(fix: Fix, compassDeg: number | null): number | null {
  const isMoving = (fix.speedMps ?? 0) >= COURSE_FROM_MPS;
  return isMoving ? (fix.headingDeg ?? compassDeg) : compassDeg;
}
