import {defineMessages, type IntlShape} from 'react-intl';
import {distanceM, vertexSpot} from '../../shared/geo/measure';
import type {LatLng} from '../../shared/geo/types';
import type {ResortPackage} from '../../shared/resort/model';
import type {LandmarkKind} from '../../shared/resort/vocabulary';
import {arrivalAt} from '../../shared/routing/ends/arrival';
import {featureLine} from '../../shared/scene/overlayScene';
import type {Found} from '../../shared/search/ResortSearch';
import {poiEnd} from './placeWords';
import type {RouteEnd} from '../lib/routeEnd';
import {targetTitle} from './routeWords';
import {categoryNames, liftKind, liftTypeNames} from './skiWords';

const m = defineMessages({
  piste: {
    id: 'feature.piste',
    defaultMessage:
      '{colour, select, green {Green} blue {Blue} red {Red} other {Black}} piste',
  },
  ski_route: {
    id: 'feature.skiRoute',
    defaultMessage: 'Ski route, counts as black',
  },
  off_piste: {id: 'feature.offPiste', defaultMessage: 'Off-piste'},
});

const landmarkKindNames = defineMessages<LandmarkKind>({
  village: {id: 'landmark.village', defaultMessage: 'Village'},
  peak: {id: 'landmark.peak', defaultMessage: 'Peak'},
  pass: {id: 'landmark.pass', defaultMessage: 'Pass'},
});

/** "Red piste", "Chairlift", "Toilets" or "Village". */
export function featureKind(intl: IntlShape, feature: Found): string {
  if (feature.kind === 'landmark') {
    return intl.formatMessage(landmarkKindNames[feature.landmark.kind]);
  }
  if (feature.kind === 'slope') {
    const {kind, difficulty} = feature.slope;
    return intl.formatMessage(m[kind], {colour: difficulty});
  }
  return intl.formatMessage(
    feature.kind === 'lift'
      ? liftTypeNames[liftKind(feature.lift)]
      : categoryNames[feature.poi.category],
  );
}

/** Where a route to a feature ends: where skiers arrive in a village, at a place, a lift's foot or a piste's top, or else at its point or station nearest to `near`. */
export function featureEnd(
  intl: IntlShape,
  pkg: ResortPackage,
  feature: Found,
  near?: LatLng,
): RouteEnd {
  if (feature.kind === 'landmark') {
    const {id, name} = feature.landmark;
    return {...arrivalAt(pkg, feature.landmark), kind: 'landmark', id, name};
  }
  if (feature.kind === 'poi') return poiEnd(intl, pkg, feature.poi);
  const spots = featureLine(pkg, feature)
    .filter(
      (_, i, {length}) =>
        feature.kind === 'slope' ||
        [0, ...feature.lift.midStations, length - 1].includes(i),
    )
    .map(vertexSpot);
  if (near) spots.sort((a, b) => distanceM(a, near) - distanceM(b, near));
  const {id} = feature.kind === 'lift' ? feature.lift : feature.slope;
  return {
    ...spots[0]!,
    kind: feature.kind,
    id,
    name: targetTitle(intl, feature),
  };
}
