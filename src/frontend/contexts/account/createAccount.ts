import type {Core} from '../core/createCore';
export type Account = object;

export function createAccount(needs: Core): Account {
  return {needs};
}
