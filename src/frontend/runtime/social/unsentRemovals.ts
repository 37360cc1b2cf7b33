import type {Outbox} from '../account/outbox';

/** The people in the user's removals or blocks that the server has yet to hear of. */
export function unsentRemovals(
  outbox: Outbox,
  ...writes: ('removeFriend' | 'block')[]
): string[] {
  return writes
    .flatMap(name => outbox.entries(name))
    .filter(({refusal}) => refusal === null)
    .map(({input}) => input.params.userId);
}
