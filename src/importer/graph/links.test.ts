import {lift, run, sketch, type Point} from '../../../testing/network/sketch';

describe('short links', () => {
  const [top, foot]: Point[] = [
    [0, 1000, 1200],
    [0, 0, 1000],
  ];
  const main = run('main', 'blue', [top, foot]);

  it('joins a loose end to the piste beside it', () => {
    const start: Point = [600, 900, 1250];
    const net = sketch(main, run('side', 'blue', [start, [25, 500, 1101]]));
    expect(net.leads(start, foot)).toBe(true);
    expect(net.links).toMatchObject([{refId: '', difficulty: null}]);
    expect(net.links[0].lengthM).toBeLessThan(30);
  });

  it('joins a piste’s loose start as well', () => {
    const end: Point = [600, 100, 950];
    expect(
      sketch(main, run('side', 'red', [[25, 500, 1099], end])).leads(top, end),
    ).toBe(true);
  });

  it('lands nowhere inside a tunnel', () => {
    const start: Point = [600, 900, 1250];
    const net = sketch(
      {...main, level: 'tunnel'},
      run('side', 'blue', [start, [25, 500, 1101]]),
    );
    expect(net.leads(start, foot)).toBe(false);
  });

  it('joins stations to the piste, in the direction that riders need', () => {
    const net = sketch(
      main,
      lift('chair', 'chair', [
        [70, 100, 1020],
        [70, 900, 1180],
      ]),
    );
    expect(net.leads([70, 900, 1180], [70, 100, 1020])).toBe(true);
    expect(net.links).toHaveLength(2);
  });

  it('joins neighbouring stations, though they are linked in another way', () => {
    const net = sketch(
      lift('a', 'gondola', [foot, top]),
      lift('b', 'gondola', [[140, 0, 1005], top]),
    );
    expect(net.leads(foot, [140, 0, 1005], {closed: ['a', 'b']})).toBe(true);
  });

  it('does not cut a beginner off at a station whose first metres are red', () => {
    const fork: Point = [0, 950, 1193];
    const net = sketch(
      lift('chair', 'chair', [[-400, 0, 1000], top]),
      run('red', 'red', [top, fork, foot]),
      run('blue', 'blue', [fork, [900, 0, 1000]]),
    );
    expect(net.leads(top, [900, 0, 1000], {max: 'blue', closed: ['red']})).toBe(
      true,
    );
  });

  it('lets people walk beside a level tow, whichever way it runs', () => {
    const [near, far]: Point[] = [
      [0, 0, 1000],
      [200, 0, 1004],
    ];
    const net = sketch(lift('tow', 'drag', [near, far]));
    expect(net.leads(near, far, {closed: ['tow']})).toBe(true);
    expect(net.leads(far, near)).toBe(true);
  });
});

describe('long links', () => {
  const west: Point = [0, 0, 1000];
  const summit: Point = [0, 2000, 1600];
  const valleys = (east: Point, eastSummit: Point = [3000, 2000, 1600]) =>
    sketch(
      lift('west', 'gondola', [west, summit]),
      lift('east', 'gondola', [east, eastSummit]),
    );

  it('joins two parts that are otherwise separate', () => {
    const net = valleys([280, 0, 1005]);
    expect(net.links.map(link => Math.round(link.lengthM))).toEqual([280, 280]);
  });

  it('adds none between parts that are already joined', () => {
    expect(valleys([280, 0, 1012], summit).links).toEqual([]);
  });

  it('takes the shorter of two gaps', () => {
    const net = valleys([280, 0, 1012], [200, 2000, 1600]);
    expect(net.links.map(link => Math.round(link.lengthM))).toEqual([200, 200]);
  });

  it.each([
    ['too long', [310, 0, 1000], []],
    ['too far down and up', [200, 0, 1035], []],
    ['too far up', [200, 0, 1020], [20]],
    ['a cliff', [30, 0, 1025], []],
  ])('leaves a real gap where a walk would be %s', (_, east, drops) => {
    expect(valleys(east as Point).links.map(link => link.dropM)).toEqual(drops);
  });

  it('does not fan out along a piste that nothing leads to', () => {
    const net = sketch(
      lift('chair', 'chair', [west, summit]),
      run('a', 'blue', [[900, 0, 1060], west]),
    );
    expect(net.links).toEqual([]);
  });
});
