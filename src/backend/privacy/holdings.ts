import {and, eq, lte, ne, or, type SQL} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {ServerCategory} from '../../shared/privacy/serverInventory';
import {erasureKeys, sessions, users} from '../accounts/tables';
import {feedback} from '../feedback/tables';
import {blocks, friendships, positions} from '../friends/tables';
import {reports, votes} from '../reports/tables';
import {departurePoints, itineraries, removals} from '../saved/tables';
import {sosEvents} from '../sos/tables';
import {safeguards} from './tables';

interface Holding {
  table: PgTable;
  /** A row belongs to each user that one of these names. */
  owners: PgColumn[];
  /** The rows that have outlived the category's retention, given the moment when it began. */
  outlived?: (cutoff: Date) => SQL | undefined;
}

const held = (table: PgTable, owner: PgColumn, since?: PgColumn): Holding => ({
  table,
  owners: [owner],
  outlived: since && (cutoff => lte(since, cutoff)),
});

/** Where each category of the inventory lives. */
export const HOLDINGS: Record<ServerCategory, Holding> = {
  account: held(users, users.id),
  sessions: held(sessions, sessions.userId, sessions.renewedAt),
  erasureKeys: held(erasureKeys, erasureKeys.userId),
  position: held(positions, positions.userId, positions.at),
  friendships: {
    table: friendships,
    owners: [friendships.userA, friendships.userB],
    outlived: cutoff =>
      and(
        ne(friendships.state, 'accepted'),
        or(
          ne(friendships.state, 'pending'),
          lte(friendships.createdAt, cutoff),
        ),
      ),
  },
  // Being blocked is the blocker's secret: erased with either account, shown only to theirs.
  blocks: held(blocks, blocks.userId),
  reports: held(reports, reports.authorId, reports.createdAt),
  // A vote goes when its report does.
  votes: held(votes, votes.userId),
  departurePoints: held(departurePoints, departurePoints.userId),
  itineraries: held(itineraries, itineraries.userId),
  removals: held(removals, removals.userId),
  sosEvents: held(sosEvents, sosEvents.userId, sosEvents.at),
  feedback: held(feedback, feedback.userId, feedback.createdAt),
  // As with blocks, the other person is not shown it.
  safeguards: held(safeguards, safeguards.userId),
};

export function ownedBy(
  category: ServerCategory,
  userId: string,
): SQL | undefined {
  return or(...HOLDINGS[category].owners.map(owner => eq(owner, userId)));
}
