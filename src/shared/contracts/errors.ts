import * as v from 'valibot';

/** Every refusal: its HTTP status and English message. The app translates by code. */
// prettier-ignore
export const ERRORS = {
  invalid_input: [400, 'The request is not valid.'],
  own_invite_code: [400, 'That is your own invite code.'],
  unauthorized: [401, 'Sign in to continue.'],
  wrong_credentials: [401, 'The user name or password is wrong.'],
  wrong_recovery_code: [401, 'The user name or recovery code is wrong.'],
  erasure_key_replaced: [403, 'The password was changed since this deletion key was given. Sign in to delete the account.'],
  own_report: [403, 'You cannot confirm or flag your own report.'],
  not_found: [404, 'It does not exist, or no longer does.'],
  unknown_resort: [404, 'There is no such ski area.'],
  no_package: [404, 'This server has no map of that ski area yet.'],
  unknown_target: [404, 'This ski area has no such slope or lift.'],
  unknown_invite_code: [404, 'Nobody has that invite code.'],
  username_taken: [409, 'That user name is taken.'],
  already_friends: [409, 'You are already friends.'],
  person_blocked: [409, 'You have blocked this person. Unblock them first.'],
  friend_limit: [409, 'You already have 50 friends.'],
  their_friend_limit: [409, 'They already have 50 friends.'],
  ski_room_full: [409, 'You already have 10 points in this ski area.'],
  limit_reached: [409, 'You have too many of these. Remove one first.'],
  sharing_paused: [409, 'Sharing is paused.'],
  no_friends: [409, 'There is no friend to share a position with.'],
  deleted: [410, 'It was deleted.'],
  package_outdated: [410, 'A newer map has replaced that version.'],
  request_expired: [410, 'That friend request has expired.'],
  report_expired: [410, 'That report has expired.'],
  too_large: [413, 'The request is too large.'],
  weak_fix: [422, 'The position is not accurate enough to share.'],
  outside_resorts: [422, 'The position is outside every ski area.'],
  report_too_soon: [429, 'You can report on the same slope or lift once every 30 minutes.'],
  rate_limited: [429, 'Too many attempts. Try again later.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The server is not ready.'],
} as const;

export type ErrorCode = keyof typeof ERRORS;
export const ERROR_CODES = Object.keys(ERRORS) as ErrorCode[];

export const ApiError = v.object({
  // A later server may know more codes than this app does.
  code: v.fallback(v.picklist(ERROR_CODES), 'internal'),
  message: v.string(),
  /** With `invalid_input`, the field at fault. */
  field: v.optional(v.string()),
  /** With status 429, the wait in seconds. */
  retryAfterS: v.optional(v.number()),
});
export type ApiError = v.InferOutput<typeof ApiError>;
