import {defineMessages} from 'react-intl';
import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import {WHEREABOUTS_LIFE_MS} from '../../../shared/rules/friends';
import type {Account} from '../account/createAccount';
import {keepOnly} from '../account/mirror';
import type {Core} from '../core/createCore';

const m = defineMessages({
  told: {
    id: 'safe.told',
    defaultMessage: 'Your friends are being told that you are safe.',
  },
});

const Schema = v.object({
  standing: v.array(v.object({id: v.string(), at: v.string()})),
});
type State = v.InferOutput<typeof Schema>;

const NONE: State = {standing: []};

/** The user's own alerts that friends still see, from whichever phone they were raised. */
export interface OwnAlerts {
  /** Newest first. */
  store: StoreApi<State>;
  add(id: string): void;
  /** Tells friends that all are over. One that has not left the phone never will. */
  end(): void;
}

export function createOwnAlerts({
  account,
  clock,
  stores,
  notices,
  language,
}: Core & {account: Account}): OwnAlerts {
  const {outbox} = account;
  const store = stores.open({
    key: 'ownSos',
    version: 1,
    schema: Schema,
    initial: NONE,
  });
  const unsentIds = (): (string | undefined)[] =>
    outbox.entries('postSos').map(({input}) => input.body.clientId);
  const endingIds = (): string[] =>
    outbox.entries('markSafe').map(({input}) => input.params.id);

  const {edit, refresh} = account.mirror<State>({
    store,
    subject: 'sos',
    empty: NONE,
    async fetch() {
      // Read before asking: a write that lands meanwhile may be missing from the answer.
      const [unsent, ending] = [unsentIds(), endingIds()];
      const listed = await account.call('listMySos', {});
      return ({standing}) => ({
        standing: [
          ...standing.filter(({id}) => unsent.includes(id)),
          ...listed.filter(
            ({id}) => !unsent.includes(id) && !ending.includes(id),
          ),
        ],
      });
    },
    tidy: ({standing}) => ({
      standing: keepOnly(
        standing,
        ({at}) => clock.now() - Date.parse(at) < WHEREABOUTS_LIFE_MS,
      ),
    }),
  });

  account.realtime.on('me:changed', ({subject}) => {
    if (subject === 'sos') void refresh();
  });
  outbox.onOutcome('markSafe', ({refusal}, entry) => {
    const {intl} = language.store.getState();
    if (refusal === null)
      return notices.show(intl.formatMessage(m.told), 'success');
    outbox.dismiss(entry.id);
    void refresh();
  });

  return {
    store,
    add(id) {
      const alert = {id, at: new Date(clock.now()).toISOString()};
      edit(({standing}) => ({
        standing: [alert, ...standing.filter(each => each.id !== id)],
      }));
    },
    end() {
      const ids = store.getState().standing.map(({id}) => id);
      // Under the alert's own key, so that it replaces a position that still waits.
      for (const id of ids)
        outbox.enqueue('markSafe', {params: {id}}, `sos:${id}`);
      edit(({standing}) => ({
        standing: keepOnly(standing, ({id}) => !ids.includes(id)),
      }));
    },
  };
}
