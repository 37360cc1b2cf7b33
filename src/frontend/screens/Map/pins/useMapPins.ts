import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '../../../contexts/RuntimeContext';
import {useFriendPins} from './useFriendPins';
import {useHomePins} from './useHomePins';
import {useReportPins} from './useReportPins';
import {useSosPins} from './useSosPins';
import type {MapPin} from '../../../sharedComponents/ResortMap/types';

/** Everything that the other features put on the Map tab. */
export function useMapPins(): MapPin[] {
  const showsReports = useStore(
    useRuntime().map.layers,
    state => state.showsReports,
  );
  const reports = useReportPins();
  const home = useHomePins();
  const friends = useFriendPins();
  const sos = useSosPins();
  return useMemo(
    () => [...(showsReports ? reports : []), ...home, ...friends, ...sos],
    [showsReports, reports, home, friends, sos],
  );
}
