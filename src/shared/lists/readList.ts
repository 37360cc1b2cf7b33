// An operator's list of lifts and pistes, with their status or hours. It is
// read here, matched to the map in matchList.ts and settled in settleList.ts,
// for `hours.csv` and `admin load-status` alike.
import {decodeHTML} from 'entities';
import type {Span} from '../resort/model';
import {CsvError, readCsvTable, type CsvRow} from '../text/csvTable';
import {foldText} from '../text/fold';
import {parseName} from '../text/names';
import type {TypeWord} from '../text/nameVocabulary';
import {HEADINGS, statusOfWord} from './listWords';
import {MAX_LIST_ROWS, type ListRow, type Remark} from './settleList';
import {HoursError, readSpan, readSpans} from './typedHours';

export type ListPurpose = 'hours' | 'status';

export interface List {
  rows: ListRow[];
  /** Rows and values that could not be read. */
  problems: Remark[];
}

const MAX_NAME_LENGTH = 200;
/** A list's own numbering is not one of our ids. */
const MAP_ID = /^([nwr]\d+|x[\da-f]{8})(-[\da-f]+)*(\s*\+.*)?$/i;

function columnsFor(purpose: ListPurpose) {
  const column = (aliases: string[], ...standsFor: string[]) => ({
    aliases,
    standsFor,
    isOptional: true,
  });
  const second = (aliases: string[]) =>
    column(aliases.map(each => `${each} 2`));
  const first = (aliases: string[]) => [
    ...aliases,
    ...aliases.map(each => `${each} 1`),
  ];
  const isOptional = purpose === 'status';
  return {
    lift: {aliases: HEADINGS.lift},
    slope: column(HEADINGS.slope, 'lift'),
    name: column(HEADINGS.name, 'lift'),
    id: column(HEADINGS.id, 'lift'),
    type: column(HEADINGS.type),
    status: {aliases: HEADINGS.status, isOptional: purpose === 'hours'},
    opensAt: {aliases: first(['opens at', ...HEADINGS.opensAt]), isOptional},
    closesAt: {
      aliases: first(['closes at', ...HEADINGS.closesAt]),
      isOptional,
      standsFor: ['status'],
    },
    opensAt2: second(HEADINGS.opensAt),
    closesAt2: second(HEADINGS.closesAt),
    hours: column(HEADINGS.hours, 'opensAt', 'closesAt', 'status'),
  };
}

type Cells = CsvRow<keyof ReturnType<typeof columnsFor>>['cells'];

/** A value that cannot be read costs only itself: a closure still counts beside a mistyped time. */
export function readList(text: string, purpose: ListPurpose): List {
  const list: List = {rows: [], problems: []};
  const table = readCsvTable(text, columnsFor(purpose));
  if (table.length > MAX_LIST_ROWS) {
    throw new CsvError(`it has more than ${MAX_LIST_ROWS} rows, the limit.`);
  }
  for (const {line, cells, problem} of table) {
    const complain = (about: string): undefined =>
      void list.problems.push({line, text: about});
    const target = targetOf(cells);
    const unusable = problem ?? whyUnnamed(cells, target);
    if (unusable) {
      complain(unusable);
      continue;
    }
    const before = list.problems.length;
    const word = purpose === 'status' ? cells.status : '';
    const status = word ? (statusOfWord(word) ?? 'unknown') : undefined;
    const unread = word && !statusOfWord(word) ? {keepsClosure: true} : null;
    if (unread) {
      complain(
        `the status must be open, closed or unknown, not "${word}", so it is not shown as open`,
      );
    }
    const hours = hoursOf(cells, purpose, complain);
    const type = typeOf(cells) ?? (purpose === 'hours' ? 'lift' : undefined);
    // A row that gives nothing stays, to count among namesakes and to be told from a sector's heading.
    const isSpoilt = !status && !hours && list.problems.length > before;
    if (!isSpoilt)
      list.rows.push({line, target, type, status, hours, ...unread});
  }
  return list;
}

function targetOf({id, name, lift, slope}: Cells): string {
  const named = name || lift || slope;
  return listedForm(MAP_ID.test(id) || !named ? id : named);
}

/** A list that was copied from a web page still has its entities. */
export function listedForm(name: string): string {
  return decodeHTML(name).replace(/\s+/g, ' ').normalize();
}

function whyUnnamed({lift, slope}: Cells, target: string): string | null {
  if (lift && slope) return 'it names both a lift and a slope';
  if (target.length > MAX_NAME_LENGTH) {
    return `its name is longer than ${MAX_NAME_LENGTH} characters`;
  }
  return foldText(target) ? null : 'it names no lift or slope';
}

/** A type that we do not know says nothing, as lists have many of their own. */
function typeOf({type, lift, slope}: Cells): TypeWord | undefined {
  const word = foldText(type);
  if (/^(slope|run|abfahrt)$/.test(word)) return 'piste';
  if (word === 'drag' || word === 'cable') return word;
  return parseName(type).type ?? (lift ? 'lift' : slope ? 'piste' : undefined);
}

function hoursOf(
  cells: Cells,
  purpose: ListPurpose,
  complain: (about: string) => undefined,
): Span[] | undefined {
  // In a list of statuses, "from" and "to" may be the stations, and a closed lift's hours a dash.
  const isGiven = (text: string): boolean =>
    purpose === 'hours'
      ? /[^-–\s]/.test(text)
      : /\d\s*([:.,h]|[ap]m|uhr)/i.test(text);
  try {
    const spans = [
      ...(isGiven(cells.hours) ? readSpans(cells.hours) : []),
      ...[
        [cells.opensAt, cells.closesAt] as const,
        [cells.opensAt2, cells.closesAt2] as const,
      ]
        .filter(pair => pair.some(isGiven))
        .map(pair => readSpan(...pair)),
    ];
    return spans.length > 0 ? spans : undefined;
  } catch (error) {
    if (!(error instanceof HoursError)) throw error;
    return complain(error.message);
  }
}
