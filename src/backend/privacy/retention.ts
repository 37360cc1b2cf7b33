import {
  SERVER_CATEGORIES,
  SERVER_INVENTORY,
} from '../../shared/privacy/serverInventory';
import {retentionDays} from '../../shared/privacy/terms';
import {DAY_MS} from '../../shared/time/durations';
import {before, type Context} from '../context';
import {HOLDINGS} from './holdings';

/** Deletes whatever is older than the inventory allows. */
export async function enforceRetention({db, now}: Context): Promise<void> {
  for (const category of SERVER_CATEGORIES) {
    const days = retentionDays(SERVER_INVENTORY[category].retention);
    const {table, outlived} = HOLDINGS[category];
    if (days === null || !outlived) continue;
    await db.delete(table).where(outlived(before(now(), days * DAY_MS)));
  }
}
