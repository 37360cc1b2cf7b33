import type {Account} from './createAccount';

/** Tells of a friend who is gone: by the server's word, or as soon as the user removes or blocks them. */
export function onFriendGone(
  {realtime, outbox}: Account,
  listener: (userId: string) => void,
): void {
  realtime.on('friend:gone', ({userId}) => listener(userId));
  outbox.store.subscribe(() => {
    const endings = [
      ...outbox.entries('removeFriend'),
      ...outbox.entries('block'),
    ];
    for (const {input, refusal} of endings) {
      if (refusal === null) listener(input.params.userId);
    }
  });
}
