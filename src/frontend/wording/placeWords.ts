import {defineMessages, type IntlShape} from 'react-intl';
import * as titles from '../../shared/nearby/placeTitle';
import type {Poi, ResortPackage} from '../../shared/resort/model';
import type {RouteEnd} from '../lib/routeEnd';
import {categoryNames, titleWords} from './skiWords';
import {whereText} from './whereWords';

const m = defineMessages({
  unnamed: {
    id: 'place.unnamed',
    defaultMessage:
      '{relation, select, top_of {{category}, top of {landmark}} foot_of {{category}, foot of {landmark}} mid_station_of {{category}, {landmark} mid-station} beside {{category}, beside {landmark}} other {{category}, near {landmark}}}',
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

export function endTitle(
  intl: IntlShape,
  pkg: ResortPackage,
  end: RouteEnd,
): string {
  return (
    end.name ||
    (whereText(intl, pkg, end, 'title') ?? intl.formatMessage(m.barePoint))
  );
}

export function poiEnd(
  intl: IntlShape,
  pkg: ResortPackage,
  poi: Poi,
): RouteEnd {
  const {id, category, lat, lng, altitudeM} = poi;
  const name = placeTitle(intl, pkg, poi);
  return {kind: 'poi', id, category, name, lat, lng, altitudeM};
}
