import fc from 'fast-check';
import {sessionsOf, sessionsText} from '../resort/liftHours';
import {readList} from './readList';
import {readSpans, readTime} from './typedHours';

describe('times', () => {
  it.each([
    '16:30',
    '16:30:00',
    '16h30',
    '16.30',
    '1630',
    '4:30 PM',
    '4.30p.m.',
    '16:30 Uhr',
    '0,6875',
    '30/12/1899 16:30:00',
  ])('%s is a time', typed => {
    expect(readTime(typed)).toBe('16:30');
  });

  it.each(['', '8.5', '24:30', '25:00', '8:75', '0.354', '16:30 PM', 'dusk'])(
    '"%s" is no time',
    typed => {
      expect(() => readTime(typed)).toThrow(`"${typed}" is not a time`);
    },
  );

  it('reads every minute of the twelve-hour clock', () => {
    fc.assert(
      fc.property(fc.nat(1439), minutes => {
        const moment = new Date(minutes * 60_000);
        const typed = moment.toLocaleTimeString('en-US', {timeZone: 'UTC'});
        expect(readTime(typed)).toBe(moment.toISOString().slice(11, 16));
      }),
    );
  });

  it.each([
    ['9h-12h / 13h30-16h30', '09:00–12:00, 13:30–16:30'],
    ['09:00–12:00,13:30–16:30', '09:00–12:00, 13:30–16:30'],
    ['8,30 - 16,15', '08:30–16:15'],
    ['8.30 bis 16.00 Uhr und 19.00 bis 24.00 Uhr', '08:30–16:00, 19:00–24:00'],
    ['9:00 AM to 4:30 PM', '09:00–16:30'],
    ['08:00-00:00', '08:00–24:00'],
    ['08:00-01:00', '08:00–01:00'],
  ])('%s are the hours %s', (typed, hours) => {
    expect(sessionsText(sessionsOf(readSpans(typed)))).toBe(hours);
  });

  it.each(['9:00', '9:00-1:00', '9:00-9:00', 'all day'])(
    '%s are no hours',
    typed => {
      expect(() => readSpans(typed)).toThrow();
    },
  );
});

const DAY = [{opensAt: '09:00', closesAt: '16:30'}];

it.each([
  'lift,opensAt,closesAt,status\nL&#39;Ours,09:00,16:30,on_hold',
  "Remontées\n\nRemontée;Ouverture;Fermeture;État\nL'Ours;9h00;16h30;Fermée",
  "Nr.;Anlage;Betriebszeit;Status\n17;L'Ours;9.00 - 16.30 Uhr;außer Betrieb",
  "id,Impianto,Dalle,Alle,Stato\n17,L'Ours,9:00,16:30,Chiuso",
  "Remonte\tEstado\tApertura\tCierre\nL'Ours\tCerrado\t0,375\t0,6875",
])('%j closes a lift and gives its hours', text => {
  expect(readList(text, 'status')).toEqual({
    rows: [
      {
        line: expect.any(Number),
        target: "L'Ours",
        type: 'lift',
        status: 'closed',
        hours: DAY,
      },
    ],
    problems: [],
  });
  expect(readList(text, 'hours').rows).toMatchObject([
    {hours: DAY, status: undefined},
  ]);
});

it.each([
  ['opened', 'open'],
  ['scheduled', 'unknown'],
  ['on_hold', 'closed'],
])('a lift that is %s is %s', (word, status) => {
  expect(readList(`lift,status\nA,${word}`, 'status').rows).toMatchObject([
    {status},
  ]);
});

it('reads a second session from its own columns, and a type from its own', () => {
  const text =
    'Nom;Type;Ouverture 1;Fermeture 1;Ouverture 2;Fermeture 2\nA;TK;9h;12h;14h;16h';
  const [{type, hours}] = readList(text, 'hours').rows;
  expect([type, sessionsText(sessionsOf(hours))]).toEqual([
    'drag',
    '09:00–12:00, 14:00–16:00',
  ]);
});

it('keeps a closure beside a mistyped time, and takes no station for a time', () => {
  const text = 'lift,from,to,status\nA,9:00,4:30,closed\nB,1850,2300,open';
  expect(readList(text, 'status')).toMatchObject({
    rows: [
      {target: 'A', status: 'closed', hours: undefined},
      {target: 'B', status: 'open', hours: undefined},
    ],
    problems: [{line: 2, text: expect.stringContaining('24-hour clock')}],
  });
});
