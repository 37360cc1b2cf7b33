import type {Core} from '../core/createCore';
import type {Account} from '../account/createAccount';
export type Sos = object;

export function createSos(needs: Core & {account: Account}): Sos {
  return {needs};
}
