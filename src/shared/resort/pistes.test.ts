import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {hasRealData} from '../../../testing/realData';
import {REAL_RESORT_IDS, realPackage} from '../../../testing/realPackages';
import {sketchPieces, sketchResort} from '../../../testing/sketchResort';
import {dropOf, lineLengthM, scaleAt} from '../geo/lines';
import {decodePackage, encodePackage} from '../package/codec';
import {pisteOf, pistesOf} from './pistes';
import {pisteTitle} from './titles';

const groups = pieces =>
  pistesOf(sketchPieces(pieces))
    .map(({slopes}) =>
      slopes
        .map(({id}) => id)
        .sort()
        .join(''),
    )
    .sort();

describe('one piste', () => {
  test('holds across a gap, a change of colour and a spelling, under one title', () => {
    const pkg = sketchPieces({
      a: {name: 'Mélèzes', top: 2000, foot: 1800, otherNames: ['Lärchen']},
      b: {name: 'Les Mélèzes', top: 1800, foot: 900, difficulty: 'red'},
      c: {name: 'MELEZES', top: 400, foot: 0},
    });
    expect(pistesOf(pkg)).toEqual([pisteOf(pkg, 'c')]);
    for (const slope of pkg.slopes) {
      expect(slope).toMatchObject({name: 'Mélèzes', otherNames: ['Lärchen']});
    }
  });

  test('is not its namesake in another valley, with another number or off-piste', () => {
    expect(
      groups({
        a: {name: 'Stade'},
        b: {name: 'Stade', east: 4000},
        c: {name: 'Ried', ref: '2', east: 100},
        d: {name: 'Ried', ref: '2a', east: 200},
        e: {name: 'Stade', kind: 'off_piste', east: 50},
      }),
    ).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  test('takes the nearest pieces that have only its name or number', () => {
    expect(
      groups({
        a: {name: 'Ried', ref: '2'},
        b: {name: 'Ried', east: 100},
        c: {ref: '2', east: 200},
        d: {name: '2', east: 300},
        e: {name: 'Ried', ref: '2a', east: 900},
        f: {name: 'Ried', east: 950},
        g: {name: '2 Ried', east: -100},
      }),
    ).toEqual(['abcdg', 'ef']);
  });

  test('is not split by codes that no sign shows', () => {
    expect(
      groups({
        a: {name: 'Truite', ref: 'S 17'},
        b: {name: 'Truite', ref: 'T 37', east: 50},
      }),
    ).toEqual(['ab']);
  });

  test('without a sign, runs on only end to start and in one colour', () => {
    expect(
      groups({
        a: {top: 900, foot: 600},
        b: {top: 600, foot: 300},
        c: {difficulty: 'red'},
        d: {east: 10},
      }),
    ).toEqual(['ab', 'c', 'd']);
  });

  test('has the colour of most of its length, not of its longest piece', () => {
    const [{slope}] = pistesOf(
      sketchPieces({
        a: {ref: '1', top: 1600, foot: 1100, difficulty: 'red'},
        b: {ref: '1', top: 1100, foot: 400, difficulty: 'black'},
        c: {ref: '1', top: 400, foot: 0, difficulty: 'red'},
      }),
    );
    expect(slope).toMatchObject({id: 'a', difficulty: 'red'});
  });

  test('is measured along its longest way down, without variants or gaps', () => {
    const pkg = sketchResort({
      points: {
        top: [0, 2000, 1400],
        fork: [0, 1500, 1300],
        stub: [0, 1400, 1280],
        bend: [300, 1100, 1220],
        rest: [300, 1000, 1200],
        foot: [300, 0, 1000],
      },
      pistes: {
        a: {via: 'top fork stub', name: 'Ried'},
        b: {via: 'fork bend', name: 'Ried'},
        c: {via: 'rest foot', name: 'Ried'},
      },
    });
    const [piste] = pistesOf(pkg);
    expect(piste.lengthM).toBeCloseTo(2000, 0);
    expect(dropOf(piste.line)).toBe(400);
  });

  test('holds each slope once, is as long as its longest at least, and is stored as it is', () => {
    const piece = fc.record({
      name: fc.constantFrom('', 'Ried', '2'),
      ref: fc.constantFrom(null, '2', '3'),
      east: fc.integer({min: -4000, max: 4000}),
      top: fc.integer({min: 310, max: 900}),
      foot: fc.integer({min: 0, max: 300}),
    });
    fc.assert(
      fc.property(fc.array(piece, {minLength: 1, maxLength: 8}), list => {
        const pkg = sketchPieces({...list});
        const all = pistesOf(pkg);
        expect(all.flatMap(({slopes}) => slopes)).toHaveLength(list.length);
        list.forEach(({top, foot}, i) => {
          expect(pisteOf(pkg, `${i}`).lengthM).toBeGreaterThan(top - foot - 1);
        });
        const ids = ({slopes}) => slopes.map(({pisteId}) => pisteId);
        expect(ids(decodePackage(encodePackage(pkg)))).toEqual(ids(pkg));
      }),
      {numRuns: 25},
    );
  });
});

describe.skipIf(!hasRealData)('real pistes', () => {
  const titled = (id, title) =>
    pistesOf(realPackage(id)).filter(({slope}) => pisteTitle(slope) === title);

  test.each([
    ['les-3-vallees', 'Plan Fontaine', 'green', 3.7, 480],
    ['les-3-vallees', 'Corniche', 'red', 1.5, 210],
    ['ischgl', 'Piste 40', 'red', 4.4, 920],
    ['ischgl', 'Piste 1', 'red', 4.3, 950],
    ['arosa-lenzerheide', '60a Originale', 'blue', 0.7, 150],
    ['arosa-lenzerheide', '60b Originale', 'blue', 1, 180],
    ['skiwelt', '99 Tanzboden Abfahrt', 'blue', 1.1, 150],
  ])('%s has one %s', (id, title, colour, km, dropM) => {
    const [piste, ...others] = titled(id, title);
    expect(others).toEqual([]);
    expect(piste.slope.difficulty).toBe(colour);
    expect(Math.abs(piste.lengthM - km * 1000)).toBeLessThan(100);
    expect(Math.abs(dropOf(piste.line) - dropM)).toBeLessThan(30);
  });

  test('"99 Tanzboden Abfahrt" has every slope that bears its number', () => {
    const numbered = realPackage('skiwelt').slopes.filter(s => s.ref === '99');
    expect(new Set(numbered.map(({pisteId}) => pisteId)).size).toBe(1);
    expect(numbered).toHaveLength(13);
  });

  test.each(REAL_RESORT_IDS)('in %s none shows a fragment’s length', id => {
    const pkg = realPackage(id);
    const scale = scaleAt(pkg.resort.centre.lat);
    const fragments = pkg.slopes.filter(
      ({id, shape, geometry}) =>
        shape === 'line' &&
        pisteOf(pkg, id).lengthM < 0.99 * lineLengthM(scale, geometry),
    );
    expect(fragments.map(({id}) => id)).toEqual([]);
  });
});
