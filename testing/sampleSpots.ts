import fc from 'fast-check';
import {rulerAt} from '../src/shared/geo/measure';
import type {LatLng} from '../src/shared/geo/types';
import type {ResortPackage} from '../src/shared/resort/model';

const SEED = 7;

/** Spots up to `withinM` east and north of some point of a piste, a lift or a link. */
export function spotsIn(
  pkg: ResortPackage,
  withinM: number,
): fc.Arbitrary<LatLng> {
  const ruler = rulerAt(pkg.resort.centre.lat);
  const offset = fc.integer({min: -withinM, max: withinM});
  const vertices = pkg.edges.flatMap(({geometry}) => geometry);
  return fc
    .noBias(fc.tuple(fc.nat(vertices.length - 1), offset, offset))
    .map(([index, east, north]) => {
      const [lng, lat] = vertices[index]!;
      const moved = ruler.offset([lng, lat], east, north);
      return {lng: moved[0], lat: moved[1]};
    });
}

/** The same evenly spread values on every run. */
export function seeded<T>(values: fc.Arbitrary<T>, count: number): T[] {
  return fc.sample(fc.noBias(values), {numRuns: count, seed: SEED});
}
