import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from 'zustand';
import {MINUTE_MS} from '../../shared/time/durations';
import type {Dated, Mirror} from '../runtime/account/mirror';
import {useServices} from '../contexts/RuntimeContext';

/**
 * Says whether there is a copy to show. While its screen is in front, it also
 * asks the server again now and then, since a socket can die without a sign.
 */
export function useMirror<State extends Dated>({
  store,
  link,
  refresh,
}: Pick<Mirror<State>, 'store' | 'link' | 'refresh'>):
  'loaded' | 'loading' | 'unreachable' {
  const {lifecycle} = useServices();
  useFocusEffect(
    useCallback(() => {
      void refresh();
      const timer = setInterval(
        () => lifecycle.isForeground() && void refresh(),
        MINUTE_MS,
      );
      return () => clearInterval(timer);
    }, [refresh, lifecycle]),
  );
  const {isOffline} = useStore(link);
  if (useStore(store, state => state.updatedAt !== null)) return 'loaded';
  return isOffline ? 'unreachable' : 'loading';
}
