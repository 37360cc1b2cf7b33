import {asc, eq, sql} from 'drizzle-orm';
import type {StatusChange, TargetStatus} from '../../shared/contracts/admin';
import type {ResortStatus} from '../../shared/contracts/resorts';
import {momentOnLocalDay} from '../../shared/time/localTime';
import type {Status} from '../../shared/resort/vocabulary';
import {statusesNow, statusNow} from '../../shared/rules/officialStatus';
import type {Context} from '../context';
import {matchTargets} from './matchTargets';
import {officialStatuses} from './tables';
import type {Target} from './targets';

/** `rows` are in the order in which they were set. */
function toResortStatus(
  resortId: string,
  rows: (typeof officialStatuses.$inferSelect)[],
  now: Date,
): ResortStatus {
  const entries = rows.map(({targetType, targetId, status, ...times}) => {
    const entry = {
      targetType,
      targetId,
      status,
      updatedAt: times.updatedAt.toISOString(),
      lapsesAt: times.lapsesAt?.toISOString() ?? null,
    };
    return {...entry, status: statusNow(entry, +now)};
  });
  return {resortId, updatedAt: entries.at(-1)?.updatedAt ?? null, entries};
}

export async function statusOf(
  {db, now, library}: Context,
  resortId: string,
): Promise<ResortStatus> {
  const rows = await db
    .select()
    .from(officialStatuses)
    .where(eq(officialStatuses.resortId, library.find(resortId).id))
    .orderBy(asc(officialStatuses.updatedAt), asc(officialStatuses.targetId));
  return toResortStatus(resortId, rows, now());
}

function toTargetStatus(
  {type, id, name}: Target,
  status: Status,
): TargetStatus {
  return {targetType: type, targetId: id, name, status};
}

export async function listTargets(
  context: Context,
  resortId: string,
): Promise<TargetStatus[]> {
  const targets = await context.library.targetsOf(resortId);
  const {entries} = await statusOf(context, resortId);
  const statuses = statusesNow(entries, +context.now());
  return targets.map(target =>
    toTargetStatus(target, statuses[target.id] ?? target.statusInPackage),
  );
}

export async function setStatus(
  context: Context,
  resortId: string,
  changes: StatusChange[],
): Promise<TargetStatus[]> {
  const {db, now, library, hub} = context;
  const matched = matchTargets(await library.targetsOf(resortId), changes);
  const changed = [...matched].map(entry => toTargetStatus(...entry));
  const updatedAt = now();
  const midnight = new Date(
    momentOnLocalDay(library.find(resortId).timezone, +updatedAt, '24:00'),
  );
  const rows = changed.map(({targetType, targetId, status}) => ({
    resortId,
    targetType,
    targetId,
    status,
    updatedAt,
    lapsesAt: status === 'open' ? midnight : null,
  }));
  await db
    .insert(officialStatuses)
    .values(rows)
    .onConflictDoUpdate({
      target: [
        officialStatuses.resortId,
        officialStatuses.targetType,
        officialStatuses.targetId,
      ],
      set: {
        status: sql`excluded.status`,
        lapsesAt: sql`excluded.lapses_at`,
        updatedAt,
      },
    });
  hub.statusChanged(toResortStatus(resortId, rows, updatedAt));
  return changed;
}
