import {DAY_MS, MINUTE_MS} from '../time/durations';

export const MAX_FRIENDS = 50;
export const REQUEST_LIFE_MS = 7 * DAY_MS;
export const POSITION_FRESH_MS = 10 * MINUTE_MS;

/** How long a position or an SOS event is kept, on the server and on friends' phones. */
export const WHEREABOUTS_LIFE_MS = DAY_MS;

export interface Presence {
  /** What the friends list says. `unseen` means that no position is known. */
  status: 'sharing' | 'paused' | 'last_seen' | 'unseen';
  /** How the map draws the avatar. A pause freezes it, and it turns grey as it ages. */
  avatar: 'live' | 'grey' | 'none';
  ageMs: number | null;
}

/** `now` is by the server's clock, which stamps every position. */
export function friendPresence(
  friend: {sharingPaused: boolean; position: {at: string} | null},
  now: number,
): Presence {
  const ageMs =
    friend.position && Math.max(0, now - Date.parse(friend.position.at));
  if (ageMs === null || ageMs >= WHEREABOUTS_LIFE_MS) {
    const status = friend.sharingPaused ? 'paused' : 'unseen';
    return {status, avatar: 'none', ageMs: null};
  }
  const isFresh = ageMs <= POSITION_FRESH_MS;
  const unpaused = isFresh ? 'sharing' : 'last_seen';
  return {
    status: friend.sharingPaused ? 'paused' : unpaused,
    avatar: isFresh ? 'live' : 'grey',
    ageMs,
  };
}
