import {foldText} from '../../shared/text/fold';
import type {SourceFile} from '../read/sourceFiles';
import type {RawVertex, SourceLift} from '../sourceModel';
import {BadRow, readOperatorTable, readTime, type OperatorTable} from './cells';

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
  rows: OperatorTable<LiftHours>['rows'],
): {lifts: Lift[]; skipped: OperatorTable<LiftHours>['skipped']} {
  const find = liftFinder(lifts);
  const given = new Map<Lift, (typeof rows)[number]>();
  const skipped = [];
  for (const row of rows) {
    const found = find(row.lift);
    const earlier = found[0] && given.get(found[0]);
    let cause: string | undefined;
    if (found.length === 0) {
      cause = `no lift is called "${row.lift}"`;
    } else if (found.length > 1 && !found.every(lift => lift.isFunicular)) {
      const ids = found.map(lift => `${lift.id} (${lift.type})`).join(', ');
      cause = `several lifts are called "${row.lift}"; write one of ${ids}`;
    } else if (!earlier) {
      for (const lift of found) given.set(lift, row);
    } else if (
      earlier.opensAt !== row.opensAt ||
      earlier.closesAt !== row.closesAt
    ) {
      cause = `"${row.lift}" already has other hours, from ${earlier.origin}`;
    }
    if (cause) skipped.push({origin: row.origin, cause});
  }
  return {
    lifts: lifts.map(lift => {
      const {opensAt, closesAt} = given.get(lift) ?? lift;
      return {...lift, opensAt, closesAt};
    }),
    skipped,
  };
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
