import * as v from 'valibot';
import {MAX_LIST_ROWS} from '../lists/settleList';
import {STATUSES} from '../resort/vocabulary';
import {TARGET_TYPES} from '../rules/reports';
import {TYPES} from '../text/nameVocabulary';
import type {Endpoint} from './endpoint';
import {ById, ByResort, Instant, Uuid} from './primitives';
import {Report} from './reports';
import {Span} from './resorts';

const MAX_SESSIONS = 12;

const StatusChange = v.object({
  /** An id, a name or a piste number. */
  target: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(200)),
  /** Needed only where a slope and a lift share the name. */
  targetType: v.optional(v.picklist(TARGET_TYPES)),
  status: v.picklist(STATUSES),
  /** The line of the operator's file, for messages. */
  line: v.optional(v.number()),
});
export type StatusChange = v.InferOutput<typeof StatusChange>;

const StatusChanges = v.object({
  changes: v.pipe(
    v.array(StatusChange),
    v.nonEmpty(),
    v.maxLength(MAX_LIST_ROWS),
  ),
});

const ListRows = v.object({
  rows: v.pipe(
    v.array(
      v.object({
        ...v.pick(StatusChange, ['target', 'line']).entries,
        /** As the list's own column or heading gives it. */
        type: v.optional(v.picklist(TYPES)),
        status: v.optional(v.picklist(STATUSES)),
        /** For a status word that was not understood: a lift that is closed stays so. */
        keepsClosure: v.optional(v.boolean()),
        /** For every day from now on. Null goes back to the package's. */
        hours: v.nullish(
          v.pipe(v.array(Span), v.nonEmpty(), v.maxLength(MAX_SESSIONS)),
        ),
      }),
    ),
    v.maxLength(MAX_LIST_ROWS),
  ),
});

const TargetStatus = v.object({
  targetType: v.picklist(TARGET_TYPES),
  targetId: v.string(),
  name: v.string(),
  status: v.picklist(STATUSES),
  /** Today's, such as "09:00–16:30". Empty if it does not run today, and null if unknown. */
  hours: v.nullable(v.string()),
});
export type TargetStatus = v.InferOutput<typeof TargetStatus>;

const Remarks = v.array(
  v.object({line: v.optional(v.number()), text: v.string()}),
);

const LoadedList = v.object({
  changed: v.array(TargetStatus),
  /** Rows that were not applied as written. */
  problems: Remarks,
  /** Matches that are worth a glance. */
  notes: Remarks,
});
export type LoadedList = v.InferOutput<typeof LoadedList>;

const Feedback = v.object({
  id: Uuid,
  text: v.string(),
  appVersion: v.string(),
  createdAt: Instant,
});

/** What the `admin` command calls, with the operator token as its bearer token. */
// prettier-ignore
export const ADMIN_ENDPOINTS = {
  listTargets: {
    method: 'GET', path: '/admin/resorts/:id/status', auth: 'operator', params: ByResort, status: 200, answer: v.array(TargetStatus),
    summary: 'Every lift and slope with its status',
  },
  setStatus: {
    method: 'PATCH', path: '/admin/resorts/:id/status', auth: 'operator', params: ByResort, body: StatusChanges, maxBodyBytes: 1_048_576, status: 200, answer: v.array(TargetStatus),
    summary: 'Set the status of lifts and slopes: all of them, or none if one is unclear',
  },
  loadList: {
    method: 'POST', path: '/admin/resorts/:id/list', auth: 'operator', params: ByResort, body: ListRows, maxBodyBytes: 1_048_576, status: 200, answer: LoadedList,
    summary: 'Set status and hours from the rows of a list that are clear, and name the others',
  },
  listFlagged: {
    method: 'GET', path: '/admin/reports', auth: 'operator', status: 200, answer: v.array(Report),
    summary: 'Flagged and hidden reports, newest first, with their comments',
  },
  hideReport: {
    method: 'POST', path: '/admin/reports/:id/hide', auth: 'operator', params: ById, status: 200, answer: Report,
    summary: 'Hide a report',
  },
  restoreReport: {
    method: 'POST', path: '/admin/reports/:id/restore', auth: 'operator', params: ById, status: 200, answer: Report,
    summary: 'Show a report again and dismiss its flags',
  },
  listFeedback: {
    method: 'GET', path: '/admin/feedback', auth: 'operator', query: v.object({before: v.optional(Instant)}), status: 200, answer: v.array(Feedback),
    summary: 'The newest 200 messages, without their senders',
  },
} as const satisfies Record<string, Endpoint>;

export type AdminEndpoints = typeof ADMIN_ENDPOINTS;
