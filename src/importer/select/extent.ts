import {bboxContains, paddedBbox} from '../../shared/geo/bbox';
import {latLngOf} from '../../shared/geo/measure';
import type {Bbox} from '../../shared/geo/types';
import type {SourceFeature} from '../read/mapData';
import type {RawVertex} from '../sourceModel';

export const OUTSIDE = 'outside the ski area';

const REACH_FROM_MIDDLE_M = 50_000;
const OVERHANG_M = 5000;

/** For a resort without a box: all around the middle of its pistes and lifts, which a stray one cannot move. */
export function reachOf(features: readonly SourceFeature[]): Bbox {
  const starts = features
    .filter(({tags, shape}) => {
      const isSkiing = tags['piste:type'] ?? tags.aerialway;
      return shape !== 'point' && isSkiing;
    })
    .map(({parts}) => parts[0]![0]!);
  const median = (axis: 0 | 1) =>
    starts.map(at => at[axis]).sort((a, b) => a - b)[starts.length >> 1] ?? 0;
  const [lng, lat] = [median(0), median(1)];
  return paddedBbox([lng, lat, lng, lat], REACH_FROM_MIDDLE_M);
}

/** Returns a test of whether a line touches the box and strays no more than a little beyond it. */
export function insideTest(box: Bbox): (line: readonly RawVertex[]) => boolean {
  const outer = paddedBbox(box, OVERHANG_M);
  return line =>
    line.some(at => bboxContains(box, latLngOf(at))) &&
    line.every(at => bboxContains(outer, latLngOf(at)));
}
