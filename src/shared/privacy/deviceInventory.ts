import {isPersonKind} from './people';
import {SERVER_INVENTORY} from './serverInventory';
import {
  others,
  plain,
  secret,
  time,
  type PersonalCategory,
  type PersonalField,
  type Retention,
} from './terms';

export interface DeviceCategory extends PersonalCategory {
  /** The key of a device store, `keychain`, or `leftWrites` for the part of the outbox that is someone else's. */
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
  return isPersonKind(kind) ? {kind: 'friend'} : destination;
}

const {account, departurePoints, itineraries} = SERVER_INVENTORY;

/**
 * Everything that the app stores about a person on their phone. A test fails
 * on a store or field that is neither here nor in `IMPERSONAL_STORES`.
 */
// prettier-ignore
export const DEVICE_INVENTORY: Record<string, DeviceCategory> = {
  preferences: {
    label: 'routeSettings', retention: 'person', store: 'preferences',
    fields: {
      level: plain('level', 'routing'),
      greensOnly: plain('greensOnly', 'routing'),
      avoidDragLifts: plain('avoidDragLifts', 'routing'),
      guidanceMode: plain('guidanceMode', 'settings'),
    },
  },
  language: {
    label: 'language', retention: 'phone', store: 'language',
    fields: {chosen: plain('chosenLanguage', 'settings')},
  },
  mapLayers: {
    label: 'mapSettings', retention: 'phone', store: 'mapLayers',
    fields: {
      isTilted: plain('tiltedView', 'settings'),
      fadesHarderSlopes: plain('harderSlopesFaded', 'settings'),
      showsOffPiste: plain('offpisteRunsShown', 'settings'),
      showsReports: plain('reportsShown', 'settings'),
      categories: plain('placesShown', 'settings'),
    },
  },
  mapView: {
    label: 'mapView', retention: 'person', store: 'mapView', part: 'view',
    fields: {
      resortId: plain('skiArea', 'settings'),
      camera: plain('camera', 'settings'),
      isFollowing: plain('followingPosition', 'settings'),
      at: time('time', 'settings'),
    },
  },
  skiRoom: {
    label: 'skiRoomPoints', retention: 'person', store: 'skiRoom', part: 'items',
    fields: sameAs(departurePoints, ['id', 'name', 'resortId', 'lat', 'lng', 'altitudeM', 'isDefault']),
  },
  itineraries: {
    label: 'savedItineraries', retention: 'person', store: 'itineraries', part: 'items',
    fields: sameAs(itineraries, [
      'id', 'savedName', 'resortId', 'startLatLng', 'endLatLng', 'stops', 'choices', 'maxDifficulty', 'edgeIds', 'distanceM', 'etaMin', 'createdAt',
    ]),
  },
  wayNotes: {
    label: 'wayNotes', retention: 'person', store: 'wayNotes',
    fields: {avoided: plain('avoidedToday', 'routing'), closings: plain('closingTimes', 'routing')},
  },
  lastLift: {
    label: 'lastLift', retention: 'person', store: 'lastLift',
    fields: {leaveAt: time('lastLiftTold', 'routing')},
  },
  trip: {
    label: 'guidanceUnderWay', retention: 'guidance', store: 'guidance', part: 'trip',
    fields: {
      resortId: plain('skiArea', 'guidance'),
      to: {...plain('destination', 'guidance'), shown: withoutPerson},
      via: {...plain('stopsAhead', 'guidance'), shown: stops => (stops as unknown[]).map(withoutPerson)},
      options: plain('routeSettings', 'guidance'),
      startedAt: time('started', 'guidance'),
      aliveAt: time('lastUpdated', 'guidance'),
      told: plain('lastJunctionsAnnounced', 'guidance'),
      warnedIds: plain('closuresAnnounced', 'guidance'),
      keptIds: plain('closuresDismissed', 'guidance'),
    },
  },
  guidance: {
    label: 'guidanceSettings', retention: 'phone', store: 'guidance',
    fields: {wasAlwaysOffered: plain('backgroundOffered', 'settings')},
  },
  profile: {
    label: 'profileCopy', retention: 'signed_in', store: 'session', part: 'user',
    fields: sameAs(account, [
      'id', 'username', 'displayName', 'level', 'inviteCode', 'sharingPaused', 'rulesAccepted', 'createdAt',
    ]),
  },
  signIn: {
    label: 'signIn', retention: 'signed_in', store: 'session',
    fields: {
      renewedAt: time('lastRenewed', 'expiry'),
      lapsed: plain('lapsedAccount', 'sign_in'),
    },
  },
  keys: {
    label: 'keys', retention: 'signed_in', store: 'keychain',
    fields: {
      token: secret('token', 'sign_in'),
      erasureKey: secret('deletionKey', 'erasure'),
      recoveryCode: secret('recoveryCode', 'sign_in'),
    },
  },
  owedErasures: {
    label: 'owedErasures', retention: 'sent', store: 'keychain', part: 'owedErasures',
    fields: {key: secret('deletionKey', 'erasure')},
  },
  unansweredSignIn: {
    label: 'unansweredSignIn', retention: 'signed_in', store: 'unansweredSignIn',
    fields: {usernameHash: secret('userName', 'sign_in')},
  },
  friends: {
    label: 'friendsCopy', retention: 'signed_in', store: 'friends',
    fields: {
      friends: others('friendsAndPositions', 'offline'),
      requests: others('friendRequests', 'offline'),
      updatedAt: time('lastUpdated', 'offline'),
    },
  },
  requestAlerts: {
    label: 'requestAlerts', retention: 'signed_in', store: 'requestAlerts',
    fields: {ids: others('requestsAlreadyNotified', 'friends')},
  },
  reports: {
    label: 'reportsCopy', retention: 'signed_in', store: 'reports',
    fields: {
      reports: others('reports', 'offline'),
      updatedAt: time('lastUpdated', 'offline'),
    },
  },
  sosAlerts: {
    label: 'sosAlerts', retention: 'day', store: 'sosAlerts',
    fields: {alerts: others('alertsAndPositions', 'offline')},
  },
  ownSos: {
    label: 'sosCalls', retention: 'day', store: 'ownSos', part: 'standing',
    fields: sameAs(SERVER_INVENTORY.sosEvents, ['id', 'at']),
  },
  outbox: {
    label: 'outbox', retention: 'sent', store: 'outbox', part: 'entries',
    fields: {
      id: plain('recordNumber', 'linking'),
      name: plain('writeKind', 'offline'),
      input: plain('content', 'offline'),
      label: plain('slopeOrLift', 'offline'),
      key: plain('replaces', 'linking'),
      ownerId: plain('accountNumber', 'linking'),
      writtenAt: time('written', 'offline'),
      refusal: plain('refusedBecause', 'offline'),
    },
  },
  leftWrites: {
    label: 'leftWrites', retention: 'left', store: 'leftWrites', part: 'entries',
    fields: {input: secret('content', 'offline'), expiresAt: time('expires', 'expiry')},
  },
  departures: {
    label: 'departures', retention: 'sent', store: 'keychain', part: 'departures',
    fields: {
      token: secret('token', 'offline'),
      owner: secret('otherAccount', 'offline'),
      at: time('time', 'expiry'),
    },
  },
};

/** Stores that say nothing about a person, and why. */
export const IMPERSONAL_STORES: Record<string, string> = {
  resorts: 'The downloaded maps, which anyone may have',
  liftStatus: 'The official status of their slopes and lifts',
  serverClock: 'How far the phone’s clock is from the server’s',
  receipt: 'What became of a deletion, until that has been read',
  shownAlerts: 'Random numbers of the alerts that were already shown',
  onboarding: 'Whether the introduction was shown',
};

/** A setting of the phone itself, and what the server is still owed. */
const OUTLASTS_SIGN_OUT: Retention[] = ['phone', 'sent'];

/** The members of a store that stay when someone signs out. What is not declared leaves. */
export function keptAtSignOut(store: string): string[] | 'all' {
  if (store in IMPERSONAL_STORES) return 'all';
  const categories = Object.values(DEVICE_INVENTORY).filter(
    each => each.store === store,
  );
  const kept = categories.filter(({retention}) =>
    OUTLASTS_SIGN_OUT.includes(retention),
  );
  if (kept.length > 0 && kept.length === categories.length) return 'all';
  return kept.flatMap(({part, fields}) => part ?? Object.keys(fields));
}
