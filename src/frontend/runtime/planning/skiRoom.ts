import {defineMessages} from 'react-intl';
import type {StoreApi} from 'zustand';
import type {DeparturePoint} from '../../../shared/contracts/saved';
import type {Spot} from '../../../shared/geo/types';
import {
  hasRoomFor,
  waitingPoints,
  withOneDefault,
  withPoint,
} from '../../../shared/rules/skiRoom';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import {StoredDeparturePoint} from '../core/storedRecords';
import {createSyncedList} from './syncedList';

const m = defineMessages({
  noRoom: {
    id: 'skiRoom.noRoom',
    defaultMessage:
      'Your account has no room for some of this phone’s points. See Ski room.',
  },
});

const isWaiting = (points: DeparturePoint[], id: string): boolean =>
  waitingPoints(points).some(point => point.id === id);

export interface SkiRoom {
  /** The points of every resort, oldest first, with those that wait for a place: see `waitingPoints`. */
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
    tidy: (all, queued) =>
      queued
        .filter(
          ({isDefault, changed}) =>
            isDefault && (changed?.includes('isDefault') ?? true),
        )
        .filter(({id}) => !isWaiting(all, id))
        .reduce((each, {id}) => withOneDefault(each, id), withOneDefault(all)),
    claims: ({isDefault}) => (isDefault ? ['isDefault'] : []),
  });
  const points = (): DeparturePoint[] => list.store.getState().items;
  const find = (id: string) => points().find(point => point.id === id);

  function change(
    id: string,
    changes: Pick<DeparturePoint, 'name'> | {isDefault: true},
  ): void {
    const point = find(id);
    const changed = Object.keys(changes) as (keyof DeparturePoint)[];
    if (point) list.put({...point, ...changes}, changed);
  }

  needs.account.realtime.on('me:changed', ({subject}) => {
    if (subject === 'skiRoom') void list.sync();
  });
  list.store.subscribe(({items}, before) => {
    if (waitingPoints(items).length <= waitingPoints(before.items).length)
      return;
    const {intl} = needs.language.store.getState();
    needs.notices.show(intl.formatMessage(m.noRoom), 'warning');
  });

  return {
    store: list.store,
    sync: list.sync,
    add(resortId, name, {lat, lng, altitudeM = null}) {
      const id = needs.services.cryptography.uuid();
      if (!hasRoomFor(points(), {id, resortId})) return false;
      list.put({id, resortId, name, lat, lng, altitudeM, isDefault: false}, []);
      return true;
    },
    rename: (id, name) => change(id, {name}),
    makeDefault(id) {
      if (!isWaiting(points(), id)) change(id, {isDefault: true});
    },
    remove(id) {
      const hasWaiting = waitingPoints(points()).length > 0;
      list.remove(id);
      // Another takes its place.
      if (hasWaiting) void list.sync();
    },
  };
}
