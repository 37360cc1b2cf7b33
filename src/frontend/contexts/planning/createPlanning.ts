import type {Core} from '../core/createCore';
import type {Account} from '../account/createAccount';
import type {MapFeature} from '../map/createMapFeature';
import type {Social} from '../social/createSocial';
export type Planning = object;

export function createPlanning(
  needs: Core & {account: Account; map: MapFeature; social: Social},
): Planning {
  return {needs};
}
