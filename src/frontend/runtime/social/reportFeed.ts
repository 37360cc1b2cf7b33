import {shallow} from 'zustand/shallow';
import type {ServerPayload} from '../../../shared/contracts/events';
import type {
  FeedReport,
  Report,
  ReportChanges,
  WrittenReport,
} from '../../../shared/contracts/reports';
import {FeedCursor} from '../../../shared/rules/FeedCursor';
import {listedReports} from '../../../shared/rules/reports';
import {keepOnly} from '../account/mirror';

type ReportEvent = ServerPayload<'report:changed' | 'report:gone'>;
type Edit = (state: {reports: FeedReport[]}) => {reports?: FeedReport[]};

/** Turns what the server says of reports into edits, none of which can undo a newer one. */
export interface ReportFeed {
  query(): {since?: string; view?: string};
  forgetProgress(): void;
  withAnswer(answer: ReportChanges): Edit;
  withEvent(event: ReportEvent): Edit;
  withWritten(report: WrittenReport): Edit;
  /** Whether an event before this one never came. */
  hasMissed(event: ReportEvent): boolean;
}

const asListed = (reports: FeedReport[]): FeedReport[] =>
  listedReports(
    reports.sort((a, b) =>
      a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0,
    ),
  );

/** An event does not say how this user voted, so what is known of that stays. */
function withReport(reports: FeedReport[], report: Report): FeedReport[] {
  return reports.some(({id}) => id === report.id)
    ? reports.map(each => (each.id === report.id ? {...each, ...report} : each))
    : asListed([
        {confirmedByMe: false, flaggedByMe: false, ...report},
        ...reports,
      ]);
}

/** The cursor is not stored, so each launch begins with the whole feed. */
export function createReportFeed(): ReportFeed {
  const cursor = new FeedCursor();
  let view: string | undefined;

  return {
    query: () => ({since: cursor.since, view}),
    forgetProgress: () => cursor.reset(),
    hasMissed: event => !cursor.advance(event),
    withAnswer:
      answer =>
      ({reports}) => {
        if (answer.isWhole || cursor.since !== undefined)
          cursor.reset(answer.revision);
        view = answer.view;
        const stale = new Set([
          ...answer.goneIds,
          ...answer.reports.map(({id}) => id),
        ]);
        const held = answer.isWhole
          ? []
          : reports.filter(({id}) => !stale.has(id));
        const all = [...answer.reports, ...held].map(
          (report: Report & Partial<FeedReport>) => {
            const confirmedByMe = answer.confirmedIds.includes(report.id);
            const flaggedByMe = answer.flaggedIds.includes(report.id);
            return report.confirmedByMe === confirmedByMe &&
              report.flaggedByMe === flaggedByMe
              ? (report as FeedReport)
              : {...report, confirmedByMe, flaggedByMe};
          },
        );
        return shallow(all, reports) ? {} : {reports: asListed(all)};
      },
    withEvent:
      ({revision, after, ...news}) =>
      ({reports}) => {
        const ids = 'ids' in news ? news.ids : [news.id];
        const newer = new Set(ids.filter(id => cursor.accept(id, revision)));
        cursor.advance({revision, after});
        if ('ids' in news)
          return {reports: keepOnly(reports, ({id}) => !newer.has(id))};
        return newer.size > 0 ? {reports: withReport(reports, news)} : {};
      },
    withWritten:
      ({revision, ...report}) =>
      ({reports}) => {
        const {id, confirmedByMe, flaggedByMe} = report;
        return {
          reports: cursor.accept(id, revision)
            ? withReport(reports, report)
            : reports.map(each =>
                each.id === id ? {...each, confirmedByMe, flaggedByMe} : each,
              ),
        };
      },
  };
}
