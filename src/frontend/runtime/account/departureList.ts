import * as v from 'valibot';
import {accountPartOf} from '../../../shared/contracts/privacy';
import type {Secrets} from '../../services/types';

/** Someone who has signed out of this phone, for as long as the phone has business of theirs to finish. */
const Departure = v.object({
  at: v.number(),
  /** Until the server has revoked it. */
  token: v.nullable(v.string()),
  /**
   * While they have unsent writes here. `key` asks whether their account was deleted. It starts as
   * their deletion key's first part, which is all of a key from release 1.0.0, so the first
   * connection trades it for a watch key.
   */
  owner: v.nullable(v.object({id: v.string(), key: v.nullable(v.string())})),
});
export type Departure = v.InferOutput<typeof Departure>;

const Saved = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.array(Departure)),
  [],
);

export function readDepartures(secrets: Secrets): Departure[] {
  return v.parse(Saved, secrets.get('departures'));
}

export function writeDepartures(
  secrets: Secrets,
  departures: Departure[],
): void {
  secrets.set('departures', JSON.stringify(departures));
  if (departures.length === 0) void secrets.remove('departures');
}

/** Call it while the keychain still holds the leaving person's keys. */
export function noteDeparture(
  secrets: Secrets,
  userId: string,
  token: string | null,
): void {
  const erasureKey = secrets.get('erasureKey');
  const owner = {
    id: userId,
    key: erasureKey && accountPartOf(erasureKey),
  };
  writeDepartures(secrets, [
    ...readDepartures(secrets),
    {at: Date.now(), token, owner},
  ]);
}
