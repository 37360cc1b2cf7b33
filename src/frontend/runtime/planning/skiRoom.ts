import type {StoreApi} from 'zustand';
import type {DeparturePoint} from '../../../shared/contracts/saved';
import type {Spot} from '../../../shared/geo/types';
import {
  hasRoomFor,
  withOneDefault,
  withPoint,
} from '../../../shared/rules/skiRoom';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import {StoredDeparturePoint} from '../core/storedRecords';
import {createSyncedList} from './syncedList';

export interface SkiRoom {
  /** The points of every resort, oldest first. */
  store: StoreApi<{items: DeparturePoint[]}>;
  /** False when the resort has its 10 points already. */
  add(resortId: string, name: string, spot: Spot): boolean;
  rename(id: string, name: string): void;
  makeDefault(id: string): void;
  remove(id: string): void;
  sync(): Promise<void>;
}

export function createSkiRoom(needs: Core & {account: Account}): SkiRoom {
  const list = createSyncedList<DeparturePoint>(needs, {
    key: 'skiRoom',
    schema: StoredDeparturePoint,
    list: () => needs.account.call('listDeparturePoints', {}),
    save: 'saveDeparturePoint',
    delete: 'deleteDeparturePoint',
    place: withPoint,
    // A default that was chosen here and is not yet sent beats the account's.
    tidy: (points, pending) =>
      pending
        .filter(({isDefault}) => isDefault)
        .reduce((all, {id}) => withOneDefault(all, id), withOneDefault(points)),
  });
  const points = (): DeparturePoint[] => list.store.getState().items;
  const find = (id: string) => points().find(point => point.id === id);

  function change(id: string, changes: Partial<DeparturePoint>): void {
    const point = find(id);
    if (point) list.put({...point, ...changes});
  }

  return {
    store: list.store,
    sync: list.sync,
    add(resortId, name, {lat, lng, altitudeM = null}) {
      const id = needs.services.cryptography.uuid();
      if (!hasRoomFor(points(), {id, resortId})) return false;
      list.put({id, resortId, name, lat, lng, altitudeM, isDefault: false});
      return true;
    },
    rename: (id, name) => change(id, {name}),
    makeDefault: id => change(id, {isDefault: true}),
    remove(id) {
      const removed = find(id);
      list.remove(id);
      const heir = points().find(
        ({resortId, isDefault}) => isDefault && resortId === removed?.resortId,
      );
      // The server might choose another heir than the one that the skier now sees.
      if (removed?.isDefault && heir) list.put(heir);
    },
  };
}
