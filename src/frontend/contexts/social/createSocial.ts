import type {Core} from '../core/createCore';
import type {Account} from '../account/createAccount';
export type Social = object;

export function createSocial(needs: Core & {account: Account}): Social {
  return {needs};
}
