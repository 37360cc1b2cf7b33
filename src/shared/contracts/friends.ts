import * as v from 'valibot';
import {MAX_FRIENDS} from '../rules/friends';
import {InviteCode} from './inputs';
import {
  Accuracy,
  AgeMs,
  Altitude,
  Instant,
  Key,
  Latitude,
  Longitude,
  Uuid,
} from './primitives';

const whereabouts = {
  lat: Latitude,
  lng: Longitude,
  altitudeM: Altitude,
  accuracyM: Accuracy,
  resortId: Key,
};

/** The phone's `at` is not trusted: the server stamps the position as `ageMs` before it arrived. */
export const PositionUpdate = v.object({
  ...whereabouts,
  at: v.optional(v.union([Instant, v.number()])),
  ageMs: AgeMs,
  /** Removals that are still on their way. These friendships end before the position is stored. */
  removedFriendIds: v.optional(
    v.pipe(v.array(Uuid), v.maxLength(2 * MAX_FRIENDS)),
    [],
  ),
});
export type PositionUpdate = v.InferOutput<typeof PositionUpdate>;

export const Position = v.object({userId: Uuid, ...whereabouts, at: Instant});
export type Position = v.InferOutput<typeof Position>;

export const Person = v.object({userId: Uuid, displayName: v.string()});
export type Person = v.InferOutput<typeof Person>;

export const Friend = v.object({
  ...Person.entries,
  sharingPaused: v.boolean(),
  position: v.nullable(Position),
});
export type Friend = v.InferOutput<typeof Friend>;

/** `userId` and `displayName` are the other person's. */
export const FriendRequest = v.object({
  id: Uuid,
  direction: v.picklist(['incoming', 'outgoing']),
  ...Person.entries,
  createdAt: Instant,
  expiresAt: Instant,
});
export type FriendRequest = v.InferOutput<typeof FriendRequest>;

export const FriendList = v.object({
  friends: v.array(Friend),
  requests: v.array(FriendRequest),
});
export type FriendList = v.InferOutput<typeof FriendList>;

export const Invitation = v.object({inviteCode: InviteCode});

/** Asking someone who has already asked you makes you friends at once. */
export const SentRequest = v.object({
  id: Uuid,
  state: v.picklist(['pending', 'accepted']),
});
export type SentRequest = v.InferOutput<typeof SentRequest>;
