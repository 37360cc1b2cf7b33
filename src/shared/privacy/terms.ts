// What is stored about a person, why, and for how long. The inventories beside this file
// list every field, and so decide what "My data" shows and what deletion erases.

/** Why a field is held, in English. The app translates by key. */
export const PURPOSES = {
  sign_in: 'To sign you in and keep others out',
  linking: 'To tie this record to your account and tell it from others',
  shown_to_others: 'To show your friends, and beside your reports',
  routing: 'To suggest routes that suit you',
  friends: 'To connect you with the friends you choose',
  whereabouts: 'To show your friends where you are',
  community: 'To tell other skiers about conditions',
  moderation: 'To keep reports honest and abuse out',
  sync: 'To have the same things on each of your phones',
  emergency: 'To alert your friends when you call for help',
  improvement: 'To improve the app',
  erasure: 'To delete your account, even after you are signed out',
  expiry: 'To know when to erase it',
  settings: 'To remember how you like the app',
  offline: 'To keep working with no signal',
  guidance: 'To keep guiding you with the screen locked',
} as const;
export type Purpose = keyof typeof PURPOSES;

/** How long a record is held. Deleting the account erases all of them at once. */
export const RETENTIONS = {
  account: {days: null, text: 'Until you delete your account'},
  removed: {days: null, text: 'Until you remove it or delete your account'},
  friendship: {
    days: 7,
    text: 'Until either of you ends it; an unanswered request, 7 days',
  },
  sign_in: {days: 90, text: 'Until you sign out, or 90 days unused'},
  day: {days: 1, text: '24 hours'},
  week: {days: 7, text: '7 days'},
  year: {days: 365, text: '1 year'},
  phone: {days: null, text: 'Until you change it or erase this phone'},
  signed_in: {days: null, text: 'Until you sign out'},
  sent: {days: null, text: 'Until the server has it'},
  guidance: {days: null, text: 'Until guidance ends'},
} as const;
export type Retention = keyof typeof RETENTIONS;

/** The longest that the server's backups and database log files may be kept. */
export const BACKUP_DAYS = 30;

/** Stands in an export for a secret, which is listed but never shown. */
export const SECRET_PLACEHOLDER = '(secret)';

export interface PersonalField {
  /** In English. The app translates by category and field name. */
  label: string;
  purpose: Purpose;
  /**
   * How to show the value. A `time` is an ISO 8601 string or epoch milliseconds.
   * Of `others`, which is other people's data, only the amount is shown.
   */
  kind: 'plain' | 'time' | 'secret' | 'others';
  /** The part of a value that may be shown, where the rest is someone else's. */
  shown?: (value: unknown) => unknown;
}

export interface PersonalCategory {
  label: string;
  retention: Retention;
  fields: Record<string, PersonalField>;
}

const field =
  (kind: PersonalField['kind']) =>
  (label: string, purpose: Purpose): PersonalField => ({label, purpose, kind});
export const plain = field('plain');
export const time = field('time');
export const secret = field('secret');
export const others = field('others');
