import {
  lift,
  run,
  sketch,
  vertex,
  type Point,
} from '../../../testing/network/sketch';
import {latLngOf} from '../../shared/geo/measure';
import {assessPackage} from './assessPackage';

const assess = (...features) =>
  assessPackage(
    {resort: {id: 'sketch'}, pois: [], ...sketch(...features)},
    null,
  );
const at = (point: Point) => latLngOf(vertex(point));

const [village, shoulder, peak]: Point[] = [
  [0, 0, 1000],
  [0, 1500, 1400],
  [0, 3000, 1900],
];
const mountain = [
  lift('lower', 'chair', [village, shoulder]),
  lift('upper', 'chair', [shoulder, peak]),
  run('home', 'blue', [shoulder, [-400, 700, 1200], village]),
  run('face', 'red', [peak, [-400, 2200, 1650], shoulder]),
];

it('counts the lifts that lead to one another at each colour, without carpets', () => {
  expect(
    assess(
      ...mountain,
      lift('nursery', 'carpet', [
        [-5000, 0, 1000],
        [-5000, 50, 1005],
      ]),
    ),
  ).toMatchObject({
    liftCount: 2,
    linkedLifts: {green: 0, blue: 1, red: 2, black: 2},
    gaps: [],
    deadEnds: [],
  });
});

it('locates the gap to a separate lift, in both directions', () => {
  const across: Point = [450, 0, 1010];
  const {gaps} = assess(
    ...mountain,
    lift('far', 'gondola', [across, [3000, 0, 1600]]),
  );
  const lifts = [{id: 'far', name: 'far'}];
  expect(gaps).toEqual([
    {
      noWay: 'there',
      from: at(village),
      to: at(across),
      distanceM: 450,
      dropM: -10,
      lifts,
    },
    {
      noWay: 'back',
      from: at(across),
      to: at(village),
      distanceM: 450,
      dropM: 10,
      lifts,
    },
  ]);
});

it('reports only the way back when a piste leads down to the separate lift', () => {
  const valley: Point = [0, -2000, 700];
  const {gaps} = assess(
    ...mountain,
    run('down', 'red', [village, valley]),
    lift('far', 'gondola', [valley, [3000, -2000, 1600]]),
  );
  expect(gaps).toMatchObject([{noWay: 'back', lifts: [{id: 'far'}]}]);
});

it('lists a piste that leads nowhere', () => {
  const end: Point = [2000, 0, 700];
  expect(
    assess(...mountain, run('lost', 'red', [village, end])).deadEnds,
  ).toEqual([{id: 'lost', name: 'lost', at: at(end)}]);
});

it('copes with an area in which no lift leads back to itself', () => {
  expect(assess(mountain[0])).toMatchObject({
    linkedLifts: {black: 0},
    gaps: [],
  });
});
