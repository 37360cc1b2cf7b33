import {
  BASE_FILES,
  collection,
  filesOf,
  lngLat,
  prepare,
  way,
} from '../../../testing/importer/sources';
import {NAMES_ADVICE} from '../../shared/lists/settleList';
import {hoursOn, sessionsText} from '../../shared/resort/liftHours';
import {buildPackage} from '../buildPackage';
import {readDegrees} from './cells';
import {readResortFacts} from './resortJson';

function build(files) {
  const all = filesOf({...BASE_FILES, ...files});
  const {pkg, report} = buildPackage(readResortFacts('testalp', all), all);
  return {...pkg, warnings: report.warnings};
}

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
    [
      'Nom;Catégorie;Latitude;Longitude\nGämshütte;Refuge;45,501;6,5002',
      'latin1',
    ],
    [
      'Bezeichnung;Kategorie;Breite;Länge\nGämshütte;Hütte;45,501;6,5002',
      'latin1',
    ],
    [
      'Nome,Categoria,Latitudine,Longitudine\nGämshütte,Rifugio,45.501,6.5002',
      'utf8',
    ],
    [
      '\uFEFFNombre\tCategoría\tLatitud\tLongitud\nGämshütte\tRestaurante\t45,501\t6,5002',
      'utf16le',
    ],
  ])('reads %j saved as %s', (text, encoding) => {
    expect(
      prepare({'places.csv': Buffer.from(text, encoding)}).pois,
    ).toMatchObject([
      {name: 'Gämshütte', category: 'restaurant', lat: 45.501, lng: 6.5002},
    ]);
  });

  it('reads the curly quote and ligature of Windows-1252', () => {
    const saved = Buffer.from(
      'name,type,lat,lng\nL\x92\x8cuf,bar,45.501,6.5',
      'latin1',
    );
    expect(prepare({'places.csv': saved}).pois[0].name).toBe('L’Œuf');
  });

  it('keeps a place whose phone or website is unusable, and warns with its line', () => {
    const {pois, warnings} = build({
      'places.csv':
        'name;type;lat;lng;phone;web\nA;bar;45.501;6.5;4,31555E+11;ask us',
    });
    expect(pois).toMatchObject([{name: 'A', phone: null, website: null}]);
    expect(warnings).toEqual([
      expect.stringMatching(/^places.csv line 2: the phone .+ rounded it/),
      expect.stringMatching(/^places.csv line 2: the website "ask us"/),
    ]);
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
  const withHours = (rows, lifts = [], more = {}) => {
    const built = build({
      'hours.csv': ['lift,opensAt,closesAt', ...rows].join('\n'),
      'map.geojson': collection(...lifts),
      ...more,
    });
    return {
      warnings: built.warnings.filter(text => text !== NAMES_ADVICE),
      hours: built.lifts.map(lift => sessionsText(hoursOn(lift, 0) ?? [])),
    };
  };
  const twins = [1, 2].map(number =>
    way(number, {name: 'Stade', aerialway: 'platter'}),
  );

  it.each(['CRETE', 'w9001', 'a1', 'TSD de la Crête'])(
    'finds the lift as %s',
    lift => {
      expect(withHours([`${lift},9h,16:30`])).toEqual({
        warnings: [],
        hours: ['09:00–16:30'],
      });
    },
  );

  it('beats the hours in tags, and takes a second row for a second session', () => {
    const tagged = way(1, {
      aerialway: 'gondola',
      name: 'Loze',
      opening_hours: 'Jul-Aug 08:00-17:00',
    });
    const {hours} = withHours(
      ['Loze,19:00,24:00', 'Loze,9:00,16:00'],
      [tagged],
    );
    expect(hours[0]).toBe('09:00–16:00, 19:00–24:00');
  });

  it('does not guess between two lifts of one name, until names.csv says', () => {
    const rows = ['Stade,9:00,16:00', 'Tapis,9:00,12:00'];
    expect(withHours(rows, twins)).toEqual({
      hours: ['', '', ''],
      warnings: [
        expect.stringMatching(/line 2 was skipped: .+\(w1\) or .+\(w2\)/),
        expect.stringContaining('line 3 was skipped'),
      ],
    });
    const answers = {'names.csv': 'listed;means\nStade;w2\nTapis;none\nX;w77'};
    expect(withHours(rows, twins, answers)).toEqual({
      hours: ['', '09:00–16:00', ''],
      warnings: [
        expect.stringMatching(/^names.csv line 4 was skipped: .+"w77"/),
      ],
    });
  });

  it.each([
    ['Nowhere,9:00,16:00', 'no lift is called "Nowhere"'],
    ['Crêtes du Lac,9:00,16:00', 'The nearest: "Crête"'],
    ['Crête,9:00,4:30', 'use the 24-hour clock'],
    ['Crête,8:00,17:00', '09:00–16:00 on an earlier line'],
  ])('skips the row %s and says why', (row, cause) => {
    expect(withHours(['Crête,9:00,16:00', row])).toEqual({
      hours: ['09:00–16:00'],
      warnings: [expect.stringContaining(cause)],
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

  it.each([
    'Latitude de départ;Longitude de départ;Latitude d’arrivée;Longitude d’arrivée',
    'Start Breite;Start Länge;Ziel Breite;Ziel Länge',
    'lat1;lon1;lat2;lon2',
  ])('is read under the header %s', header => {
    const text = `${header}\n${from[1]};${from[0]};${to[1]};${to[0]}`;
    expect(prepare({'links.csv': text}).model.links).toEqual(
      withLink('').model.links,
    );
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
