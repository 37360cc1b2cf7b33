// Accounts: registering, signing in and out, recovery and the profile. `signIn` checks
// an owner's secrets, and `sessions` turns a token into a caller for every other feature.
import {eq} from 'drizzle-orm';
import {inTransaction} from '../database/transaction';
import {announceToFriends} from '../friends/announcements';
import type {Handlers} from '../http/handlers';
import {copySafeguards, noteSafeguard} from '../privacy/safeguards';
import {announceReports, recordRenaming} from '../reports/liveFeed';
import {changePassword, recover, replaceRecoveryCode} from './replaceSecrets';
import {closeSession, renewSession} from './sessions';
import {register, signIn} from './signIn';
import {users} from './tables';
import {findUser, toUser} from './users';

export const accountRoutes = {
  register: (context, {body, address}) => register(context, body, address),
  login: (context, {body, address}) => signIn(context, body, address),
  recover: (context, {body, address}) => recover(context, body, address),
  changePassword: (context, {body, address}) =>
    changePassword(context, body, address),
  replaceRecoveryCode: (context, {caller, body, address}) =>
    replaceRecoveryCode(context, caller.userId, body.password, address),
  logout: (context, {caller}) => closeSession(context, caller),
  refresh: async (context, {caller}) => ({
    token: await renewSession(context, caller),
    user: await findUser(context.db, caller.userId),
  }),

  getMe: ({db}, {caller}) => findUser(db, caller.userId),
  updateMe: async (context, {caller: {userId}, body}) => {
    const {db, now} = context;
    if (Object.keys(body).length === 0) return findUser(db, userId);
    const {row, resortIds} = await inTransaction(db, async tx => {
      const [row] = await tx
        .update(users)
        .set(body)
        .where(eq(users.id, userId))
        .returning();
      if ('sharingPaused' in body)
        await noteSafeguard(tx, {userId, kind: 'pause'}, now());
      const isRenamed = 'displayName' in body;
      const resortIds = isRenamed
        ? await recordRenaming(tx, userId, now())
        : [];
      return {row, resortIds};
    });
    await announceReports(context, resortIds);
    if ('displayName' in body || 'sharingPaused' in body) {
      await announceToFriends(context, userId);
    }
    context.hub.toUsers([userId], 'me:changed', {subject: 'profile'});
    if ('sharingPaused' in body) await copySafeguards(context, userId);
    return toUser(row);
  },
} satisfies Partial<Handlers>;
