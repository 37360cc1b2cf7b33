import {
  lift,
  run,
  sketch,
  walk,
  type Point,
} from '../../../testing/network/sketch';

describe('transfers between lifts', () => {
  const summit: Point = [0, 2000, 1600];
  const west: Point = [0, 0, 1000];
  const onFoot = {closed: ['west', 'east']};

  it('walks out of a station by the one-way link that leads into it', () => {
    const east: Point = [0, -165, 995];
    const net = sketch(
      lift('west', 'gondola', [west, summit]),
      lift('east', 'gondola', [east, [0, -2000, 1600]]),
      run('home', 'blue', [summit, [-900, -15, 1150], [-5, -15, 1001]]),
    );
    expect(net.leads(west, east, onFoot)).toBe(true);
    const from = (at: Point) =>
      net.links.filter(({geometry}) => geometry[0]![2] === at[2]);
    expect(Math.max(...from(west).map(link => link.lengthM))).toBeLessThan(151);
  });

  it('links two level stations both ways, though lifts join them already', () => {
    const east: Point = [250, 0, 1008];
    const lifts = (at: Point) => [
      lift('west', 'gondola', [west, summit]),
      lift('east', 'gondola', [at, summit]),
    ];
    const net = sketch(...lifts(east));
    expect(net.leads(west, east, onFoot)).toBe(true);
    expect(net.leads(east, west, onFoot)).toBe(true);
    expect(sketch(...lifts([250, 0, 1012])).links).toEqual([]);
  });

  it('does not walk back along a checked walk that is one-way', () => {
    const east: Point = [250, 0, 1000];
    const net = sketch(
      lift('west', 'gondola', [west, summit]),
      lift('east', 'gondola', [east, summit]),
      walk('escalator', [east, west], false),
    );
    expect(net.leads(east, west, onFoot)).toBe(true);
    expect(net.leads(west, east, onFoot)).toBe(false);
  });
});
