// Finishes what someone who signed out had begun: at the next connection it sends their unsent
// writes, out of sight of whoever uses the phone now, and then revokes their token. A write that
// cannot be sent waits for their return, until it expires or their account is deleted.
import type {WriteName} from '../../../shared/contracts/queuedWrites';
import {RETENTION_DAYS} from '../../../shared/privacy/terms';
import {DAY_MS} from '../../../shared/time/durations';
import {failureCode} from '../../services/api/ApiFailure';
import type {Core} from '../core/createCore';
import {readDepartures, writeDepartures, type Departure} from './departureList';
import {isFinal, type Outbox} from './outbox';
import {
  inputToSend,
  isLeft,
  isProtective,
  type OutboxEntry,
} from './outboxEntry';
import {createRetrier} from './retrier';
import type {Session} from './session';

/** Owns the writes that a person who has left made as a guest. They are still sent with no token. */
const FORMER_GUEST = 'former guest';

export interface Departures {
  /** The writes that belong to nobody who is here. */
  leftWrites(): (OutboxEntry & {expiresAt: number})[];
  /** Tries now. Never rejects. */
  settle(): Promise<void>;
}

export function createDepartures(
  core: Core,
  session: Session,
  outbox: Outbox,
): Departures {
  const {api, secrets, lifecycle} = core.services;
  const retrier = createRetrier(core, () => void settle());
  let settling = Promise.resolve();

  function leftWrites(): ReturnType<Departures['leftWrites']> {
    const left = outbox.store
      .getState()
      .entries.filter(entry => isLeft(entry, session.store.getState()));
    const departures = left.length > 0 ? readDepartures(secrets) : [];
    return left.map(entry => {
      const leftAt = departures
        .filter(({owner}) => owner?.id === entry.ownerId)
        .map(({at}) => at);
      const since = Math.max(entry.writtenAt, ...leftAt);
      return {...entry, expiresAt: since + RETENTION_DAYS.left * DAY_MS};
    });
  }

  const writesOf = (ownerId?: string): OutboxEntry[] =>
    leftWrites().filter(entry => entry.ownerId === ownerId);

  const changeEntries = (change: (entry: OutboxEntry) => OutboxEntry): void =>
    outbox.store.setState(({entries}) => ({entries: entries.map(change)}));

  /** Drops expired writes, and all that is known of a departure once nothing needs it. */
  function tidy(revoked?: string): void {
    for (const {id, expiresAt} of leftWrites()) {
      if (expiresAt <= Date.now()) outbox.dismiss(id);
    }
    const before = readDepartures(secrets);
    const after = before
      .map(({at, token, owner}) => ({
        at,
        token: token === revoked ? null : token,
        owner: writesOf(owner?.id).length > 0 ? owner : null,
      }))
      .filter(({token, owner}) => token ?? owner);
    if (JSON.stringify(after) !== JSON.stringify(before))
      writeDepartures(secrets, after);
  }

  /** Gives the writes that the server could not take now. Rejects with no connection. */
  async function send(
    ownerId: string | undefined,
    token: string | null,
  ): Promise<WriteName[]> {
    const held: WriteName[] = [];
    const waiting = writesOf(ownerId).filter(({refusal}) => refusal === null);
    for (const entry of [
      ...waiting.filter(({name}) => isProtective(name)),
      ...waiting.filter(({name}) => !isProtective(name)),
    ]) {
      // Its owner may have come back, or the phone been wiped, meanwhile.
      const isStillLeft = writesOf(ownerId).some(({id}) => id === entry.id);
      if (!isStillLeft || held.includes(entry.name)) continue;
      try {
        await api.call(entry.name, inputToSend(entry, Date.now()), token);
        outbox.dismiss(entry.id);
      } catch (error) {
        const refusal = failureCode(error);
        if (refusal === 'offline') throw error;
        if (refusal === 'unauthorized') return [];
        if (!isFinal(refusal)) held.push(entry.name);
        else
          changeEntries(each =>
            each.id === entry.id ? {...each, refusal} : each,
          );
      }
    }
    return held;
  }

  async function watchAccount(id: string, key: string): Promise<void> {
    const {isErased, watchKey} = await api.call('watchErasure', {body: {key}});
    if (isErased) writesOf(id).forEach(entry => outbox.dismiss(entry.id));
    else if (watchKey !== key)
      writeDepartures(
        secrets,
        readDepartures(secrets).map(each =>
          each.owner?.id === id ? {...each, owner: {id, key: watchKey}} : each,
        ),
      );
  }

  /** False if it needs another try. */
  async function finish({token, owner}: Departure): Promise<boolean> {
    if (token !== null) {
      const held = await send(owner?.id, token);
      // The token is kept until the server has these.
      if (held.some(isProtective)) return false;
      await api.call('logout', {}, token).catch((error: unknown) => {
        if (failureCode(error) !== 'unauthorized') throw error;
      });
      tidy(token);
    }
    if (owner?.key && writesOf(owner.id).length > 0)
      await watchAccount(owner.id, owner.key);
    return true;
  }

  async function finishAll(): Promise<void> {
    tidy();
    const tries = [
      send(FORMER_GUEST, null).then(held => held.length === 0),
      ...readDepartures(secrets).map(finish),
    ];
    const done = await Promise.all(tries.map(each => each.catch(() => false)));
    tidy();
    if (done.includes(false)) retrier.later();
    else retrier.rest();
  }

  const settle = (): Promise<void> =>
    (settling = settling.then(finishAll).catch(retrier.later));

  session.onSignOut(reason => {
    if (
      reason === 'left' &&
      outbox.store.getState().entries.some(({ownerId}) => ownerId === null)
    )
      changeEntries(entry => ({
        ...entry,
        ownerId: entry.ownerId ?? FORMER_GUEST,
      }));
    void settle();
  });
  lifecycle.onForegroundChange(isForeground => isForeground && void settle());
  void settle();

  return {leftWrites, settle};
}
