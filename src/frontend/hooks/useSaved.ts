import {useMemo} from 'react';
import {useStore, type StoreApi} from 'zustand';
import type {DeparturePoint, Itinerary} from '../../shared/contracts/saved';
import {waitingPoints} from '../../shared/rules/skiRoom';
import {useRuntime} from '../contexts/RuntimeContext';
import {pointEnd, type RouteEnd} from '../lib/routeEnd';
import {useResort} from './useResort';

function useOfResort<T extends {resortId: string}>(
  store: StoreApi<{items: T[]}>,
): T[] {
  const {id} = useResort().resort;
  const {items} = useStore(store);
  return useMemo(
    () => items.filter(({resortId}) => resortId === id),
    [items, id],
  );
}

/** The open resort's ski room, and the points that wait for a place in it. */
export function useSkiRoom(): Record<'points' | 'waiting', DeparturePoint[]> {
  const all = useOfResort(useRuntime().planning.skiRoom.store);
  return useMemo(() => {
    const waiting = waitingPoints(all);
    return {points: all.filter(point => !waiting.includes(point)), waiting};
  }, [all]);
}

export function useDeparturePoints(): DeparturePoint[] {
  return useSkiRoom().points;
}

export function useItineraries(): Itinerary[] {
  return useOfResort(useRuntime().planning.itineraries.store);
}

/** The default point of the open resort's ski room. */
export function useHome(): RouteEnd | null {
  const point = useDeparturePoints().find(({isDefault}) => isDefault);
  return useMemo(() => (point ? pointEnd(point) : null), [point]);
}
