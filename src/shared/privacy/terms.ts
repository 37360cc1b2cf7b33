// What is stored about a person, why, and for how long. The inventories beside this file
// list every field, and so decide what "My data" shows and what deletion erases.

import type {LABELS, PURPOSES, RETENTIONS} from './words';

export type Label = keyof typeof LABELS;
export type Purpose = keyof typeof PURPOSES;
export type Retention = keyof typeof RETENTIONS;

/** The retentions that end by themselves. Deleting the account ends all of them at once. */
export const RETENTION_DAYS = {
  friendship: 7,
  sign_in: 90,
  day: 1,
  week: 7,
  left: 30,
  year: 365,
} as const satisfies Partial<Record<Retention, number>>;

export function retentionDays(retention: Retention): number | null {
  const days: Partial<Record<Retention, number>> = RETENTION_DAYS;
  return days[retention] ?? null;
}

/** The longest that the server's backups and database log files may be kept. */
export const BACKUP_DAYS = 30;

/** Stands in an export for a secret, which is listed but never shown. */
export const SECRET_PLACEHOLDER = '(secret)';

export interface PersonalField {
  label: Label;
  purpose: Purpose;
  /**
   * How to show the value. A `time` is an ISO 8601 string or epoch milliseconds.
   * A `person` is an account's id, shown with its name. Of `others`, which is other people's data, only the amount is shown.
   */
  kind: 'plain' | 'time' | 'person' | 'secret' | 'others';
  /** The part of a value that may be shown, where the rest is someone else's. */
  shown?: (value: unknown) => unknown;
  /** A secret on the server is stored as a hash, unless it is encrypted. */
  isEncrypted?: boolean;
}

export interface PersonalCategory {
  label: Label;
  retention: Retention;
  fields: Record<string, PersonalField>;
}

const field =
  (kind: PersonalField['kind']) =>
  (label: Label, purpose: Purpose): PersonalField => ({label, purpose, kind});
export const plain = field('plain');
export const time = field('time');
export const person = field('person');
export const secret = field('secret');
export const others = field('others');
