import type {Line, Vertex} from '../geo/types';
import {corrupt} from './PackageError';
import {type NumberReader, NumberWriter} from './numbers';

const PER_DEGREE = 1e6;
const PER_METRE = 10;

/** Runs repeat vertices for free, so a small file could otherwise fill the memory. */
const MAX_LINE_VERTICES = 10_000_000;

/** Neighbours in the pool. A negative length walks it backwards. */
interface Run {
  start: number;
  length: number;
}

function runsOf(indexes: number[]): Run[] {
  const runs: Run[] = [];
  for (const index of indexes) {
    const run = runs.at(-1);
    if (run?.length === 1 && index === run.start - 1) run.length = -2;
    else if (run && index === run.start + run.length) {
      run.length += Math.sign(run.length);
    } else runs.push({start: index, length: 1});
  }
  return runs;
}

/** Stores each vertex once. An edge follows its slope, so its line is a run or two of the pool. */
export class VertexPoolWriter {
  private readonly indexByKey = new Map<string, number>();
  private readonly axes: [number[], number[], number[]] = [[], [], []];

  writeLines(numbers: NumberWriter, lines: readonly Line[]): void {
    const runsByLine = lines.map(line => {
      if (line.length < 2) throw new RangeError('A line needs two vertices.');
      return runsOf(line.map(vertex => this.add(vertex)));
    });
    const runs = runsByLine.flat();
    numbers.writeAll(runsByLine.map(({length}) => length));
    numbers.writeAll(runs.map(({length}) => length));
    let expected = 0;
    for (const {start, length} of runs) {
      numbers.write(start - expected);
      expected = start + length;
    }
  }

  finish(): Uint8Array {
    const numbers = new NumberWriter();
    numbers.write(this.indexByKey.size);
    this.axes.forEach(axis => numbers.writeDeltas(axis));
    return numbers.finish();
  }

  private add([lng, lat, heightM]: Vertex): number {
    const units = [lng * PER_DEGREE, lat * PER_DEGREE, heightM * PER_METRE].map(
      Math.round,
    );
    const key = units.join();
    if (!this.indexByKey.has(key)) {
      this.indexByKey.set(key, this.indexByKey.size);
      this.axes.forEach((axis, i) => axis.push(units[i]!));
    }
    return this.indexByKey.get(key)!;
  }
}

export class VertexPoolReader {
  private readonly pool: Vertex[] = [];
  private budget = MAX_LINE_VERTICES;

  constructor(numbers: NumberReader) {
    const count = numbers.read();
    const lngs = numbers.readAll(count);
    const lats = numbers.readAll(count);
    const heights = numbers.readAll(count);
    numbers.expectEnd();
    const {pool} = this;
    for (let i = 0, lng = 0, lat = 0, height = 0; i < count; i++) {
      pool[i] = [
        (lng += lngs[i]!) / PER_DEGREE,
        (lat += lats[i]!) / PER_DEGREE,
        (height += heights[i]!) / PER_METRE,
      ];
    }
  }

  readLines(numbers: NumberReader, count: number): Line[] {
    const runCounts = numbers.readAll(count);
    let total = 0;
    for (let i = 0; i < count; i++) {
      if (runCounts[i]! < 1) throw corrupt('a line is empty');
      total += runCounts[i]!;
    }
    const lengths = numbers.readAll(total);
    const jumps = numbers.readAll(total);

    const lines: Line[] = [];
    for (let i = 0, run = 0, expected = 0; i < count; i++) {
      let line: Line | undefined;
      for (const end = run + runCounts[i]!; run < end; run++) {
        const start = expected + jumps[run]!;
        expected = start + lengths[run]!;
        const stretch = this.stretch(start, expected);
        if (!line) line = stretch;
        else for (let k = 0; k < stretch.length; k++) line.push(stretch[k]!);
      }
      if (!line || line.length < 2) throw corrupt('a line is too short');
      lines.push(line);
    }
    return lines;
  }

  private stretch(start: number, end: number): Line {
    const {pool} = this;
    const step = end > start ? 1 : -1;
    this.budget -= (end - start) * step;
    if (this.budget < 0 || !pool[start] || !pool[end - step]) {
      throw corrupt('a line leaves the list of vertices');
    }
    return step > 0
      ? pool.slice(start, end)
      : pool.slice(end + 1, start + 1).reverse();
  }
}
