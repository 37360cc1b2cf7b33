import {useIntl} from 'react-intl';
import type {Itinerary} from '../../shared/contracts/saved';
import type {LatLng} from '../../shared/geo/types';
import {useResort} from './useResort';
import {pointEnd, useDeparturePoints} from './useSaved';
import {poiEnd} from '../wording/placeWords';
import type {RouteEnd} from '../lib/routeEnd';

/** An itinerary keeps only coordinates, so its ends take the names of what lies there now. */
export function useEndsOf(): (itinerary: Itinerary) => {
  from: RouteEnd;
  to: RouteEnd;
} {
  const intl = useIntl();
  const pkg = useResort();
  const points = useDeparturePoints();

  function endAt(spot: Itinerary['endLatLng']): RouteEnd {
    const isThere = ({lat, lng}: LatLng) =>
      lat === spot.lat && lng === spot.lng;
    const point = points.find(isThere);
    if (point) return pointEnd(point);
    // A restaurant and its toilets lie on one spot.
    const poi = pkg.pois.find(each => isThere(each) && !each.isInsideVenue);
    return poi ? poiEnd(intl, pkg, poi) : {kind: 'point', ...spot};
  }

  return ({startLatLng, endLatLng}) => ({
    from: endAt(startLatLng),
    to: endAt(endLatLng),
  });
}
