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
