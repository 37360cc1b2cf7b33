import {area, run, sketch, type Point} from '../../../testing/network/sketch';

describe('direction', () => {
  it('turns a piste that was drawn uphill', () => {
    const net = sketch(
      run('a', 'red', [
        [0, 0, 1000],
        [0, 500, 1150],
      ]),
    );
    expect(net.heightsOf('a')).toEqual(['1150>1000']);
    expect(net.slopes[0].geometry.map(at => at[2])).toEqual([1150, 1000]);
    expect(net.slopes[0].isTwoWay).toBe(false);
  });

  it.each([
    ['nearly level', 8, false, true],
    ['gentle', 25, false, false],
    ['gentle and tagged two-way', 25, true, true],
    ['steep, though tagged two-way', 80, true, false],
  ])(
    'decides whether a piste is two-way when it is %s',
    (_, dropM, isTaggedTwoWay, isTwoWay) => {
      const [top, foot]: Point[] = [
        [0, 0, 1000 + dropM],
        [0, 400, 1000],
      ];
      const net = sketch(run('a', 'blue', [top, foot], {isTaggedTwoWay}));
      expect(net.slopes[0].isTwoWay).toBe(isTwoWay);
      expect(net.leads(top, foot)).toBe(true);
      expect(net.leads(foot, top)).toBe(isTwoWay);
    },
  );

  it('keeps a run-out that rises a little to its station', () => {
    const net = sketch(
      run('a', 'red', [
        [0, 0, 1000],
        [0, 120, 1006],
      ]),
    );
    expect(net.heightsOf('a')).toEqual(['1000>1006', '1006>1000']);
  });

  it('does not let many level pieces add up to a hike', () => {
    const step = (i: number): Point => [0, 400 * i, 1000 + 10 * i];
    const net = sketch(
      ...[0, 1, 2, 3, 4, 5, 6, 7].map(i =>
        run(`p${i}`, 'blue', [step(i + 1), step(i)]),
      ),
    );
    expect(net.leads(step(0), step(2))).toBe(true);
    expect(net.leads(step(0), step(8))).toBe(false);
    expect(net.leads(step(8), step(0))).toBe(true);
  });

  const overSummit: Point[] = [
    [0, 0, 1100],
    [0, 500, 1200],
    [0, 1500, 1000],
  ];

  it('runs down both sides of a way that was drawn over a summit', () => {
    expect(sketch(run('a', 'red', overSummit)).heightsOf('a')).toEqual([
      '1200>1000',
      '1200>1100',
    ]);
  });

  it('runs down both sides of a way that was drawn through a valley', () => {
    const net = sketch(
      run('a', 'red', [
        [0, 0, 1200],
        [0, 900, 1000],
        [0, 1500, 1100],
      ]),
    );
    expect(net.heightsOf('a')).toEqual(['1100>1000', '1200>1000']);
  });

  it('ignores the ridge above a tunnel', () => {
    expect(
      sketch(run('a', 'red', overSummit, {level: 'tunnel'})).heightsOf('a'),
    ).toEqual(['1100>1000']);
  });
});

describe('grades', () => {
  it.each([
    [2, 'blue'],
    [20, 'blue'],
    [33, 'red'],
    [50, 'black'],
  ])(
    'estimates an ungraded piste with a pitch of %i in 100 as %s',
    (dropM, difficulty) => {
      const net = sketch(
        run('a', null, [
          [0, 0, 1010 + dropM],
          [0, 500, 1005 + dropM],
          [0, 600, 1005],
          [0, 1100, 1000],
        ]),
      );
      expect(net.slopes[0]).toMatchObject({difficulty, isEstimated: true});
      expect(net.edges[0].difficulty).toBe(difficulty);
    },
  );

  it('does not take a step in the heights for a wall', () => {
    const net = sketch(
      run('a', null, [
        [0, 0, 1020],
        [0, 200, 1013],
        [0, 203, 1010],
        [0, 400, 1000],
      ]),
    );
    expect(net.slopes[0].difficulty).toBe('blue');
  });

  it('keeps beginners out of an ungraded snow park', () => {
    const park = run(
      'a',
      null,
      [
        [0, 0, 1020],
        [0, 400, 1000],
      ],
      {use: 'snow_park'},
    );
    expect(sketch(park).slopes[0].difficulty).toBe('red');
  });

  it('keeps a mapped grade, however steep the piste', () => {
    const net = sketch(
      run('a', 'green', [
        [0, 0, 1100],
        [0, 200, 1000],
      ]),
    );
    expect(net.slopes[0]).toMatchObject({
      difficulty: 'green',
      isEstimated: false,
    });
  });
});

describe('junctions', () => {
  const [a1, a2, b1, b2]: Point[] = [
    [-500, 500, 1200],
    [500, -500, 1000],
    [500, 500, 1200],
    [-500, -500, 1000],
  ];
  const middle: Point = [0, 0, 1100];

  it('joins pistes at a shared point', () => {
    const net = sketch(
      run('a', 'red', [a1, middle, a2]),
      run('b', 'red', [b1, middle, b2]),
    );
    expect(net.leads(a1, b2)).toBe(true);
    expect(net.edges).toHaveLength(4);
  });

  it.each([
    ['ground', true],
    ['tunnel', false],
    ['bridge', false],
    ['unknown', false],
  ] as const)(
    'at a crossing with a piste whose level is %s, joins: %s',
    (level, joins) => {
      const net = sketch(
        run('a', 'red', [a1, a2], {level: 'ground'}),
        run('b', 'red', [b1, b2], {level}),
      );
      expect(net.leads(a1, b2)).toBe(joins);
      expect(net.leads(b1, a2)).toBe(joins);
    },
  );

  it('makes no junction at each point of a stretch that two pistes share', () => {
    const shared: Point[] = [
      [0, 100, 1120],
      [10, 50, 1110],
      middle,
      [10, -100, 1080],
    ];
    const net = sketch(
      run('a', 'red', [a1, ...shared, a2]),
      run('b', 'blue', [b1, ...shared, b2]),
    );
    expect(net.heightsOf('b')).toEqual(['1080>1000', '1120>1080', '1200>1120']);
    expect(net.heightsOf('a')).toEqual(net.heightsOf('b'));
  });
});

describe('what is drawn but never routed', () => {
  const ring: Point[] = [
    [0, 0, 1100],
    [100, 0, 1100],
    [100, 400, 1000],
    [0, 400, 1000],
  ];

  it.each([
    ['an off-piste run', run('a', 'black', ring, {kind: 'off_piste'}), 'line'],
    ['the outline of an area', area('a', 'blue', ring), 'area'],
    [
      'an outline with no area tag',
      run('a', 'blue', [...ring, ring[0]]),
      'area',
    ],
  ])('%s', (_, feature, shape) => {
    const net = sketch(feature);
    expect(net.slopes).toMatchObject([{id: 'a', shape}]);
    expect(net.edges).toEqual([]);
  });
});
