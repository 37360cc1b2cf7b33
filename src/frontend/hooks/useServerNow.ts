import {useStore} from 'zustand';
import {useRuntime} from '../contexts/RuntimeContext';
import {useNow} from './useNow';

/** The server's clock, which stamps positions and reports. */
export function useServerNow(): number {
  return useNow() + useStore(useRuntime().social.clock.store).offsetMs;
}
