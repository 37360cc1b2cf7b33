import {expect, test} from 'vitest';
import {sketchPieces, spotAt} from '../../../testing/sketchResort';
import {distanceM} from '../geo/measure';
import {distanceToTargetM, pinSpot, reportTargetsOf} from './reportTargets';

test('a report on any piece is about the whole piste', () => {
  const pkg = sketchPieces({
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
