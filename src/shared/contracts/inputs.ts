import * as v from 'valibot';

/** Lengths of what people type, for the rules below and for the forms' counters. */
export const LENGTHS = {
  username: {min: 3, max: 40},
  password: {min: 8, max: 128},
  displayName: {min: 2, max: 30},
  comment: {min: 0, max: 200},
  feedback: {min: 10, max: 2000},
  pointName: {min: 1, max: 30},
  itineraryName: {min: 1, max: 60},
} as const;

export const INVITE_CODE_LENGTH = 8;
export const RECOVERY_CODE_LENGTH = 20;

const between = ({min, max}: {min: number; max: number}) =>
  `Use ${min} to ${max} characters.`;

/** A broken input rule has one of these keys as its message, which forms translate. */
export const INPUT_PROBLEMS = {
  required: 'Fill this in.',
  username_length: between(LENGTHS.username),
  username_characters: 'Use only letters, digits, dots, dashes and _.',
  password_length: between(LENGTHS.password),
  displayName_length: between(LENGTHS.displayName),
  comment_length: `Use at most ${LENGTHS.comment.max} characters.`,
  feedback_length: between(LENGTHS.feedback),
  pointName_length: between(LENGTHS.pointName),
  itineraryName_length: between(LENGTHS.itineraryName),
  unprintable: 'Remove the characters that cannot be shown.',
  invite_code: `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`,
  recovery_code: `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits.`,
} as const;
export type InputProblem = keyof typeof INPUT_PROBLEMS;

const problem = (key: InputProblem): string => key;

/** Control characters, halves of surrogate pairs, and overrides of the text's direction. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;

/** Spaces, lone accents, fillers, joiners and the empty Braille cell, which all draw nothing. */
const BLANK = /[\p{Z}\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;

function typed(name: keyof typeof LENGTHS, {isMultiline = false} = {}) {
  return v.pipe(
    v.string(problem('required')),
    v.trim(),
    v.minLength(LENGTHS[name].min, problem(`${name}_length`)),
    v.maxLength(LENGTHS[name].max, problem(`${name}_length`)),
    v.check(
      text =>
        !UNPRINTABLE.test(isMultiline ? text.replace(/[\t\r\n]/g, '') : text),
      problem('unprintable'),
    ),
    v.check(
      text => LENGTHS[name].min === 0 || text.replace(BLANK, '') !== '',
      problem('unprintable'),
    ),
  );
}

/** Codes are read aloud and copied by hand, so case, spaces and dashes do not count. */
function code(length: number, key: InputProblem) {
  return v.pipe(
    v.string(problem('required')),
    v.transform(text => text.replace(/[\s-]/g, '').toUpperCase()),
    v.regex(new RegExp(`^[A-Z0-9]{${length}}$`), problem(key)),
  );
}

export const Username = v.pipe(
  typed('username'),
  v.toLowerCase(),
  // The Turkish İ becomes an i with a second dot, which no keyboard types.
  v.transform(name => name.replace(/i\u0307/g, 'i')),
  v.normalize('NFC'),
  // Many scripts write vowels and tones as marks on a letter.
  v.check(
    name => /^(\p{L}\p{M}*|[\p{N}._-])*$/u.test(name),
    problem('username_characters'),
  ),
);

/** Apart from `Username`, so that nobody who already has such a name is locked out. */
export const NewUsername = v.pipe(
  Username,
  v.check(name => !INVISIBLE.test(name), problem('username_characters')),
);

const password = (min: number, key: InputProblem) =>
  v.pipe(
    v.string(problem('required')),
    v.normalize('NFC'),
    v.minLength(min, problem(key)),
    v.maxLength(LENGTHS.password.max, problem('password_length')),
  );

export const NewPassword = password(LENGTHS.password.min, 'password_length');
export const GivenPassword = password(1, 'required');
export const DisplayName = typed('displayName');
export const ReportComment = typed('comment', {isMultiline: true});
export const FeedbackText = typed('feedback', {isMultiline: true});
export const PointName = typed('pointName');
export const ItineraryName = typed('itineraryName');
export const InviteCode = code(INVITE_CODE_LENGTH, 'invite_code');
export const RecoveryCode = code(RECOVERY_CODE_LENGTH, 'recovery_code');
