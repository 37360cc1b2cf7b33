import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '../contexts/RuntimeContext';
import type {RouteEnd} from '../lib/routeEnd';
import type {KeptAlert} from '../runtime/sos/friendAlerts';

/** Each friend's latest SOS of the last day. */
export function useSosAlerts(): KeptAlert[] {
  return useStore(useRuntime().sos.friendAlerts.store, state => state.alerts);
}

/** The friends who still need help and have given a position. */
export function useSosEnds(): RouteEnd[] {
  const alerts = useSosAlerts();
  const {offsetMs} = useStore(useRuntime().clock.store);
  return useMemo(
    () =>
      alerts.flatMap((alert): RouteEnd[] => {
        const {userId: id, displayName: name, lat, lng, altitudeM} = alert;
        if (lat === null || lng === null || alert.safeAt) return [];
        const seenAt = Date.parse(alert.fixAt ?? alert.at) - offsetMs;
        return [{kind: 'sos', id, name, lat, lng, altitudeM, seenAt}];
      }),
    [alerts, offsetMs],
  );
}
