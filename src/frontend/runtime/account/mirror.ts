// A mirror is the phone's saved copy of something on the server. It is fetched on each
// connection, kept live by events and the user's own edits, and fetched again after a failure.
import {createStore, type StoreApi} from 'zustand';
import {shallow} from 'zustand/shallow';
import type {Subject, Watching} from '../../../shared/contracts/events';
import {MINUTE_MS, SECOND_MS} from '../../../shared/time/durations';
import type {Core} from '../core/createCore';
import type {Realtime} from './realtime';
import {createRetrier} from './retrier';
import type {Session} from './session';

const TIDY_EVERY_MS = 10 * SECOND_MS;
/** Longer than a crowd takes to return to a restarted server, which must not get calls as well. */
const POLL_AFTER_MS = 30 * SECOND_MS;

/** It may run twice: on the copy, and again on an answer that was on its way. */
export type Edit<State> = (state: State) => Partial<State>;

export interface Dated {
  /** Until when the copy is known to have matched the server, by the phone's clock. */
  updatedAt: number | null;
}

export interface Mirror<State> {
  store: StoreApi<State>;
  link: StoreApi<{isOffline: boolean}>;
  /** Never rejects. */
  refresh(): Promise<void>;
  /** For a sign that something was missed. Does nothing if a fetch is under way or owed. */
  refreshUnlessFetching(): void;
  /** Fetches all of it, for when the copy lacks something that no event tells of, such as the user's own change. */
  reload(): Promise<void>;
  /** Changes the copy, and any answer that is on its way, which may predate the change. */
  edit(change: Edit<State>, options?: {isOutsideVersion: true}): void;
  /** For a change of subject: answers on their way are ignored, and a new one is fetched. */
  restart(): void;
}

export interface MirrorSource<State> {
  store: StoreApi<State>;
  /** Gives the edit that brings the copy up to date, which runs once. Null when there is nothing to ask for. */
  fetch(): Promise<Edit<State>> | null;
  /** For a `fetch` that asks only for changes: the next one must ask for everything. */
  forgetProgress?(): void;
  /** A connection that finds this unchanged fetches nothing. */
  subject?: Subject;
  /** For the open resort's data, which guests have too: whether a connection that finds this need not fetch it. */
  isPublicAndCurrent?(watching: Watching): boolean;
  /** Its news cannot wait, so it is fetched over and over on a network that passes calls but no socket. */
  isPolled?: boolean;
  /** What a sign-out or a restart leaves. Without it the copy stays. */
  empty?: State;
  /** Drops what has expired or is unwanted. A list that loses nothing must stay the same array. */
  tidy?: Edit<State>;
  /** Records that the copy matched the server at this moment of the phone's clock. */
  stamp?(at: number): Edit<State>;
}

/** The list itself if it loses nothing, so that nothing is saved or drawn again. */
export function keepOnly<Item>(
  items: Item[],
  isKept: (item: Item) => boolean,
): Item[] {
  return items.every(isKept) ? items : items.filter(isKept);
}

export function createMirror<State extends object>(
  core: Core,
  session: Session,
  realtime: Realtime,
  source: MirrorSource<State>,
): Mirror<State> {
  const {store, fetch, subject, isPublicAndCurrent, empty, tidy, stamp} =
    source;
  const {lifecycle} = core.services;
  const link = createStore(() => ({isOffline: false}));
  const retrier = createRetrier(core, () => void refresh());
  /** For each fetch under way, oldest first, the edits made since it left. */
  let underWay: Edit<State>[][] = [];
  /** When the last answer came, as long as no event can have been missed since. */
  let liveSince: number | null = null;
  /** The server's version of the subject, while the copy is known to be just that. */
  let version: string | undefined;
  let editCount = 0;
  let hasTried = false;
  /** When the link was lost, or a fetch last left. */
  let silentSince = 0;
  /** The last fetch was answered, though there was no link. */
  let isServedByCalls = false;
  const isWanted = (): boolean =>
    !!isPublicAndCurrent || session.store.getState().user !== null;
  const isConnected = (): boolean => realtime.store.getState().isConnected;

  function save(...changes: (Edit<State> | undefined)[]): void {
    const next = [...changes, tidy].reduce(
      (state: State, change) => ({...state, ...change?.(state)}),
      store.getState(),
    );
    if (!shallow(next, store.getState())) store.setState(next);
  }

  function stampIfLive(): void {
    if (liveSince !== null && realtime.heardAt() > liveSince)
      save(stamp?.(realtime.heardAt()));
  }

  function markOffline(isOffline: boolean): void {
    if (isOffline !== link.getState().isOffline) link.setState({isOffline});
  }

  async function fetchAt(announced: string | undefined): Promise<void> {
    const wasConnected = isConnected();
    const fetching = isWanted() && fetch();
    if (!fetching) return;
    hasTried = true;
    silentSince = Date.now();
    const edits: Edit<State>[] = [];
    underWay.push(edits);
    const editCountBefore = editCount;
    const answer = await fetching.catch(() => null);
    const place = underWay.indexOf(edits);
    // A later fetch has settled first, or the subject has changed.
    if (place < 0) return;
    underWay = underWay.slice(place + 1);
    if (answer) {
      const isEdited = editCount !== editCountBefore;
      retrier.rest();
      liveSince = wasConnected && isConnected() ? Date.now() : null;
      // What an answer shows offline may be undone again with no event to say so.
      if (liveSince === null) version = undefined;
      else if (announced !== undefined && !isEdited) version = announced;
      save(answer, stamp?.(Date.now()), ...edits);
    } else {
      stampIfLive();
      // Otherwise the next connection tries again.
      if (isConnected()) retrier.later();
    }
    isServedByCalls = answer !== null && !isConnected();
    markOffline(answer === null);
  }

  function refresh(): Promise<void> {
    return fetchAt(undefined);
  }

  function markCurrent(): void {
    retrier.rest();
    liveSince = Date.now();
    save(stamp?.(liveSince));
    markOffline(false);
  }

  function catchUp(announced: string | undefined): void {
    if (announced !== undefined && announced === version) return markCurrent();
    version = undefined;
    void fetchAt(announced);
  }

  function reload(): Promise<void> {
    version = undefined;
    source.forgetProgress?.();
    return refresh();
  }

  function restart(): void {
    underWay = [];
    liveSince = null;
    retrier.rest();
    if (empty && !shallow(store.getState(), empty)) store.setState(empty);
    markOffline(false);
    void reload();
  }

  if (isPublicAndCurrent) {
    realtime.onWatch(answer =>
      answer && isPublicAndCurrent(answer) ? markCurrent() : void refresh(),
    );
  } else {
    realtime.on('session:ready', ({versions}) =>
      catchUp(subject && versions?.[subject]),
    );
    session.onSignIn(() => void refresh());
    session.onSignOut(restart);
  }
  realtime.store.subscribe(({isConnected, isUnreachable}, before) => {
    if (isConnected) return;
    if (before.isConnected) {
      silentSince = Date.now();
      isServedByCalls = false;
    }
    stampIfLive();
    liveSince = null;
    if (!isUnreachable || !isWanted()) return;
    if (!source.isPolled || !isServedByCalls) markOffline(true);
    // Some networks pass calls but no socket. Each failed connection is then a turn to ask.
    const isDue = Math.abs(Date.now() - silentSince) >= POLL_AFTER_MS;
    if (!hasTried || (source.isPolled && isDue)) void refresh();
  });
  // By a clock that was ahead, `tidy` dropped what had not expired.
  core.clock.store.subscribe(({offsetMs}, before) => {
    if (tidy && offsetMs < before.offsetMs - MINUTE_MS) void reload();
  });
  lifecycle.onForegroundChange(isForeground => {
    // An app in the background may be ended without notice.
    stampIfLive();
    save();
    if (isForeground) void refresh();
    else core.stores.saveAll();
  });
  let tickedAt = Date.now();
  setInterval(() => {
    const passedMs = Date.now() - tickedAt;
    tickedAt = Date.now();
    if (passedMs < -MINUTE_MS) void reload();
    // The phone slept or its clock was set, and only an answer tells which.
    else if (passedMs > MINUTE_MS && lifecycle.isForeground()) void refresh();
    save();
  }, TIDY_EVERY_MS);

  // The sign-in may have ended before this was built.
  if (!isWanted()) restart();
  save();

  return {
    store,
    link,
    refresh,
    restart,
    reload,
    refreshUnlessFetching() {
      if (underWay.length === 0 && !link.getState().isOffline) void refresh();
    },
    edit(change, options) {
      if (empty && !isWanted()) return;
      if (!options?.isOutsideVersion) {
        version = undefined;
        editCount += 1;
      }
      for (const edits of underWay) edits.push(change);
      save(change);
    },
  };
}
