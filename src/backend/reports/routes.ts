// Reports on lifts and pistes: posting, the live feed, confirmations and flags, and the
// operator's moderation. How long a report lives is a rule in shared/rules/reports.
import type {Handlers} from '../http/handlers';
import {feedOf} from './feed';
import {flaggedReports, setHidden} from './moderation';
import {postReport} from './posting';
import {vote} from './voting';
import {withdrawReport} from './withdrawing';

export const reportRoutes = {
  listReports: (context, {caller, params}) =>
    feedOf(context, params.id, caller.userId),
  postReport: (context, {caller, params, body}) =>
    postReport(context, caller.userId, params.id, body),
  confirmReport: (context, {caller, params}) =>
    vote(context, caller.userId, params.id, 'confirm'),
  flagReport: (context, {caller, params}) =>
    vote(context, caller.userId, params.id, 'flag'),
  withdrawReport: (context, {caller, params}) =>
    withdrawReport(context, caller.userId, params.id),

  listFlagged: context => flaggedReports(context),
  hideReport: (context, {params}) => setHidden(context, params.id, true),
  restoreReport: (context, {params}) => setHidden(context, params.id, false),
} satisfies Partial<Handlers>;
