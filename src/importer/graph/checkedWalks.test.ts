import {lift, sketch, walk, type Point} from '../../../testing/network/sketch';

describe('the operator’s checked walks', () => {
  const [west, east]: Point[] = [
    [0, 0, 1000],
    [250, 0, 1012],
  ];
  const summit: Point = [0, 2000, 1600];
  const village = (...walks) =>
    sketch(
      lift('a', 'gondola', [west, summit]),
      lift('b', 'gondola', [east, summit]),
      ...walks,
    );
  const onFoot = {closed: ['a', 'b']};

  it('joins the stations near its ends, though they are already linked', () => {
    expect(village().leads(west, east, onFoot)).toBe(false);
    const net = village(
      walk('street', [
        [10, -10, 1000],
        [245, -20, 1012],
      ]),
    );
    expect(net.leads(west, east, onFoot)).toBe(true);
    expect(net.leads(east, west, onFoot)).toBe(true);
    expect(net.notes).toEqual([]);
  });

  it('honours a one-way walk', () => {
    const net = village(walk('street', [west, east], false));
    expect(net.leads(west, east, onFoot)).toBe(true);
    expect(net.leads(east, west, onFoot)).toBe(false);
  });

  it.each([
    [[west, [250, -200, 1000]], /far from any piste or station/],
    [[west, [10, 0, 1000]], /ends where it starts/],
    [[west, [125, -200, 1000], east], /too long/],
  ])('says why it refuses one', (points, reason) => {
    const net = village(walk('street', points as Point[], false));
    expect(net.links).toEqual([]);
    expect(net.notes).toMatchObject([
      {id: 'street', reason: expect.stringMatching(reason)},
    ]);
  });
});
