import {createStore, type StoreApi} from 'zustand';
import {shallow} from 'zustand/shallow';
import {MINUTE_MS, SECOND_MS} from '../../../shared/time/durations';
import type {Account} from '../account/createAccount';
import {createRetrier} from '../account/retrier';
import type {Core} from '../core/createCore';
import type {ServerClock} from './serverClock';

const TIDY_EVERY_MS = 10 * SECOND_MS;

export type SocialNeeds = Core & {account: Account; clock: ServerClock};

export interface Dated {
  /** When the server was last heard from, by the phone's clock. */
  updatedAt: number | null;
}

type Edit<State> = (state: State) => Partial<State>;

export interface Mirror<State extends Dated> {
  store: StoreApi<State>;
  link: StoreApi<{isOffline: boolean}>;
  /** Never rejects. */
  refresh(): Promise<void>;
  /** Refreshes, unless an answer is on its way already. */
  doubt(): void;
  /** Changes the copy, and any answer that is on its way, which may predate the change. */
  edit(change: Edit<State>): void;
  /** The same for news from the server, which also dates a copy that has missed nothing. */
  hear(change: Edit<State>): void;
  clear(): void;
}

interface Source<State> {
  store: StoreApi<State>;
  empty: State;
  /** Null when there is nothing to ask for. */
  fetch: () => Promise<Partial<State>> | null;
  /** Drops what has expired or is unwanted. A list that loses nothing must stay the same array. */
  tidy: Edit<State>;
}

/** The list itself if it loses nothing, so that nothing is saved or drawn again. */
export function keepOnly<Item>(
  items: Item[],
  isKept: (item: Item) => boolean,
): Item[] {
  return items.every(isKept) ? items : items.filter(isKept);
}

/** The signed-in user's saved copy of something on the server: fetched on each connection, then kept live by events. */
export function createMirror<State extends Dated>(
  needs: SocialNeeds,
  {store, empty, fetch, tidy}: Source<State>,
): Mirror<State> {
  const {account, clock, services} = needs;
  const link = createStore(() => ({isOffline: false}));
  const retrier = createRetrier(needs, () => void refresh());
  /** For each fetch under way, oldest first, the edits made since it left. */
  let underWay: Edit<State>[][] = [];
  const isSignedIn = (): boolean => account.session.getState().user !== null;

  function save(changes: Edit<State>[]): void {
    const next = [...changes, tidy].reduce(
      (state: State, change) => ({...state, ...change(state)}),
      store.getState(),
    );
    if (!shallow(next, store.getState())) store.setState(next);
  }

  function edit(change: Edit<State>): void {
    if (!isSignedIn()) return;
    for (const edits of underWay) edits.push(change);
    save([change]);
  }

  const dated =
    (change: Edit<State>): Edit<State> =>
    state => ({...change(state), updatedAt: Date.now()});

  async function refresh(): Promise<void> {
    const fetching = isSignedIn() && fetch();
    if (!fetching) return;
    const edits: Edit<State>[] = [];
    underWay.push(edits);
    const answer = await fetching.catch(() => null);
    const place = underWay.indexOf(edits);
    // A later fetch has settled first, or the copy was cleared.
    if (place < 0) return;
    underWay = underWay.slice(place + 1);
    if (answer) {
      retrier.rest();
      clock.adjust();
      save([dated(() => answer), ...edits]);
    } else if (account.realtime.store.getState().isConnected) {
      retrier.later();
    }
    link.setState({isOffline: answer === null});
  }

  function clear(): void {
    underWay = [];
    retrier.rest();
    store.setState(empty);
    link.setState({isOffline: false});
  }

  account.onSignIn(() => void refresh());
  account.onSignOut(clear);
  account.realtime.on('session:ready', () => void refresh());
  // A closed socket may only mean a change of network, so ask before saying "Offline".
  account.realtime.store.subscribe(({isConnected}, before) => {
    if (before.isConnected && !isConnected) void refresh();
  });
  services.lifecycle.onForegroundChange(isForeground => {
    save([]);
    if (isForeground) void refresh();
  });
  let tickedAt = Date.now();
  setInterval(() => {
    // The phone slept or its clock was set, and only an answer tells which.
    const hasJumped = Math.abs(Date.now() - tickedAt) > MINUTE_MS;
    tickedAt = Date.now();
    if (hasJumped && services.lifecycle.isForeground()) void refresh();
    save([]);
  }, TIDY_EVERY_MS);

  // The sign-in may have ended before this was built.
  if (isSignedIn()) save([]);
  else if (!shallow(store.getState(), empty)) clear();
  void refresh();

  return {
    store,
    link,
    refresh,
    doubt: () => void (underWay.length === 0 && refresh()),
    edit,
    clear,
    hear(change) {
      const isWhole =
        !link.getState().isOffline && store.getState().updatedAt !== null;
      edit(isWhole ? dated(change) : change);
    },
  };
}
