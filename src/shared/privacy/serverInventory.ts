import {
  plain,
  secret,
  time,
  type PersonalCategory,
  type Purpose,
} from './terms';

const id = plain('Record number', 'linking');
const userId = plain('Your account number', 'linking');

const place = (purpose: Purpose) => ({
  resortId: plain('Ski area', purpose),
  lat: plain('Latitude', purpose),
  lng: plain('Longitude', purpose),
  altitudeM: plain('Altitude in metres', purpose),
});

/**
 * Everything that the server stores about a person: one category per table,
 * one field per column. My data, the export, deletion and the privacy page
 * all derive from it, and a test fails on a column that it lacks.
 */
export const SERVER_INVENTORY = {
  account: {
    label: 'Account',
    retention: 'account',
    fields: {
      id: userId,
      username: plain('User name', 'sign_in'),
      displayName: plain('Display name', 'shown_to_others'),
      level: plain('Level', 'routing'),
      inviteCode: plain('Invite code', 'friends'),
      sharingPaused: plain('Sharing paused', 'whereabouts'),
      rulesAccepted: plain('Posting rules accepted', 'moderation'),
      passwordHash: secret('Password', 'sign_in'),
      recoveryCodeHash: secret('Recovery code', 'sign_in'),
      createdAt: time('Created', 'linking'),
    },
  },
  sessions: {
    label: 'Sign-ins',
    retention: 'sign_in',
    fields: {
      id,
      userId,
      tokenHash: secret('Sign-in token', 'sign_in'),
      nextTokenHash: secret('Renewed sign-in token', 'sign_in'),
      renewedAt: time('Last renewed', 'expiry'),
    },
  },
  erasureKeys: {
    label: 'Deletion key',
    retention: 'account',
    fields: {
      userId,
      lockedByPassword: secret('Copy locked by your password', 'erasure'),
      lockedByRecoveryCode: secret(
        'Copy locked by your recovery code',
        'erasure',
      ),
    },
  },
  position: {
    label: 'Latest position',
    retention: 'day',
    fields: {
      userId,
      ...place('whereabouts'),
      accuracyM: plain('Accuracy in metres', 'whereabouts'),
      at: time('Time', 'whereabouts'),
    },
  },
  friendships: {
    label: 'Friends and requests',
    retention: 'friendship',
    fields: {
      id,
      userA: plain('Account that asked', 'friends'),
      userB: plain('Account that was asked', 'friends'),
      state: plain('State', 'friends'),
      createdAt: time('Asked', 'expiry'),
      acceptedAt: time('Accepted', 'friends'),
    },
  },
  blocks: {
    label: 'People you blocked',
    retention: 'removed',
    fields: {userId, blockedId: plain('Blocked account', 'moderation')},
  },
  reports: {
    label: 'Reports',
    retention: 'week',
    fields: {
      id,
      clientId: plain('Number given by your phone', 'linking'),
      authorId: userId,
      resortId: plain('Ski area', 'community'),
      targetType: plain('Piste or lift', 'community'),
      targetId: plain('Which one', 'community'),
      condition: plain('Condition', 'community'),
      comment: plain('Comment', 'community'),
      isHidden: plain('Hidden', 'moderation'),
      createdAt: time('Written', 'community'),
      expiresAt: time('Expires', 'expiry'),
      latestExpiry: time('Expires at the latest', 'expiry'),
    },
  },
  votes: {
    label: 'Confirmations and flags',
    retention: 'week',
    fields: {
      userId,
      reportId: plain('Report', 'moderation'),
      kind: plain('Confirmation or flag', 'moderation'),
      isDismissed: plain('Dismissed by a moderator', 'moderation'),
    },
  },
  departurePoints: {
    label: 'Ski room points',
    retention: 'removed',
    fields: {
      id,
      userId,
      name: plain('Name', 'sync'),
      ...place('sync'),
      isDefault: plain('Default point', 'sync'),
      createdAt: time('Saved', 'sync'),
    },
  },
  itineraries: {
    label: 'Saved itineraries',
    retention: 'removed',
    fields: {
      id,
      userId,
      savedName: plain('Name', 'sync'),
      resortId: plain('Ski area', 'sync'),
      startLatLng: plain('Start', 'sync'),
      endLatLng: plain('Destination', 'sync'),
      maxDifficulty: plain('Hardest colour', 'sync'),
      edgeIds: plain('Steps of the route', 'sync'),
      distanceM: plain('Distance in metres', 'sync'),
      etaMin: plain('Time in minutes', 'sync'),
      createdAt: time('Saved', 'sync'),
    },
  },
  removals: {
    label: 'Numbers of points and itineraries you removed',
    retention: 'account',
    fields: {
      id: plain('Number of the removed item', 'sync'),
      userId,
      kind: plain('Point or itinerary', 'sync'),
      removedAt: time('Removed', 'sync'),
    },
  },
  sosEvents: {
    label: 'SOS calls',
    retention: 'day',
    fields: {
      id,
      userId,
      ...place('emergency'),
      accuracyM: plain('Accuracy in metres', 'emergency'),
      channel: plain('Call, text or share', 'emergency'),
      at: time('Time', 'emergency'),
      fixAt: time('Time of the position', 'emergency'),
      receivedAt: time('Reached the server', 'emergency'),
    },
  },
  feedback: {
    label: 'Feedback',
    retention: 'year',
    fields: {
      id,
      userId,
      text: plain('Message', 'improvement'),
      appVersion: plain('App version', 'improvement'),
      createdAt: time('Sent', 'expiry'),
    },
  },
} as const satisfies Record<string, PersonalCategory>;

export type ServerCategory = keyof typeof SERVER_INVENTORY;

export const SERVER_CATEGORIES = Object.keys(
  SERVER_INVENTORY,
) as ServerCategory[];

/** Builds a record with one value for each category, in the inventory's order. */
export function byCategory<T>(
  valueOf: (category: ServerCategory) => T,
): Record<ServerCategory, T> {
  return Object.fromEntries(
    SERVER_CATEGORIES.map(category => [category, valueOf(category)]),
  ) as Record<ServerCategory, T>;
}
