import {defineMessages, type IntlShape} from 'react-intl';
import {SECOND_MS, MINUTE_MS} from '../../shared/time/durations';
import {
  ApiFailure,
  failureCode,
  type FailureCode,
} from '../services/api/ApiFailure';

// prettier-ignore
const failures = defineMessages<FailureCode>({
  offline: {id: 'failure.offline', defaultMessage: 'No connection. Try again when you have a signal.'},
  invalid_input: {id: 'failure.invalidInput', defaultMessage: 'The server did not accept that. Check it and try again.'},
  own_invite_code: {id: 'failure.ownInviteCode', defaultMessage: 'That is your own invite code.'},
  unauthorized: {id: 'failure.unauthorized', defaultMessage: 'Sign in to continue.'},
  wrong_credentials: {id: 'failure.wrongCredentials', defaultMessage: 'The user name or password is wrong.'},
  wrong_recovery_code: {id: 'failure.wrongRecoveryCode', defaultMessage: 'The user name or recovery code is wrong.'},
  erasure_key_replaced: {id: 'failure.erasureKeyReplaced', defaultMessage: 'The password was changed on another device. Sign in again to delete the account.'},
  own_report: {id: 'failure.ownReport', defaultMessage: 'You cannot confirm or flag your own report.'},
  not_found: {id: 'failure.notFound', defaultMessage: 'It no longer exists.'},
  unknown_resort: {id: 'failure.unknownResort', defaultMessage: 'The server does not know this ski area.'},
  no_package: {id: 'failure.noPackage', defaultMessage: 'There is no map of this ski area yet.'},
  unknown_target: {id: 'failure.unknownTarget', defaultMessage: 'That piste or lift is not on the latest map.'},
  unknown_invite_code: {id: 'failure.unknownInviteCode', defaultMessage: 'Nobody has that invite code.'},
  username_taken: {id: 'failure.usernameTaken', defaultMessage: 'That user name is taken.'},
  already_friends: {id: 'failure.alreadyFriends', defaultMessage: 'You are already friends.'},
  person_blocked: {id: 'failure.personBlocked', defaultMessage: 'You have blocked this person. Unblock them first.'},
  friend_limit: {id: 'failure.friendLimit', defaultMessage: 'You already have 50 friends.'},
  their_friend_limit: {id: 'failure.theirFriendLimit', defaultMessage: 'They already have 50 friends.'},
  ski_room_full: {id: 'failure.skiRoomFull', defaultMessage: 'You already have 10 points in this ski area.'},
  limit_reached: {id: 'failure.limitReached', defaultMessage: 'You have too many of these. Remove one first.'},
  sharing_paused: {id: 'failure.sharingPaused', defaultMessage: 'Sharing is paused.'},
  no_friends: {id: 'failure.noFriends', defaultMessage: 'You have no friend to share your position with.'},
  deleted: {id: 'failure.deleted', defaultMessage: 'It was deleted.'},
  package_outdated: {id: 'failure.packageOutdated', defaultMessage: 'A newer map has replaced this one.'},
  request_expired: {id: 'failure.requestExpired', defaultMessage: 'That friend request has expired.'},
  report_expired: {id: 'failure.reportExpired', defaultMessage: 'That report has expired.'},
  too_large: {id: 'failure.tooLarge', defaultMessage: 'That is too large to send.'},
  weak_fix: {id: 'failure.weakFix', defaultMessage: 'Your position is not accurate enough to share.'},
  outside_resorts: {id: 'failure.outsideResorts', defaultMessage: 'You are outside every ski area.'},
  report_too_soon: {id: 'failure.reportTooSoon', defaultMessage: 'You can report on the same piste or lift once every 30 minutes.'},
  rate_limited: {id: 'failure.rateLimited', defaultMessage: 'Too many attempts. Try again later.'},
  internal: {id: 'failure.internal', defaultMessage: 'Something went wrong. Try again.'},
  unavailable: {id: 'failure.unavailable', defaultMessage: 'The server is busy. Try again in a moment.'},
});

const m = defineMessages({
  wait: {
    id: 'failure.wait',
    defaultMessage:
      'Too many attempts. Try again in {minutes, plural, one {# minute} other {# minutes}}.',
  },
});

export function refusalText(intl: IntlShape, code: FailureCode): string {
  return intl.formatMessage(failures[code]);
}

/** Words for whatever a call threw. */
export function failureText(intl: IntlShape, error: unknown): string {
  const code = failureCode(error);
  const waitS = error instanceof ApiFailure ? error.retryAfterS : undefined;
  if (code !== 'rate_limited' || !waitS) return refusalText(intl, code);
  const minutes = Math.ceil((waitS * SECOND_MS) / MINUTE_MS);
  return intl.formatMessage(m.wait, {minutes});
}
