import {useMemo} from 'react';
import {useHomePins} from '../../hooks/useHomePins';
import {useSosPins} from '../../hooks/useSosPins';
import type {MapPin} from '../../sharedComponents/ResortMap/types';

/** Everything that the other features put on the Map tab, the most urgent last and so on top. */
export function useMapPins(): MapPin[] {
  const home = useHomePins();
  const sos = useSosPins();
  return useMemo(() => [...home, ...sos], [home, sos]);
}
