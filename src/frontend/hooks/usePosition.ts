import {useFocusEffect} from '@react-navigation/native';
import type {PositionState} from '../runtime/position/position';
import {useRuntime} from '../contexts/RuntimeContext';
import {useStoreOnScreen} from './useStoreOnScreen';

/** Part of the position's state, with the watcher running while the screen is in front. */
export function usePosition<Part>(
  select: (state: PositionState) => Part,
): Part {
  const {position} = useRuntime();
  useFocusEffect(position.hold);
  return useStoreOnScreen(position.store, select);
}
