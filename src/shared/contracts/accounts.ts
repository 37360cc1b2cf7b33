import * as v from 'valibot';
import {LEVELS} from '../resort/vocabulary';
import {
  DisplayName,
  GivenPassword,
  NewPassword,
  NewUsername,
  RecoveryCode,
  Username,
} from './inputs';
import {Instant, Uuid} from './primitives';

export const User = v.object({
  id: Uuid,
  username: v.string(),
  displayName: v.string(),
  level: v.picklist(LEVELS),
  inviteCode: v.string(),
  createdAt: Instant,
  sharingPaused: v.boolean(),
  /** The app asks for this once, before the first report. */
  rulesAccepted: v.boolean(),
});
export type User = v.InferOutput<typeof User>;

export const Registration = v.object({
  username: NewUsername,
  password: NewPassword,
  displayName: DisplayName,
  level: v.picklist(LEVELS),
});
export type Registration = v.InferOutput<typeof Registration>;

export const Credentials = v.object({
  username: Username,
  password: GivenPassword,
});
export type Credentials = v.InferOutput<typeof Credentials>;

/** `password` is the new one. */
export const Recovery = v.object({
  username: Username,
  recoveryCode: RecoveryCode,
  password: NewPassword,
});
export type Recovery = v.InferOutput<typeof Recovery>;

export const PasswordChange = v.object({
  ...Credentials.entries,
  newPassword: NewPassword,
});
export type PasswordChange = v.InferOutput<typeof PasswordChange>;

export const PasswordProof = v.object({password: GivenPassword});
export type PasswordProof = v.InferOutput<typeof PasswordProof>;

export const ProfileChange = v.object({
  displayName: v.optional(DisplayName),
  level: v.optional(v.picklist(LEVELS)),
  sharingPaused: v.optional(v.boolean()),
  rulesAccepted: v.optional(v.literal(true)),
});
export type ProfileChange = v.InferOutput<typeof ProfileChange>;

export const RenewedSignIn = v.object({token: v.string(), user: User});

export const SignIn = v.object({
  ...RenewedSignIn.entries,
  erasureKey: v.string(),
});
export type SignIn = v.InferOutput<typeof SignIn>;

/** The recovery code is shown this once. */
export const FirstSignIn = v.object({
  ...SignIn.entries,
  recoveryCode: v.string(),
});
export type FirstSignIn = v.InferOutput<typeof FirstSignIn>;
