import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import {LEVEL_MAXIMUM} from '../../../shared/resort/levels';
import {LEVELS, type Difficulty} from '../../../shared/resort/vocabulary';
import type {DeviceStores} from './deviceStores';

const PreferencesSchema = v.object({
  level: v.picklist(LEVELS),
  /** Applies to beginners only. */
  greensOnly: v.boolean(),
  avoidDragLifts: v.boolean(),
  guidanceMode: v.picklist(['audio', 'notification']),
});

export type PreferencesState = v.InferOutput<typeof PreferencesSchema>;

export interface Preferences {
  store: StoreApi<PreferencesState>;
  change(changes: Partial<PreferencesState>): void;
}

/** The hardest colour that routes use unless the skier chooses another. */
export function usualMaximum({
  level,
  greensOnly,
}: Pick<PreferencesState, 'level' | 'greensOnly'>): Difficulty {
  return level === 'beginner' && greensOnly ? 'green' : LEVEL_MAXIMUM[level];
}

export function createPreferences(stores: DeviceStores): Preferences {
  const store = stores.open<PreferencesState>({
    key: 'preferences',
    version: 1,
    schema: PreferencesSchema,
    // The gentlest level, so that nobody is led onto a slope that they did not ask for.
    initial: {
      level: 'beginner',
      greensOnly: false,
      avoidDragLifts: false,
      guidanceMode: 'audio',
    },
  });
  return {store, change: changes => store.setState(changes)};
}
