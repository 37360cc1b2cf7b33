import * as v from 'valibot';
import {STATUSES} from '../resort/vocabulary';
import {TARGET_TYPES} from '../rules/reports';
import type {Endpoint} from './endpoint';
import {ById, ByResort, Instant, Uuid} from './primitives';
import {Report} from './reports';

const MAX_STATUS_CHANGES = 5000;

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
    v.maxLength(MAX_STATUS_CHANGES),
  ),
});

const TargetStatus = v.object({
  targetType: v.picklist(TARGET_TYPES),
  targetId: v.string(),
  name: v.string(),
  status: v.picklist(STATUSES),
});
export type TargetStatus = v.InferOutput<typeof TargetStatus>;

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
