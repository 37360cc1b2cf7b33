// When to set off for home before the lifts close, and the day's notification of it.
import {defineMessages} from 'react-intl';
import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import {distanceM} from '../../../shared/geo/measure';
import {findRoute} from '../../../shared/routing/planRoute';
import type {LeaveBy} from '../../../shared/routing/types';
import {MINUTE_MS} from '../../../shared/time/durations';
import {localMinutes} from '../../../shared/time/localTime';
import {pointEnd, type RouteEnd} from '../../lib/routeEnd';
import {leaveByNote} from '../../wording/lastLiftWords';
import type {Core} from '../core/createCore';
import {conditionsFor, type Circumstances} from './conditions';
import type {SkiRoom} from './skiRoom';

const m = defineMessages({
  title: {id: 'lastLift.title', defaultMessage: 'Last lift to {home}'},
});

const FROM_MINUTE_OF_DAY = 13 * 60;
const WARNING_MS = 20 * MINUTE_MS;
/** A deadline this much later than the one that was told is another one. */
const NEW_DEADLINE_MS = 60 * MINUTE_MS;
/** From a position older than this, the time would be a guess. */
const FIX_GOOD_FOR_MS = 15 * MINUTE_MS;
const EVERY_MS = MINUTE_MS / 2;
const EVERY_M = 300;
const ANY_WAY = {
  isPlanningOnly: true,
  maxDifficulty: 'black',
  avoidDragLifts: false,
  avoidedIds: [],
} as const;
const SLOT = 'last-lift';

export interface HomeDeadline {
  home: RouteEnd;
  leaveBy: LeaveBy;
}

/** Null before early afternoon, and where no lift stands between the skier and home. */
export type LastLift = StoreApi<{deadline: HomeDeadline | null}>;

export function createLastLift(
  {stores, services, position, resorts, language, notices}: Core,
  skiRoom: SkiRoom,
  circumstances: () => Circumstances,
  sources: Pick<StoreApi<unknown>, 'subscribe'>[],
): LastLift {
  const store: LastLift = createStore(() => ({deadline: null}));
  const told = stores.open<{leaveAt: number | null}>({
    key: 'lastLift',
    version: 1,
    schema: v.object({leaveAt: v.nullable(v.number())}),
    initial: {leaveAt: null},
  });
  let last = {at: 0, fix: position.store.getState().fix};

  function reckon(now: number): HomeDeadline | null {
    const {pkg} = resorts.store.getState();
    const {fix} = position.store.getState();
    if (!pkg || !fix || now - fix.at > FIX_GOOD_FOR_MS) return null;
    const {id, timezone} = pkg.resort;
    const point = skiRoom.store
      .getState()
      .items.find(({resortId, isDefault}) => isDefault && resortId === id);
    if (!point || localMinutes(timezone, now) < FROM_MINUTE_OF_DAY) return null;
    const home = pointEnd(point);
    const request = {
      ...conditionsFor(circumstances(), {}),
      from: fix,
      to: home,
      beatsClosing: true,
    };
    // Once a known closing bars the way, the deadline matters most. It holds too for a way that the skier would rather not take.
    const leaveBy = (
      findRoute(pkg, request) ??
      findRoute(pkg, {...request, isPlanningOnly: true}) ??
      findRoute(pkg, {...request, ...ANY_WAY})
    )?.leaveBy;
    return leaveBy && now <= leaveBy.closesAt ? {home, leaveBy} : null;
  }

  function tell({home, leaveBy}: HomeDeadline, now: number): void {
    const isTold =
      leaveBy.at - (told.getState().leaveAt ?? 0) < NEW_DEADLINE_MS;
    if (isTold || leaveBy.at - now > WARNING_MS) return;
    told.setState({leaveAt: leaveBy.at});
    const {intl} = language.store.getState();
    const title = intl.formatMessage(m.title, {home: home.name});
    const {text} = leaveByNote(intl, leaveBy, circumstances().timezone, now);
    void services.notifier.notify(title, text, SLOT);
    // It shows even where notifications are not allowed.
    if (services.lifecycle.isForeground()) notices.show(text, 'warning');
  }

  function update(): void {
    const now = Date.now();
    last = {at: now, fix: position.store.getState().fix};
    const deadline = reckon(now);
    if (deadline || store.getState().deadline) store.setState({deadline});
    if (deadline) tell(deadline, now);
  }

  for (const source of [skiRoom.store, ...sources]) source.subscribe(update);
  resorts.store.subscribe(({pkg}, old) => pkg !== old.pkg && update());
  // Android runs no timer in the background, so fixes drive it too.
  position.onFix(fix => {
    const hasMoved = !last.fix || distanceM(last.fix, fix) >= EVERY_M;
    if (hasMoved || Math.abs(Date.now() - last.at) >= EVERY_MS) update();
  });
  services.lifecycle.onForegroundChange(isShown => isShown && update());
  setInterval(update, EVERY_MS);
  return store;
}
