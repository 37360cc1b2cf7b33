// Text as people type and save it. This file reads a table, whatever its separator or headings.

import Papa from 'papaparse';
import {foldText} from './fold';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 30;

export interface CsvColumn {
  /** Other headings that mean this column. Case, accents, spacing and a unit in brackets never matter. */
  aliases?: readonly string[];
  isOptional?: boolean;
  /** The required columns that this one may be given instead of. */
  standsFor?: readonly string[];
}

export interface CsvRow<Key extends string> {
  /** Counted from 1, as an editor shows it. */
  line: number;
  /** Trimmed. Empty for a blank cell or an absent column. */
  cells: Record<Key, string>;
  /** Why the cells cannot be trusted, if so. */
  problem: string | null;
}

/** The text is not the table that was asked for. The message names the cause but not the file. */
export class CsvError extends Error {}

interface ParsedRow {
  line: number;
  values: string[];
  hasBrokenQuotes: boolean;
}

type Columns<Key extends string> = Readonly<Record<Key, CsvColumn>>;

/**
 * Reads a table as people save it: with any common separator, a title above
 * the header, columns in any order, extra columns, and empty or comment rows.
 */
export function readCsvTable<Key extends string>(
  text: string,
  columns: Columns<Key>,
): CsvRow<Key>[] {
  const body = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const keys = Object.keys(columns) as Key[];
  const keyOf = headingMatcher(columns);
  const {separator, header} = findHeader(body, columns);
  const headerKeys = header.values.map(keyOf);

  const twice = keys.find(
    key => headerKeys.indexOf(key) !== headerKeys.lastIndexOf(key),
  );
  if (twice) {
    throw new CsvError(
      `line ${header.line} has two columns for "${twice}". Remove or rename one.`,
    );
  }

  const repeatsHeader = ({values}: ParsedRow) =>
    headerKeys.every((key, i) => !key || keyOf(values[i] ?? '') === key);

  return parseRows(body, separator)
    .filter(row => row.line > header.line)
    .filter(row => !isFiller(row) && !repeatsHeader(row))
    .map(({line, values, hasBrokenQuotes}) => {
      // One stray quote swallows the rows below it, so none of them can be trusted.
      if (hasBrokenQuotes) {
        throw new CsvError(`line ${line} has a quotation mark out of place.`);
      }
      const cells = Object.fromEntries(
        keys.map(key => [key, values[headerKeys.indexOf(key)] ?? '']),
      ) as Record<Key, string>;
      const problem = values.slice(header.values.length).some(Boolean)
        ? `more cells than the header has; put quotes around a value that holds "${separator}"`
        : null;
      return {line, cells, problem};
    });
}

function headingMatcher<Key extends string>(
  columns: Columns<Key>,
): (heading: string) => Key | undefined {
  const squeeze = (heading: string) =>
    foldText(heading.replace(/[([].*$/s, '')).replace(/ /g, '');
  const known = new Map<string, Key>();
  for (const key of Object.keys(columns) as Key[]) {
    for (const name of [key, ...(columns[key].aliases ?? [])]) {
      known.set(squeeze(name), key);
    }
  }
  return heading => known.get(squeeze(heading));
}

/** The header also decides the separator: a guess from counts goes wrong under a title. */
function findHeader<Key extends string>(
  body: string,
  columns: Columns<Key>,
): {separator: string; header: ParsedRow} {
  const keyOf = headingMatcher(columns);
  const required = (Object.keys(columns) as Key[]).filter(
    key => !columns[key].isOptional,
  );
  let nearest = {line: 0, missing: required};
  let best: {separator: string; header: ParsedRow; count: number} | undefined;
  for (const separator of SEPARATORS) {
    for (const header of parseRows(body, separator, MAX_ROWS_ABOVE_HEADER)) {
      const found = header.values.flatMap(heading => keyOf(heading) ?? []);
      const given = found.flatMap(key => [
        key,
        ...(columns[key].standsFor ?? []),
      ]);
      const missing = required.filter(key => !given.includes(key));
      if (missing.length === 0 && found.length > (best?.count ?? 0)) {
        best = {separator, header, count: found.length};
      }
      if (missing.length < nearest.missing.length) {
        nearest = {line: header.line, missing};
      }
    }
  }
  if (best) return best;
  const wanted = `The columns are ${required.join(', ')}.`;
  throw new CsvError(
    nearest.line > 0
      ? `the header on line ${nearest.line} lacks ${nearest.missing.join(', ')}. ${wanted}`
      : `no header row was found. ${wanted}`,
  );
}

function parseRows(body: string, separator: string, limit = 0): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let line = 1;
  let start = 0;
  Papa.parse<string[]>(body, {
    delimiter: separator,
    newline: '\n',
    preview: limit,
    step: ({data, errors, meta}) => {
      rows.push({
        line,
        values: data.map(value => value.trim()),
        hasBrokenQuotes: errors.length > 0,
      });
      line += body.slice(start, meta.cursor).split('\n').length - 1;
      start = meta.cursor;
    },
  });
  return rows;
}

/** An empty row, or a comment that fills only the first cell. */
function isFiller({values: [first = '', ...rest]}: ParsedRow): boolean {
  return !rest.some(Boolean) && (first === '' || first.startsWith('#'));
}
