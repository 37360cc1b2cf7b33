// The shapes in which the phone keeps its copies of the server's records. They are apart from
// the contracts, so that a stricter rule or a new field on the wire cannot make a saved store
// unreadable. They check types only. A new field needs a default here, or a `migrate` step.
import * as v from 'valibot';
import {
  DIFFICULTIES,
  LEVELS,
  POI_CATEGORIES,
  STATUSES,
} from '../../../shared/resort/vocabulary';
import {
  CONDITIONS,
  REPORT_STATES,
  TARGET_TYPES,
} from '../../../shared/rules/reports';
import {SAVED_END_KINDS} from '../../../shared/rules/skiRoom';

const [text, number, flag] = [v.string(), v.number(), v.boolean()];
const [textOrNull, numberOrNull] = [v.nullable(text), v.nullable(number)];

const spot = {lat: number, lng: number, altitudeM: numberOrNull};
const person = {userId: text, displayName: text};

export const StoredUser = v.object({
  id: text,
  username: text,
  displayName: text,
  level: v.picklist(LEVELS),
  inviteCode: text,
  createdAt: text,
  sharingPaused: flag,
  rulesAccepted: flag,
});

export const StoredFriend = v.object({
  ...person,
  sharingPaused: flag,
  position: v.nullable(
    v.object({
      userId: text,
      ...spot,
      accuracyM: numberOrNull,
      resortId: text,
      at: text,
    }),
  ),
});

export const StoredFriendRequest = v.object({
  id: text,
  direction: v.picklist(['incoming', 'outgoing']),
  ...person,
  createdAt: text,
  expiresAt: text,
});

export const StoredReport = v.object({
  id: text,
  authorId: text,
  authorName: text,
  resortId: text,
  targetType: v.picklist(TARGET_TYPES),
  targetId: text,
  condition: v.picklist(CONDITIONS),
  comment: text,
  confirmations: number,
  flags: number,
  state: v.picklist(REPORT_STATES),
  createdAt: text,
  expiresAt: text,
  confirmedByMe: flag,
  flaggedByMe: flag,
});

export const StoredSosAlert = v.object({
  id: text,
  ...person,
  lat: numberOrNull,
  lng: numberOrNull,
  altitudeM: numberOrNull,
  accuracyM: numberOrNull,
  resortId: textOrNull,
  at: text,
  fixAt: textOrNull,
  safeAt: v.optional(textOrNull, null),
  isSeen: flag,
});

export const StoredResortStatus = v.object({
  resortId: text,
  updatedAt: textOrNull,
  entries: v.array(
    v.object({
      targetType: v.picklist(TARGET_TYPES),
      targetId: text,
      status: v.picklist(STATUSES),
      updatedAt: text,
      lapsesAt: textOrNull,
      hours: v.optional(v.array(v.object({opensAt: text, closesAt: text}))),
    }),
  ),
  checkedAt: number,
});

export const StoredDeparturePoint = v.object({
  id: text,
  name: text,
  ...spot,
  resortId: text,
  isDefault: flag,
});

const savedEnd = {
  ...spot,
  of: v.optional(
    v.object({
      kind: v.picklist(SAVED_END_KINDS),
      id: text,
      category: v.optional(v.picklist(POI_CATEGORIES)),
    }),
  ),
};

export const StoredItinerary = v.object({
  id: text,
  resortId: text,
  startLatLng: v.object(savedEnd),
  endLatLng: v.object(savedEnd),
  stops: v.optional(v.array(v.object({...savedEnd, stayMin: number})), []),
  choices: v.optional(
    v.nullable(
      v.object({
        avoidDragLifts: flag,
        rideDown: flag,
        avoidedIds: v.array(text),
        allowedIds: v.array(text),
        departAt: textOrNull,
      }),
    ),
    null,
  ),
  maxDifficulty: v.picklist(DIFFICULTIES),
  edgeIds: v.array(text),
  distanceM: number,
  etaMin: number,
  savedName: textOrNull,
  createdAt: text,
});

export const StoredResort = v.object({
  id: text,
  name: text,
  country: text,
  secondCountry: textOrNull,
  bbox: v.tuple([number, number, number, number]),
  centre: v.object({lat: number, lng: number}),
  timezone: text,
  isPractice: flag,
  packageVersion: number,
  package: v.nullable(
    v.object({
      formatVersion: number,
      sha256: text,
      sizeBytes: number,
      dataDate: textOrNull,
    }),
  ),
});
