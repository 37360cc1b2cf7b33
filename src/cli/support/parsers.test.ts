import fc from 'fast-check';
import {choiceParser, integerParser, parseAddress, parseWhere} from './parsers';

describe('parseWhere', () => {
  test.each(['Méribel', 'St. Anton', '40', '60b', 'Arc 1800'])(
    'takes %s for a name',
    name => {
      expect(parseWhere(name)).toBe(name);
    },
  );

  it('reads back any position, with or without spaces', () => {
    const degrees = (most: number) =>
      fc.integer({min: -most * 1e6, max: most * 1e6}).map(micro => micro / 1e6);
    fc.assert(
      fc.property(
        degrees(90),
        degrees(180),
        fc.constantFrom(',', ', '),
        (lat, lng, comma) => {
          expect(parseWhere(lat.toFixed(6) + comma + lng.toFixed(6))).toEqual({
            lat,
            lng,
          });
        },
      ),
    );
  });

  it.each(['', '45.3', '45.3,', ',6.5', '45,3,6,5', '45.3,6.5,2000', '0x2d,6'])(
    'shows the form instead of guessing at "%s"',
    typed => expect(() => parseWhere(typed)).toThrow('or LAT,LNG'),
  );

  it.each(['91,6', '45,-181'])('refuses %s, which is off the globe', typed =>
    expect(() => parseWhere(typed)).toThrow('Latitude runs from'),
  );
});

describe('choiceParser', () => {
  const parse = choiceParser(['toilet', 'first_aid']);

  it.each(['first_aid', 'first-aid', 'First Aid'])('accepts "%s"', typed =>
    expect(parse(typed)).toBe('first_aid'),
  );

  it('lists the choices when none matches', () => {
    expect(() => parse('first')).toThrow('Choose from toilet, first_aid.');
  });
});

describe('integerParser', () => {
  const parse = integerParser(0, 65535);

  it('includes both bounds', () => {
    expect([parse('0'), parse('65535')]).toEqual([0, 65535]);
  });

  it.each(['', '-1', '65536', '1.5', '80x'])('refuses "%s"', typed =>
    expect(() => parse(typed)).toThrow('from 0 to 65535'),
  );
});

describe('parseAddress', () => {
  it('keeps the braces of a template', () => {
    expect(parseAddress('https://example.org/{tile}')).toBe(
      'https://example.org/{tile}',
    );
  });

  it.each(['example.org', 'localhost:8080', 'file:///tiles'])(
    'refuses "%s"',
    typed => expect(() => parseAddress(typed)).toThrow('starts with https://'),
  );
});
