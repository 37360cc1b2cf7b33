// Reads what a resort's operator writes: resort.json and the CSV tables. This file reads their cells.

import {roundDegrees} from '../../shared/geo/rounding';
import {readCsvTable, type CsvColumn} from '../../shared/text/csvTable';
import {SourceError} from '../read/sourceError';
import {readSpreadsheet, type SourceFile} from '../read/sourceFiles';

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
  /** Values that were dropped from rows that are otherwise used, a sentence each. */
  dropped: string[];
}

/** A bad row is skipped and reported. A file with nothing but bad rows is a wrong file. */
export function readOperatorTable<Key extends string, T>(
  file: SourceFile,
  columns: Record<Key, CsvColumn>,
  readRow: (cells: Record<Key, string>, drop: (cause: string) => null) => T,
): OperatorTable<T> {
  const table: OperatorTable<T> = {rows: [], skipped: [], dropped: []};
  const rows = readCsvTable(readSpreadsheet(file), columns);
  for (const {line, cells, problem} of rows) {
    const origin = `${file.name} line ${line}`;
    const drop = (cause: string): null => {
      table.dropped.push(`${origin}: ${cause}.`);
      return null;
    };
    try {
      if (problem) throw new BadRow(problem);
      table.rows.push({origin, value: readRow(cells, drop)});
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

// prettier-ignore
export const LATITUDE = ['lat', 'latitude', 'Breite', 'Breitengrad', 'latitudine', 'latitud'];
// prettier-ignore
export const LONGITUDE = ['lng', 'lon', 'long', 'longitude', 'Länge', 'Längengrad', 'longitudine', 'longitud'];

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
