import type {Core} from '../core/createCore';
import type {Account} from '../account/createAccount';
export type MapFeature = object;

export function createMapFeature(needs: Core & {account: Account}): MapFeature {
  return {needs};
}
