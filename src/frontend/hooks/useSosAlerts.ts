import {useStore} from 'zustand';
import {useRuntime} from '../contexts/RuntimeContext';
import type {KeptAlert} from '../runtime/sos/friendAlerts';

/** Each friend's latest SOS of the last day. */
export function useSosAlerts(): KeptAlert[] {
  return useStore(useRuntime().sos.friendAlerts.store, state => state.alerts);
}
