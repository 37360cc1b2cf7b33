import * as v from 'valibot';
import type {SosAlert} from '../../../shared/contracts/sos';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';

const MAX_REMEMBERED = 200;

export interface ShownAlerts {
  has(alert: SosAlert): boolean;
  add(alert: SosAlert): void;
}

/** Which alerts the user has closed. It outlasts a sign-out, so it holds nothing that names anyone. */
export function createShownAlerts({
  stores,
  account,
}: Core & {account: Account}): ShownAlerts {
  const store = stores.open<{marks: string[]}>({
    key: 'shownAlerts',
    version: 1,
    schema: v.object({marks: v.array(v.string())}),
    initial: {marks: []},
  });

  function markOf({id, lat, safeAt}: SosAlert): string {
    // The next person on this phone may be the sender's friend too. A few digits tell the two apart.
    const reader = account.session.getState().user?.id.slice(0, 5);
    const stage = safeAt ? 2 : Number(lat !== null);
    return [id.slice(0, 13), reader, stage].join(' ');
  }

  return {
    has: alert => store.getState().marks.includes(markOf(alert)),
    add: alert =>
      store.setState(({marks}) => ({
        marks: [...marks, markOf(alert)].slice(-MAX_REMEMBERED),
      })),
  };
}
