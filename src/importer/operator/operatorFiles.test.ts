import fc from 'fast-check';
import {
  collection,
  filesOf,
  lngLat,
  prepare,
  way,
} from '../../../testing/importer/sources';
import {readDegrees, readTime} from './cells';
import {readResortFacts} from './resortJson';

describe('cells', () => {
  it.each([
    '45.2975',
    '45,2975',
    '+45.2975',
    '4,52975E+01',
    '45.2975° N',
    'N 45.2975',
    `45°17'51"N`,
    '45° 17.85′',
  ])('%s is a latitude', typed => {
    expect(readDegrees(typed, 'latitude')).toBe(45.2975);
  });

  it.each(['-3.4', '−3,4', '3.4 W'])('%s lies west', typed => {
    expect(readDegrees(typed, 'longitude')).toBe(-3.4);
  });

  it.each(['', '45.297.500', '452975', '45 17', '6.5 E', '91', `45°75'`])(
    '"%s" is no latitude',
    typed => {
      expect(() => readDegrees(typed, 'latitude')).toThrow(
        `"${typed}" is not a latitude`,
      );
    },
  );

  it.each([
    '16:30',
    '16:30:00',
    '16h30',
    '16.30',
    '1630',
    '4:30 PM',
    '4.30p.m.',
    '16:30 Uhr',
  ])('%s is a time', typed => {
    expect(readTime(typed)).toBe('16:30');
  });

  it.each(['', '8.5', '25:00', '8:75', '0.354', '16:30 PM', 'dusk'])(
    '"%s" is no time',
    typed => {
      expect(() => readTime(typed)).toThrow(`"${typed}" is not a time`);
    },
  );

  it('reads every minute of the twelve-hour clock', () => {
    fc.assert(
      fc.property(fc.nat(1439), minutes => {
        const moment = new Date(minutes * 60_000);
        const typed = moment.toLocaleTimeString('en-US', {timeZone: 'UTC'});
        expect(readTime(typed)).toBe(moment.toISOString().slice(11, 16));
      }),
    );
  });
});

describe('places.csv', () => {
  const CLEAN = 'name,category,lat,lng\nPoste,first_aid,45.501,6.5002\n';

  it('gives the same places as a French spreadsheet saves it', () => {
    const saved =
      '\uFEFFPoints 2027;;;\r\n;;;\r\nLongitude;Latitude;Name;Category\r\n6,5002;45,501;Poste;First aid\r\n;;;\r\n';
    const {pois} = prepare({'places.csv': CLEAN});
    expect(pois).toMatchObject([
      {name: 'Poste', category: 'first_aid', lat: 45.501, lng: 6.5002},
    ]);
    expect(prepare({'Places.CSV': saved}).pois).toEqual(pois);
  });

  it.each([
    ['Spa,sauna,45.5,6.5', '"sauna" is not a category'],
    ['Bar,restaurant,6.5,45.5', 'not swapped'],
    ['Bar,restaurant,45,5,6,5', 'more cells than the header'],
  ])('skips the row %s and says why', (row, cause) => {
    const {pois, skipped} = prepare({'places.csv': CLEAN + row});
    expect(pois).toHaveLength(1);
    expect(skipped).toEqual([
      expect.stringMatching(new RegExp(`^places.csv line 3: .*${cause}`)),
    ]);
  });

  it.each([
    [
      'Bar,restaurant,x,y',
      'places.csv: no row can be used. Line 2: "x" is not a latitude',
    ],
    [
      'Bar,restaurant,6.5,45.5',
      'places.csv line 2: it lies outside the ski area',
    ],
  ])('is refused when its only row is %s', (row, message) => {
    expect(() =>
      prepare({'places.csv': `name,category,lat,lng\n${row}`}),
    ).toThrow(message);
  });
});

describe('hours.csv', () => {
  const withHours = (rows, ...lifts) => {
    const {model, skipped} = prepare({
      'hours.csv': ['lift,opensAt,closesAt', ...rows].join('\n'),
      'map.geojson': collection(...lifts),
    });
    return {
      skipped,
      hours: model.lifts.map(lift => `${lift.opensAt}-${lift.closesAt}`),
    };
  };
  const twins = tags =>
    [1, 2].map(number => way(number, {name: 'Stade', ...tags}));

  it.each(['CRETE', 'w9001', 'a1'])('finds the lift as %s', lift => {
    expect(withHours([`${lift},9h,16:30`])).toEqual({
      skipped: [],
      hours: ['09:00-16:30'],
    });
  });

  it('beats the hours in tags', () => {
    const tagged = way(1, {
      aerialway: 'gondola',
      name: 'Loze',
      opening_hours: '08:00-17:00',
    });
    expect(withHours(['Loze,9:00,16:00'], tagged).hours[0]).toBe('09:00-16:00');
  });

  it('does not guess between two lifts of one name', () => {
    expect(
      withHours(['Stade,9:00,16:00'], ...twins({aerialway: 'platter'})),
    ).toEqual({
      hours: ['null-null', 'null-null', 'null-null'],
      skipped: [expect.stringContaining('write one of w1 (drag), w2 (drag)')],
    });
  });

  it.each(['Stade', 'w2'])(
    'gives its hours to every piece of a railway, found as %s',
    lift => {
      const {hours} = withHours(
        [`${lift},9:00,16:00`],
        ...twins({railway: 'funicular'}),
      );
      expect(hours).toEqual(['09:00-16:00', '09:00-16:00', 'null-null']);
    },
  );

  it.each([
    ['Nowhere,9:00,16:00', 'no lift is called "Nowhere"'],
    ['Crête,9:00,4:30', 'use the 24-hour clock'],
    ['Crête,8:00,17:00', 'already has other hours, from hours.csv line 2'],
  ])('skips the row %s and says why', (row, cause) => {
    expect(withHours(['Crête,9:00,16:00', row])).toEqual({
      hours: ['09:00-16:00'],
      skipped: [expect.stringContaining(cause)],
    });
  });
});

describe('links.csv', () => {
  const [from, to] = [lngLat(0, 0), lngLat(-60, 500)];
  const withLink = oneway =>
    prepare({
      'links.csv': `from lat;from lng;to lat;to lng;one-way\n${from[1]};${from[0]};${to[1]};${to[0]};${oneway}`,
    });

  it.each([
    ['', true],
    ['No', true],
    ['Yes', false],
    ['VRAI', false],
  ])('oneway "%s" gives two-way %s, with heights', (oneway, isTwoWay) => {
    expect(withLink(oneway).model.links).toMatchObject([
      {
        isTwoWay,
        geometry: [
          [...from, 1500],
          [...to, 1625],
        ],
      },
    ]);
  });

  it('does not guess a direction', () => {
    expect(() => withLink('down')).toThrow('oneway is "down"; write yes or no');
  });
});

describe('resort.json', () => {
  const FACTS = {name: 'Testalp', country: 'ad', timezone: 'europe/andorra'};
  const read = (id, json?) =>
    readResortFacts(id, filesOf({'resort.json': json}));

  it('is not needed for the fixed list, and cannot rename it', () => {
    expect(read('laax').country).toBe('CH');
    expect(read('laax', {...FACTS, dataDate: '2026-02-28'})).toMatchObject({
      name: 'Laax',
      dataDate: '2026-02-28',
    });
  });

  it('takes any letter case', () => {
    expect(read('testalp', FACTS)).toMatchObject({
      country: 'AD',
      timezone: 'Europe/Andorra',
      bbox: null,
    });
  });

  it.each([
    ['testalp', undefined, 'needs a resort.json'],
    ['Test Alp', FACTS, '"Test Alp" is not a resort id'],
    ['testalp', {...FACTS, name: undefined}, 'resort.json: "name" is missing'],
    [
      'testalp',
      {...FACTS, country: 'Andorra'},
      '"country" must be a two-letter code',
    ],
    ['testalp', {...FACTS, timezone: 'Alps'}, '"timezone" must be a time zone'],
    [
      'testalp',
      {...FACTS, bbox: [0, 40, 20, 50]},
      '"bbox" must be [west, south, east, north]',
    ],
    [
      'testalp',
      {...FACTS, dataDate: '28/02/2026'},
      '"dataDate" must be a date',
    ],
    ['testalp', '"Testalp"', 'must hold a JSON object'],
  ])('%s with %j is refused', (id, json, message) => {
    expect(() => read(id, json)).toThrow(message);
  });
});
