import type {Fix} from '../../../shared/geo/types';
import {CATALOGUE} from '../../../shared/resort/catalogue';
import type {ResortInfo} from '../../../shared/resort/model';
import {resortAt} from '../../../shared/rules/positionSharing';
import type {Core} from '../core/createCore';

export interface Whereabouts {
  fix: Fix | null;
  isPretend: boolean;
  /** The area that holds the fix, whichever is open. With no fix, the open one. */
  resort: ResortInfo | null;
}

export function knownResorts({resorts}: Pick<Core, 'resorts'>): ResortInfo[] {
  return [
    ...Object.values(resorts.library.getState().downloaded),
    ...CATALOGUE,
  ];
}

/** A pretend position counts only on a computer, where the app is being tried. */
export function whereaboutsNow(core: Core): Whereabouts {
  const {fix: shown, realFix, ...position} = core.position.store.getState();
  const isPretend = position.isPretend && core.services.messaging.isDesk;
  const fix = isPretend ? shown : realFix;
  const open = core.resorts.store.getState().pkg?.resort;
  const resort = fix ? resortAt(knownResorts(core), fix, open?.id) : open;
  return {fix, isPretend, resort: resort ?? null};
}
