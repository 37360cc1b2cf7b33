import {defineMessages, type IntlShape} from 'react-intl';
import type {LatLng} from '../../shared/geo/types';
import {landmarkOf, type Landmark} from '../../shared/nearby/landmark';
import type {Poi, ResortPackage} from '../../shared/resort/model';
import type {RouteEnd} from '../lib/routeEnd';
import {categoryNames, liftTitle, slopeTitle} from './skiWords';

const m = defineMessages({
  unnamed: {
    id: 'place.unnamed',
    defaultMessage:
      '{relation, select, top_of {{category}, top of {landmark}} foot_of {{category}, foot of {landmark}} mid_station_of {{category}, {landmark} mid-station} beside {{category}, beside {landmark}} other {{category}, near {landmark}}}',
  },
  point: {
    id: 'place.point',
    defaultMessage:
      '{relation, select, top_of {Top of {landmark}} foot_of {Foot of {landmark}} mid_station_of {{landmark} mid-station} beside {Beside {landmark}} other {Near {landmark}}}',
  },
  barePoint: {id: 'place.barePoint', defaultMessage: 'Point on the map'},
  toiletsInside: {
    id: 'place.toiletsInside',
    defaultMessage: 'Toilets in {venue}',
  },
});

function landmarkValues(
  intl: IntlShape,
  landmark: Landmark,
): Record<string, string> {
  const {relation} = landmark;
  if ('poi' in landmark) return {relation, landmark: landmark.poi.name};
  return 'slope' in landmark
    ? {relation, landmark: slopeTitle(intl, landmark.slope)}
    : {relation, landmark: liftTitle(intl, landmark.lift)};
}

/** Its name, else what it is and where: "Toilets, top of Sunnegga". */
export function placeTitle(
  intl: IntlShape,
  pkg: ResortPackage,
  poi: Poi,
): string {
  if (poi.name) {
    return poi.isInsideVenue
      ? intl.formatMessage(m.toiletsInside, {venue: poi.name})
      : poi.name;
  }
  const category = intl.formatMessage(categoryNames[poi.category]);
  const landmark = landmarkOf(pkg, poi);
  return landmark
    ? intl.formatMessage(m.unnamed, {
        category,
        ...landmarkValues(intl, landmark),
      })
    : category;
}

export function landmarkTitle(intl: IntlShape, landmark: Landmark): string {
  return intl.formatMessage(m.point, landmarkValues(intl, landmark));
}

/** "Top of Sunnegga", or null when nothing with a name is close. */
export function whereaboutsOf(
  intl: IntlShape,
  pkg: ResortPackage,
  spot: LatLng,
): string | null {
  const landmark = landmarkOf(pkg, spot);
  return landmark && landmarkTitle(intl, landmark);
}

export function endTitle(
  intl: IntlShape,
  pkg: ResortPackage,
  end: RouteEnd,
): string {
  return (
    end.name ||
    (whereaboutsOf(intl, pkg, end) ?? intl.formatMessage(m.barePoint))
  );
}

export function poiEnd(
  intl: IntlShape,
  pkg: ResortPackage,
  poi: Poi,
): RouteEnd {
  const {id, lat, lng, altitudeM} = poi;
  const name = placeTitle(intl, pkg, poi);
  return {kind: 'poi', id, name, lat, lng, altitudeM};
}
