// Reports on lifts and pistes: posting, the live feed, confirmations and flags, and the
// operator's moderation. How long a report lives is a rule in shared/rules/reports.
import type {Handlers} from '../http/handlers';
import {flaggedReports, setHidden} from './moderation';
import {postReport} from './posting';
import {feedOf, reportChangesOf} from './reading';
import {vote} from './voting';
import {withdrawReport} from './withdrawing';

export const reportRoutes = {
  listReports: (context, {caller, params}) =>
    feedOf(context, params.id, caller.userId),
  listReportChanges: async (context, {caller, params, query, shareBy}) => {
    const answer = await reportChangesOf(
      context,
      params.id,
      caller.userId,
      query,
    );
    // At one revision, a report's id stands for all of it.
    shareBy(
      JSON.stringify({...answer, reports: answer.reports.map(({id}) => id)}),
    );
    return answer;
  },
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
