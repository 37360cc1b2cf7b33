import {distanceM, rulerAt} from '../shared/geo/measure';
import type {Bbox, LatLng} from '../shared/geo/types';
import type {RawVertex} from './sourceModel';

export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function latLngOf([lng, lat]: RawVertex): LatLng {
  return {lat, lng};
}

function stepsM(line: readonly RawVertex[]): number[] {
  return line
    .slice(1)
    .map((to, i) => distanceM(latLngOf(line[i]!), latLngOf(to)));
}

export function lengthM(line: readonly RawVertex[]): number {
  return stepsM(line).reduce((sum, step) => sum + step, 0);
}

export function boundsOf(points: readonly RawVertex[]): Bbox {
  const box: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of points) {
    box[0] = Math.min(box[0], lng);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lng);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

export function padded(box: Bbox, marginM: number): Bbox {
  const ruler = rulerAt((box[1] + box[3]) / 2);
  return ruler.bufferBBox(box, marginM).map(roundDegrees) as Bbox;
}

/** Splits long segments evenly. The new points have a height where both ends do. */
export function densified(
  line: readonly RawVertex[],
  maxStepM: number,
): RawVertex[] {
  const dense = line.slice(0, 1);
  stepsM(line).forEach((stepM, i) => {
    const [from, to] = [line[i]!, line[i + 1]!];
    const count = Math.ceil(stepM / maxStepM);
    for (let part = 1; part < count; part++) {
      // Weighted like this, a segment gives the same points from either end.
      const mix = (a: number, b: number) =>
        (a * (count - part) + b * part) / count;
      const lng = roundDegrees(mix(from[0], to[0]));
      const lat = roundDegrees(mix(from[1], to[1]));
      dense.push(
        from[2] === undefined || to[2] === undefined
          ? [lng, lat]
          : [lng, lat, mix(from[2], to[2])],
      );
    }
    dense.push(to);
  });
  return dense;
}
