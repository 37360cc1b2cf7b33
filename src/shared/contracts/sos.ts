import * as v from 'valibot';
import {Person} from './friends';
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

export const SOS_CHANNELS = ['call', 'sms', 'share'] as const;

/** Someone with no position at all can still alert their friends. */
const whereabouts = {
  lat: v.nullish(Latitude, null),
  lng: v.nullish(Longitude, null),
  altitudeM: Altitude,
  accuracyM: Accuracy,
  resortId: v.nullish(Key, null),
};

export const NewSos = v.pipe(
  v.object({
    /** One id per emergency. Sent again with a newer position, it moves the friends' pin. */
    clientId: v.optional(Uuid),
    ...whereabouts,
    channel: v.picklist(SOS_CHANNELS),
    ageMs: AgeMs,
    /** How old the position already was when this was written. */
    fixAgeMs: AgeMs,
  }),
  v.check(
    ({lat, lng}) => (lat === null) === (lng === null),
    'Give both lat and lng, or neither.',
  ),
);
export type NewSos = v.InferOutput<typeof NewSos>;

export const SosReceipt = v.object({id: Uuid, friendsAlerted: v.number()});
export type SosReceipt = v.InferOutput<typeof SosReceipt>;

/** The user's own SOS, which friends still see as a call for help. */
export const StandingSos = v.object({id: Uuid, at: Instant});
export type StandingSos = v.InferOutput<typeof StandingSos>;

export const SosAlert = v.object({
  id: Uuid,
  ...Person.entries,
  ...whereabouts,
  at: Instant,
  /** When the position was measured, or null without one. */
  fixAt: v.nullable(Instant),
  /** When the sender said that they are safe, or null while the alert stands. */
  safeAt: v.nullish(Instant, null),
});
export type SosAlert = v.InferOutput<typeof SosAlert>;
