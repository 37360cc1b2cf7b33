import {loadOpeningHours} from './openingHours';

const read = await loadOpeningHours();
const resort = {country: 'FR', timezone: 'Europe/Paris'};
const paris = time => Date.parse(`${time}+01:00`);
const stateOf = (openingHours, time = '2027-01-06T12:00', where = resort) =>
  read({openingHours, lat: 45.3, lng: 6.6}, where, paris(time));

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Europe/Paris', 'America/Denver', 'Asia/Tokyo'])(
  'hours follow the resort’s clocks on a phone set to %s',
  zone => {
    vi.stubEnv('TZ', zone);
    expect(stateOf('We 09:00-17:00', '2027-01-06T16:30')).toEqual({
      isOpen: true,
      changesAt: paris('2027-01-06T17:00'),
    });
    expect(stateOf('We,Fr 09:00-17:00', '2027-01-06T17:30')).toEqual({
      isOpen: false,
      changesAt: paris('2027-01-08T09:00'),
    });
  },
);

test('a change that is months or forever away is not given', () => {
  expect(stateOf('24/7')).toEqual({isOpen: true, changesAt: null});
  expect(stateOf('Jun 15-Sep 15')).toEqual({isOpen: false, changesAt: null});
});

test('public holidays are the resort’s country’s', () => {
  const epiphany = country =>
    stateOf('09:00-17:00; PH off', undefined, {...resort, country}).isOpen;
  expect([epiphany('FR'), epiphany('AT')]).toEqual([true, false]);
});

test.each([null, 'ask at the bar', '"by appointment"', 'sunrise-sunset'])(
  'says nothing for %j',
  tag => {
    expect(stateOf(tag)).toBeNull();
  },
);

test.each([
  [
    'Mo-Su 11:00-18:00+',
    '10:00',
    {isOpen: false, changesAt: paris('2027-01-06T11:00')},
  ],
  ['Mo-Su 11:00-18:00+', '17:00', {isOpen: true, changesAt: null}],
  ['Mo-Su 11:00-18:00+', '18:30', null],
  ['Tu-Sa 19:00-19:30+', '23:00', null],
  ['17:00+', '12:00', {isOpen: false, changesAt: null}],
  ['17:00+', '20:00', null],
  ['Mo off', '12:00', null],
  ['We off', '12:00', {isOpen: false, changesAt: null}],
  ['closed', '12:00', {isOpen: false, changesAt: null}],
  ['Dec-Apr', '03:00', null],
  ['2023 Dec 02-2024 Apr 14 09:00-17:00', '12:00', null],
])(
  '“%s” at %s on a Wednesday says no more than it knows',
  (tag, time, state) => {
    expect(stateOf(tag, `2027-01-06T${time}`)).toEqual(state);
  },
);
