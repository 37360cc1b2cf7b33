import {eq} from 'drizzle-orm';
import type {About, DataCounts, MyData} from '../../shared/contracts/privacy';
import {
  byCategory,
  SERVER_CATEGORIES,
  SERVER_INVENTORY,
  type ServerCategory,
} from '../../shared/privacy/serverInventory';
import {
  SECRET_PLACEHOLDER,
  type PersonalCategory,
} from '../../shared/privacy/terms';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import type {Database} from '../database/types';
import {RequestRefused} from '../RequestRefused';
import {HOLDINGS, ownedBy} from './holdings';

type Row = Record<string, unknown>;

export function about({settings}: Context): About {
  const {hostingCountry, backupDays} = settings;
  return {hostingCountry, backupDays};
}

export async function countData(
  db: Database,
  userId: string,
): Promise<DataCounts> {
  const [counts] = await db
    .select(
      byCategory(category =>
        db.$count(HOLDINGS[category].table, ownedBy(category, userId)),
      ),
    )
    .from(users)
    .where(eq(users.id, userId));
  if (!counts) throw new RequestRefused('unauthorized');
  return counts;
}

function disclosed(category: ServerCategory, row: Row): Row {
  const {fields}: PersonalCategory = SERVER_INVENTORY[category];
  return Object.fromEntries(
    Object.entries(fields).map(([name, {kind}]) => {
      const isWithheld = kind === 'secret' && row[name] !== null;
      return [name, isWithheld ? SECRET_PLACEHOLDER : row[name]];
    }),
  );
}

export async function exportData(
  context: Context,
  userId: string,
): Promise<MyData> {
  const data = byCategory((): Row[] => []);
  await context.db.transaction(
    async tx => {
      for (const category of SERVER_CATEGORIES) {
        const rows = await tx
          .select()
          .from(HOLDINGS[category].table)
          .where(ownedBy(category, userId));
        data[category] = rows.map(row => disclosed(category, row));
      }
    },
    {isolationLevel: 'repeatable read', accessMode: 'read only'},
  );
  if (data.account.length === 0) throw new RequestRefused('unauthorized');
  return {...about(context), exportedAt: context.now().toISOString(), data};
}
