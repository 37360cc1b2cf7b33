import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {User} from '../../shared/contracts/accounts';
import {entriesOf, type OutboxEntry} from '../runtime/account/outboxEntry';
import type {WriteName} from '../../shared/contracts/queuedWrites';
import {useRuntime} from '../contexts/RuntimeContext';

/** Null for a guest. */
export function useUser(): User | null {
  return useStore(useRuntime().account.session, state => state.user);
}

/** The present person's waiting and refused writes to one endpoint, oldest first. */
export function useOutbox<Name extends WriteName>(
  name: Name,
): OutboxEntry<Name>[] {
  const {outbox} = useRuntime().account;
  const entries = useStore(outbox.store, state => state.entries);
  const userId = useUser()?.id ?? null;
  return useMemo(
    () => entriesOf(entries, name, userId),
    [entries, name, userId],
  );
}

/** Also true after the sign-in has lapsed, when the account can still be deleted. */
export function useHasAccount(): boolean {
  const {session} = useRuntime().account;
  return useStore(session, ({user, lapsed}) => (user ?? lapsed) !== null);
}

/** Also after the sign-in has lapsed. */
export function useUsername(): string | null {
  const {session} = useRuntime().account;
  return useStore(
    session,
    ({user, lapsed}) => (user ?? lapsed)?.username ?? null,
  );
}
