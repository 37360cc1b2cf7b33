import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';

export interface Sos {
  raise(): void;
}

export function createSos({services}: Core & {account: Account}): Sos {
  return {raise: () => void services.links.open('tel:112')};
}
