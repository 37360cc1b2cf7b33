import {hasRealData} from '../../../testing/realData';
import {REAL_RESORT_IDS, realPackage} from '../../../testing/realPackages';
import {sketchResort} from '../../../testing/sketchResort';
import {pistesOf} from '../../shared/resort/pistes';
import {pisteTitle, signText} from '../../shared/resort/titles';
import {matchTargets, targetMatcher} from './matchTargets';
import {targetsIn} from './targets';

const TARGETS = targetsIn(
  sketchResort({
    points: {
      a: [0, 1500, 1300],
      b: [0, 1000, 1200],
      c: [0, 500, 1100],
      d: [0, 0, 1000],
      farTop: [4000, 900, 1300],
      farFoot: [4000, 0, 1000],
    },
    pistes: {
      w1: {via: 'a b', name: 'Combe Saulire', ref: '7'},
      w2: {via: 'b c', name: 'Combe Saulire'},
      w3: {via: 'c d', name: 'Combe Saulire', otherNames: ['Saulire Bowl']},
      w4: {via: 'a c', name: 'Chamois'},
      w5: {via: 'farTop farFoot', name: 'Chamois'},
      w6: {via: 'a d', name: 'Crêtes'},
      w7: {via: 'b d', name: ''},
      w8: {via: 'a farFoot', name: '', ref: '60a'},
      w9: {via: 'b farFoot', name: '', ref: '60b'},
    },
    lifts: {
      w10: {via: 'd a', name: 'Crêtes', type: 'chair'},
      w11: {via: 'd b', name: 'Loze'},
      w12: {via: 'd c', name: 'Loze'},
    },
  }),
);

function matched(...changes) {
  try {
    const all = changes.map(change => ({status: 'closed', ...change}));
    return [...matchTargets(TARGETS, all).keys()].map(({id}) => id).sort();
  } catch (refusal) {
    return refusal.answer.message;
  }
}

it.each([
  [{target: 'combe-saulire'}, ['w1', 'w2', 'w3']],
  [{target: '7'}, ['w1', 'w2', 'w3']],
  [{target: '7 Combe Saulire'}, ['w1', 'w2', 'w3']],
  [{target: 'saulire bowl'}, ['w1', 'w2', 'w3']],
  [{target: 'Piste 60b'}, ['w9']],
  [{target: 'TSD des Crêtes'}, ['w10']],
  [{target: 'W2'}, ['w2']],
  [{target: 'w11 + w12'}, ['w11', 'w12']],
  [{target: 'cretes', targetType: 'lift'}, ['w10']],
])('finds %j', (change, ids) => {
  expect(matched(change)).toEqual(ids);
});

it.each([
  ['Chamois', /slope near 46.013,7.000 \(w4\) or .* \(w5\)/],
  ['Crêtes', /chair lift .* or the blue slope .* Give the type/],
  ['Loze', /\(w11\) or .* \(w12\)/],
  ['Saulire', /Did you mean "7 Combe Saulire"\?/],
  ['?', /^No lift or slope is called "\?"\.\n/],
])('does not guess at %s', (target, message) => {
  expect(matched({target})).toMatch(message);
});

it('allows a repeated line but not a contradicting one', () => {
  expect(matched({target: 'w4'}, {target: 'w4'})).toEqual(['w4']);
  expect(
    matched({target: '7', line: 2}, {target: 'w1', status: 'open', line: 5}),
  ).toBe(
    'Line 5: "w1" is open here but closed on an earlier line.\nNothing was changed.',
  );
});

it.skipIf(!hasRealData).each(REAL_RESORT_IDS)(
  'in %s, a piste’s title means exactly its pieces, or is refused as ambiguous',
  id => {
    const pkg = realPackage(id);
    const match = targetMatcher(targetsIn(pkg));
    const signed = pistesOf(pkg).filter(({slope}) => signText(slope));
    let found = 0;
    for (const {slope, slopes} of signed) {
      const pieces = match({target: pisteTitle(slope), targetType: 'slope'});
      if (typeof pieces === 'string') {
        expect(pieces).toMatch(new RegExp(`could be .*${slope.id}`));
        continue;
      }
      found++;
      expect(pieces.map(piece => piece.id)).toEqual(
        slopes.map(each => each.id),
      );
    }
    expect(found).toBeGreaterThan(signed.length / 2);
  },
);
