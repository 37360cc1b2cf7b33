import type {DeviceContents} from '../../../shared/privacy/deviceData';
import type {Core} from '../core/createCore';
import {readDepartures} from './departureList';
import type {Departures} from './departures';
import {owedErasureKeys} from './erasure';
import type {Outbox} from './outbox';
import {isLeft} from './outboxEntry';
import type {Session} from './session';

/** What this phone holds about the person who is using it, by store. */
export function phoneContents(
  {stores, services: {secrets}}: Core,
  session: Session,
  outbox: Outbox,
  departures: Departures,
): DeviceContents {
  return {
    ...stores.contents(),
    outbox: {
      entries: outbox.store
        .getState()
        .entries.filter(entry => !isLeft(entry, session.store.getState())),
    },
    leftWrites: {entries: departures.leftWrites()},
    keychain: {
      token: session.token(),
      erasureKey: secrets.get('erasureKey'),
      recoveryCode: secrets.get('recoveryCode'),
      owedErasures: owedErasureKeys(secrets).map(key => ({key})),
      departures: readDepartures(secrets),
    },
  };
}
