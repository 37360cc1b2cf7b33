import {
  PISTE,
  digest,
  feature,
  lngLat,
  node,
  prepareMap,
  track,
  way,
} from '../../../testing/importer/sources';

const liftOf = tags => prepareMap(way(1, tags)).lifts[0];
const WITH_MIDDLE = [
  [50, 0],
  [50, 300],
  [50, 600],
];

it.each([
  [{aerialway: 'chair_lift'}, 'chair', false],
  [{aerialway: 'mixed_lift'}, 'gondola', false],
  [{aerialway: 'cable_car'}, 'cable', false],
  [{aerialway: 't-bar'}, 'drag', false],
  [{aerialway: 'rope_tow'}, 'drag', false],
  [{aerialway: 'magic_carpet'}, 'carpet', false],
  [{railway: 'funicular'}, 'cable', true],
  [{railway: 'narrow_gauge', rack: 'yes'}, 'cable', true],
])('%j is a %s', (tags, type, isFunicular) => {
  expect(liftOf(tags)).toMatchObject({id: 'w1', type, isFunicular});
});

it.each([
  [{aerialway: 'goods'}, 'goods lift'],
  [{aerialway: 'zip_line'}, 'zip line'],
  [{aerialway: 'yes'}, 'unknown kind of lift'],
  [{aerialway: 'proposed'}, 'proposed'],
  [{aerialway: 'construction'}, 'under construction'],
  [{'abandoned:aerialway': 'platter'}, 'abandoned'],
  [{aerialway: 'platter', disused: 'yes'}, 'disused'],
  [{aerialway: 'platter', access: 'private'}, 'private'],
  [{aerialway: 'gondola', 'seasonal:winter': 'no'}, 'open in summer only'],
])('%j is left out as %s', (tags, reason) => {
  expect(prepareMap(way(1, tags))).toMatchObject({
    lifts: [],
    reasons: [reason],
  });
});

it('a main line with a rack is no lift', () => {
  expect(
    liftOf({railway: 'narrow_gauge', rack: 'yes', usage: 'main'}),
  ).toBeUndefined();
});

it('a rebuilt lift that kept its old tags runs', () => {
  expect(
    liftOf({aerialway: 'cable_car', 'disused:aerialway': 'cable_car'}).type,
  ).toBe('cable');
});

it('a way that is both lift and piste gives two ids', () => {
  const {lifts, runs} = prepareMap(way(1, {...PISTE, aerialway: 'platter'}));
  expect([lifts[0].id, runs[0].id]).toEqual([
    'w1',
    expect.stringMatching(/^w1-\w{4}$/),
  ]);
});

it.each([
  [undefined, null],
  ['yes', 'one_way'],
  ['no', 'two_way'],
])('oneway=%s is %s', (oneway, direction) => {
  expect(liftOf({aerialway: 'gondola', oneway}).taggedDirection).toBe(
    direction,
  );
});

it.each([
  ['Mo-Su 09:30-15:45', '09:30', '15:45'],
  ['8:30 - 16:00', '08:30', '16:00'],
  ['Sa-Su 09:00-16:00', null, null],
  ['Jul-Aug 09:00-16:00', null, null],
  ['09:00-12:00,13:00-16:00', '09:00', '16:00'],
  ['09:00-16:00; Tu 19:00-22:00', '09:00', '16:00'],
  ['22:00-02:00', '22:00', '02:00'],
  ['24/7', null, null],
])('the hours "%s" give %s to %s', (hours, opensAt, closesAt) => {
  expect(liftOf({aerialway: 'gondola', opening_hours: hours})).toMatchObject({
    opensAt,
    closesAt,
  });
});

it.each([
  ['3', 180],
  ['4,5 min', 270],
  ['4:30', 270],
  ['00:06', 360],
  ['00:04:30', 270],
  ['420', null],
  ['quick', null],
])('a ride tagged "%s" takes %s seconds', (duration, rideSeconds) => {
  expect(
    liftOf({aerialway: 'gondola', 'aerialway:duration': duration}),
  ).toMatchObject({rideSeconds});
});

describe('stations', () => {
  const stationsOf = (liftTags, tags, at = WITH_MIDDLE[1]) =>
    prepareMap(way(1, liftTags, WITH_MIDDLE), node(2, tags, at)).lifts[0]
      .stations;

  it.each([
    [undefined, null, null],
    ['entry', true, false],
    ['exit', false, true],
    ['both', true, true],
    ['no', false, false],
  ])(
    'access %s allows entry %s and exit %s',
    (access, allowsEntry, allowsExit) => {
      expect(
        stationsOf(
          {aerialway: 'gondola'},
          {aerialway: 'station', 'aerialway:access': access},
        ),
      ).toEqual([
        {name: '', at: [...lngLat(50, 300), 1575], allowsEntry, allowsExit},
      ]);
    },
  );

  it("another lift's station under the cable is not this one's", () => {
    expect(
      stationsOf({aerialway: 'gondola'}, {aerialway: 'station'}, [53, 300]),
    ).toEqual([]);
  });

  it('a railway stops at a station beside its track', () => {
    expect(
      stationsOf(
        {railway: 'funicular'},
        {railway: 'halt', name: 'Halt'},
        [60, 150],
      ),
    ).toMatchObject([{name: 'Halt'}]);
  });

  it("OpenSkiMap's come with their lift", () => {
    const station = feature(
      undefined,
      {name: 'Mid', entry: false, exit: true},
      'Point',
      [...lngLat(10, 200), 1550],
    );
    const lift = digest(
      ['way/1'],
      {liftType: 'funicular', name: 'Bahn, Funicolare', stations: [station]},
      track(1),
    );
    expect(prepareMap(lift).lifts).toMatchObject([
      {
        name: 'Bahn',
        isFunicular: true,
        stations: [{name: 'Mid', allowsEntry: false, allowsExit: true}],
      },
    ]);
  });
});
