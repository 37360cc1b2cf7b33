import {
  lift,
  sketch,
  station,
  type Point,
} from '../../../testing/network/sketch';

const [foot, middle, top]: Point[] = [
  [0, 0, 1000],
  [0, 1000, 1300],
  [0, 2000, 1600],
];

describe('direction', () => {
  it('turns a lift that was drawn downhill', () => {
    const net = sketch(lift('a', 'chair', [top, foot]));
    expect(net.heightsOf('a')).toEqual(['1000>1600']);
    expect(net.lifts[0].geometry[0][2]).toBe(1000);
  });

  it('runs a level tow as drawn, since heights cannot tell', () => {
    expect(
      sketch(
        lift('a', 'drag', [
          [0, 0, 1008],
          [0, 700, 1000],
        ]),
      ).heightsOf('a'),
    ).toEqual(['1008>1000']);
  });

  it.each([
    ['gondola', null, true],
    ['cable', null, true],
    ['gondola', 'one_way', false],
    ['chair', null, false],
    ['chair', 'two_way', true],
    ['drag', null, false],
    ['carpet', null, false],
  ] as const)(
    'a %s tagged %s carries people down: %s',
    (type, taggedDirection, goesDown) => {
      const net = sketch(lift('a', type, [foot, top], {taggedDirection}));
      expect(net.leads(foot, top)).toBe(true);
      expect(net.leads(top, foot)).toBe(goesDown);
    },
  );
});

describe('mid-stations', () => {
  const chairWith = (...stations) =>
    sketch(lift('a', 'chair', [foot, middle, top], {stations}));

  it('has one edge for staying on, so that there is no second wait', () => {
    const net = chairWith(station(middle));
    expect(net.heightsOf('a')).toEqual(['1000>1300', '1000>1600', '1300>1600']);
    expect(net.lifts[0].midStations).toEqual([1]);
  });

  it('lets nobody board at an exit', () => {
    expect(chairWith(station(middle, false, true)).heightsOf('a')).toEqual([
      '1000>1300',
      '1000>1600',
    ]);
  });

  it('lets nobody off at an entry', () => {
    expect(chairWith(station(middle, true, false)).heightsOf('a')).toEqual([
      '1000>1600',
      '1300>1600',
    ]);
  });

  it('honours an exit on the way down too', () => {
    const net = sketch(
      lift('a', 'gondola', [top, middle, foot], {
        stations: [station(middle, false, true)],
      }),
    );
    expect(net.heightsOf('a')).toEqual([
      '1000>1300',
      '1000>1600',
      '1600>1000',
      '1600>1300',
    ]);
  });

  it('gives a station beside the line a point on it', () => {
    const [{geometry, midStations}] = chairWith(
      station([8, 500, 1140], true, true),
    ).lifts;
    expect(geometry[midStations[0]][2]).toBe(1150);
  });

  it('counts a building and its node as one station', () => {
    expect(
      chairWith(
        station(middle),
        station([5, 1015, 1302], false, true),
      ).heightsOf('a'),
    ).toEqual(['1000>1300', '1000>1600']);
  });

  it.each([
    ['the top station’s building', station([0, 1980, 1595])],
    ['a station that is closed to the public', station(middle, false, false)],
    ['the station of a lift that passes below', station([10, 500, 1100])],
  ])('makes no stop of %s', (_, other) => {
    expect(chairWith(other).heightsOf('a')).toEqual(['1000>1600']);
  });
});

describe('lifts in pieces', () => {
  const rail = (id: string, points: Point[], rest = {}) =>
    lift(id, 'cable', points, {name: 'Funi', isFunicular: true, ...rest});
  const loopEnd: Point = [0, 1100, 1330];

  it('makes one lift of a railway with a passing loop', () => {
    const net = sketch(
      rail('a', [middle, foot]),
      rail('b', [middle, [4, 1050, 1315], loopEnd], {
        taggedDirection: 'one_way',
      }),
      rail('c', [loopEnd, [-4, 1050, 1315], middle], {
        taggedDirection: 'one_way',
      }),
      rail('d', [loopEnd, top], {name: ''}),
    );
    expect(net.lifts).toMatchObject([{id: 'a', name: 'Funi', midStations: []}]);
    expect(net.heightsOf('a')).toEqual(['1000>1600', '1600>1000']);
    expect(net.edges[0].lengthM).toBeCloseTo(2000, -1);
  });

  it('makes one lift of twin tracks', () => {
    expect(
      sketch(
        rail('a', [foot, top]),
        rail('b', [
          [4, 0, 1000],
          [4, 2000, 1600],
        ]),
      ).lifts,
    ).toHaveLength(1);
  });

  it('keeps apart two railways that only stand close', () => {
    expect(
      sketch(
        rail('a', [foot, top]),
        rail(
          'b',
          [
            [8, 0, 1000],
            [900, 0, 1200],
          ],
          {name: 'Other'},
        ),
      ).lifts,
    ).toHaveLength(2);
  });

  const sections = (type, upper = [middle, top], name = 'Express') =>
    sketch(
      lift('a', type, [foot, middle], {name: 'Express'}),
      lift('b', type, upper, {name}),
    );

  it('joins sections that bear one name at a mid-station', () => {
    const net = sections('chair');
    expect(net.lifts).toHaveLength(1);
    expect(net.heightsOf(net.lifts[0].id)).toEqual([
      '1000>1300',
      '1000>1600',
      '1300>1600',
    ]);
  });

  it('lets nobody board a tow where its line is merely cut', () => {
    const net = sections('drag');
    expect(net.heightsOf(net.lifts[0].id)).toEqual(['1000>1300', '1000>1600']);
  });

  it('keeps sections with their own names, since each can close alone', () => {
    expect(sections('gondola', [middle, top], 'Express 2').lifts).toHaveLength(
      2,
    );
  });

  it('keeps namesakes that fork from one station', () => {
    expect(sections('drag', [foot, [100, 1000, 1300]]).lifts).toHaveLength(2);
  });
});
