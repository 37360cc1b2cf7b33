// Accounts: registering, signing in and out, recovery and the profile. `signIn` checks and
// replaces an owner's secrets, and `sessions` turns a token into a caller for every other feature.
import {eq} from 'drizzle-orm';
import {announceToFriends} from '../friends/friendList';
import type {Handlers} from '../http/handlers';
import {closeSession, renewSession} from './sessions';
import {recover, register, signIn} from './signIn';
import {users} from './tables';
import {findUser, toUser} from './users';

export const accountRoutes = {
  register: (context, {body, address}) => register(context, body, address),
  login: (context, {body, address}) => signIn(context, body, address),
  recover: (context, {body, address}) => recover(context, body, address),
  logout: (context, {caller}) => closeSession(context, caller),
  refresh: async (context, {caller}) => ({
    token: await renewSession(context, caller),
    user: await findUser(context.db, caller.userId),
  }),

  getMe: ({db}, {caller}) => findUser(db, caller.userId),
  updateMe: async (context, {caller: {userId}, body}) => {
    const {db} = context;
    if (Object.keys(body).length === 0) return findUser(db, userId);
    const [row] = await db
      .update(users)
      .set(body)
      .where(eq(users.id, userId))
      .returning();
    if ('displayName' in body || 'sharingPaused' in body) {
      await announceToFriends(context, userId);
    }
    context.hub.toUsers([userId], 'me:changed', {subject: 'profile'});
    return toUser(row);
  },
} satisfies Partial<Handlers>;
