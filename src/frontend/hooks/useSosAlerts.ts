import {useStore} from 'zustand';
import {useShallow} from 'zustand/shallow';
import {WHEREABOUTS_LIFE_MS} from '../../shared/rules/friends';
import {useRuntime} from '../contexts/RuntimeContext';
import type {KeptAlert} from '../runtime/sos/friendAlerts';

/** Each friend's latest SOS of the last day. */
export function useSosAlerts(): KeptAlert[] {
  const {sos, services} = useRuntime();
  return useStore(
    sos.friendAlerts.store,
    useShallow(({alerts}) =>
      alerts.filter(
        ({at}) =>
          services.api.serverNow() - Date.parse(at) < WHEREABOUTS_LIFE_MS,
      ),
    ),
  );
}
