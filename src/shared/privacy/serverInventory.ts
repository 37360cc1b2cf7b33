import {
  person,
  plain,
  secret,
  time,
  type PersonalCategory,
  type Purpose,
} from './terms';

const id = plain('recordNumber', 'linking');
const userId = plain('accountNumber', 'linking');

const place = (purpose: Purpose) => ({
  resortId: plain('skiArea', purpose),
  lat: plain('latitude', purpose),
  lng: plain('longitude', purpose),
  altitudeM: plain('altitudeMetres', purpose),
});

/**
 * Everything that the server stores about a person: one category per table,
 * one field per column. My data, the export, deletion and the privacy page
 * all derive from it, and a test fails on a column that it lacks.
 */
export const SERVER_INVENTORY = {
  account: {
    label: 'account',
    retention: 'account',
    fields: {
      id: userId,
      username: plain('userName', 'sign_in'),
      displayName: plain('displayName', 'shown_to_others'),
      level: plain('level', 'routing'),
      inviteCode: plain('inviteCode', 'friends'),
      sharingPaused: plain('sharingPaused', 'whereabouts'),
      rulesAccepted: plain('postingRulesAccepted', 'moderation'),
      passwordHash: secret('password', 'sign_in'),
      recoveryCodeHash: secret('recoveryCode', 'sign_in'),
      createdAt: time('created', 'linking'),
    },
  },
  sessions: {
    label: 'signIns',
    retention: 'sign_in',
    fields: {
      id,
      userId,
      tokenHash: secret('token', 'sign_in'),
      nextTokenHash: secret('renewedToken', 'sign_in'),
      renewedAt: time('lastRenewed', 'expiry'),
    },
  },
  erasureKeys: {
    label: 'deletionKey',
    retention: 'account',
    fields: {
      userId,
      keyHash: secret('deletionKey', 'erasure'),
      lockedByPassword: {
        ...secret('lockedByPassword', 'erasure'),
        isEncrypted: true,
      },
      lockedByRecoveryCode: {
        ...secret('lockedByRecoveryCode', 'erasure'),
        isEncrypted: true,
      },
    },
  },
  position: {
    label: 'latestPosition',
    retention: 'day',
    fields: {
      userId,
      ...place('whereabouts'),
      accuracyM: plain('accuracyMetres', 'whereabouts'),
      at: time('time', 'whereabouts'),
    },
  },
  friendships: {
    label: 'friendships',
    retention: 'friendship',
    fields: {
      id,
      userA: person('askingAccount', 'friends'),
      userB: person('askedAccount', 'friends'),
      state: plain('state', 'friends'),
      createdAt: time('asked', 'expiry'),
      acceptedAt: time('accepted', 'friends'),
    },
  },
  blocks: {
    label: 'blocks',
    retention: 'removed',
    fields: {userId, blockedId: person('blockedAccount', 'moderation')},
  },
  reports: {
    label: 'reports',
    retention: 'week',
    fields: {
      id,
      clientId: plain('clientId', 'linking'),
      authorId: userId,
      resortId: plain('skiArea', 'community'),
      targetType: plain('slopeOrLift', 'community'),
      targetId: plain('whichOne', 'community'),
      condition: plain('condition', 'community'),
      comment: plain('comment', 'community'),
      isHidden: plain('hidden', 'moderation'),
      isWithdrawn: plain('withdrawn', 'community'),
      createdAt: time('written', 'community'),
      expiresAt: time('expires', 'expiry'),
      latestExpiry: time('expiresAtLatest', 'expiry'),
    },
  },
  votes: {
    label: 'votes',
    retention: 'week',
    fields: {
      userId,
      reportId: plain('report', 'moderation'),
      kind: plain('confirmationOrFlag', 'moderation'),
      isDismissed: plain('dismissed', 'moderation'),
    },
  },
  departurePoints: {
    label: 'skiRoomPoints',
    retention: 'removed',
    fields: {
      id,
      userId,
      name: plain('name', 'sync'),
      ...place('sync'),
      isDefault: plain('defaultPoint', 'sync'),
      createdAt: time('saved', 'sync'),
    },
  },
  itineraries: {
    label: 'savedItineraries',
    retention: 'removed',
    fields: {
      id,
      userId,
      savedName: plain('name', 'sync'),
      resortId: plain('skiArea', 'sync'),
      startLatLng: plain('start', 'sync'),
      endLatLng: plain('destination', 'sync'),
      stops: plain('stops', 'sync'),
      choices: plain('routeSettings', 'sync'),
      maxDifficulty: plain('hardestColour', 'sync'),
      edgeIds: plain('routeSteps', 'sync'),
      distanceM: plain('distanceMetres', 'sync'),
      etaMin: plain('timeMinutes', 'sync'),
      createdAt: time('saved', 'sync'),
    },
  },
  removals: {
    label: 'removals',
    retention: 'account',
    fields: {
      id: plain('removedId', 'sync'),
      userId,
      kind: plain('pointOrItinerary', 'sync'),
      removedAt: time('removed', 'sync'),
    },
  },
  sosEvents: {
    label: 'sosCalls',
    retention: 'day',
    fields: {
      id,
      userId,
      ...place('emergency'),
      accuracyM: plain('accuracyMetres', 'emergency'),
      channel: plain('callTextOrShare', 'emergency'),
      at: time('time', 'emergency'),
      fixAt: time('positionTime', 'emergency'),
      receivedAt: time('reachedServer', 'emergency'),
      safeAt: time('saidSafe', 'emergency'),
    },
  },
  feedback: {
    label: 'feedback',
    retention: 'year',
    fields: {
      id,
      userId,
      text: plain('message', 'improvement'),
      appVersion: plain('appVersion', 'improvement'),
      createdAt: time('sent', 'expiry'),
    },
  },
  safeguards: {
    label: 'safeguards',
    retention: 'backups',
    fields: {
      id,
      userId,
      kind: plain('whatChanged', 'restore'),
      otherId: person('otherAccount', 'restore'),
      changedAt: time('time', 'restore'),
      copiedAt: time('copiedOut', 'restore'),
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
