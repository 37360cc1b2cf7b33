import {useStore} from 'zustand';
import {SECOND_MS} from '../../shared/time/durations';
import {useRuntime} from '../contexts/RuntimeContext';
import {useNow} from './useNow';

const STEP_MS = 10 * SECOND_MS;

/** The server's clock, which stamps positions and reports. It moves in steps, so that it can be a dependency. */
export function useServerNow(): number {
  const {offsetMs} = useStore(useRuntime().clock.store);
  return Math.floor((useNow(STEP_MS) + offsetMs) / STEP_MS) * STEP_MS;
}
