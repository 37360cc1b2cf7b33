import {useStore} from 'zustand';
import type {Statuses} from '../runtime/map/statuses';
import {useRuntime} from '../contexts/RuntimeContext';

export function useStatuses(): Statuses {
  return useStore(useRuntime().map.statuses);
}
