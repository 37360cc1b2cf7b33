// Friends: requests by invite code, blocks, and the latest position, which only accepted
// friends get. `ties` says who is whose friend for every query that asks.
import type {Handlers} from '../http/handlers';
import {blockedBy} from './blockedPeople';
import {block, unblock} from './blocks';
import {friendsOf, requestsOf} from './friendList';
import {sharePosition} from './positions';
import {acceptRequest, declineRequest, sendRequest, separate} from './requests';

export const friendRoutes = {
  listFriends: async (context, {caller}) => ({
    friends: await friendsOf(context, caller.userId),
    requests: await requestsOf(context, caller.userId),
  }),
  requestFriend: (context, {caller, body}) =>
    sendRequest(context, caller.userId, body.inviteCode),
  acceptFriend: (context, {caller, params}) =>
    acceptRequest(context, caller.userId, params.id),
  declineFriend: (context, {caller, params}) =>
    declineRequest(context, caller.userId, params.id),
  removeFriend: (context, {caller, params}) =>
    separate(context, caller.userId, params.userId),
  sharePosition: (context, {caller, body}) =>
    sharePosition(context, caller, body),

  listBlocks: (context, {caller}) => blockedBy(context, caller.userId),
  block: (context, {caller, params}) =>
    block(context, caller.userId, params.userId),
  unblock: (context, {caller, params}) =>
    unblock(context, caller.userId, params.userId),
} satisfies Partial<Handlers>;
