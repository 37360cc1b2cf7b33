import {sql} from 'drizzle-orm';
import type {StatusChange, TargetStatus} from '../../shared/contracts/admin';
import {momentOnLocalDay} from '../../shared/time/localTime';
import type {Status} from '../../shared/resort/vocabulary';
import {statusesNow} from '../../shared/rules/officialStatus';
import type {Context} from '../context';
import {inTransaction} from '../database/transaction';
import {recordChange} from '../feeds/changeLog';
import {matchTargets} from './matchTargets';
import {statusIdOf, statusOf} from './statusFeed';
import {officialStatuses} from './tables';
import type {Target} from './targets';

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
  await inTransaction(db, async tx => {
    await tx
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
    await recordChange(tx, 'status', resortId, rows.map(statusIdOf));
  });
  await hub.announce('feed', {topic: 'status', resortId});
  return changed;
}
