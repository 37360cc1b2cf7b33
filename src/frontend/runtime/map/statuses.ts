import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import type {HoursById, StatusById} from '../../../shared/resort/model';
import {FeedCursor} from '../../../shared/rules/FeedCursor';
import {
  hoursOf,
  openOnlyInHours,
  statusesNow,
  withEntries,
} from '../../../shared/rules/officialStatus';
import type {Account} from '../account/createAccount';
import type {Edit} from '../account/mirror';
import type {Core} from '../core/createCore';
import {StoredResortStatus} from '../core/storedRecords';

const CacheSchema = v.object({
  byResort: v.record(v.string(), StoredResortStatus),
});

type Cache = v.InferOutput<typeof CacheSchema>;
type Board = Cache['byResort'][string];

/** Times are epoch milliseconds on the server's clock. */
export interface Statuses {
  statusById: StatusById;
  hoursById: HoursById;
  /** The operator's latest change, if there has been one. */
  updatedAt: number | null;
  /** The same for each slope or lift that the operator has set. */
  updatedAtById: Readonly<Record<string, number | undefined>>;
  /** Until when all of this is known to have been current. */
  checkedAt: number | null;
}

const NONE: Statuses = {
  statusById: {},
  hoursById: {},
  updatedAt: null,
  updatedAtById: {},
  checkedAt: null,
};

/** Longer delays overflow a timer. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

/** The same object spares the map and every route a recomputation. */
function keptIfSame<T>(before: T, after: T): T {
  return JSON.stringify(before) === JSON.stringify(after) ? before : after;
}

/** The open resort's official status: cached on the device, fetched on each connection and kept live by the socket. */
export function createStatuses(
  {stores, resorts, clock, services: {api}}: Core,
  account: Account,
): StoreApi<Statuses> {
  const cache = stores.open<Cache>({
    key: 'liftStatus',
    version: 1,
    schema: CacheSchema,
    initial: {byResort: {}},
  });
  const store = createStore(() => NONE);
  const openId = (): string | undefined =>
    resorts.store.getState().pkg?.resort.id;
  let lapseTimer: ReturnType<typeof setTimeout> | undefined;

  function publish(): void {
    clearTimeout(lapseTimer);
    const {pkg} = resorts.store.getState();
    const known = pkg && cache.getState().byResort[pkg.resort.id];
    if (!known) return store.setState(NONE);
    const {entries, updatedAt, checkedAt} = known;
    const now = clock.now();
    const hoursById = hoursOf(entries);
    const {statusById, changesAt} = openOnlyInHours(
      pkg,
      {statusById: statusesNow(entries, now), hoursById},
      now,
    );
    const before = store.getState();
    store.setState({
      statusById: keptIfSame(before.statusById, statusById),
      hoursById: keptIfSame(before.hoursById, hoursById),
      updatedAt: updatedAt === null ? null : Date.parse(updatedAt),
      updatedAtById: Object.fromEntries(
        entries.map(entry => [entry.targetId, Date.parse(entry.updatedAt)]),
      ),
      checkedAt,
    });
    const waits = entries
      .map(({lapsesAt}) => (lapsesAt === null ? 0 : Date.parse(lapsesAt) - now))
      .concat(changesAt - now)
      .filter(waitMs => waitMs > 0 && waitMs < Infinity);
    if (waits.length > 0) {
      lapseTimer = setTimeout(publish, Math.min(LONGEST_WAIT_MS, ...waits));
    }
  }

  /** Edits the open resort's board. `change` may give nothing, to leave it. */
  function onBoard(change: (known?: Board) => Board | undefined): Edit<Cache> {
    const id = openId() ?? '';
    return ({byResort}) => {
      const board = change(byResort[id]);
      return board ? {byResort: {...byResort, [id]: board}} : {};
    };
  }

  const cursor = new FeedCursor();
  const {edit, restart, refreshUnlessFetching} = account.mirror<Cache>({
    store: cache,
    isPolled: true,
    isPublicAndCurrent: ({statusRevision}) =>
      cursor.since === String(statusRevision),
    fetch() {
      const id = openId();
      if (id === undefined) return null;
      const since = cache.getState().byResort[id] && cursor.since;
      return api
        .call('getStatusChanges', {params: {id}, query: {since}})
        .then(({revision, isWhole, entries, ...status}) =>
          onBoard(known => {
            cursor.reset(revision);
            const held = isWhole ? [] : (known?.entries ?? []);
            return {
              ...status,
              entries: withEntries(held, entries),
              checkedAt: clock.now(),
            };
          }),
        );
    },
    forgetProgress: () => cursor.reset(),
    stamp(at) {
      const checkedAt = at + clock.store.getState().offsetMs;
      return onBoard(known => known && {...known, checkedAt});
    },
  });

  account.realtime.on('status:changed', ({revision, after, ...news}) => {
    if (news.resortId !== openId()) return;
    edit(
      onBoard(known => {
        const entries = news.entries.filter(({targetId}) =>
          cursor.accept(targetId, revision),
        );
        cursor.advance({revision, after});
        if (entries.length === 0) return undefined;
        // A change of hours alone comes with the date of its lift's status.
        const isOlder = (news.updatedAt ?? '') < (known?.updatedAt ?? '');
        return {
          ...news,
          ...(isOlder && {updatedAt: known?.updatedAt}),
          entries: withEntries(known?.entries ?? [], entries),
          checkedAt: known?.checkedAt ?? clock.now(),
        };
      }),
    );
    if (!cursor.advance({revision, after})) refreshUnlessFetching();
  });
  resorts.store.subscribe(({pkg}, before) => {
    if (pkg === before.pkg) return;
    publish();
    restart();
  });
  cache.subscribe(publish);
  clock.store.subscribe(publish);
  publish();
  return store;
}
