import type {Core} from '../core/createCore';
import type {Session} from './session';

/** The maps, with what is closed on them and the clock that this ages by. Everything else goes, so a store that nobody declared cannot be missed. */
const KEPT_STORES = ['resorts', 'liftStatus', 'serverClock'];

/** Present only while a wipe is under way. */
const WIPE_MARK = 'wiping';

export function wasWipeInterrupted({services}: Core): boolean {
  return services.storage.get(WIPE_MARK) !== undefined;
}

/** Leaves only the downloaded maps. What is stored is gone before this returns. */
export function wipePhone(core: Core, session: Session): void {
  const {storage, notifier, dataExport} = core.services;
  storage.set(WIPE_MARK, 'true');
  const {chosen} = core.language.choice.getState();

  session.end('erased');
  const keys = new Set([
    ...storage.keys(),
    ...Object.keys(core.stores.contents()),
  ]);
  core.stores.erase(
    [...keys].filter(key => key !== WIPE_MARK && !KEPT_STORES.includes(key)),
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
