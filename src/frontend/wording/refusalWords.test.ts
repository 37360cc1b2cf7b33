import {createIntl} from 'react-intl';
import {briefRefusal, refusalWords, stuckReason} from './refusalWords';
import {warningText} from './warningWords';

const intl = createIntl({
  locale: 'en',
  onError(error) {
    throw error;
  },
});
const plain = text => text.replace(/\s/g, ' ');

const slope = {name: 'Kelle', ref: '29', difficulty: 'red'};
const unnamed = {name: '', ref: null, difficulty: 'red'};
const lift = {name: 'Hirli', type: 'chair', opensAt: null, closesAt: '16:15'};
const tooHard = {reason: 'too_hard', needed: 'red', etaMin: 6, closure: null};
const tooFar = {reason: 'too_far', end: 'destination'};

// prettier-ignore
test.each([
  [{...tooHard, slope}, 'No route at your level', 'A red piste is in the way: 29 Kelle. With reds it takes 6 min.', '6 min, but needs a red'],
  [{...tooHard, slope: unnamed}, 'No route at your level', 'A red piste with no name is in the way. With reds it takes 6 min.', '6 min, but needs a red'],
  [{reason: 'closed', target: {kind: 'slope', slope}}, 'The way is closed', '29 Kelle is closed, and no other piste leads round it.', 'Piste closed: 29 Kelle'],
  [{reason: 'lift_hours', lift, hours: [{opensMs: 9 * 3.6e6, closesMs: 16.25 * 3.6e6}], etaMin: 9}, 'A lift will not be running', 'Hirli runs from 09:00 to 16:15, and you would reach it outside its hours.', 'Lift not running: Hirli'],
  [{reason: 'avoided', target: {kind: 'lift', lift}, etaMin: 9}, 'No way round what you avoid', 'The way there needs Hirli, which you are avoiding. With it, it takes 9 min.', '9 min, but needs Hirli, which you avoid'],
  [{reason: 'not_connected'}, 'Not connected', 'No pistes or lifts on this map lead there, at any level. You may need a bus or a walk.', 'Not connected by piste or lift'],
  [{reason: 'outside_area', end: 'destination'}, 'The destination is outside this ski area', 'Choose a destination in Laax.', 'Outside this ski area'],
  [{...tooFar, distanceM: 1200, isTooSteep: false}, 'The destination is away from the pistes', 'The nearest piste or lift is 1.2 km away, too far to walk.', '1.2 km from the pistes'],
  [{...tooFar, distanceM: 300, isTooSteep: true}, 'The destination is away from the pistes', 'The nearest piste or lift is 300 m away, over ground too steep to walk.', '300 m from the pistes, too steep to walk'],
])('refusal %#', (refusal, ...expected) => {
  const {title, text} = refusalWords(intl, refusal, 'Laax');
  expect([title, text, briefRefusal(intl, refusal)].map(plain)).toEqual(expected);
});

test('guidance with no route names what is shut', () => {
  const reasons = [
    {reason: 'closed', target: {kind: 'lift', lift}},
    {reason: 'closed', target: {kind: 'slope', slope}},
    {
      reason: 'lift_hours',
      lift,
      hours: [{opensMs: 9 * 3.6e6, closesMs: 16.25 * 3.6e6}],
      etaMin: 9,
    },
    {...tooHard, slope},
  ].map(refusal => plain(stuckReason(intl, refusal, 'Laax')));
  expect(reasons).toEqual([
    'Lift closed: Hirli',
    'Piste closed: 29 Kelle',
    'Lift not running: Hirli',
    'No route at your level',
  ]);
});

test('only the end where the skier stands is "you"', () => {
  const refusal = {reason: 'outside_area', end: 'start'};
  const titles = ['start', 'destination', null].map(
    skierAt => refusalWords(intl, refusal, 'Laax', skierAt).title,
  );
  expect(titles).toEqual([
    'You are outside this ski area',
    'The start is outside this ski area',
    'The start is outside this ski area',
  ]);
});

// prettier-ignore
test.each([
  [{type: 'starts_closed', slope, lengthM: 400}, 'This starts on a closed piste: 29 Kelle. You can leave it after 400 m.'],
  [{type: 'starts_too_hard', slope: unnamed, lengthM: 400}, 'This starts on a red piste. You can leave it after 400 m.'],
  [{type: 'starts_too_hard', slope: {...unnamed, difficulty: 'black'}, then: [slope], lengthM: 900}, 'This starts on a black piste, and goes on above your level: 29 Kelle (red). That is 900 m in all.'],
  [{type: 'stand_in_walk', slope, lengthM: 10}, 'You walk 10 m to get past 29 Kelle, a red piste.'],
  [{type: 'allowed_piste', slope: unnamed, lengthM: 400}, 'You ski 400 m on a red piste that you allowed.'],
  [{type: 'exposed_walk', lengthM: 700, altitudeM: 3000}, '700 m on foot off the pistes, high on the mountain. There may be no path, and the ground may be dangerous.'],
  [{type: 'ski_route', slope}, '29 Kelle is a ski route, which may be neither groomed nor patrolled.'],
  [{type: 'estimated_grade', slope: unnamed}, 'One piste has no grade on the map. Its steepness suggests red.'],
  [{type: 'late_lift', lift, reachedAt: Date.parse('2027-01-06T15:20Z')}, 'You reach Hirli at 16:20. Its hours are not known, and it may not be running.'],
])('warning %#', (warning, expected) => {
  expect(plain(warningText(intl, warning, 'Europe/Zurich'))).toBe(expected);
});
