import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import {ResortStatus} from '../../../shared/contracts/resorts';
import type {StatusById} from '../../../shared/resort/model';
import {mergeStatus, statusesNow} from '../../../shared/rules/officialStatus';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';

const CacheSchema = v.object({
  byResort: v.record(
    v.string(),
    v.object({...ResortStatus.entries, checkedAt: v.number()}),
  ),
});

/** Times are epoch milliseconds on the server's clock. */
export interface Statuses {
  statusById: StatusById;
  /** The operator's latest change, if there has been one. */
  updatedAt: number | null;
  /** The same for each slope or lift that the operator has set. */
  updatedAtById: Readonly<Record<string, number | undefined>>;
  /** When the server last confirmed all of this. */
  checkedAt: number | null;
}

const NONE: Statuses = {
  statusById: {},
  updatedAt: null,
  updatedAtById: {},
  checkedAt: null,
};

/** Longer delays overflow a timer. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

/** The open resort's official status: cached on the device, fetched on each connection and kept live by the socket. */
export function createStatuses(
  {stores, resorts, services: {api, lifecycle}}: Core,
  {realtime}: Account,
): StoreApi<Statuses> {
  const cache = stores.open<v.InferOutput<typeof CacheSchema>>({
    key: 'liftStatus',
    version: 1,
    schema: CacheSchema,
    initial: {byResort: {}},
  });
  const store = createStore(() => NONE);
  const openId = (): string | undefined =>
    resorts.store.getState().pkg?.resort.id;
  let lapseTimer: ReturnType<typeof setTimeout> | undefined;
  let pushes = 0;

  function publish(): void {
    clearTimeout(lapseTimer);
    const known = cache.getState().byResort[openId() ?? ''];
    if (!known) return store.setState(NONE);
    const {entries, updatedAt, checkedAt} = known;
    const now = api.serverNow();
    const statusById = statusesNow(entries, now);
    const before = store.getState().statusById;
    store.setState({
      // The same object spares the map and every route a recomputation.
      statusById:
        JSON.stringify(statusById) === JSON.stringify(before)
          ? before
          : statusById,
      updatedAt: updatedAt === null ? null : Date.parse(updatedAt),
      updatedAtById: Object.fromEntries(
        entries.map(entry => [entry.targetId, Date.parse(entry.updatedAt)]),
      ),
      checkedAt,
    });
    const waits = entries
      .map(({lapsesAt}) => (lapsesAt === null ? 0 : Date.parse(lapsesAt) - now))
      .filter(waitMs => waitMs > 0);
    if (waits.length > 0) {
      lapseTimer = setTimeout(publish, Math.min(LONGEST_WAIT_MS, ...waits));
    }
  }

  function keep(status: ResortStatus): void {
    cache.setState(({byResort}) => ({
      byResort: {
        ...byResort,
        [status.resortId]: {...status, checkedAt: api.serverNow()},
      },
    }));
  }

  async function refresh(): Promise<void> {
    publish();
    const id = openId();
    if (id === undefined) return;
    const pushesBefore = pushes;
    // Without the server the cached status stands, with its age.
    const status = await api
      .call('getStatus', {params: {id}})
      .catch(() => null);
    if (!status) return;
    // A change that was pushed meanwhile is newer than this answer.
    const pushed = pushes !== pushesBefore && cache.getState().byResort[id];
    keep(pushed ? mergeStatus(status, pushed) : status);
  }

  cache.subscribe(publish);
  resorts.store.subscribe(({pkg}, before) => {
    if (pkg !== before.pkg) void refresh();
  });
  lifecycle.onForegroundChange(isForeground => isForeground && void refresh());
  realtime.onConnect(() => void refresh());
  realtime.on('status:changed', status => {
    if (status.resortId !== openId()) return;
    pushes += 1;
    keep(mergeStatus(cache.getState().byResort[status.resortId], status));
  });
  return store;
}
