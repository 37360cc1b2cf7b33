import {defineMessages} from 'react-intl';
import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {FriendList} from '../../../shared/contracts/friends';
import type {Core} from '../core/createCore';

const m = defineMessages({
  title: {id: 'requestAlert.title', defaultMessage: 'Friend request'},
  body: {
    id: 'requestAlert.body',
    defaultMessage: '{name} wants to be your friend. Answer under Friends.',
  },
});

const slotOf = (requestId: string): string => `request:${requestId}`;

/** Notifies of each incoming request once, across restarts, and takes the notification down when the request goes. */
export function alertOfRequests(
  {stores, language, notices, services: {notifier, lifecycle}}: Core,
  friends: StoreApi<FriendList>,
): void {
  const told = stores.open<{ids: string[]}>({
    key: 'requestAlerts',
    version: 1,
    schema: v.object({ids: v.array(v.string())}),
    initial: {ids: []},
  });

  function catchUp({requests}: FriendList): void {
    const {ids} = told.getState();
    const incoming = requests.filter(({direction}) => direction === 'incoming');
    const fresh = incoming.filter(({id}) => !ids.includes(id));
    const gone = ids.filter(id => !incoming.some(request => request.id === id));
    if (fresh.length + gone.length === 0) return;
    told.setState({ids: incoming.map(({id}) => id)});

    const {formatMessage} = language.store.getState().intl;
    for (const id of gone) notifier.dismiss(slotOf(id)).catch(() => undefined);
    for (const {id, displayName: name} of fresh) {
      const body = formatMessage(m.body, {name});
      notifier
        .notify(formatMessage(m.title), body, slotOf(id))
        .catch(() => undefined);
      // Someone with no friend yet has not been asked to allow notifications.
      if (lifecycle.isForeground()) notices.show(body, 'info');
    }
  }

  friends.subscribe(catchUp);
  catchUp(friends.getState());
}
