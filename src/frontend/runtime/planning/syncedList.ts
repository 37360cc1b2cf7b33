import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {DeparturePoint, Itinerary} from '../../../shared/contracts/saved';
import {mergeSaved} from '../../../shared/rules/sync';
import type {Account} from '../account/createAccount';
import type {Edit} from '../account/mirror';
import type {Core} from '../core/createCore';

type Item = DeparturePoint | Itinerary;

interface Declaration<T extends Item> {
  key: string;
  schema: v.GenericSchema<unknown, T>;
  list: () => Promise<{items: T[]; deletedIds: string[]}>;
  save: 'saveDeparturePoint' | 'saveItinerary';
  delete: 'deleteDeparturePoint' | 'deleteItinerary';
  /** Adds an item to the list, or replaces the one with its id. */
  place(items: T[], item: T): T[];
  /** Restores the list's own rules after a merge. `pending` are the items whose change is still queued. */
  tidy?: (items: T[], pending: T[]) => T[];
}

export interface SyncedList<T extends Item> {
  store: StoreApi<{items: T[]}>;
  /** Stores a new or changed item, and queues it for the server. */
  put(item: T): void;
  remove(id: string): void;
  /** Merges with the account's copy. Does nothing for a guest, and never rejects. */
  sync(): Promise<void>;
}

/** A list that lives on the device and, while someone is signed in, in their account too. */
export function createSyncedList<T extends Item>(
  {stores, account}: Core & {account: Account},
  declaration: Declaration<T>,
): SyncedList<T> {
  const {key, save, place, tidy = items => items} = declaration;
  const {outbox} = account;
  const store = stores.open<{items: T[]}>({
    key,
    version: 1,
    schema: v.object({items: v.array(declaration.schema)}),
    initial: {items: []},
  });

  function upload(item: T): void {
    outbox.enqueue(
      save,
      {params: {id: item.id}, body: item},
      `${key}:${item.id}`,
    );
  }

  const waitingIds = (name: typeof save | typeof declaration.delete) =>
    outbox
      .entries(name)
      .filter(({refusal}) => refusal === null)
      .map(({input}) => input.params.id);

  /** What the account had no room for outlives a sign-out here, in the queue. */
  const turnedAway = (): T[] =>
    outbox.entries(save).flatMap(({refusal, input}) => {
      const item = v.safeParse(declaration.schema, input.body);
      return refusal !== null && item.success ? [item.output] : [];
    });

  async function fetch(): Promise<Edit<{items: T[]}>> {
    await outbox.flush();
    // Read before asking: a write that lands meanwhile may be missing from the answer.
    const savedIds = waitingIds(save);
    const deletedIds = waitingIds(declaration.delete);
    const server = await declaration.list();
    return ({items: local}) => {
      const merged = mergeSaved([...local, ...turnedAway()], server, {
        savedIds,
        deletedIds,
      });
      const pending = local.filter(({id}) => savedIds.includes(id));
      const items = tidy(merged.items, pending);
      const missing = new Set(merged.toUpload.map(({id}) => id));
      items.filter(({id}) => missing.has(id)).forEach(upload);
      return {items};
    };
  }

  const {edit, refresh} = account.mirror({store, fetch});
  const drop = (id: string): void =>
    edit(({items}) => ({
      items: tidy(
        items.filter(item => item.id !== id),
        [],
      ),
    }));

  outbox.onOutcome(save, ({refusal}, entry) => {
    if (refusal !== 'deleted') return;
    outbox.dismiss(entry.id);
    drop(entry.input.params.id);
  });

  return {
    store,
    sync: refresh,
    put(item) {
      edit(({items}) => ({items: place(items, item)}));
      upload(store.getState().items.find(({id}) => id === item.id) ?? item);
    },
    remove(id) {
      outbox.enqueue(declaration.delete, {params: {id}}, `${key}:${id}`);
      drop(id);
    },
  };
}
