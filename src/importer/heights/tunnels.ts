import {gapM, lineLengthM, scaleAt} from '../../shared/geo/lines';
import {placeKey} from '../../shared/geo/rounding';
import type {Line, Vertex} from '../../shared/geo/types';
import {ends} from '../lists';
import type {SourceRun} from '../sourceModel';

/** Enough for a tunnel in a dozen pieces to settle within a centimetre. */
const ROUNDS = 200;

/**
 * Sources give a piste in a tunnel the heights of the mountain over it, and one
 * on a bridge those of the gully below. It runs evenly from end to end instead.
 */
export function withEvenTunnels(runs: readonly SourceRun[]): SourceRun[] {
  const spans = runs.filter(run => run.shape === 'line' && run.isOffGround);
  if (spans.length === 0) return [...runs];
  const scale = scaleAt(spans[0]!.geometry[0]![1]);
  const onGround = new Set(
    runs.flatMap(run =>
      spans.includes(run) ? [] : run.geometry.map(placeKey),
    ),
  );

  // Where two pieces meet inside the mountain, the height follows from their far ends.
  const joints = new Map<string, {heightM: number; far: [Vertex, number][]}>();
  for (const {geometry} of spans) {
    const weight = 1 / lineLengthM(scale, geometry);
    for (const [at, far] of [ends(geometry), ends(geometry).reverse()]) {
      const joint = joints.get(placeKey(at!)) ?? {heightM: at![2], far: []};
      joint.far.push([far!, weight]);
      joints.set(placeKey(at!), joint);
    }
  }
  const heightAt = (at: Vertex): number => joints.get(placeKey(at))!.heightM;
  const inner = [...joints].filter(
    ([key, {far}]) => far.length > 1 && !onGround.has(key),
  );
  for (let round = 0; round < ROUNDS; round++) {
    for (const [, joint] of inner) {
      joint.heightM =
        joint.far.reduce(
          (sum, [at, weight]) => sum + heightAt(at) * weight,
          0,
        ) / joint.far.reduce((sum, [, weight]) => sum + weight, 0);
    }
  }

  const evened = (line: Line): Line => {
    const [fromM = 0, toM = 0] = ends(line).map(heightAt);
    const lengthM = lineLengthM(scale, line);
    let alongM = 0;
    return line.map((at, i) => {
      alongM += gapM(scale, line[i - 1] ?? at, at);
      const heightM = fromM + ((toM - fromM) * alongM) / lengthM;
      return [at[0], at[1], Math.round(10 * heightM) / 10];
    });
  };
  return runs.map(run =>
    spans.includes(run) ? {...run, geometry: evened(run.geometry)} : run,
  );
}
