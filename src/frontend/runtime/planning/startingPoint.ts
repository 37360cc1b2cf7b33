import {createStore, type StoreApi} from 'zustand';
import {bboxContains} from '../../../shared/geo/bbox';
import {isWeakFix} from '../../../shared/geo/fixQuality';
import {distanceM} from '../../../shared/geo/measure';
import type {Fix} from '../../../shared/geo/types';
import type {ResortPackage} from '../../../shared/resort/model';
import {whereAmI} from '../../../shared/routing/network/whereAmI';
import type {RouteEnd} from '../../lib/routeEnd';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';

/** Less than this is GPS wandering round someone who stands still. */
const MOVED_M = 20;

interface State {
  /** The position that the list and the builder both plan from. It changes only on a real move. */
  here: Fix | null;
  /** Stands in for the position until the skier arrives. */
  chosen: RouteEnd | null;
}

export interface StartingPoint {
  store: StoreApi<State>;
  /** `here` returns to the position. */
  choose(start: RouteEnd | 'here'): void;
}

function hasMoved(before: Fix, fix: Fix): boolean {
  return (
    distanceM(before, fix) >= MOVED_M || (isWeakFix(before) && !isWeakFix(fix))
  );
}

/** The skier has just come into the resort, or is on a piste or a lift. */
function hasArrived(pkg: ResortPackage, before: Fix | null, fix: Fix): boolean {
  const isInside = (spot: Fix | null) =>
    spot !== null && bboxContains(pkg.resort.bbox, spot);
  return isInside(fix) && (!isInside(before) || whereAmI(pkg, fix) !== null);
}

export function createStartingPoint({
  position,
  resorts,
  account,
}: Core & {account: Account}): StartingPoint {
  const store = createStore<State>(() => ({
    here: position.store.getState().fix,
    chosen: null,
  }));
  function choose(start: RouteEnd | 'here'): void {
    if (start === 'here') return store.setState({chosen: null});
    // Only the spot is kept of a friend, who may leave.
    const {lat, lng, seenAt} = start;
    store.setState({
      chosen: seenAt === undefined ? start : {kind: 'point', lat, lng},
    });
  }

  position.store.subscribe(({fix}) => {
    const {here, chosen} = store.getState();
    if (here && fix ? !hasMoved(here, fix) : here === fix) return;
    const {pkg} = resorts.store.getState();
    const isOver = chosen && fix && pkg && hasArrived(pkg, here, fix);
    store.setState({here: fix, chosen: isOver ? null : chosen});
  });
  resorts.store.subscribe(({pkg}, before) => {
    if (pkg?.resort.id !== before.pkg?.resort.id) choose('here');
  });
  account.onSignOut(reason => reason !== 'lapsed' && choose('here'));

  return {store, choose};
}
