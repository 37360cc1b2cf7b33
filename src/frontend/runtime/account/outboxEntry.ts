import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {CallInput} from '../../../shared/contracts/endpoint';
import type {Endpoints} from '../../../shared/contracts/endpoints';
import {ERROR_CODES, type ErrorCode} from '../../../shared/contracts/errors';
import {WRITES, type WriteName} from '../../../shared/contracts/queuedWrites';
import {ageOfWrite} from '../../../shared/rules/clocks';
import type {DeviceStores} from '../core/deviceStores';
import type {SessionState} from './session';

export type WriteInput<Name extends WriteName> = CallInput<Endpoints[Name]>;

const TELLS_ITS_AGE: WriteName[] = ['postSos', 'postReport', 'saveItinerary'];

const PROTECTIVE: WriteName[] = [
  'postSos',
  'markSafe',
  'removeFriend',
  'block',
  'updateMe',
];

/** Whether someone's safety or privacy hangs on such a write. */
export function isProtective(name: WriteName): boolean {
  return PROTECTIVE.includes(name);
}

export interface OutboxEntry<Name extends WriteName = WriteName> {
  id: string;
  name: Name;
  input: WriteInput<Name>;
  /** What it is about, in words, for when the map that names it is not open. */
  label: string | null;
  /** A later write with the same key replaces this one. */
  key: string | null;
  /** Null for a guest's write, which is sent with no token whoever signs in. */
  ownerId: string | null;
  /** By the phone's clock. */
  writtenAt: number;
  /** Once refused it is never sent again, and stays until it is dismissed. */
  refusal: ErrorCode | null;
}

export interface OutboxState {
  entries: OutboxEntry[];
}

const OutboxSchema = v.object({
  entries: v.array(
    v.object({
      id: v.string(),
      name: v.picklist(WRITES),
      // The server checks it, and a refusal is shown rather than lost.
      input: v.custom<WriteInput<WriteName>>(input =>
        v.is(v.object({}), input),
      ),
      label: v.optional(v.nullable(v.string()), null),
      key: v.nullable(v.string()),
      ownerId: v.nullable(v.string()),
      writtenAt: v.number(),
      refusal: v.nullable(v.fallback(v.picklist(ERROR_CODES), 'internal')),
    }),
  ),
});

export function openOutboxStore(stores: DeviceStores): StoreApi<OutboxState> {
  return stores.open<OutboxState>({
    key: 'outbox',
    version: 1,
    schema: OutboxSchema,
    initial: {entries: []},
  });
}

/** Whether it is the write of someone who has signed out. */
export function isLeft(
  {ownerId}: OutboxEntry,
  {user, lapsed}: SessionState,
): boolean {
  return ownerId !== null && ownerId !== (user ?? lapsed)?.id;
}

/** The entries for one endpoint that this person may see, oldest first. */
export function entriesOf<Name extends WriteName>(
  entries: OutboxEntry[],
  name: Name,
  userId: string | null,
): OutboxEntry<Name>[] {
  return entries.filter(
    entry =>
      entry.name === name &&
      (entry.ownerId === null || entry.ownerId === userId),
  ) as OutboxEntry<Name>[];
}

export function inputToSend(
  {name, input, writtenAt}: OutboxEntry,
  now: number,
): WriteInput<WriteName> {
  if (!TELLS_ITS_AGE.includes(name)) return input;
  const {body} = input as {body?: object};
  return {...input, body: {...body, ageMs: ageOfWrite(writtenAt, now)}};
}
