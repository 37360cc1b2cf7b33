import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {PoiCategory} from '../../../shared/resort/vocabulary';
import {useRuntime} from '../../contexts/RuntimeContext';
import {usualMaximum} from '../../runtime/core/preferences';
import type {MapChoices} from './types';

/** The present status and layers. */
export function useMapChoices(onlyCategory: PoiCategory | null): MapChoices {
  const {map, preferences} = useRuntime();
  const statusById = useStore(map.statuses, state => state.statusById);
  const {fadesHarderSlopes, showsOffPiste, categories} = useStore(map.layers);
  const maximum = useStore(preferences.store, usualMaximum);
  const fadeAbove = fadesHarderSlopes ? maximum : null;
  return useMemo(
    () => ({statusById, onlyCategory, fadeAbove, showsOffPiste, categories}),
    [statusById, onlyCategory, fadeAbove, showsOffPiste, categories],
  );
}
