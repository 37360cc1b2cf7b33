import {bboxContains} from '../geo/bbox';
import {isWeakFix} from '../geo/fixQuality';
import type {Fix, LatLng} from '../geo/types';
import type {ResortInfo} from '../resort/model';
import {SECOND_MS} from '../time/durations';

export const UPLOAD_INTERVAL_MS = {
  foreground: 15 * SECOND_MS,
  background: 60 * SECOND_MS,
} as const;

export type UploadRefusal =
  'sharing_paused' | 'no_friends' | 'weak_fix' | 'outside_resorts';

type Area = Pick<ResortInfo, 'id' | 'bbox'>;

export interface Sharer {
  sharingPaused: boolean;
  hasFriends: boolean;
}

/** The resort that holds a place. Where boxes overlap, the preferred one wins. */
export function resortAt<T extends Area>(
  resorts: readonly T[],
  place: LatLng,
  preferredId?: string | null,
): T | undefined {
  const around = resorts.filter(({bbox}) => bboxContains(bbox, place));
  return around.find(({id}) => id === preferredId) ?? around[0];
}

/** Why this person shares no position at all, if so. */
export function sharerRefusal(sharer: Sharer): UploadRefusal | null {
  if (sharer.sharingPaused) return 'sharing_paused';
  return sharer.hasFriends ? null : 'no_friends';
}

/** Why this fix is not for sharing, if so. */
export function fixRefusal(
  fix: Pick<Fix, 'lat' | 'lng' | 'accuracyM'>,
  resorts: readonly Area[],
): UploadRefusal | null {
  if (isWeakFix(fix)) return 'weak_fix';
  return resortAt(resorts, fix) ? null : 'outside_resorts';
}

/** Both times are by the phone's clock; one that was set back must not stall uploads. */
export function isUploadDue(
  lastUploadAt: number | null,
  now: number,
  mode: keyof typeof UPLOAD_INTERVAL_MS,
): boolean {
  return (
    lastUploadAt === null ||
    now < lastUploadAt ||
    now - lastUploadAt >= UPLOAD_INTERVAL_MS[mode]
  );
}
