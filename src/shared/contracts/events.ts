import * as v from 'valibot';
import type {ApiError} from './errors';
import {Friend, FriendRequest, Position, PositionUpdate} from './friends';
import {ByUser, feedStep, Instant, Key, Uuid} from './primitives';
import {NewReport, Report} from './reports';
import {ResortStatus} from './resorts';
import {SosAlert} from './sos';

/** Open to guests. It takes `resort:watch` and carries only `status:changed`. */
export const STATUS_NAMESPACE = '/status';

/** In the handshake's `auth.known`: spares the replay of requests, and of positions if none has changed. */
export const AlreadyKnown = v.object({positionsSum: v.number()});
export type AlreadyKnown = v.InferOutput<typeof AlreadyKnown>;

export function positionsSum(
  friends: {position: {at: string} | null}[],
): number {
  return friends.reduce(
    (sum, {position}) => sum + (position ? Date.parse(position.at) : 0),
    0,
  );
}

/** The acknowledgement's `data` for `resort:watch`. */
export const Watching = v.object({
  /** See `retryWaitMs`. */
  spreadMs: v.number(),
  /** Whoever holds this revision of the status need not fetch it. */
  statusRevision: v.number(),
});
export type Watching = v.InferOutput<typeof Watching>;

/** The user's own data of which `session:ready` gives a version. */
export type Subject = 'profile' | 'friends' | 'sos' | 'skiRoom' | 'itineraries';

export const CLIENT_EVENTS = {
  'position:update': PositionUpdate,
  'report:new': v.object({resortId: Key, ...NewReport.entries}),
  'report:confirm': v.object({id: Uuid}),
  /** Narrows reports, or status, to one resort. Until then a socket hears of all. */
  'resort:watch': v.object({resortId: Key}),
};

export const SERVER_EVENTS = {
  /** Sent on each connection and whenever events were lost, before SOS alerts, open requests and positions are replayed. */
  'session:ready': v.object({
    serverTime: Instant,
    /** A text for each `Subject`, which changes when that does. */
    versions: v.optional(v.record(v.string(), v.string())),
  }),
  /** The server closes the socket after this. */
  'session:ended': v.object({reason: v.picklist(['signed_out', 'deleted'])}),
  /** Something of the user's own has changed, perhaps on another of their phones. Fetch it again. */
  'me:changed': v.object({
    subject: v.picklist(['profile', 'skiRoom', 'sos', 'blocks']),
  }),
  'friend:position': Position,
  'friend:request': FriendRequest,
  /** A new friend, or one who changed their name, paused or resumed. */
  'friend:changed': Friend,
  /** Forget this person: their request, entry, position and SOS alerts. */
  'friend:gone': ByUser,
  /** Posted, confirmed, flagged, hidden or restored. */
  'report:changed': v.object({...Report.entries, ...feedStep}),
  /** Erased along with their author's account. */
  'report:gone': v.object({
    resortId: v.string(),
    ids: v.array(Uuid),
    ...feedStep,
  }),
  'sos:alert': SosAlert,
  /** Only the entries just set. */
  'status:changed': v.object({...ResortStatus.entries, ...feedStep}),
};

export type ClientEvent = keyof typeof CLIENT_EVENTS;
export type ClientPayload<E extends ClientEvent> = v.InferInput<
  (typeof CLIENT_EVENTS)[E]
>;

export type ServerEvent = keyof typeof SERVER_EVENTS;
export type ServerPayload<E extends ServerEvent> = v.InferOutput<
  (typeof SERVER_EVENTS)[E]
>;

/** The reply to a client event that asks for one. The two report events give the report as `data`. */
export type Acknowledgement =
  {ok: true; data?: unknown} | {ok: false; error: ApiError};
