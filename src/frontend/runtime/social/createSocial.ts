// Friends, the sharing of one's own position with them, and community reports.
import type {StoreApi} from 'zustand';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import {createFriends, type Friends} from './friends';
import {createWhereToJoin, type WhereToJoin} from './meetings';
import {watchReportedClosed} from './reportedClosed';
import {createReports, type Reports} from './reports';
import {alertOfRequests} from './requestAlerts';
import {createSharing, type Sharing} from './sharing';

export interface Social {
  friends: Friends;
  whereToJoin: WhereToJoin;
  sharing: Sharing;
  reports: Reports;
  /** The slopes and lifts that routes warn of. */
  reportedClosed: StoreApi<{ids: string[]}>;
  /** Hides someone's reports and ends any friendship or request: at once on the phone, and queued for the server. */
  block(userId: string): void;
  unblock(userId: string): void;
}

export function createSocial(needs: Core & {account: Account}): Social {
  const {outbox} = needs.account;
  const friends = createFriends(needs);
  const reports = createReports(needs);
  alertOfRequests(needs, friends.store);

  return {
    friends,
    whereToJoin: createWhereToJoin(friends.store),
    sharing: createSharing(needs, friends.store),
    reports,
    reportedClosed: watchReportedClosed(needs, reports.store),
    block(userId) {
      outbox.enqueue('block', {params: {userId}}, `block:${userId}`);
      friends.forget(userId);
      reports.forgetAuthor(userId);
    },
    unblock: userId =>
      outbox.enqueue('unblock', {params: {userId}}, `block:${userId}`),
  };
}
