import {gapM, scaleAt} from '../../shared/geo/lines';
import type {RawVertex} from '../sourceModel';

/** No line falls this steeply and at once climbs as steeply, or the reverse. */
const SPIKE = {gradient: 1, marginM: 30};
/** An end has one neighbour only, so it takes more than the steepest cable car to condemn it. */
const WILD_END = {gradient: 1.5, marginM: 100};

/** A hole or spike in the source's terrain gives way to the heights on either side. At an end it is dropped. */
export function withoutWildHeights(line: RawVertex[]): RawVertex[] {
  if (line.length < 3 || line[0]![2] === undefined) return line;
  const scale = scaleAt(line[0]![1]);
  /** 1 or -1 where a point is far too high or low for another. */
  const leap = (at: RawVertex, from: RawVertex, limit = SPIKE): number => {
    const riseM = (at[2] ?? NaN) - (from[2] ?? NaN);
    const isWild =
      Math.abs(riseM) > limit.marginM &&
      Math.abs(riseM) > limit.marginM + limit.gradient * gapM(scale, at, from);
    return isWild ? Math.sign(riseM) : 0;
  };
  return line.map((at, i): RawVertex => {
    const [before, after] = [line[i - 1], line[i + 1]];
    if (before && after) {
      if (leap(at, before) * leap(at, after) <= 0) return at;
      const [backM, onM] = [gapM(scale, at, before), gapM(scale, at, after)];
      return [
        at[0],
        at[1],
        (before[2]! * onM + after[2]! * backM) / (backM + onM),
      ];
    }
    const [next, beyond] = after ? [after, line[2]!] : [before!, line[i - 2]!];
    const isWild = leap(at, next, WILD_END) !== 0 && leap(next, beyond) === 0;
    return isWild ? [at[0], at[1]] : at;
  });
}
