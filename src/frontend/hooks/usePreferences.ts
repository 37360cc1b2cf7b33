import {useStore} from 'zustand';
import type {PreferencesState} from '../runtime/core/preferences';
import {useRuntime} from '../contexts/RuntimeContext';

export function usePreferences(): PreferencesState {
  return useStore(useRuntime().preferences.store);
}
