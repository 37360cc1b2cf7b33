import {defineMessages} from 'react-intl';
import * as v from 'valibot';
import {ERRORS} from '../../../shared/contracts/errors';
import type {NewReport, Report} from '../../../shared/contracts/reports';
import {isReportLive, REPORT_INTERVAL_MS} from '../../../shared/rules/reports';
import {ApiFailure} from '../../services/api/ApiFailure';
import type {Account} from '../account/createAccount';
import {keepOnly, type Mirror} from '../account/mirror';
import type {OutboxEntry} from '../account/outboxEntry';
import type {Core} from '../core/createCore';
import {StoredReport} from '../core/storedRecords';
import {createReportFeed} from './reportFeed';
import {unsentRemovals} from './unsentRemovals';

const m = defineMessages({
  hidden: {
    id: 'reports.hiddenNotice',
    defaultMessage: 'One of your reports was hidden. See Reports.',
  },
  refusedLate: {
    id: 'reports.refusedLate',
    defaultMessage:
      'A report that you wrote earlier was not posted. See Reports.',
  },
});

const ReportsSchema = v.object({
  reports: v.array(StoredReport),
  updatedAt: v.nullable(v.number()),
});
export type ReportsState = v.InferOutput<typeof ReportsSchema>;

const NONE: ReportsState = {reports: [], updatedAt: null};

export type ReportDraft = Omit<NewReport, 'clientId' | 'ageMs'>;

export interface Reports extends Pick<
  Mirror<ReportsState>,
  'store' | 'link' | 'refresh'
> {
  /** Rejects with an `ApiFailure` if it is refused now. A later refusal stays in the outbox. */
  post(
    resortId: string,
    draft: ReportDraft,
    targetTitle: string,
  ): Promise<'sent' | 'waiting'>;
  /** Takes back the user's own report by its id, or one that waits by its `clientId`. */
  withdraw(id: string): void;
  confirm(reportId: string): void;
  flag(reportId: string): void;
  /** Drops someone's reports from the phone only. */
  forgetAuthor(userId: string): void;
}

/** Whether the server took a post that still waits, and only its answer was lost. `report` is the user's own. */
export function isPostOf(
  {input: {body}, writtenAt}: OutboxEntry<'postReport'>,
  report: Report,
  clock: Core['clock'],
): boolean {
  const createdAt =
    Date.parse(report.createdAt) - clock.store.getState().offsetMs;
  return (
    report.targetId === body.targetId &&
    report.condition === body.condition &&
    report.comment === body.comment &&
    Math.abs(createdAt - writtenAt) < REPORT_INTERVAL_MS
  );
}

const dropping =
  (isDropped: (report: Report) => boolean) =>
  ({reports}: ReportsState) => ({
    reports: keepOnly(reports, each => !isDropped(each)),
  });

/** The live reports of the open resort, with the user's own hidden ones, and of no other: a copy that is not kept up would keep erased ones. */
export function createReports(needs: Core & {account: Account}): Reports {
  const {account, clock, stores, resorts, notices, language, services} = needs;
  const {outbox, realtime} = account;
  const openId = (): string | null => resorts.library.getState().currentId;
  const isMyHidden = ({state, authorId, expiresAt}: Report): boolean =>
    state === 'hidden' &&
    authorId === account.session.getState().user?.id &&
    Date.parse(expiresAt) > clock.now();
  const feed = createReportFeed();
  const {store, link, refresh, refreshUnlessFetching, reload, edit, restart} =
    account.mirror<ReportsState>({
      store: stores.open({
        key: 'reports',
        version: 1,
        schema: ReportsSchema,
        initial: NONE,
        isCostlyCopy: ({reports}) => reports.length > 20,
      }),
      empty: NONE,
      isPolled: true,
      fetch() {
        const id = openId();
        if (id === null) return null;
        return account
          .call('listReportChanges', {params: {id}, query: feed.query()})
          .then(feed.withAnswer);
      },
      forgetProgress: feed.forgetProgress,
      stamp: updatedAt => () => ({updatedAt}),
      tidy(state) {
        const blocked = unsentRemovals(outbox, 'block');
        const withdrawn = outbox
          .entries('withdrawReport')
          .filter(({refusal}) => !refusal)
          .map(({input}) => input.params.id);
        return dropping(
          report =>
            report.resortId !== openId() ||
            !(isReportLive(report, clock.now()) || isMyHidden(report)) ||
            withdrawn.includes(report.id) ||
            blocked.includes(report.authorId),
        )(state);
      },
    });
  const forgetAuthor = (userId: string): void =>
    edit(dropping(({authorId}) => authorId === userId));
  /** The posts whose form is still open, and will show a refusal itself. */
  const watched = new Set<string | undefined>();

  resorts.library.subscribe(({currentId}, before) => {
    if (currentId !== before.currentId) restart();
  });
  for (const name of ['report:changed', 'report:gone'] as const) {
    realtime.on(name, event => {
      if (event.resortId !== openId()) return;
      edit(feed.withEvent(event));
      if (feed.hasMissed(event)) refreshUnlessFetching();
    });
  }
  realtime.on(
    'me:changed',
    ({subject}) => subject === 'blocks' && void refresh(),
  );

  outbox.onOutcome('postReport', ({answer}, {input}) => {
    if (answer) edit(feed.withWritten(answer));
    else if (!watched.has(input.body.clientId))
      notices.show(
        language.store.getState().intl.formatMessage(m.refusedLate),
        'warning',
      );
  });
  for (const write of ['confirmReport', 'flagReport'] as const) {
    outbox.onOutcome(write, ({answer, refusal}, entry) => {
      if (answer) return edit(feed.withWritten(answer));
      if (refusal !== 'not_found' && refusal !== 'report_expired') return;
      edit(dropping(({id}) => id === entry.input.params.id));
      // The report has gone, which is all that a flag asks.
      if (write === 'flagReport') outbox.dismiss(entry.id);
    });
  }
  outbox.onOutcome('withdrawReport', ({refusal}, {input}) => {
    if (refusal !== null) return void reload();
    edit(dropping(({id}) => id === input.params.id));
  });
  store.subscribe(({reports}, before) => {
    const known = before.reports.filter(isMyHidden).map(({id}) => id);
    if (reports.some(each => isMyHidden(each) && !known.includes(each.id)))
      notices.show(
        language.store.getState().intl.formatMessage(m.hidden),
        'warning',
      );
  });
  outbox.onOutcome('block', ({refusal}, {input}) => {
    if (refusal === null) forgetAuthor(input.params.userId);
    else void reload();
  });
  outbox.onOutcome('unblock', () => void reload());

  /** Spares someone with no signal a refusal that would come much later. */
  function isKnownToBeTooSoon(resortId: string, targetId: string): boolean {
    const queuedAges = outbox
      .entries('postReport')
      .filter(
        ({input: {params, body}, refusal}) =>
          !refusal && params.id === resortId && body.targetId === targetId,
      )
      .map(({writtenAt}) => Date.now() - writtenAt);
    const myId = account.session.getState().user?.id;
    const postedAges = (
      link.getState().isOffline ? store.getState().reports : []
    )
      .filter(
        report => report.authorId === myId && report.targetId === targetId,
      )
      .map(({createdAt}) => clock.now() - Date.parse(createdAt));
    return [...queuedAges, ...postedAges].some(
      ageMs => Math.abs(ageMs) < REPORT_INTERVAL_MS,
    );
  }

  return {
    store,
    link,
    refresh,
    forgetAuthor,
    async post(resortId, draft, targetTitle) {
      if (isKnownToBeTooSoon(resortId, draft.targetId))
        throw new ApiFailure({
          code: 'report_too_soon',
          message: ERRORS.report_too_soon[1],
        });
      const clientId = services.cryptography.uuid();
      watched.add(clientId);
      return outbox
        .submit(
          'postReport',
          {
            params: {id: resortId},
            body: {...draft, clientId},
          },
          targetTitle,
        )
        .finally(() => watched.delete(clientId));
    },
    withdraw(id) {
      const posted = store.getState().reports.find(each => each.id === id);
      for (const post of outbox.entries('postReport')) {
        if (
          post.input.body.clientId === id ||
          (posted && isPostOf(post, posted, clock))
        )
          outbox.dismiss(post.id);
      }
      // Even a post that still waits may have arrived, with only its answer lost.
      outbox.enqueue('withdrawReport', {params: {id}}, `withdraw:${id}`);
      edit(dropping(each => each.id === id));
    },
    confirm: id =>
      outbox.enqueue('confirmReport', {params: {id}}, `confirm:${id}`),
    flag: id => outbox.enqueue('flagReport', {params: {id}}, `flag:${id}`),
  };
}
