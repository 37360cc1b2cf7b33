import {useMemo} from 'react';
import {PointSheet} from '../../../sharedComponents/saved/PointSheet';
import type {MapPin} from '../../../sharedComponents/ResortMap/types';
import {useDeparturePoints} from '../../../hooks/useSaved';

/** The ski room's points, for the map. */
export function useHomePins(): MapPin[] {
  const points = useDeparturePoints();
  return useMemo(
    () =>
      points.map(point => ({
        id: `home:${point.id}`,
        lat: point.lat,
        lng: point.lng,
        look: point.isDefault ? 'home' : 'saved',
        name: point.name,
        label: point.name,
        renderSheet: onClose => <PointSheet point={point} onClose={onClose} />,
      })),
    [points],
  );
}
