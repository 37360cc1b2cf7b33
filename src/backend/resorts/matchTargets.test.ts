import {matchTargets} from './matchTargets';
import {targetsIn} from './targets';

const from = lat => [
  [6, lat, 2000],
  [6, lat + 0.005, 1900],
];
const slope = (id, name, lat, ref = null) => ({
  id,
  name,
  ref,
  difficulty: 'red',
  geometry: from(lat),
});
const lift = (id, name, lat) => ({
  id,
  name,
  ref: null,
  type: 'chair',
  geometry: from(lat),
});

const TARGETS = targetsIn({
  resort: {centre: {lat: 45, lng: 6}},
  slopes: [
    // The middle piece comes last, and joins the other two.
    slope('w1', 'Combe Saulire', 45, '7'),
    slope('w3', 'Combe Saulire', 45.01),
    slope('w2', 'Combe Saulire', 45.005),
    slope('w4', 'Chamois', 45),
    slope('w5', 'Chamois', 45.1),
    slope('w6', 'Crêtes', 45),
    slope('w7', '', 45),
  ],
  lifts: [
    lift('w10', 'Crêtes', 45),
    lift('w11', 'Loze', 45),
    lift('w12', 'Loze', 45),
  ],
});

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
  [{target: 'W2'}, ['w2']],
  [{target: 'w11 + w12'}, ['w11', 'w12']],
  [{target: 'cretes', targetType: 'lift'}, ['w10']],
])('finds %j', (change, ids) => {
  expect(matched(change)).toEqual(ids);
});

it.each([
  ['Chamois', /red slope near 45.000,6.000 \(w4\) or .* \(w5\)/],
  ['Crêtes', /chair lift .* or the red slope .* Give the type/],
  ['Loze', /\(w11\) or .* \(w12\)/],
  ['Saulire', /Did you mean "Combe Saulire"\?/],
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
