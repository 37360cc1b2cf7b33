import {
  area,
  lift,
  run,
  sketch,
  type Point,
} from '../../../testing/network/sketch';

const top: Point = [0, 1000, 1200];
const end: Point = [0, 220, 1040];
const foot: Point = [0, 0, 1000];
const square: Point[] = [
  [-100, 230, 1040],
  [100, 230, 1040],
  [100, -10, 1000],
  [-100, -10, 1000],
];
const {geometry: island} = area('island', null, [
  [-20, 150, 1025],
  [20, 150, 1025],
  [0, 120, 1020],
]);

/** A piste whose line stops too far above its lift for any walk. */
const stoppingShort = (...ground) =>
  sketch(
    run('line', 'blue', [top, end]),
    lift('chair', 'chair', [foot, [-900, 1000, 1300]]),
    ...ground,
  );

it('leaves the gap where no area is mapped', () => {
  expect(stoppingShort().leads(top, foot)).toBe(false);
});

it('skis straight across the area, at its colour', () => {
  const net = stoppingShort(area('surface', 'red', square));
  expect(net.heightsOf('surface')).toEqual(['1040>1000']);
  expect(net.leads(top, foot, {max: 'red'})).toBe(true);
  expect(net.leads(top, foot, {max: 'blue'})).toBe(false);
  expect(net.leads(top, foot, {closed: ['surface']})).toBe(false);
  expect(net.leads(foot, end)).toBe(false);
});

it('closes with the line whose surface the area is', () => {
  const centre = run('centre', 'blue', [
    [60, 200, 1036],
    [60, 100, 1030],
    [900, 100, 900],
  ]);
  const net = stoppingShort(area('surface', 'blue', square), centre);
  expect(net.leads(end, foot)).toBe(true);
  expect(net.leads(end, foot, {closed: ['centre']})).toBe(false);
});

it.each([
  ['is steeper than the area’s colour', [area('surface', 'green', square)]],
  ['is off-piste', [area('surface', 'black', square, {kind: 'off_piste'})]],
  [
    'follows an off-piste run that the outline takes in',
    [
      area('surface', 'red', square),
      run(
        'gully',
        'black',
        [
          [5, 220, 1040],
          [5, 0, 1000],
        ],
        {kind: 'off_piste'},
      ),
    ],
  ],
  [
    'crosses an island of trees',
    [area('surface', 'red', square, {holes: [island]})],
  ],
  [
    'leaves the outline',
    [
      area('surface', 'red', [
        square[0],
        square[1],
        [100, 190, 1035],
        [-60, 190, 1035],
        [-60, 30, 1005],
        [100, 30, 1005],
        square[2],
        square[3],
      ]),
    ],
  ],
])('makes no join that %s', (_, ground) => {
  expect(stoppingShort(...ground).leads(top, foot)).toBe(false);
});

it('makes no way round a harder piste', () => {
  const net = stoppingShort(
    area('surface', 'blue', square),
    run('wall', 'black', [end, [90, 110, 1020], foot]),
  );
  expect(net.leads(top, foot, {max: 'red'})).toBe(false);
});
