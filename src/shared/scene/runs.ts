import {lineBbox} from '../geo/bbox';
import {joinLines, lineLengthM, scaleAt, type Scale} from '../geo/lines';
import type {Bbox, Line} from '../geo/types';
import {chainsOf, type Chain} from '../resort/chains';
import type {ResortPackage} from '../resort/model';

/** So much of a piste as is drawn with one unbroken stroke. */
export interface Run {
  slopes: Chain;
  line: Line;
  bbox: Bbox;
  lengthM: number;
}

const cache = new WeakMap<ResortPackage, Run[]>();

/** The longest first. */
export function runsOf(pkg: ResortPackage): Run[] {
  let runs = cache.get(pkg);
  if (!runs) {
    const scale = scaleAt(pkg.resort.centre.lat);
    runs = chainsOf(
      scale,
      pkg.slopes,
      ({pisteId, difficulty, isTwoWay}) =>
        `${pisteId} ${difficulty} ${isTwoWay}`,
    )
      .map(chain => runAlong(scale, chain))
      .sort((a, b) => b.lengthM - a.lengthM);
    cache.set(pkg, runs);
  }
  return runs;
}

export function runAlong(scale: Scale, slopes: Chain): Run {
  const line = joinLines(slopes.map(({geometry}) => geometry));
  return {
    slopes,
    line,
    bbox: lineBbox(line),
    lengthM: lineLengthM(scale, line),
  };
}
