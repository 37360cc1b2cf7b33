import {foldText} from '../../shared/text/fold';
import type {SourceFile} from '../read/sourceFiles';
import type {RawVertex, SourceLift} from '../sourceModel';
import {
  BadRow,
  readOperatorTable,
  readTime,
  type OperatorTable,
  type Row,
  type SkippedRow,
} from './cells';

export interface LiftHours {
  /** An id, a name or a number. */
  lift: string;
  opensAt: string;
  closesAt: string;
}

const COLUMNS = {
  lift: {aliases: ['lift name', 'lift id', 'name']},
  opensAt: {aliases: ['opens', 'open', 'opening', 'opening time', 'from']},
  closesAt: {aliases: ['closes', 'close', 'closing', 'closing time', 'to']},
};

export function readHoursCsv(file: SourceFile): OperatorTable<LiftHours> {
  return readOperatorTable(file, COLUMNS, cells => {
    if (!foldText(cells.lift)) throw new BadRow('the lift is not named');
    const opensAt = readTime(cells.opensAt);
    const closesAt = readTime(cells.closesAt);
    if (closesAt <= opensAt) {
      throw new BadRow(
        `it closes at ${closesAt}, no later than it opens; use the 24-hour clock`,
      );
    }
    return {lift: cells.lift, opensAt, closesAt};
  });
}

type Lift = SourceLift<RawVertex>;

/** The operator's hours replace those from tags. A row that could mean two lifts changes neither. */
export function applyHours(
  lifts: readonly Lift[],
  rows: readonly Row<LiftHours>[],
): {lifts: Lift[]; skipped: SkippedRow[]} {
  const find = liftFinder(lifts);
  const given = new Map<string, Row<LiftHours>>();
  const skipped: SkippedRow[] = [];
  for (const row of rows) {
    const found = find(row.value.lift);
    const cause = whyUnusable(row.value, found, given);
    if (cause) skipped.push({origin: row.origin, cause});
    else given.set(wholeLiftKey(found[0]!), row);
  }
  return {
    lifts: lifts.map(lift => {
      const row = given.get(wholeLiftKey(lift))?.value;
      return row
        ? {...lift, opensAt: row.opensAt, closesAt: row.closesAt, timetable: []}
        : lift;
    }),
    skipped,
  };
}

/** The pieces of one railway share a name, and so their hours. */
function wholeLiftKey({id, name, isFunicular}: Lift): string {
  return isFunicular && name ? `railway ${name}` : id;
}

function whyUnusable(
  {lift, opensAt, closesAt}: LiftHours,
  found: readonly Lift[],
  given: ReadonlyMap<string, Row<LiftHours>>,
): string | null {
  const [key, otherKey] = new Set(found.map(wholeLiftKey));
  if (!key) {
    return `no lift is called "${lift}"; write its name as the map shows it, or its id`;
  }
  if (otherKey) {
    const ids = found.map(({id, type}) => `${id} (${type})`).join(', ');
    return `several lifts are called "${lift}"; write one of ${ids}`;
  }
  const earlier = given.get(key);
  return earlier &&
    (earlier.value.opensAt !== opensAt || earlier.value.closesAt !== closesAt)
    ? `"${lift}" already has other hours, from ${earlier.origin}`
    : null;
}

/** Looks among ids, then names, then numbers. */
function liftFinder(lifts: readonly Lift[]): (typed: string) => Lift[] {
  const indexes = (['id', 'name', 'ref'] as const).map(field => {
    const index = new Map<string, Lift[]>();
    for (const lift of lifts) {
      const key = foldText(lift[field] ?? '');
      index.set(key, [...(index.get(key) ?? []), lift]);
    }
    return index;
  });
  return typed => {
    const key = foldText(typed);
    return indexes.find(index => index.has(key))?.get(key) ?? [];
  };
}
