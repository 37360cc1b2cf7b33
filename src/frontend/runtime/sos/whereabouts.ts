import type {Fix} from '../../../shared/geo/types';
import type {ResortInfo, ResortPackage} from '../../../shared/resort/model';
import {networkOf} from '../../../shared/routing/network/network';
import {placeOf} from '../../../shared/routing/ends/place';
import {whereAmI} from '../../../shared/routing/network/whereAmI';
import {resortAt} from '../../../shared/rules/positionSharing';
import type {Core} from '../core/createCore';
import {knownResorts} from '../resorts/knownResorts';

export interface Whereabouts {
  fix: Fix | null;
  isPretend: boolean;
  /** The area that holds the fix, whichever is open. With no fix, the open one. */
  resort: ResortInfo | null;
}

/** The map's heights are good enough for a rescue only on a piste. */
function withPisteHeight(pkg: ResortPackage, fix: Fix): Fix {
  if (fix.altitudeM !== null || whereAmI(pkg, fix)?.kind !== 'slope')
    return fix;
  return {...fix, altitudeM: placeOf(networkOf(pkg), fix).point[2]};
}

/** A pretend position counts only on a computer, where the app is being tried. */
export function whereaboutsNow(core: Core): Whereabouts {
  const {fix: shown, realFix, ...position} = core.position.store.getState();
  const isPretend = position.isPretend && core.services.messaging.isDesk;
  const {pkg} = core.resorts.store.getState();
  const measured = isPretend ? shown : realFix;
  const fix = measured && pkg ? withPisteHeight(pkg, measured) : measured;
  const open = pkg?.resort;
  const resort = fix
    ? resortAt(knownResorts(core.resorts), fix, open?.id)
    : open;
  return {fix, isPretend, resort: resort ?? null};
}
