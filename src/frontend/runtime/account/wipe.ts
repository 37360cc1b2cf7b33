import type {StoreApi} from 'zustand';
import type {Core} from '../core/createCore';
import {
  isLeft,
  isProtective,
  type OutboxEntry,
  type OutboxState,
} from './outboxEntry';
import type {Session} from './session';

/** The maps, with what is closed on them and the clock that this ages by. Everything else goes, so a store that nobody declared cannot be missed. */
const KEPT_STORES = ['resorts', 'liftStatus', 'serverClock'];

/** The account with all its data, or only what is on this phone. */
export type DeletionScope = 'account' | 'phone';

/** Holds the scope while a wipe is under way. */
const WIPE_MARK = 'wiping';

export function interruptedWipe({services}: Core): DeletionScope | null {
  const mark = services.storage.get(WIPE_MARK);
  if (mark === undefined) return null;
  return mark === 'phone' ? 'phone' : 'account';
}

/**
 * Of the writes of someone who signed out. They are no part of another's account. Erasing the
 * phone takes them, but for those that protect someone, which only this phone can still send.
 */
export function outlastsWipe(
  {name, refusal}: OutboxEntry,
  scope: DeletionScope,
): boolean {
  return scope === 'account' || (refusal === null && isProtective(name));
}

/** Leaves only the downloaded maps and what `outlastsWipe`. What is stored is gone before this returns. */
export function wipePhone(
  core: Core,
  session: Session,
  queue: StoreApi<OutboxState>,
  scope: DeletionScope,
): void {
  const {storage, notifier, dataExport} = core.services;
  storage.set(WIPE_MARK, scope);
  const {chosen} = core.language.choice.getState();

  // While the session still says whose wipe this is.
  const entries = queue
    .getState()
    .entries.filter(
      entry =>
        isLeft(entry, session.store.getState()) && outlastsWipe(entry, scope),
    );
  queue.setState({entries});
  session.end('erased');
  const keys = new Set([
    ...storage.keys(),
    ...Object.keys(core.stores.contents()),
  ]);
  core.stores.erase(
    [...keys].filter(key => key !== WIPE_MARK && !KEPT_STORES.includes(key)),
    key => (key === 'outbox' && entries.length > 0 ? ['entries'] : []),
  );
  // The receipt must be readable, so the language lasts in memory until the app ends.
  core.language.choose(chosen);
  storage.remove('language');

  core.position.pretend(null);
  core.notices.dismiss();
  notifier.dismiss().catch(() => undefined);
  dataExport.discard();
  storage.changeKey();
  storage.remove(WIPE_MARK);
}
