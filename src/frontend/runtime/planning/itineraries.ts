import type {StoreApi} from 'zustand';
import {MAX_CHOSEN_WAYS, type Itinerary} from '../../../shared/contracts/saved';
import {vertexSpot} from '../../../shared/geo/measure';
import {isPersonKind} from '../../../shared/privacy/people';
import {MAX_SAVED_ITINERARIES} from '../../../shared/rules/skiRoom';
import {etaMinutes} from '../../../shared/routing/network/pace';
import type {Route} from '../../../shared/routing/types';
import type {RouteEnd} from '../../lib/routeEnd';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import {StoredItinerary} from '../core/storedRecords';
import type {FullConditions} from './conditions';
import {createSyncedList} from './syncedList';

interface Choices {
  stops: RouteEnd[];
  conditions: FullConditions;
  /** Its departure is still to come. */
  isForLater: boolean;
}

export interface Plan extends Choices {
  from: RouteEnd;
  to: RouteEnd;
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

function kept(end: RouteEnd): Itinerary['endLatLng'] {
  const {kind, id, category, lat, lng, altitudeM = null} = end;
  const isThing = id && kind !== 'point' && !isPersonKind(kind);
  return {lat, lng, altitudeM, ...(isThing && {of: {kind, id, category}})};
}

function choicesOf({stops, conditions, isForLater}: Choices) {
  const {maxDifficulty, avoidDragLifts, rideDown, departAt} = conditions;
  return {
    stops: stops.map(stop => ({...kept(stop), stayMin: stop.stayMin ?? 0})),
    maxDifficulty,
    choices: {
      avoidDragLifts,
      rideDown,
      avoidedIds: conditions.avoidedIds.slice(0, MAX_CHOSEN_WAYS),
      allowedIds: conditions.allowedIds.slice(0, MAX_CHOSEN_WAYS),
      departAt: isForLater ? new Date(departAt).toISOString() : null,
    },
  };
}

/** Whether saving these choices would change nothing. A departure that has passed is no choice any more. */
export function hasChoicesOf(saved: Itinerary, chosen: Choices): boolean {
  const latest = choicesOf(chosen);
  const gist = ({stops, maxDifficulty, choices}: typeof latest): string =>
    JSON.stringify([
      stops.map(({lat, lng, stayMin}) => [lat, lng, stayMin]),
      maxDifficulty,
      choices.avoidDragLifts,
      choices.rideDown,
      [...choices.avoidedIds].sort(),
      [...choices.allowedIds].sort(),
      Date.parse(choices.departAt ?? '') > Date.now() && choices.departAt,
    ]);
  return (
    gist(latest) === gist({...saved, choices: saved.choices ?? latest.choices})
  );
}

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
    save(plan) {
      const {id, resortId, name, from, to, route} = plan;
      const old = find(id);
      if (!old && all().length >= MAX_SAVED_ITINERARIES) return null;
      // Reopened on another day, it could not start in mid-air.
      const [first] = route.legs;
      const ride = first?.kind === 'lift' && first.isUnderWay ? first : null;
      const itinerary: Itinerary = {
        id: old?.id ?? needs.services.cryptography.uuid(),
        resortId,
        startLatLng: kept(
          ride ? {kind: 'point', ...vertexSpot(ride.geometry.at(-1)!)} : from,
        ),
        endLatLng: kept(to),
        ...choicesOf(plan),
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
      if (itinerary) list.put({...itinerary, savedName}, ['savedName']);
    },
  };
}
