import {SERVER_INVENTORY} from './serverInventory';
import {
  others,
  plain,
  secret,
  time,
  type PersonalCategory,
  type PersonalField,
} from './terms';

export interface DeviceCategory extends PersonalCategory {
  /** The key of a device store, or `keychain`. */
  store: string;
  /** The member that holds its record or records. Without one, the store's other members are the record. */
  part?: string;
}

/** The phone's copy of a record means the same as the server's. */
function sameAs<Name extends string>(
  {fields}: {fields: Record<Name, PersonalField>},
  names: NoInfer<Name>[],
): Record<string, PersonalField> {
  return Object.fromEntries(names.map(name => [name, fields[name]]));
}

/** A destination that is a person would give away where they are. */
function withoutPerson(destination: unknown): unknown {
  const {kind} = destination as {kind: string};
  return kind === 'friend' || kind === 'sos' ? {kind: 'friend'} : destination;
}

const {account, departurePoints, itineraries} = SERVER_INVENTORY;

/**
 * Everything that the app stores about a person on their phone. A test fails
 * on a store or field that is neither here nor in `IMPERSONAL_STORES`.
 */
// prettier-ignore
export const DEVICE_INVENTORY: Record<string, DeviceCategory> = {
  preferences: {
    label: 'Route settings', retention: 'phone', store: 'preferences',
    fields: {
      level: plain('Level', 'routing'),
      greensOnly: plain('Greens only', 'routing'),
      avoidDragLifts: plain('Avoid drag lifts', 'routing'),
      guidanceMode: plain('Kind of guidance', 'settings'),
    },
  },
  language: {
    label: 'Language', retention: 'phone', store: 'language',
    fields: {chosen: plain('Chosen language', 'settings')},
  },
  mapLayers: {
    label: 'Map settings', retention: 'phone', store: 'mapLayers',
    fields: {
      isTilted: plain('Tilted view', 'settings'),
      fadesHarderSlopes: plain('Harder pistes faded', 'settings'),
      showsOffPiste: plain('Off-piste runs shown', 'settings'),
      showsReports: plain('Reports shown', 'settings'),
      categories: plain('Kinds of place shown', 'settings'),
    },
  },
  mapView: {
    label: 'Last view of the map', retention: 'phone', store: 'mapView', part: 'view',
    fields: {
      resortId: plain('Ski area', 'settings'),
      camera: plain('Centre, zoom, direction and tilt', 'settings'),
      isFollowing: plain('Following your position', 'settings'),
      at: time('Time', 'settings'),
    },
  },
  skiRoom: {
    label: 'Ski room points', retention: 'phone', store: 'skiRoom', part: 'items',
    fields: sameAs(departurePoints, ['id', 'name', 'resortId', 'lat', 'lng', 'altitudeM', 'isDefault']),
  },
  itineraries: {
    label: 'Saved itineraries', retention: 'phone', store: 'itineraries', part: 'items',
    fields: sameAs(itineraries, [
      'id', 'savedName', 'resortId', 'startLatLng', 'endLatLng', 'maxDifficulty', 'edgeIds', 'distanceM', 'etaMin', 'createdAt',
    ]),
  },
  trip: {
    label: 'Guidance under way', retention: 'guidance', store: 'guidance', part: 'trip',
    fields: {
      resortId: plain('Ski area', 'guidance'),
      to: {...plain('Destination', 'guidance'), shown: withoutPerson},
      options: plain('Route settings', 'guidance'),
      startedAt: time('Started', 'guidance'),
      aliveAt: time('Last updated', 'guidance'),
      told: plain('Last junctions announced', 'guidance'),
    },
  },
  guidance: {
    label: 'Guidance settings', retention: 'phone', store: 'guidance',
    fields: {wasAlwaysOffered: plain('Background location was offered', 'settings')},
  },
  profile: {
    label: 'Copy of your profile', retention: 'signed_in', store: 'session', part: 'user',
    fields: sameAs(account, [
      'id', 'username', 'displayName', 'level', 'inviteCode', 'sharingPaused', 'rulesAccepted', 'createdAt',
    ]),
  },
  signIn: {
    label: 'Sign-in', retention: 'signed_in', store: 'session',
    fields: {
      renewedAt: time('Last renewed', 'expiry'),
      lapsed: plain('Account that was signed out', 'sign_in'),
    },
  },
  keys: {
    label: 'Keys', retention: 'signed_in', store: 'keychain',
    fields: {
      token: secret('Sign-in token', 'sign_in'),
      erasureKey: secret('Deletion key', 'erasure'),
      recoveryCode: secret('Recovery code', 'sign_in'),
    },
  },
  owedErasures: {
    label: 'Deletions that the server has yet to hear of', retention: 'sent', store: 'keychain', part: 'owedErasures',
    fields: {key: secret('Deletion key', 'erasure')},
  },
  friends: {
    label: 'Copy of your friends list', retention: 'signed_in', store: 'friends',
    fields: {
      friends: others('Friends, with their latest positions', 'offline'),
      requests: others('Friend requests', 'offline'),
      updatedAt: time('Last updated', 'offline'),
    },
  },
  requestAlerts: {
    label: 'Notifications of friend requests', retention: 'signed_in', store: 'requestAlerts',
    fields: {ids: others('Requests already notified', 'friends')},
  },
  reports: {
    label: 'Copy of the live reports', retention: 'signed_in', store: 'reports',
    fields: {
      reports: others('Reports', 'offline'),
      updatedAt: time('Last updated', 'offline'),
    },
  },
  sosAlerts: {
    label: 'SOS alerts from friends', retention: 'day', store: 'sosAlerts',
    fields: {alerts: others('Alerts, with their positions', 'offline')},
  },
  outbox: {
    label: 'Waiting to be sent', retention: 'sent', store: 'outbox', part: 'entries',
    fields: {
      id: plain('Record number', 'linking'),
      name: plain('What it is', 'offline'),
      input: plain('Content', 'offline'),
      key: plain('What it replaces', 'linking'),
      ownerId: plain('Your account number', 'linking'),
      writtenAt: time('Written', 'offline'),
      refusal: plain('Refused because', 'offline'),
    },
  },
};

/** Stores that say nothing about a person, and why. */
export const IMPERSONAL_STORES: Record<string, string> = {
  resorts: 'The downloaded maps, which anyone may have',
  liftStatus: 'The official status of their slopes and lifts',
  serverClock: 'How far the phone’s clock is from the server’s',
  onboarding: 'Whether the introduction was shown',
};
