import type {LngLat} from '../geo/types';
import type {Cover, CoverShape} from '../resort/model';
import {COVER_KINDS} from '../resort/vocabulary';
import {type NumberReader, NumberWriter} from './numbers';
import {corrupt} from './PackageError';

/** About a metre, which keeps a chalet's corners square. */
export const COVER_UNITS_PER_DEGREE = 1e5;

export function encodeCover({shapes}: Cover): Uint8Array {
  const numbers = new NumberWriter();
  const lines = shapes.flatMap(shape => shape.lines);
  const points = lines.flat();
  numbers.write(shapes.length);
  numbers.writeDeltas(shapes.map(({kind}) => COVER_KINDS.indexOf(kind)));
  numbers.writeAll(shapes.map(shape => shape.lines.length));
  numbers.writeAll(lines.map(({length}) => length));
  for (const axis of [0, 1] as const) {
    numbers.writeDeltas(
      points.map(at => Math.round(at[axis] * COVER_UNITS_PER_DEGREE)),
    );
  }
  return numbers.finish();
}

/** Routes never ask for it, so it is decoded when it is first drawn. */
export function decodeCover(section: () => NumberReader): Cover {
  let shapes: CoverShape[] | undefined;
  return {
    get shapes() {
      return (shapes ??= readShapes(section()));
    },
  };
}

function readShapes(numbers: NumberReader): CoverShape[] {
  const count = numbers.read();
  const kinds = numbers.readDeltas(count);
  const lineCounts = numbers.readAll(count);
  const lengths = numbers.readAll(totalOf(lineCounts));
  const pointCount = totalOf(lengths);
  const lngs = numbers.readDeltas(pointCount);
  const lats = numbers.readDeltas(pointCount);
  numbers.expectEnd();

  let [nextLine, next] = [0, 0];
  const readLine = (): LngLat[] => {
    const line: LngLat[] = [];
    for (const end = next + lengths[nextLine++]!; next < end; next++) {
      line.push([
        lngs[next]! / COVER_UNITS_PER_DEGREE,
        lats[next]! / COVER_UNITS_PER_DEGREE,
      ]);
    }
    return line;
  };
  return Array.from(kinds, (index, i) => {
    const kind = COVER_KINDS[index];
    if (!kind) throw corrupt('its ground is of an unknown kind');
    return {kind, lines: Array.from({length: lineCounts[i]!}, readLine)};
  });
}

function totalOf(counts: Int32Array): number {
  if (counts.some(count => count < 1)) throw corrupt('a shape is empty');
  return counts.reduce((sum, count) => sum + count, 0);
}
