// Reads what a resort's operator writes: resort.json and the CSV tables. This file reads their cells.

import {roundDegrees} from '../../shared/geo/rounding';
import {readCsvTable, type CsvColumn} from '../../shared/text/csvTable';
import {SourceError} from '../read/sourceError';
import {MAX_BYTES, readText, type SourceFile} from '../read/sourceFiles';

/** One row cannot be used. The message names the value and the fix. */
export class BadRow extends SourceError {}

export interface Row<T> {
  /** Such as `places.csv line 4`. */
  origin: string;
  value: T;
}

export interface SkippedRow {
  origin: string;
  cause: string;
}

export interface OperatorTable<T> {
  rows: Row<T>[];
  skipped: SkippedRow[];
}

/** A bad row is skipped and reported. A file with nothing but bad rows is a wrong file. */
export function readOperatorTable<Key extends string, T>(
  file: SourceFile,
  columns: Record<Key, CsvColumn>,
  readRow: (cells: Record<Key, string>) => T,
): OperatorTable<T> {
  const table: OperatorTable<T> = {rows: [], skipped: []};
  const rows = readCsvTable(readText(file, MAX_BYTES.typed), columns);
  for (const {line, cells, problem} of rows) {
    const origin = `${file.name} line ${line}`;
    try {
      if (problem) throw new BadRow(problem);
      table.rows.push({origin, value: readRow(cells)});
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      table.skipped.push({origin, cause: error.message});
    }
  }
  const [first] = table.skipped;
  if (first && table.rows.length === 0) {
    throw new SourceError(
      `no row can be used. Line ${rows[0]?.line}: ${first.cause}.`,
    );
  }
  return table;
}

const AXES = {
  latitude: {limit: 90, positive: 'N', negative: 'S', example: '45.2977'},
  longitude: {limit: 180, positive: 'E', negative: 'W', example: '6.5803'},
};

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const SIXTIETHS = String.raw`[0-5]?\d(?:\.\d+)?`;
const DEGREES = new RegExp(
  `^([+-]?)([A-Z]?)(${NUMBER})(?:°(?:(${SIXTIETHS})['′’](?:(${SIXTIETHS})(?:["″”]|''))?)?)?([A-Z]?)$`,
);

/** Reads `45.2977`, `45,2977`, `45.2977° N` or `45°17'52"N`. */
export function readDegrees(typed: string, axis: keyof typeof AXES): number {
  const {limit, positive, negative, example} = AXES[axis];
  const plain = typed
    .toUpperCase()
    .replace(/\s*([°'′’"″”A-Z])\s*/g, '$1')
    .replace(/,/g, '.')
    .replace(/[−–]/, '-')
    .replace(/^[-+]?[\d.]+E[-+]?\d+$/, power => Number(power).toFixed(7));
  const [, sign, before = '', whole, minutes = 0, seconds = 0, after = ''] =
    DEGREES.exec(plain) ?? [];
  const side = before + after;
  const degrees = Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (!(degrees <= limit) || !['', positive, negative].includes(side)) {
    throw new BadRow(
      `"${typed}" is not a ${axis}; write degrees, such as ${example}`,
    );
  }
  return roundDegrees(sign === '-' || side === negative ? -degrees : degrees);
}

const TIME =
  /^(\d{1,2})(?:[:.,h]?(\d\d)(?::\d\d(?:\.0+)?)?)?(?:h|uhr)?(?:([ap])\.?m\.?)?$/;

/** Reads `8:30`, `08:30:00`, `8h30`, `8.30`, `0830` or `8:30 AM` as `08:30`. */
export function readTime(typed: string): string {
  const [, hours, minutes = '00', half] =
    TIME.exec(typed.toLowerCase().replace(/\s/g, '')) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : hours;
  if (!(Number(hours) <= (half ? 12 : 23)) || Number(minutes) > 59) {
    throw new BadRow(`"${typed}" is not a time of day; write it as 08:30`);
  }
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
