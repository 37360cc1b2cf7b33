// Turns the rows of an operator's list into one change for each lift or slope.
import {sessionsOf, sessionsText} from '../resort/liftHours';
import type {Lift, Slope, Span} from '../resort/model';
import type {Status} from '../resort/vocabulary';
import type {ListMatcher, Named} from './matchList';

export interface Change {
  status?: Status;
  /** The status word was not understood: that ends an earlier `open`, but not a closure. */
  keepsClosure?: boolean;
  /** Null goes back to the package's hours. */
  hours?: Span[] | null;
}

export interface ListRow extends Named, Change {
  /** Of the operator's file. */
  line?: number;
}

/** A clause without its full stop. */
export interface Remark {
  line?: number;
  text: string;
}

export interface Settled {
  changes: Map<Lift | Slope, Change>;
  /** What was not applied as written. */
  problems: Remark[];
  /** Matches that are worth a glance. */
  notes: Remark[];
}

export const MAX_LIST_ROWS = 5000;

export const NAMES_ADVICE =
  'To settle a name for good, add it to names.csv in the resort’s sources, with the id that it means or "none", and import again.';

/** Where rows disagree, the one that sends nobody to a stopped lift wins. */
const MOST_CAUTIOUS_FIRST: Status[] = ['closed', 'unknown', 'open'];

export function settleList(
  matcher: ListMatcher,
  rows: readonly ListRow[],
): Settled {
  const settled: Settled = {changes: new Map(), problems: [], notes: []};
  matcher.match(rows).forEach((match, i) => {
    const row = rows[i]!;
    const {line, target} = row;
    if (!row.status && row.hours === undefined) {
      // With no match it is a sector's heading.
      if ('pieces' in match && match.pieces.length > 0) {
        settled.notes.push({line, text: `nothing is given for "${target}"`});
      }
      return;
    }
    if ('problem' in match) {
      settled.problems.push({line, text: match.problem});
      return;
    }
    if (match.note) settled.notes.push({line, text: match.note});
    const texts = match.pieces.flatMap(piece => {
      const change = settled.changes.get(piece) ?? {};
      const conflicts = [
        addStatus(change, row),
        'type' in piece ? addHours(change, row) : null,
      ];
      if (Object.keys(change).length > 0) settled.changes.set(piece, change);
      return conflicts.flatMap(text => text ?? []);
    });
    for (const text of new Set(texts)) settled.problems.push({line, text});
  });
  return settled;
}

function addStatus(change: Change, row: ListRow): string | null {
  const {target, status} = row;
  if (!status) return null;
  if (row.keepsClosure) change.keepsClosure = true;
  const earlier = change.status ?? status;
  change.status = MOST_CAUTIOUS_FIRST.find(
    each => each === status || each === earlier,
  );
  return earlier === status
    ? null
    : `"${target}" is ${status} here but ${earlier} on an earlier line`;
}

/** A second row may be the afternoon or the evening. One that overlaps the first is another lift, or for walkers. */
function addHours(change: Change, {target, hours}: ListRow): string | null {
  if (hours === undefined) return null;
  if (!hours || !change.hours) {
    change.hours = hours;
    return null;
  }
  const [before, added] = [sessionsOf(change.hours), sessionsOf(hours)];
  const fresh = added.filter(
    one => !before.some(other => sessionsText([one]) === sessionsText([other])),
  );
  const overlaps = fresh.some(one =>
    before.some(
      other => one.opensMs < other.closesMs && other.opensMs < one.closesMs,
    ),
  );
  if (overlaps) {
    return `"${target}" runs ${sessionsText(added)} here but ${sessionsText(before)} on an earlier line, which counts`;
  }
  if (fresh.length > 0) change.hours = [...change.hours, ...hours];
  return null;
}
