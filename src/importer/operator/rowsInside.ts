import type {Bbox} from '../../shared/geo/types';
import {OUTSIDE, insideTest} from '../select/extent';
import {SourceError} from '../read/sourceError';
import type {RawVertex} from '../sourceModel';
import type {OperatorTable, SkippedRow} from './cells';

const CAUSE = `it lies ${OUTSIDE}; check that latitude and longitude are not swapped`;

/** The rows that lie in the resort. A file whose rows all lie elsewhere is a wrong file. */
export function rowsInside<T>(
  bbox: Bbox,
  tables: readonly OperatorTable<T>[],
  lineOf: (value: T) => RawVertex[],
): {values: T[]; skipped: SkippedRow[]} {
  const isInside = insideTest(bbox);
  const values: T[] = [];
  const skipped: SkippedRow[] = [];
  for (const {origin, value} of tables.flatMap(table => table.rows)) {
    if (isInside(lineOf(value))) values.push(value);
    else skipped.push({origin, cause: CAUSE});
  }
  if (skipped[0] && values.length === 0) {
    throw new SourceError(`${skipped[0].origin}: ${CAUSE}.`);
  }
  return {values, skipped};
}
