import {keptAtSignOut} from '../../../shared/privacy/deviceInventory';
import type {Core} from '../core/createCore';

/** Present only while someone's data is being cleared, so that the next launch finishes after a crash. */
const CLEARING_MARK = 'clearing';

export function wasClearingInterrupted({services}: Core): boolean {
  return services.storage.get(CLEARING_MARK) !== undefined;
}

/** Ends a person's use of this phone, and then erases what the inventory does not keep for the next. */
export function clearPerson(core: Core, endUse: () => void): void {
  const {storage, notifier} = core.services;
  storage.set(CLEARING_MARK, 'true');
  endUse();

  const keys = new Set([
    ...storage.keys(),
    ...Object.keys(core.stores.contents()),
  ]);
  core.stores.erase(
    [...keys].filter(
      key => key !== CLEARING_MARK && keptAtSignOut(key) !== 'all',
    ),
    key => [keptAtSignOut(key)].flat(),
  );
  core.position.pretend(null);
  core.notices.dismiss();
  notifier.dismiss().catch(() => undefined);
  storage.remove(CLEARING_MARK);
}
