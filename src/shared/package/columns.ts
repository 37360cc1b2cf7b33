import type {Line} from '../geo/types';
import {corrupt} from './PackageError';
import type {NumberReader, NumberWriter} from './numbers';
import type {VertexPoolReader, VertexPoolWriter} from './vertexPool';

export interface Sink {
  numbers: NumberWriter;
  /** Each distinct string with its index, in order of first use. */
  strings: Map<string, number>;
  vertices: VertexPoolWriter;
}

interface Source {
  /** The format that the bytes were written in. */
  format: number;
  numbers: NumberReader;
  strings: readonly string[];
  vertices: VertexPoolReader;
}

/** Stores one field of many records together, where like values compress well. */
export interface Column<T> {
  write: (sink: Sink, values: readonly T[]) => void;
  read: (source: Source, count: number) => T[];
}

function lookUp<T>(options: readonly T[], indexes: Int32Array): T[] {
  const {length} = indexes;
  const values: T[] = [];
  for (let i = 0; i < length; i++) {
    const value = options[indexes[i]!];
    if (value === undefined) throw corrupt('an index points at nothing');
    values[i] = value;
  }
  return values;
}

export const text: Column<string> = {
  write: ({numbers, strings}, values) =>
    numbers.writeDeltas(
      values.map(value => {
        if (!strings.has(value)) strings.set(value, strings.size);
        return strings.get(value)!;
      }),
    ),
  read: ({numbers, strings}, count) =>
    lookUp(strings, numbers.readDeltas(count)),
};

/** Ids that count up, such as `e12`, as numbers. Any other ids are kept as text, as all were in format 1. */
export function serial(prefix: string): Column<string> {
  return {
    write(sink, ids) {
      const serials = ids.map(id => Number(id.slice(prefix.length)) | 0);
      const isSerial = ids.every(
        (id, i) => serials[i]! >= 0 && id === prefix + serials[i],
      );
      flag.write(sink, [isSerial]);
      if (isSerial) sink.numbers.writeDeltas(serials);
      else text.write(sink, ids);
    },
    read(source, count) {
      if (source.format === 1 || !flag.read(source, 1)[0])
        return text.read(source, count);
      const serials = source.numbers.readDeltas(count);
      const ids: string[] = [];
      for (let i = 0; i < count; i++) ids[i] = prefix + serials[i];
      return ids;
    },
  };
}

/** The order of `options` is part of the format. */
export function oneOf<const T>(options: readonly T[]): Column<T> {
  return {
    write: ({numbers}, values) =>
      values.forEach(value => {
        const index = options.indexOf(value);
        if (index < 0) throw new RangeError(`Unknown value ${String(value)}.`);
        numbers.write(index);
      }),
    read: ({numbers}, count) => lookUp(options, numbers.readAll(count)),
  };
}

export const flag = oneOf([false, true]);

/** A number rounded to the given count of decimals. */
export function decimal(places: number): Column<number> {
  const scale = 10 ** places;
  return {
    write: ({numbers}, values) =>
      numbers.writeAll(values.map(value => Math.round(value * scale))),
    read({numbers}, count) {
      const units = numbers.readAll(count);
      const values: number[] = [];
      for (let i = 0; i < count; i++) values[i] = units[i]! / scale;
      return values;
    },
  };
}

export const integer = decimal(0);

/** A number kept to its last digit, for the few that are compared with the catalogue's. */
export const exact: Column<number> = {
  write: (sink, values) => text.write(sink, values.map(String)),
  read: (source, count) =>
    text.read(source, count).map(digits => {
      const value = Number(digits);
      if (!Number.isFinite(value)) throw corrupt('a number is unreadable');
      return value;
    }),
};

export const line: Column<Line> = {
  write: ({numbers, vertices}, lines) => vertices.writeLines(numbers, lines),
  read: ({numbers, vertices}, count) => vertices.readLines(numbers, count),
};

export function nullable<T>(column: Column<T>): Column<T | null> {
  return {
    write(sink, values) {
      flag.write(
        sink,
        values.map(value => value !== null),
      );
      column.write(
        sink,
        values.filter(value => value !== null),
      );
    },
    read(source, count) {
      const isPresent = flag.read(source, count);
      const present = column.read(source, isPresent.filter(Boolean).length);
      let next = 0;
      return isPresent.map(has => (has ? present[next++]! : null));
    },
  };
}

/** For lists that nobody changes. */
export function readonlyList<T>(column: Column<T>): Column<readonly T[]> {
  const {write, read} = list(column);
  return {write: (sink, lists) => write(sink, lists as T[][]), read};
}

export function list<T>(column: Column<T>): Column<T[]> {
  return {
    write(sink, lists) {
      sink.numbers.writeAll(lists.map(items => items.length));
      column.write(sink, lists.flat() as T[]);
    },
    read(source, count) {
      const lengths = Array.from(source.numbers.readAll(count));
      if (lengths.some(length => length < 0)) {
        throw corrupt('a list has a negative length');
      }
      const total = lengths.reduce((sum, length) => sum + length, 0);
      const items = column.read(source, total);
      let end = 0;
      return lengths.map(length => items.slice(end, (end += length)));
    },
  };
}

/** A field that earlier formats lack. Their records all share `fallback`. */
export function since<T>(
  format: number,
  column: Column<T>,
  fallback: T,
): Column<T> {
  return {
    write: column.write,
    read: (source, count) =>
      source.format < format
        ? new Array<T>(count).fill(fallback)
        : column.read(source, count),
  };
}

/** Records, stored field by field in the order given. The compiler demands a column for each. */
export function record<T extends object>(fields: {
  [K in keyof T]: Column<T[K]>;
}): Column<T> {
  const keys = Object.keys(fields) as (keyof T)[];
  return {
    write: (sink, records) =>
      keys.forEach(key =>
        fields[key].write(
          sink,
          records.map(item => item[key]),
        ),
      ),
    read(source, count) {
      const columns = keys.map(key => fields[key].read(source, count));
      // Copies of one blank share its shape, which is quicker than growing each.
      const blank = Object.fromEntries(keys.map(key => [key, null])) as T;
      const records: T[] = [];
      for (let i = 0; i < count; i++) records.push({...blank});
      keys.forEach((key, k) => {
        const values = columns[k]!;
        for (let i = 0; i < count; i++) records[i]![key] = values[i]!;
      });
      return records;
    },
  };
}
