import {asc, eq, inArray} from 'drizzle-orm';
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

/** The user, and everyone whom their records name. */
async function peopleIn(
  tx: Database,
  userId: string,
  data: Record<ServerCategory, Row[]>,
): Promise<MyData['people']> {
  const named = SERVER_CATEGORIES.flatMap(category => {
    const {fields}: PersonalCategory = SERVER_INVENTORY[category];
    const names = Object.keys(fields).filter(
      name => fields[name]?.kind === 'person',
    );
    return data[category].flatMap(row =>
      names.flatMap(name => row[name] ?? []),
    );
  }) as string[];
  const people = await tx
    .select({id: users.id, displayName: users.displayName})
    .from(users)
    .where(inArray(users.id, [userId, ...new Set(named)]))
    .orderBy(asc(users.displayName), asc(users.id));
  return people.map(person => ({...person, isYou: person.id === userId}));
}

export async function exportData(
  context: Context,
  userId: string,
): Promise<MyData> {
  const data = byCategory((): Row[] => []);
  const people = await context.db.transaction(
    async tx => {
      for (const category of SERVER_CATEGORIES) {
        const rows = await tx
          .select()
          .from(HOLDINGS[category].table)
          .where(ownedBy(category, userId));
        data[category] = rows.map(row => disclosed(category, row));
      }
      return peopleIn(tx, userId, data);
    },
    {isolationLevel: 'repeatable read', accessMode: 'read only'},
  );
  if (data.account.length === 0) throw new RequestRefused('unauthorized');
  return {
    ...about(context),
    exportedAt: context.now().toISOString(),
    people,
    data,
  };
}
