import fc from 'fast-check';
import {expect, test} from 'vitest';
import {sketchResort, spotAt} from '../../../testing/sketchResort';
import {distanceM} from '../geo/measure';
import {distanceToTargetM, pinSpot, reportTargetsOf} from './reportTargets';

/** Each piece runs due south, at so many metres east. */
function resortOf(pieces) {
  const [points, pistes] = [{}, {}];
  for (const [id, {east = 0, top = 300, foot = 0, ...slope}] of Object.entries(
    pieces,
  )) {
    points[`${id}-top`] = [east, top, 1000 + top / 5];
    points[`${id}-foot`] = [east, foot, 1000 + foot / 5];
    pistes[id] = {via: `${id}-top ${id}-foot`, name: '', ref: null, ...slope};
  }
  return sketchResort({points, pistes});
}

const groups = pieces =>
  reportTargetsOf(resortOf(pieces))
    .all.map(({pieceIds}) => [...pieceIds].sort().join(''))
    .sort();

test('the pieces of one name are one piste, across a gap, a change of colour and a spelling', () => {
  const pkg = resortOf({
    a: {name: 'Mélèzes', top: 2000, foot: 1800, difficulty: 'red'},
    b: {name: 'Mélèzes', top: 1800, foot: 900, difficulty: 'blue'},
    c: {name: 'MELEZES', top: 400, foot: 0, difficulty: 'blue'},
  });
  const {all, byPieceId} = reportTargetsOf(pkg);
  expect(all.map(({id}) => id)).toEqual(['b']);
  expect(byPieceId.get('c')).toBe(all[0]);
  expect(distanceToTargetM(all[0], spotAt(50, 200))).toBeCloseTo(50, 0);
  expect(distanceM(pinSpot(all[0]), spotAt(0, 1500))).toBeLessThan(1);
});

test('a namesake in another valley, another number or off-piste is another piste', () => {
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

test('a piece with only the name or the number joins the nearest piste that has both', () => {
  expect(
    groups({
      a: {name: 'Ried', ref: '2'},
      b: {name: 'Ried', east: 100},
      c: {ref: '2', east: 200},
      d: {name: '2', east: 300},
      e: {name: 'Ried', ref: '2a', east: 900},
      f: {east: 10},
      g: {east: 20},
    }),
  ).toEqual(['abcd', 'e', 'f', 'g']);
});

test('every piece belongs to exactly one target, whose id is one of its pieces', () => {
  const piece = fc.record({
    name: fc.constantFrom('', 'Ried', '2'),
    ref: fc.constantFrom(null, '2', '3'),
    east: fc.integer({min: -4000, max: 4000}),
  });
  fc.assert(
    fc.property(fc.array(piece, {minLength: 1, maxLength: 8}), list => {
      const pkg = resortOf({...list});
      const {all} = reportTargetsOf(pkg);
      expect(all.flatMap(({pieceIds}) => pieceIds).sort()).toEqual(
        pkg.slopes.map(({id}) => id).sort(),
      );
      for (const {id, pieceIds} of all) expect(pieceIds).toContain(id);
    }),
    {numRuns: 50},
  );
});
