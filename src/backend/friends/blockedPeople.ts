import {asc, eq} from 'drizzle-orm';
import type {Person} from '../../shared/contracts/friends';
import {users} from '../accounts/tables';
import type {Context} from '../context';
import {preparedOnce, USER_ID} from '../database/prepared';
import {blocks} from './tables';

const blockedPeople = preparedOnce(db =>
  db
    .select({userId: users.id, displayName: users.displayName})
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.userId, USER_ID))
    .orderBy(asc(users.displayName))
    .prepare('blocked_people'),
);

export function blockedBy({db}: Context, userId: string): Promise<Person[]> {
  return blockedPeople(db).execute({userId});
}
