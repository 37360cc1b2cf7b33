import {defineMessages, type IntlShape} from 'react-intl';
import type {LatLng} from '../../shared/geo/types';
import {neighbourOf, type Neighbour} from '../../shared/nearby/neighbour';
import * as titles from '../../shared/nearby/placeTitle';
import type {Poi, ResortPackage} from '../../shared/resort/model';
import type {RouteEnd} from '../lib/routeEnd';
import {categoryNames, titleWords} from './skiWords';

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
  toiletsAt: {id: 'place.toiletsAt', defaultMessage: 'Toilets, {name}'},
  likelyToiletsInside: {
    id: 'place.likelyToiletsInside',
    defaultMessage: 'Likely toilets in {venue}',
  },
  likely: {
    id: 'place.likely',
    defaultMessage:
      '{what, select, toilets {Likely toilets} other {Lift staff}}',
  },
  toiletsInside: {
    id: 'place.toiletsInside',
    defaultMessage: 'Toilets in {venue}',
  },
});

function placeWords(intl: IntlShape): titles.PlaceWords {
  const {formatMessage} = intl;
  return {
    ...titleWords(intl),
    category: category => formatMessage(categoryNames[category]),
    toiletsIn: venue => formatMessage(m.toiletsInside, {venue}),
    toiletsAt: name => formatMessage(m.toiletsAt, {name}),
    likelyToiletsIn: venue => formatMessage(m.likelyToiletsInside, {venue}),
    likely: what => formatMessage(m.likely, {what}),
    located: (category, relation, landmark) =>
      formatMessage(m.unnamed, {category, relation, landmark}),
  };
}

export function placeTitle(
  intl: IntlShape,
  pkg: ResortPackage,
  poi: Poi,
): string {
  return titles.placeTitle(pkg, poi, placeWords(intl));
}

export function neighbourText(intl: IntlShape, near: Neighbour): string {
  return intl.formatMessage(m.point, {
    relation: near.relation,
    landmark: titles.neighbourTitle(near, titleWords(intl)),
  });
}

/** "Top of Sunnegga", or null when nothing with a name is close. */
export function whereaboutsOf(
  intl: IntlShape,
  pkg: ResortPackage,
  spot: LatLng,
): string | null {
  const near = neighbourOf(pkg, spot);
  return near && neighbourText(intl, near);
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
