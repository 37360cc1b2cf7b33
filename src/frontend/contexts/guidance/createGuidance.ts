import type {Core} from '../core/createCore';
import type {Account} from '../account/createAccount';
import type {Planning} from '../planning/createPlanning';
export type Guidance = object;

export function createGuidance(
  needs: Core & {account: Account; planning: Planning},
): Guidance {
  return {needs};
}
