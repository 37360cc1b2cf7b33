import type {StoreApi} from 'zustand';
import type {Itinerary} from '../../../shared/contracts/saved';
import {vertexSpot} from '../../../shared/geo/measure';
import type {Spot} from '../../../shared/geo/types';
import {MAX_SAVED_ITINERARIES} from '../../../shared/rules/skiRoom';
import {etaMinutes} from '../../../shared/routing/network/pace';
import type {Route} from '../../../shared/routing/types';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import {StoredItinerary} from '../core/storedRecords';
import {createSyncedList} from './syncedList';

export interface Plan {
  from: Spot;
  to: Spot;
  route: Route;
}

interface NamedPlan extends Plan {
  /** Of the itinerary that this replaces. */
  id?: string;
  resortId: string;
  name: string;
}

export interface Itineraries {
  /** Those of every resort, oldest first. */
  store: StoreApi<{items: Itinerary[]}>;
  /** Returns its id, or null when no more can be kept. */
  save(plan: NamedPlan): string | null;
  rename(id: string, name: string): void;
  remove(id: string): void;
  sync(): Promise<void>;
}

const kept = ({lat, lng, altitudeM = null}: Spot) => ({lat, lng, altitudeM});

export function createItineraries(
  needs: Core & {account: Account},
): Itineraries {
  const list = createSyncedList<Itinerary>(needs, {
    key: 'itineraries',
    schema: StoredItinerary,
    list: () => needs.account.call('listItineraries', {}),
    save: 'saveItinerary',
    delete: 'deleteItinerary',
    place: (items, item) =>
      items.some(({id}) => id === item.id)
        ? items.map(each => (each.id === item.id ? item : each))
        : [...items, item],
  });
  const all = (): Itinerary[] => list.store.getState().items;
  const find = (id?: string) => all().find(itinerary => itinerary.id === id);

  return {
    store: list.store,
    sync: list.sync,
    remove: list.remove,
    save({id, resortId, name, from, to, route}) {
      const old = find(id);
      if (!old && all().length >= MAX_SAVED_ITINERARIES) return null;
      // Reopened on another day, it could not start in mid-air.
      const [first] = route.legs;
      const ride = first?.kind === 'lift' && first.isUnderWay ? first : null;
      const itinerary: Itinerary = {
        id: old?.id ?? needs.services.cryptography.uuid(),
        resortId,
        startLatLng: kept(ride ? vertexSpot(ride.geometry.at(-1)!) : from),
        endLatLng: kept(to),
        maxDifficulty: route.maxDifficulty,
        edgeIds: route.edgeIds.slice(ride ? 1 : 0),
        distanceM: Math.round(route.distanceM - (ride?.lengthM ?? 0)),
        etaMin: etaMinutes((route.seconds - (ride?.seconds ?? 0)) * 1000),
        savedName: name,
        createdAt: old?.createdAt ?? new Date().toISOString(),
      };
      list.put(itinerary);
      return itinerary.id;
    },
    rename(id, savedName) {
      const itinerary = find(id);
      if (itinerary) list.put({...itinerary, savedName});
    },
  };
}
