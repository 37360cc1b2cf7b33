import {useCallback} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import type {Itinerary} from '../../shared/contracts/saved';
import type {LatLng} from '../../shared/geo/types';
import type {ResortPackage} from '../../shared/resort/model';
import {landmarkAt, placeAt, pointEnd, type RouteEnd} from '../lib/routeEnd';
import type {Draft} from '../runtime/planning/draft';
import {poiEnd} from '../wording/placeWords';
import {targetTitle} from '../wording/routeWords';
import {wayWithId} from '../runtime/planning/wayNotes';
import {useResort} from './useResort';
import {useDeparturePoints} from './useSaved';

type SavedEnd = Itinerary['endLatLng'];

/** An end takes today's name of what it stands for, or is a bare point once that has gone. */
function namedEnd(
  intl: IntlShape,
  pkg: ResortPackage,
  homes: RouteEnd[],
  {of, ...spot}: SavedEnd,
): RouteEnd {
  const end: RouteEnd = {kind: 'point', ...spot, ...of};
  // Where nothing says what was meant, it is what lies there. A restaurant comes before its toilets.
  const isThere = ({lat, lng}: LatLng) =>
    !of && lat === spot.lat && lng === spot.lng;
  const home = homes.find(each => each.id === of?.id || isThere(each));
  if (home) return home;
  const poi =
    placeAt(pkg, end) ??
    pkg.pois.find(each => isThere(each) && !each.isInsideVenue);
  if (poi) return poiEnd(intl, pkg, poi);
  const way = of && wayWithId(pkg, of.id);
  const name = way ? targetTitle(intl, way) : landmarkAt(pkg, end)?.name;
  return name ? {...end, name} : {kind: 'point', ...spot};
}

/** A saved itinerary as the builder is asked for it, with every choice that it was made with. */
export function useSavedDraft(): (
  itinerary: Itinerary,
) => Draft & {from: RouteEnd; to: RouteEnd} {
  const intl = useIntl();
  const pkg = useResort();
  const points = useDeparturePoints();
  return useCallback(
    ({id, startLatLng, endLatLng, stops, maxDifficulty, choices}) => {
      const homes = points.map(pointEnd);
      const endAt = (end: SavedEnd) => namedEnd(intl, pkg, homes, end);
      const {allowedIds, departAt, ...chosen} = choices ?? {};
      return {
        from: endAt(startLatLng),
        to: endAt(endLatLng),
        stops: stops.map(({stayMin, ...end}) => ({...endAt(end), stayMin})),
        chosen: {
          ...chosen,
          maxDifficulty,
          departAt: departAt ? Date.parse(departAt) : undefined,
        },
        eased: {allowedIds},
        itineraryId: id,
      };
    },
    [intl, pkg, points],
  );
}
