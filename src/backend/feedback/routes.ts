// Feedback: messages to the team, from users or guests. The operator reads them without their sender.
import {randomUUID} from 'node:crypto';
import {desc, lt} from 'drizzle-orm';
import type {Handlers} from '../http/handlers';
import {spendOnMessage} from '../limits';
import {feedback} from './tables';

const PAGE_SIZE = 200;

export const feedbackRoutes = {
  postFeedback: async ({db, now, limits}, {caller, body, address}) => {
    const {clientId: id = randomUUID(), ...message} = body;
    const userId = caller?.userId ?? null;
    await spendOnMessage(limits, 'feedback', userId, address);
    await db
      .insert(feedback)
      .values({id, userId, ...message, createdAt: now()})
      .onConflictDoNothing();
    return {id};
  },

  listFeedback: async ({db}, {query: {before}}) => {
    const {id, text, appVersion, createdAt} = feedback;
    const rows = await db
      .select({id, text, appVersion, createdAt})
      .from(feedback)
      .where(before ? lt(createdAt, new Date(before)) : undefined)
      .orderBy(desc(createdAt))
      .limit(PAGE_SIZE);
    return rows.map(row => ({...row, createdAt: row.createdAt.toISOString()}));
  },
} satisfies Partial<Handlers>;
