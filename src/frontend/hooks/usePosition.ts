import {useFocusEffect} from '@react-navigation/native';
import {useStore} from 'zustand';
import type {PositionState} from '../contexts/position/position';
import {useRuntime} from '../contexts/RuntimeContext';

/** Part of the position's state, with the watcher running while the screen is in front. */
export function usePosition<Part>(
  select: (state: PositionState) => Part,
): Part {
  const {position} = useRuntime();
  useFocusEffect(position.hold);
  return useStore(position.store, select);
}
