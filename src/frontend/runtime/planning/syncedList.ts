import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {DeparturePoint, Itinerary} from '../../../shared/contracts/saved';
import {
  mergeSaved,
  withChanges,
  type Changed,
} from '../../../shared/rules/sync';
import type {Account} from '../account/createAccount';
import type {Edit} from '../account/mirror';
import type {Core} from '../core/createCore';

type Item = DeparturePoint | Itinerary;

type Save<T> = T & {changed: Changed<T>};

interface Declaration<T extends Item> {
  key: 'skiRoom' | 'itineraries';
  schema: v.GenericSchema<unknown, T>;
  list: () => Promise<{items: T[]; deletedIds: string[]}>;
  save: 'saveDeparturePoint' | 'saveItinerary';
  delete: 'deleteDeparturePoint' | 'deleteItinerary';
  /** Adds an item to the list, or replaces the one with its id. */
  place(items: T[], item: T): T[];
  /** Restores the list's own rules after a merge. `queued` are the changes that still wait, oldest first. */
  tidy?: (items: T[], queued: Save<T>[]) => T[];
  /** What an item that only this phone has may change in the account, besides being added. */
  claims?: (item: T) => Changed<T>;
}

export interface SyncedList<T extends Item> {
  store: StoreApi<{items: T[]}>;
  /** Stores a new or changed item, and queues it for the server. With `changed`, another phone's edits to the other fields stay. */
  put(item: T, changed?: Changed<T>): void;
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

  const keyOf = (id: string, changed?: Changed<T>): string =>
    [key, id, ...(changed ?? []).map(String)].join(':');

  function upload(item: T, changed: Changed<T>): void {
    const body: Item = Object.assign({changed}, item);
    outbox.enqueue(
      save,
      {params: {id: item.id}, body},
      keyOf(item.id, changed),
    );
  }

  const waiting = <Name extends typeof save | typeof declaration.delete>(
    name: Name,
  ) => outbox.entries(name).filter(({refusal}) => refusal === null);

  function dismissSaves(id: string, which: 'all' | 'refused'): void {
    for (const entry of outbox.entries(save)) {
      if (entry.input.params.id === id && (which === 'all' || entry.refusal))
        outbox.dismiss(entry.id);
    }
  }

  /** What the account had no room for outlives a sign-out here, in the queue. */
  const turnedAway = (): T[] =>
    outbox.entries(save).flatMap(({refusal, input}) => {
      const item = v.safeParse(declaration.schema, input.body);
      return refusal !== null && item.success ? [item.output] : [];
    });

  async function fetch(): Promise<Edit<{items: T[]}>> {
    await outbox.flush();
    // Read before asking: a write that lands meanwhile may be missing from the answer.
    const saves = waiting(save).map(({input}) => input.body as Save<T>);
    const deletedIds = waiting(declaration.delete).map(
      ({input}) => input.params.id,
    );
    const server = await declaration.list();
    return ({items: local}) => {
      const kept = turnedAway().reduce(
        (all, item) =>
          local.some(({id}) => id === item.id)
            ? all
            : [...all.filter(({id}) => id !== item.id), item],
        local,
      );
      const merged = mergeSaved(kept, server, {saves, deletedIds});
      const items = tidy(merged.items, saves);
      const missing = new Set(merged.toUpload.map(({id}) => id));
      for (const item of items.filter(({id}) => missing.has(id)))
        upload(item, declaration.claims?.(item));
      return {items};
    };
  }

  const {edit, refresh} = account.mirror({store, fetch, subject: key});
  const drop = (id: string): void =>
    edit(({items}) => ({
      items: tidy(
        items.filter(item => item.id !== id),
        [],
      ),
    }));

  outbox.onOutcome(save, ({refusal}, entry) => {
    const {id} = entry.input.params;
    if (refusal === null) dismissSaves(id, 'refused');
    if (refusal !== 'deleted') return;
    dismissSaves(id, 'all');
    drop(id);
  });

  return {
    store,
    sync: refresh,
    put(item, changed) {
      edit(({items}) => {
        const current = items.find(({id}) => id === item.id) ?? item;
        return {items: place(items, withChanges(current, item, changed))};
      });
      upload(item, changed);
    },
    remove(id) {
      dismissSaves(id, 'all');
      outbox.enqueue(declaration.delete, {params: {id}}, keyOf(id));
      drop(id);
    },
  };
}
