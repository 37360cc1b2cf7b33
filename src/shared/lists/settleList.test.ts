import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {hasRealData, REAL_DATA} from '../../../testing/realData';
import {REAL_RESORT_IDS, realPackage} from '../../../testing/realPackages';
import {sketchResort} from '../../../testing/sketchResort';
import {pistesOf} from '../resort/pistes';
import {pisteTitle, signText} from '../resort/titles';
import {arrivalAt} from '../routing/ends/arrival';
import {planRoute} from '../routing/planRoute';
import {ListMatcher} from './matchList';
import {readList} from './readList';
import {settleList} from './settleList';

const pkg = sketchResort({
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
    w13: {via: 'c a', name: 'Würstelexpress'},
    w14: {via: 'b a', name: 'TKE Grande Parei', type: 'drag'},
  },
});

function settle(rows, map = pkg) {
  const all = rows.map(row => ({status: 'closed', ...row}));
  const {changes, problems, notes} = settleList(new ListMatcher(map), all);
  return {
    set: [...changes].map(([{id}, {status}]) => `${id} ${status}`).sort(),
    problems: problems.map(({text}) => text),
    notes: notes.map(({text}) => text),
  };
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
  [{target: 'cretes', type: 'lift'}, ['w10']],
])('finds %j', (row, ids) => {
  expect(settle([row]).set).toEqual(ids.map(id => `${id} closed`));
});

it.each([
  ['Chamois', /blue slope near 46.013,7.000 \(w4\) or .* \(w5\)/],
  ['Crêtes', /chair lift .* or the blue slope .* Give the type/],
  ['Loze', /\(w11\) or .* \(w12\)/],
  ['Saulire', /The nearest: "7 Combe Saulire"/],
  ['Tapis des Crêtes', /^no lift or slope is called/],
  ['TK Parei', /The nearest: "TKE Grande Parei"/],
  ['?', /^no lift or slope is called "\?"$/],
])('does not guess at %s', (target, message) => {
  expect(settle([{target}])).toMatchObject({
    set: [],
    problems: [expect.stringMatching(message)],
  });
});

it('in a list, takes a name that is nearly right if no other row has that lift, and says so', () => {
  const rows = [{target: 'Würstlexpress', type: 'lift'}, {target: 'TK Parei'}];
  expect(settle(rows)).toMatchObject({
    set: ['w13 closed', 'w14 closed'],
    notes: [
      expect.stringContaining('taken as Würstelexpress'),
      expect.anything(),
    ],
  });
  expect(settle([...rows, {target: 'Grande Parei'}]).problems).toEqual([
    expect.stringContaining('"TK Parei"'),
  ]);
});

describe('lists of other regions', () => {
  const alps = sketchResort({
    points: {top: [0, 500, 1200], foot: [0, 0, 1000]},
    lifts: Object.fromEntries(
      [
        ['C1 Hochalmbahn', 'gondola'],
        ['Hochalm 6er', 'chair'],
        ['Seekarlift', 'drag'],
        ['Zeblasbahn', 'chair', 'D2'],
        ['Fodom (Vauz - Pordoi)', 'gondola'],
        ['Zermatt - Furi', 'cable'],
        ['Siviez', 'gondola'],
        ['Tortin', 'chair'],
        ['Chaux', 'chair'],
        ['Chaux Longe', 'drag'],
      ].map(([name, type, ref = null], i) => [
        `w${i + 1}`,
        {via: 'foot top', name, type, ref},
      ]),
    ),
  });
  const found = text =>
    new ListMatcher(alps)
      .match(readList(text, 'status').rows)
      .map(({pieces}) => pieces?.[0].id ?? '-')
      .join(' ');

  it.each([
    ['Hochalmbahn|C2 Hochalm 6er|B5 Seekarlift', 'w1 w2 w3'],
    ['D2 4-SB Zeblasbahn|Cab. Fodom', 'w4 w5'],
    ['Seggiovia quadriposto Chaux|07 Tortin', 'w9 w8'],
    ['D7 Zeblasbahn|Zeblasbahn', '- w4'],
    ['Zeblaslift|Tortin', '- w8'],
    ['Siviez - Novelli|Nendaz - Siviez', '- -'],
    ['Gondelbahn Zermatt - Furi|Luftseilbahn Zermatt - Furi', '- w6'],
    ['Siviez - Tortin|Chaux', '- w9'],
    ['Siviez - Novelli|Siviez - Plan-du-Fou', '- -'],
    ['Siviez - Plan-du-Fou|Nendaz - Tortin', 'w7 -'],
    ['Siviez - Retour|Siviez - Vers le col', 'w7 w7'],
    ['TK Chaux|Tortin', '- w8'],
  ])('%s are %s', (names, ids) => {
    const rows = names.split('|').map(name => `${name};open`);
    expect(found(['lift;status', ...rows].join('\n'))).toBe(ids);
  });

  it('heeds a type in its own column', () => {
    expect(found('name;type;status\nSiviez;Tapis;open\nChaux;TSD;open')).toBe(
      '- w9',
    );
  });
});

it.each([
  [['open', 'open'], 'open', 0],
  [['closed', 'open'], 'closed', 1],
  [['open', 'closed'], 'closed', 1],
  [['open', 'unknown'], 'unknown', 1],
])('a lift listed as %j is %s', (statuses, status, problemCount) => {
  const {set, problems} = settle(
    statuses.map(each => ({target: 'w10', status: each})),
  );
  expect([set, problems.length]).toEqual([[`w10 ${status}`], problemCount]);
});

it('follows the operator’s answers, in turn for a name that is listed twice', () => {
  const listedNames = [
    {name: 'LOZE', ids: ['w12']},
    {name: 'LOZE', ids: ['w11']},
    {name: 'Crêtes.', ids: []},
  ];
  const rows = [
    {target: 'LOZE'},
    {target: 'LOZE', status: 'open'},
    {target: 'Crêtes.'},
  ];
  expect(settle(rows, {...pkg, listedNames})).toEqual({
    set: ['w11 open', 'w12 closed'],
    problems: [],
    notes: [],
  });
});

describe.skipIf(!hasRealData)('real ski areas', () => {
  const rowsOf = id =>
    readList(
      readFileSync(join(REAL_DATA, 'lift-lists', `${id}.csv`), 'utf8'),
      'status',
    ).rows;

  it.each(REAL_RESORT_IDS)(
    'in %s, a piste’s title means exactly its pieces, or is refused as ambiguous',
    id => {
      const real = realPackage(id);
      const matcher = new ListMatcher(real);
      const signed = pistesOf(real).filter(({slope}) => signText(slope));
      let found = 0;
      for (const {slope, slopes} of signed) {
        const [match] = matcher.match([
          {target: pisteTitle(slope), type: 'piste'},
        ]);
        if (match.problem) {
          expect(match.problem).toMatch(new RegExp(`could be .*${slope.id}`));
          continue;
        }
        found++;
        expect(new Set(match.pieces)).toEqual(new Set(slopes));
      }
      expect(found).toBeGreaterThan(signed.length / 2);
    },
  );

  // How many rows name a lift that is on the map is model-labelled.
  it.each([
    ['les-3-vallees', 107],
    ['paradiski', 127],
    ['skiwelt', 76],
    ['tignes-val-disere', 43],
  ])(
    'nine in ten of the rows of %s find their lift, and in alphabetical order none goes by its neighbours',
    (id, onMap) => {
      const matcher = new ListMatcher(realPackage(id));
      const rows = rowsOf(id);
      const matches = matcher.match(rows);
      expect(
        matches.filter(({pieces}) => pieces).length / onMap,
      ).toBeGreaterThan(0.9);

      const byAlphabet = rows.toSorted((a, b) =>
        a.target.localeCompare(b.target),
      );
      const notes = matcher.match(byAlphabet).flatMap(({note}) => note ?? []);
      expect(notes.filter(note => note.includes('rows around'))).toEqual([]);
    },
  );

  it('with its list, Les 3 Vallées refuses a late route and names the lift', () => {
    const real = realPackage('les-3-vallees');
    const {changes} = settleList(
      new ListMatcher(real),
      rowsOf('les-3-vallees'),
    );
    const hoursById = Object.fromEntries(
      [...changes].map(([{id}, {hours}]) => [id, hours]),
    );
    const [from, to] = ['Courchevel', 'Méribel'].map(village =>
      arrivalAt(
        real,
        real.landmarks.find(({name}) => name === village),
      ),
    );
    const leaving = time =>
      planRoute(real, {
        from,
        to,
        hoursById,
        level: 'intermediate',
        departAt: Date.parse(`2027-01-12T${time}+01:00`),
      });
    expect(leaving('10:00').refusal).toBeFalsy();
    expect(leaving('17:30').refusal).toMatchObject({
      reason: 'lift_hours',
      lift: {name: expect.stringMatching(/\w/)},
    });
  });

  it.each([
    ['les-3-vallees', 'Altiport.', 'drag', 6.63],
    ['les-3-vallees', 'Altiport', 'chair', 6.58],
    ['paradiski', 'ETERLOU.', 'drag', 6.7],
    ['paradiski', 'ETERLOU', 'drag', 6.83],
    ['tignes-val-disere', 'TSD DU BOLLIN', 'chair', 6.9],
    ['skiwelt', '8er Gondelbahn Hohe Salve', 'gondola', 12.2],
  ])('in %s, %s is the %s near longitude %d', (id, name, type, lng) => {
    const rows = rowsOf(id);
    const matches = new ListMatcher(realPackage(id)).match(rows);
    const [lift] =
      matches[rows.findIndex(({target}) => target === name)].pieces;
    expect([lift.type, lift.geometry[0][0]]).toEqual([
      type,
      expect.closeTo(lng, 1.5),
    ]);
  });
});
