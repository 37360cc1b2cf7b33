import {defineMessages, type IntlShape} from 'react-intl';
import type {Presence} from '../../shared/rules/friends';
import {formatAge} from './format';

export const friendWords = defineMessages({
  add: {id: 'friends.add', defaultMessage: 'Add a friend'},
  join: {id: 'friends.join', defaultMessage: 'Join'},
  joinName: {id: 'friends.joinName', defaultMessage: 'Join {name}'},
});

const m = defineMessages({
  sharing: {id: 'presence.sharing', defaultMessage: 'Sharing · {age}'},
  paused: {id: 'presence.paused', defaultMessage: 'Paused · last seen {age}'},
  last_seen: {id: 'presence.lastSeen', defaultMessage: 'Last seen {age}'},
  pausedUnseen: {id: 'presence.pausedUnseen', defaultMessage: 'Paused'},
  unseen: {
    id: 'presence.unseen',
    defaultMessage: 'Not seen in the last 24 hours',
  },
});

export function presenceText(
  intl: IntlShape,
  {status, ageMs}: Presence,
): string {
  return ageMs === null
    ? intl.formatMessage(status === 'paused' ? m.pausedUnseen : m.unseen)
    : intl.formatMessage(m[status], {age: formatAge(intl, ageMs)});
}
