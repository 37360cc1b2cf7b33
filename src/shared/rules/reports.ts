// Rules that the app and the server must apply alike, a file per feature. These are for reports.

import {HOUR_MS, MINUTE_MS} from '../time/durations';

export const TARGET_TYPES = ['slope', 'lift'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const CONDITIONS = [
  'powder',
  'groomed',
  'icy',
  'slushy',
  'crowded',
  'closed',
  'queue_long',
] as const;
export type Condition = (typeof CONDITIONS)[number];

interface ConditionFacts {
  /** What it can be reported of. */
  targets: readonly TargetType[];
  /** A name in Material Design Icons. */
  icon: string;
}

/** In the order in which the form offers them. */
export const CONDITION_FACTS = {
  powder: {targets: ['slope'], icon: 'snowflake'},
  groomed: {targets: ['slope'], icon: 'waves'},
  icy: {targets: ['slope'], icon: 'snowflake-alert'},
  slushy: {targets: ['slope'], icon: 'snowflake-melt'},
  queue_long: {targets: ['lift'], icon: 'human-queue'},
  crowded: {targets: ['slope', 'lift'], icon: 'account-group'},
  closed: {targets: ['slope', 'lift'], icon: 'cancel'},
} as const satisfies Record<Condition, ConditionFacts>;

export function conditionsFor(target: TargetType): Condition[] {
  return (Object.keys(CONDITION_FACTS) as Condition[]).filter(condition =>
    CONDITION_FACTS[condition].targets.some(each => each === target),
  );
}

export const REPORT_STATES = ['visible', 'hidden', 'expired'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

export const REPORT_INTERVAL_MS = 30 * MINUTE_MS;
export const FLAGS_TO_HIDE = 3;

const FIRST_LIFE_MS = 6 * HOUR_MS;
const EXTENSION_MS = 2 * HOUR_MS;
export const LONGEST_LIFE_MS = 12 * HOUR_MS;

export interface ReportLife {
  expiresAt: number;
  /** No confirmation extends the report beyond this. */
  latestExpiry: number;
}

/** `liftClosesAt` is the lift's closing on the day of writing, where its hours are known. */
export function newReportLife(
  writtenAt: number,
  liftClosesAt: number | null,
): ReportLife {
  const closing =
    liftClosesAt !== null && liftClosesAt > writtenAt ? liftClosesAt : Infinity;
  return {
    expiresAt: Math.min(writtenAt + FIRST_LIFE_MS, closing),
    latestExpiry: Math.min(writtenAt + LONGEST_LIFE_MS, closing),
  };
}

export function confirmedExpiry(life: ReportLife): number {
  return Math.min(life.expiresAt + EXTENSION_MS, life.latestExpiry);
}

interface Aging {
  state: ReportState;
  expiresAt: string;
}

export function isReportLive(report: Aging, now: number): boolean {
  return report.state === 'visible' && Date.parse(report.expiresAt) > now;
}

/** The slopes and lifts that skiers currently report as closed. */
export function reportedClosedIds(
  reports: readonly (Aging & {targetId: string; condition: Condition})[],
  now: number,
): Set<string> {
  return new Set(
    reports
      .filter(each => each.condition === 'closed' && isReportLive(each, now))
      .map(each => each.targetId),
  );
}

export const MAX_LISTED_REPORTS = 1000;

/** Of a resort's live reports, newest first, the newest and every "closed" one: routes must warn of those. */
export function listedReports<T extends {condition: Condition}>(
  newestFirst: T[],
): T[] {
  return newestFirst.filter(
    ({condition}, at) => at < MAX_LISTED_REPORTS || condition === 'closed',
  );
}
