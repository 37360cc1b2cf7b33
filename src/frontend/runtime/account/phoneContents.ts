import type {DeviceContents} from '../../../shared/privacy/deviceData';
import type {Core} from '../core/createCore';
import {readDepartures} from './departureList';
import type {Departures} from './departures';
import {owedErasureKeys} from './erasure';
import type {Outbox} from './outbox';
import type {Session} from './session';

/** What this phone holds about the person who is using it, by store. */
export function phoneContents(
  {stores, services: {secrets}}: Core,
  session: Session,
  outbox: Outbox,
  departures: Departures,
): DeviceContents {
  const {user, lapsed} = session.store.getState();
  const mine = [null, (user ?? lapsed)?.id];
  return {
    ...stores.contents(),
    outbox: {
      entries: outbox.store
        .getState()
        .entries.filter(({ownerId}) => mine.includes(ownerId)),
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
