import fc from 'fast-check';
import {ageOfWrite, clockOffsetMs} from './clocks';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../time/durations';
import {friendPresence} from './friends';
import {FeedCursor} from './FeedCursor';
import {openOnlyInHours, statusesNow} from './officialStatus';
import {retryWaitMs} from './reconnecting';
import {isUploadDue, resortAt} from './positionSharing';
import {confirmedExpiry, newReportLife, reportedClosedIds} from './reports';
import {waitingPoints, hasRoomFor, withoutPoint, withPoint} from './skiRoom';
import {mergeSaved} from './sync';

const iso = ms => new Date(ms).toISOString();

describe('a report', () => {
  it('outlives neither 12 hours nor a closing that was ahead', () => {
    const closing = fc.option(fc.integer({min: -DAY_MS, max: DAY_MS}));
    fc.assert(
      fc.property(closing, fc.nat(6), (closesAt, confirmations) => {
        const life = newReportLife(0, closesAt);
        for (let count = 0; count < confirmations; count++)
          life.expiresAt = confirmedExpiry(life);
        const uncapped = Math.min(12, 6 + 2 * confirmations) * HOUR_MS;
        expect(life.expiresAt).toBe(
          closesAt > 0 ? Math.min(uncapped, closesAt) : uncapped,
        );
      }),
    );
  });

  it('warns of a closure only while it is live', () => {
    const closed = {condition: 'closed', state: 'visible', expiresAt: iso(11)};
    const reports = [
      {...closed, targetId: 'live'},
      {...closed, targetId: 'over', expiresAt: iso(10)},
      {...closed, targetId: 'hidden', state: 'hidden'},
      {...closed, targetId: 'icy', condition: 'icy'},
    ];
    expect([...reportedClosedIds(reports, 10)]).toEqual(['live']);
  });
});

it.each([
  [false, -5000, 'sharing', 'live'],
  [false, 10 * MINUTE_MS, 'sharing', 'live'],
  [false, 10 * MINUTE_MS + 1, 'last_seen', 'grey'],
  [false, DAY_MS, 'unseen', 'none'],
  [false, null, 'unseen', 'none'],
  [true, 0, 'paused', 'live'],
  [true, 11 * MINUTE_MS, 'paused', 'grey'],
  [true, null, 'paused', 'none'],
])(
  'shows a friend (paused: %s) seen %s ms ago as %s',
  (sharingPaused, ageMs, status, avatar) => {
    const position = ageMs === null ? null : {at: iso(0)};
    expect(friendPresence({sharingPaused, position}, ageMs ?? 0)).toMatchObject(
      {status, avatar},
    );
  },
);

it('uploads every 15 s, or 60 s in the background, even after the clock is set back', () => {
  const dueAt = mode =>
    [-1, 14_999, 15_000, 59_999, 60_000].filter(now =>
      isUploadDue(0, now, mode),
    );
  expect(dueAt('foreground')).toEqual([-1, 15_000, 59_999, 60_000]);
  expect(dueAt('background')).toEqual([-1, 60_000]);
});

it('prefers the open resort where two overlap, but only if the skier is in it', () => {
  const resorts = [
    {id: 'west', bbox: [0, 0, 2, 2]},
    {id: 'east', bbox: [1, 0, 3, 2]},
  ];
  const at = lng => resortAt(resorts, {lat: 1, lng}, 'east')?.id;
  expect([0.5, 1.5, 4].map(at)).toEqual(['west', 'east', undefined]);
});

it('measures by spans, whatever the phone’s clock says', () => {
  expect([ageOfWrite(1000, 4000), ageOfWrite(4000, 1000)]).toEqual([3000, 0]);
  expect(5000 + clockOffsetMs(iso(DAY_MS), 5000)).toBe(DAY_MS);
});

it('lets a cached "open" lapse', () => {
  const entries = [
    {targetId: 'a', status: 'open', lapsesAt: iso(10)},
    {targetId: 'b', status: 'closed', lapsesAt: null},
  ];
  expect(statusesNow(entries, 9)).toEqual({a: 'open', b: 'closed'});
  expect(statusesNow(entries, 10)).toEqual({a: 'unknown', b: 'closed'});
});

it('takes the later state of each item, whichever news came first', () => {
  const change = fc.constantFrom('a', 'b', 'c');
  const histories = fc
    .array(change, {minLength: 1, maxLength: 12})
    .map(ids => ids.map((id, after) => ({id, after, revision: after + 1})))
    .chain(all =>
      fc.tuple(fc.constant(all), fc.shuffledSubarray([...all, ...all])),
    );
  fc.assert(
    fc.property(histories, ([all, arriving]) => {
      const cursor = new FeedCursor();
      const held = {};
      const latest = news =>
        Object.fromEntries(news.map(({id, revision}) => [id, revision]));
      cursor.reset(0);
      for (const news of arriving) {
        if (cursor.accept(news.id, news.revision))
          held[news.id] = news.revision;
        cursor.advance(news);
      }
      expect(held).toEqual(
        latest(arriving.toSorted((a, b) => a.revision - b.revision)),
      );
      // What the server would send for this cursor completes the copy.
      const missed = all.slice(Number(cursor.since));
      expect({...held, ...latest(missed)}).toEqual(latest(all));
    }),
  );
});

it('retries within 30 s, and spreads a crowd’s first try', () => {
  const span = (failures, spreadMs) =>
    [0, 1].map(chance => retryWaitMs(failures, chance, spreadMs));
  expect([span(0), span(2), span(50)]).toEqual([
    [500, 1000],
    [2000, 4000],
    [15_000, 30_000],
  ]);
  expect([span(0, 25_000), span(50, 1e9)]).toEqual([
    [500, 25_500],
    [5000, 30_000],
  ]);
});

it('keeps at most ten points and exactly one default per resort through any edits', () => {
  const edit = fc.record({
    id: fc.nat(24).map(String),
    resortId: fc.constantFrom('a', 'a', 'a', 'b'),
    isDefault: fc.boolean(),
    isRemoval: fc.nat(5).map(roll => roll === 0),
  });
  fc.assert(
    fc.property(fc.array(edit, {maxLength: 60, size: 'max'}), edits => {
      let points = [];
      for (const {isRemoval, ...point} of edits) {
        if (isRemoval) points = withoutPoint(points, point.id);
        else if (hasRoomFor(points, point)) {
          points = withPoint(points, point);
          if (point.isDefault) expect(points).toContainEqual(point);
        }
        for (const resort of ['a', 'b']) {
          const here = points.filter(({resortId}) => resortId === resort);
          expect(here.length).toBeLessThanOrEqual(10);
          expect(here.filter(({isDefault}) => isDefault)).toHaveLength(
            Math.min(1, here.length),
          );
        }
      }
    }),
    {numRuns: 40},
  );
});

it('merges saved items without losing a guest’s or reviving a deleted one', () => {
  const from = (side, ids) => ids.map(id => ({id, side}));
  const merged = mergeSaved(
    from('phone', ['both', 'edited', 'guest', 'deleted there']),
    {
      items: from('server', ['both', 'edited', 'new', 'deleted here']),
      deletedIds: ['deleted there'],
    },
    {
      saves: [{id: 'edited'}, {id: 'deleted there'}],
      deletedIds: ['deleted here'],
    },
  );
  expect(merged.items.map(({id, side}) => `${id}: ${side}`)).toEqual([
    'both: server',
    'edited: phone',
    'new: server',
    'guest: phone',
  ]);
  expect(merged.toUpload).toEqual(from('phone', ['guest']));
});

it('merges a queued edit without undoing what another phone did to other fields', () => {
  const point = fc.record({
    id: fc.constant('a'),
    name: fc.string(),
    isDefault: fc.boolean(),
  });
  const edits = fc.array(fc.subarray(['name', 'isDefault']), {maxLength: 3});
  fc.assert(
    fc.property(point, point, edits, (here, there, lists) => {
      const saves = lists.map(changed => ({id: 'a', changed}));
      const {items} = mergeSaved(
        [here],
        {items: [there], deletedIds: []},
        {saves, deletedIds: []},
      );
      for (const field of ['name', 'isDefault']) {
        const source = lists.flat().includes(field) ? here : there;
        expect(items[0][field]).toBe(source[field]);
      }
    }),
  );
});

it('makes exactly the points after each resort’s tenth wait', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('a', 'b'), {maxLength: 30, size: 'max'}),
      resorts => {
        const points = resorts.map((resortId, at) => ({id: `${at}`, resortId}));
        for (const resort of 'ab') {
          const isThere = ({resortId}) => resortId === resort;
          expect(waitingPoints(points).filter(isThere)).toEqual(
            points.filter(isThere).slice(10),
          );
        }
      },
    ),
  );
});

test.each([
  ['08:00', 'unknown', '09:00'],
  ['10:00', 'open', '12:00'],
  ['13:00', 'unknown', '14:00'],
  ['17:00', 'unknown', null],
])(
  'at %s a lift that was opened for the day shows as %s, until %s',
  (time, status, until) => {
    const at = clock => Date.parse(`2027-01-12T${clock}+01:00`);
    const pkg = {resort: {timezone: 'Europe/Paris'}, lifts: [{id: 'w1'}]};
    const hours = [
      {opensAt: '09:00', closesAt: '12:00'},
      {opensAt: '14:00', closesAt: '16:30'},
    ];
    const word = {
      statusById: {w1: 'open', w2: 'closed'},
      hoursById: {w1: hours},
    };
    expect(openOnlyInHours(pkg, word, at(time))).toEqual({
      statusById: {w1: status, w2: 'closed'},
      changesAt: until ? expect.closeTo(at(until), -1) : Infinity,
    });
  },
);
