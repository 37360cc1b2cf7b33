// What operators set: the status of slopes and lifts, and the hours of lifts.
import {sql} from 'drizzle-orm';
import type {
  LoadedList,
  StatusChange,
  TargetStatus,
} from '../../shared/contracts/admin';
import {
  settleList,
  type ListRow,
  type Settled,
} from '../../shared/lists/settleList';
import {hoursOn, sessionsText} from '../../shared/resort/liftHours';
import {hoursOf, statusesNow} from '../../shared/rules/officialStatus';
import {DAY_MS} from '../../shared/time/durations';
import {
  localDay,
  momentOfWallTime,
  momentOnLocalDay,
} from '../../shared/time/localTime';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import {recordChange} from '../feeds/changeLog';
import {RequestRefused} from '../RequestRefused';
import {statusIdOf, statusOf} from './statusFeed';
import {officialStatuses} from './tables';
import type {Target} from './targets';

const MAX_PROBLEMS = 20;

/** Returns what gives a slope's or lift's status and hours at a moment. */
async function officialWord(context: Context, resortId: string, at: number) {
  const {entries} = await statusOf(context, resortId);
  const word = {
    statusById: statusesNow(entries, at),
    hoursById: hoursOf(entries),
  };
  const day = localDay(context.library.find(resortId).timezone, at);
  return ({id, lift, statusInPackage}: Target) => ({
    status: word.statusById[id] ?? statusInPackage,
    hours: lift && hoursOn(lift, day, word),
  });
}

/** The moment of a lift's last ride on the day of `at`. Null for a slope, or where it is not known. */
export async function lastRideAt(
  context: Context,
  resortId: string,
  target: Target,
  at: number,
): Promise<number | null> {
  if (!target.lift) return null;
  const last = (await officialWord(context, resortId, at))(target).hours?.at(
    -1,
  );
  const {timezone} = context.library.find(resortId);
  return last
    ? momentOfWallTime(
        timezone,
        localDay(timezone, at) * DAY_MS + last.closesMs,
      )
    : null;
}

async function described(
  context: Context,
  resortId: string,
  targets: Target[],
): Promise<TargetStatus[]> {
  const wordOn = await officialWord(context, resortId, +context.now());
  return targets.map(target => {
    const {status, hours} = wordOn(target);
    return {
      targetType: target.type,
      targetId: target.id,
      name: target.name,
      status,
      hours: hours && sessionsText(hours),
    };
  });
}

export async function listTargets(
  context: Context,
  resortId: string,
): Promise<TargetStatus[]> {
  const {byId} = await context.library.targetsOf(resortId);
  return described(context, resortId, [...byId.values()]);
}

/** Refuses all the changes, naming each unclear one, rather than make some. */
export async function setStatus(
  context: Context,
  resortId: string,
  changes: StatusChange[],
): Promise<TargetStatus[]> {
  const {matcher} = await context.library.targetsOf(resortId);
  const settled = settleList(
    matcher(),
    changes.map(({targetType, ...change}) => ({
      ...change,
      type: targetType === 'slope' ? 'piste' : targetType,
    })),
  );
  // This answer has no room for a note, so a match that needs one is not made.
  const doubts = [...settled.problems, ...settled.notes];
  if (doubts.length === 0) return store(context, resortId, settled);

  const lines = [
    ...doubts
      .slice(0, MAX_PROBLEMS)
      .map(({line, text}) => `${line ? `Line ${line}: ` : ''}${text}.`),
    ...(doubts.length > MAX_PROBLEMS
      ? [`And ${doubts.length - MAX_PROBLEMS} more.`]
      : []),
    'Nothing was changed.',
  ];
  throw new RequestRefused('unknown_target', {message: lines.join('\n')});
}

/** Applies the rows that are clear, since a closure that is known must reach skiers. */
export async function loadList(
  context: Context,
  resortId: string,
  rows: ListRow[],
): Promise<LoadedList> {
  const {matcher, byId} = await context.library.targetsOf(resortId);
  const {problems, notes, ...settled} = settleList(matcher(), rows);
  const wordOn = await officialWord(context, resortId, +context.now());
  for (const [{id}, change] of settled.changes) {
    const target = byId.get(id);
    if (change.keepsClosure && target && wordOn(target).status === 'closed') {
      change.status = 'closed';
    }
  }
  return {changed: await store(context, resortId, settled), problems, notes};
}

async function store(
  context: Context,
  resortId: string,
  {changes}: Pick<Settled, 'changes'>,
): Promise<TargetStatus[]> {
  if (changes.size === 0) return [];
  const {db, now, library, hub} = context;
  const {byId} = await library.targetsOf(resortId);
  const updatedAt = now();
  const midnight = new Date(
    momentOnLocalDay(library.find(resortId).timezone, +updatedAt, '24:00'),
  );
  const all = [...changes].map(([piece, change]) => ({
    change,
    row: {
      resortId,
      targetType: 'type' in piece ? ('lift' as const) : ('slope' as const),
      targetId: piece.id,
      status: change.status ?? piece.status,
      hours: change.hours ?? null,
      updatedAt,
      lapsesAt: change.status === 'open' ? midnight : null,
    },
  }));
  // A new status leaves the hours as they are, and new hours the status and its age.
  const writes = [
    {
      given: all.filter(({change}) => change.status),
      set: {
        status: sql`excluded.status`,
        lapsesAt: sql`excluded.lapses_at`,
        updatedAt,
      },
    },
    {
      given: all.filter(({change}) => change.hours !== undefined),
      set: {hours: sql`excluded.hours`},
    },
  ];
  await inTransaction(db, async tx => {
    for (const {given, set} of writes.filter(write => write.given.length > 0)) {
      await tx
        .insert(officialStatuses)
        .values(given.map(({row}) => row))
        .onConflictDoUpdate({
          target: [
            officialStatuses.resortId,
            officialStatuses.targetType,
            officialStatuses.targetId,
          ],
          set,
        });
    }
    await recordChange(
      tx,
      'status',
      resortId,
      all.map(({row}) => statusIdOf(row)),
    );
  });
  await hub.announce('feed', {topic: 'status', resortId});
  return described(
    context,
    resortId,
    all.flatMap(({row}) => byId.get(row.targetId) ?? []),
  );
}
