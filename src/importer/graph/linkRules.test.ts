import {lift, run, sketch, type Point} from '../../../testing/network/sketch';

describe('no way round a piste', () => {
  it('past a short black between two blues', () => {
    const [top, brink, runOut, foot]: Point[] = [
      [0, 900, 1200],
      [0, 110, 1025],
      [0, 0, 1000],
      [0, -900, 850],
    ];
    const net = sketch(
      run('upper', 'blue', [top, brink]),
      run('wall', 'black', [brink, runOut]),
      run('lower', 'blue', [runOut, foot]),
      lift('chair', 'gondola', [
        [25, 55, 1012],
        [2000, 0, 1500],
      ]),
    );
    expect(net.leads(top, foot)).toBe(true);
    expect(net.leads(top, foot, {max: 'red'})).toBe(false);
    expect(net.leads(top, foot, {closed: ['wall']})).toBe(false);
  });

  it('down a row of stations beside it', () => {
    const stations = [0, 1, 2, 3, 4, 5].map((i): Point => [
      40,
      70 * i,
      1000 + 12 * i,
    ]);
    const net = sketch(
      run('wall', 'black', [
        [0, 350, 1060],
        [0, 0, 1000],
      ]),
      ...stations.map((at, i) =>
        lift(`tow${i}`, 'drag', [at, [2000 + 400 * i, 0, 1500]]),
      ),
    );
    expect(net.leads(stations[5], stations[0])).toBe(true);
    expect(net.leads(stations[5], stations[0], {max: 'red'})).toBe(false);
  });

  it('along a level one, since the walk closes with it', () => {
    const [a, b]: Point[] = [
      [0, 0, 1000],
      [140, 0, 1000],
    ];
    const net = sketch(
      lift('a', 'gondola', [a, [0, 2000, 1600]]),
      lift('b', 'gondola', [b, [3000, 2000, 1600]]),
      run('flat', 'blue', [a, b]),
    );
    expect(net.leads(a, b, {closed: ['flat']})).toBe(false);
  });

  const [upper, lower]: Point[] = [
    [0, 140, 1025],
    [0, 0, 1000],
  ];
  const overGround = rest =>
    sketch(
      lift('a', 'gondola', [upper, [0, 2000, 1600]]),
      lift('b', 'gondola', [lower, [3000, 0, 1600]]),
      run(
        'ground',
        'red',
        [
          [-30, 150, 1025],
          [30, 150, 1025],
          [30, -10, 1000],
          [-30, -10, 1000],
          [-30, 150, 1025],
        ],
        rest,
      ),
    );

  it('down its surface, since the walk takes its colour', () => {
    const net = overGround({shape: 'area'});
    expect(net.links).toMatchObject([{refId: 'ground', difficulty: 'red'}]);
    expect(net.leads(upper, lower, {max: 'blue'})).toBe(false);
  });

  it('nor down off-piste ground at all', () => {
    expect(
      overGround({shape: 'area', kind: 'off_piste'}).leads(upper, lower),
    ).toBe(false);
  });
});
