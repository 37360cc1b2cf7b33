import fc from 'fast-check';
import {networkFaults} from '../../../testing/network/faults';
import {
  area,
  lift,
  run,
  sketch,
  station,
  type Point,
} from '../../../testing/network/sketch';
import {DIFFICULTIES, LIFT_TYPES} from '../../shared/resort/vocabulary';

// A coarse grid on a small hillside, so that lines often touch, cross and overlap.
const point = fc
  .tuple(fc.nat(15), fc.nat(15))
  .map(([x, y]): Point => [30 * x, 30 * y, 1000 + 6 * y + ((7 * x * y) % 9)]);
const line = (minLength: number) => fc.array(point, {minLength, maxLength: 4});
const grade = fc.constantFrom(...DIFFICULTIES, null);

const feature = fc.oneof(
  fc
    .tuple(
      grade,
      line(2),
      fc.record({
        level: fc.constantFrom('ground', 'unknown', 'tunnel'),
        kind: fc.constantFrom('piste', 'piste', 'off_piste'),
        isTaggedTwoWay: fc.boolean(),
      }),
    )
    .map(args => (id: string) => run(id, ...args)),
  fc.tuple(grade, line(3)).map(args => (id: string) => area(id, ...args)),
  fc
    .tuple(
      fc.constantFrom(...LIFT_TYPES),
      line(2),
      fc.record({
        name: fc.constantFrom('', 'A', 'B'),
        isFunicular: fc.boolean(),
        stations: fc.array(
          point.map(at => station(at)),
          {maxLength: 2},
        ),
      }),
    )
    .map(args => (id: string) => lift(id, ...args)),
);
const jumble = fc
  .array(feature, {maxLength: 24, size: 'max'})
  .map(features => features.map((make, i) => make(`f${i}`)));

it('builds a sound network from any jumble of lines', () => {
  fc.assert(
    fc.property(jumble, features => {
      expect(networkFaults(sketch(...features))).toEqual([]);
    }),
    {numRuns: 300},
  );
});

it('gives the same network again, and leaves its sources untouched', () => {
  fc.assert(
    fc.property(jumble, features => {
      const before = structuredClone(features);
      expect(sketch(...features).edges).toEqual(sketch(...features).edges);
      expect(features).toEqual(before);
    }),
    {numRuns: 30},
  );
});

it('makes each edge a slice of its slope, with its length and drop', () => {
  const {slopes, edges} = sketch(
    run('a', 'blue', [
      [0, 1000, 1200],
      [0, 700, 1140],
      [0, 0, 1000],
    ]),
    lift('chair', 'chair', [
      [50, 400, 1080],
      [2000, 0, 1500],
    ]),
  );
  const [upper, lower] = edges.filter(edge => edge.kind === 'slope');
  expect([...upper.geometry, ...lower.geometry.slice(1)]).toEqual(
    slopes[0].geometry,
  );
  expect(slopes[0].geometry).toHaveLength(4);
  expect(upper.lengthM + lower.lengthM).toBeCloseTo(1000, 0);
  expect(upper.dropM + lower.dropM).toBeCloseTo(200);
});
