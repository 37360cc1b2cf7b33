// What the app and the server say to each other. This table gives the server's routes,
// /openapi.json and the app's typed client; the files beside it hold the schemas.

import * as v from 'valibot';
import {
  Credentials,
  FirstSignIn,
  PasswordChange,
  PasswordProof,
  ProfileChange,
  Recovery,
  Registration,
  RenewedSignIn,
  SignIn,
  User,
} from './accounts';
import type {Endpoint} from './endpoint';
import {NewFeedback} from './feedback';
import {
  Friend,
  FriendList,
  Invitation,
  Person,
  PositionUpdate,
  SentRequest,
} from './friends';
import {ById, ByResort, ByUser} from './primitives';
import {
  About,
  DataCounts,
  Erasure,
  ErasureCheck,
  ErasureReceipt,
  ErasureWatch,
  MyData,
  WatchedErasure,
} from './privacy';
import {
  FeedReport,
  NewReport,
  ReportChanges,
  ReportChangesQuery,
  WrittenReport,
} from './reports';
import {
  PackageQuery,
  Resort,
  ResortStatus,
  StatusChanges,
  StatusChangesQuery,
} from './resorts';
import {
  DeparturePoint,
  DeparturePointChange,
  DeparturePointList,
  Itinerary,
  ItineraryFields,
  ItineraryList,
} from './saved';
import {NewSos, SosAlert, SosReceipt, StandingSos} from './sos';

/** The API. The server's routes, `/openapi.json` and the app's client all come from this table. */
// prettier-ignore
export const ENDPOINTS = {
  health: {
    method: 'GET', path: '/health', auth: 'none', status: 200, answer: v.object({status: v.literal('ok')}),
    summary: 'Whether the server and its database are ready',
  },
  about: {
    method: 'GET', path: '/about', auth: 'none', status: 200, answer: About,
    summary: 'Where the data is hosted, and how long backups live',
  },

  register: {
    method: 'POST', path: '/auth/register', auth: 'none', body: Registration, status: 201, answer: FirstSignIn,
    summary: 'Create an account',
  },
  login: {
    method: 'POST', path: '/auth/login', auth: 'none', body: Credentials, status: 200, answer: SignIn,
    summary: 'Sign in',
  },
  refresh: {
    method: 'POST', path: '/auth/refresh', auth: 'user', status: 200, answer: RenewedSignIn,
    summary: 'Renew the sign-in. The old token works until the new one is first used',
  },
  logout: {
    method: 'POST', path: '/auth/logout', auth: 'user', status: 204,
    summary: 'Revoke this token and close its sockets',
  },
  recover: {
    method: 'POST', path: '/auth/recover', auth: 'none', body: Recovery, status: 200, answer: FirstSignIn,
    summary: 'Set a new password with the recovery code, signing out every device',
  },
  changePassword: {
    method: 'POST', path: '/auth/password', auth: 'none', body: PasswordChange, status: 200, answer: FirstSignIn,
    summary: 'Set a new password with the present one, signing out every device',
  },
  replaceRecoveryCode: {
    method: 'POST', path: '/auth/recovery-code', auth: 'user', body: PasswordProof, status: 200, answer: v.pick(FirstSignIn, ['recoveryCode']),
    summary: 'Make a new recovery code, which ends the old one',
  },
  getMe: {
    method: 'GET', path: '/me', auth: 'user', status: 200, answer: User,
    summary: 'The profile',
  },
  updateMe: {
    method: 'PATCH', path: '/me', auth: 'user', body: ProfileChange, status: 200, answer: User,
    summary: 'Change the profile, pause sharing or accept the posting rules',
  },

  getMyData: {
    method: 'GET', path: '/me/data', auth: 'user', status: 200, answer: MyData,
    summary: 'Everything stored about the user',
  },
  countMyData: {
    method: 'GET', path: '/me/data/counts', auth: 'user', status: 200, answer: DataCounts,
    summary: 'What a deletion would erase',
  },
  deleteMe: {
    method: 'DELETE', path: '/me', auth: 'user', status: 200, answer: ErasureReceipt,
    summary: 'Erase the account and all its data at once',
  },
  erase: {
    method: 'POST', path: '/erasures', auth: 'none', body: Erasure, status: 200, answer: ErasureReceipt,
    summary: 'The same deletion, by erasure key. With no such account it answers "gone"',
  },
  wasErased: {
    method: 'POST', path: '/erasures/check', auth: 'none', body: Erasure, status: 200, answer: ErasureCheck,
    summary: 'Whether the key’s account was deleted lately, so that a phone that was offline then can wipe itself',
  },
  watchErasure: {
    method: 'POST', path: '/erasures/watch', auth: 'none', body: ErasureWatch, status: 200, answer: WatchedErasure,
    summary: 'The same question, for a phone that must not keep the deletion key. It gives a key that can only ask',
  },

  listResorts: {
    method: 'GET', path: '/resorts', auth: 'none', status: 200, answer: v.array(Resort),
    summary: 'The ski areas and their packages',
  },
  getPackage: {
    method: 'GET', path: '/resorts/:id/package', auth: 'none', params: ByResort, query: PackageQuery, status: 200,
    summary: 'The package file, immutable when a version is named',
  },
  getStatus: {
    method: 'GET', path: '/resorts/:id/status', auth: 'none', params: ByResort, status: 200, answer: ResortStatus,
    summary: 'The official status of slopes and lifts',
  },
  getStatusChanges: {
    method: 'GET', path: '/resorts/:id/status/changes', auth: 'none', params: ByResort, query: StatusChangesQuery, status: 200, answer: StatusChanges,
    summary: 'What changed in it since a revision',
  },

  listFriends: {
    method: 'GET', path: '/friends', auth: 'user', status: 200, answer: FriendList,
    summary: 'Friends with their latest positions, and open requests',
  },
  requestFriend: {
    method: 'POST', path: '/friends/requests', auth: 'user', body: Invitation, status: 201, answer: SentRequest,
    summary: 'Ask the holder of an invite code to be friends',
  },
  acceptFriend: {
    method: 'POST', path: '/friends/requests/:id/accept', auth: 'user', params: ById, status: 200, answer: Friend,
    summary: 'Accept a request',
  },
  declineFriend: {
    method: 'POST', path: '/friends/requests/:id/decline', auth: 'user', params: ById, status: 204,
    summary: 'Decline a request',
  },
  removeFriend: {
    method: 'DELETE', path: '/friends/:userId', auth: 'user', params: ByUser, status: 204,
    summary: 'End a friendship, or withdraw a request',
  },
  sharePosition: {
    method: 'PUT', path: '/me/position', auth: 'user', body: PositionUpdate, status: 204,
    summary: 'The same as the position:update event, for a background task with no socket',
  },

  listBlocks: {
    method: 'GET', path: '/blocks', auth: 'user', status: 200, answer: v.array(Person),
    summary: 'The people whom the user has blocked',
  },
  block: {
    method: 'PUT', path: '/blocks/:userId', auth: 'user', params: ByUser, status: 204,
    summary: 'Hide someone’s reports, end any friendship and refuse their requests',
  },
  unblock: {
    method: 'DELETE', path: '/blocks/:userId', auth: 'user', params: ByUser, status: 204,
    summary: 'Lift a block',
  },

  listReports: {
    method: 'GET', path: '/resorts/:id/reports', auth: 'user', params: ByResort, status: 200, answer: v.array(FeedReport),
    summary: 'Live reports, newest first',
  },
  listReportChanges: {
    method: 'GET', path: '/resorts/:id/reports/changes', auth: 'user', params: ByResort, query: ReportChangesQuery, status: 200, answer: ReportChanges,
    summary: 'What changed in them since a revision',
  },
  postReport: {
    method: 'POST', path: '/resorts/:id/reports', auth: 'user', params: ByResort, body: NewReport, status: 201, answer: WrittenReport,
    summary: 'Report the condition of a slope or lift',
  },
  confirmReport: {
    method: 'POST', path: '/reports/:id/confirm', auth: 'user', params: ById, status: 200, answer: WrittenReport,
    summary: 'Say that a report is still true. Counts once per user',
  },
  flagReport: {
    method: 'POST', path: '/reports/:id/flag', auth: 'user', params: ById, status: 200, answer: WrittenReport,
    summary: 'Flag a report as false or abusive. Counts once per user',
  },
  withdrawReport: {
    method: 'DELETE', path: '/reports/:id', auth: 'user', params: ById, status: 204,
    summary: 'Take back one’s own report, by its id or its clientId',
  },

  listDeparturePoints: {
    method: 'GET', path: '/departure-points', auth: 'user', status: 200, answer: DeparturePointList,
    summary: 'The ski room',
  },
  saveDeparturePoint: {
    method: 'PUT', path: '/departure-points/:id', auth: 'user', params: ById, body: DeparturePointChange, status: 200, answer: DeparturePoint,
    summary: 'Add or change a point, under an id that the phone chose',
  },
  deleteDeparturePoint: {
    method: 'DELETE', path: '/departure-points/:id', auth: 'user', params: ById, status: 204,
    summary: 'Delete a point for good',
  },
  listItineraries: {
    method: 'GET', path: '/itineraries', auth: 'user', status: 200, answer: ItineraryList,
    summary: 'Saved itineraries',
  },
  saveItinerary: {
    method: 'PUT', path: '/itineraries/:id', auth: 'user', params: ById, body: ItineraryFields, maxBodyBytes: 65_536, status: 200, answer: Itinerary,
    summary: 'Add or change an itinerary, under an id that the phone chose',
  },
  deleteItinerary: {
    method: 'DELETE', path: '/itineraries/:id', auth: 'user', params: ById, status: 204,
    summary: 'Delete an itinerary for good',
  },

  postSos: {
    method: 'POST', path: '/sos', auth: 'optional', body: NewSos, status: 201, answer: SosReceipt,
    summary: 'Record an SOS and alert friends, even while sharing is paused',
  },
  listMySos: {
    method: 'GET', path: '/me/sos', auth: 'user', status: 200, answer: v.array(StandingSos),
    summary: 'The user’s own SOS alerts of the last 24 hours that are not yet over, newest first',
  },
  markSafe: {
    method: 'POST', path: '/sos/:id/safe', auth: 'user', params: ById, status: 204,
    summary: 'Tell friends that this SOS, and any earlier one, is over',
  },
  listSosAlerts: {
    method: 'GET', path: '/sos/alerts', auth: 'user', status: 200, answer: v.array(SosAlert),
    summary: 'Friends’ SOS alerts of the last 24 hours, newest first',
  },
  postFeedback: {
    method: 'POST', path: '/feedback', auth: 'optional', body: NewFeedback, status: 201, answer: ById,
    summary: 'Send feedback to the team',
  },
} as const satisfies Record<string, Endpoint>;

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
