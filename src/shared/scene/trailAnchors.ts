import {type Anchor, anchorsAlong, scaleAt} from '../geo/lines';
import type {Trail} from './types';

const anchorCache = new WeakMap<Trail, Anchor[][]>();

/** Anchors about `everyM` apart. The counts are powers of two, so that they hold through a small zoom. */
export function anchorsOf(trail: Trail, everyM: number): Anchor[] {
  const level = Math.max(0, Math.round(Math.log2(trail.lengthM / everyM)));
  let levels = anchorCache.get(trail);
  if (!levels) anchorCache.set(trail, (levels = []));
  const {line, lengthM, bbox} = trail;
  return (levels[level] ??= anchorsAlong(
    scaleAt(bbox[1]),
    line,
    lengthM,
    2 ** level,
  ));
}
