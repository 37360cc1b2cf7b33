import {defineMessages, type IntlShape} from 'react-intl';
import type {SlopeOrLift} from '../../shared/resort/model';
import type {Leg, Route, StepFigures} from '../../shared/routing/types';
import {formatDistance, formatMetres, formatMinutes} from './format';
import {liftKind, liftTitle, liftTypeNames, slopeTitle} from './skiWords';

const m = defineMessages({
  walk: {id: 'step.walk', defaultMessage: 'Walk'},
  walkPast: {id: 'step.walkPast', defaultMessage: 'Walk past {name}'},
  downToMid: {
    id: 'step.downToMid',
    defaultMessage: '{type} down to the mid-station',
  },
  walkDetail: {
    id: 'step.walkDetail',
    defaultMessage:
      '{isOffNetwork, select, true {{length} in a straight line. There may be no path.} other {{length} on foot}}',
  },
  slopeDetail: {
    id: 'step.slopeDetail',
    defaultMessage:
      '{colour, select, green {Green piste} blue {Blue piste} red {Red piste} other {Black piste}} · {length}',
  },
  estimatedDetail: {
    id: 'step.estimatedDetail',
    defaultMessage:
      'Ungraded, about {colour, select, green {green} blue {blue} red {red} other {black}} · {length}',
  },
  skiRouteDetail: {
    id: 'step.skiRouteDetail',
    defaultMessage: 'Ski route, counted as black · {length}',
  },
  stayOn: {id: 'step.stayOn', defaultMessage: 'Stay on {lift}'},
  liftDetail: {
    id: 'step.liftDetail',
    defaultMessage:
      '{getOffAt, select, top {{type} to the top} bottom {{type} down to the bottom} other {{type} to the mid-station}}',
  },
  liftThroughDetail: {
    id: 'step.liftThroughDetail',
    defaultMessage:
      '{getOffAt, select, top {{type} to the top} bottom {{type} down to the bottom} other {{type} to a later station}}. {stations, plural, one {Stay on at the mid-station.} other {Stay on at # stations.}}',
  },
  descent: {id: 'builder.descent', defaultMessage: '{height} down'},
  moment: {id: 'step.moment', defaultMessage: 'under 1 min'},
  longWalk: {id: 'trip.walk', defaultMessage: '{length} on foot'},
  lifts: {
    id: 'trip.lifts',
    defaultMessage:
      '{count, plural, =0 {No lift} one {# lift} other {# lifts}}',
  },
});

/** In ski boots, this much is worth knowing beforehand. */
const LONG_WALK_M = 250;

export function targetTitle(intl: IntlShape, target: SlopeOrLift): string {
  return target.kind === 'slope'
    ? slopeTitle(intl, target.slope)
    : liftTitle(intl, target.lift);
}

export function liftCountText(intl: IntlShape, count: number): string {
  return intl.formatMessage(m.lifts, {count});
}

export function stepTitle(intl: IntlShape, step: Leg): string {
  if (step.kind === 'walk') {
    return step.standsInFor
      ? intl.formatMessage(m.walkPast, {
          name: slopeTitle(intl, step.standsInFor),
        })
      : intl.formatMessage(m.walk);
  }
  const title = targetTitle(intl, step);
  return step.kind === 'lift' && step.isUnderWay
    ? intl.formatMessage(m.stayOn, {lift: title})
    : title;
}

function descentText(intl: IntlShape, descentM: number): string {
  return intl.formatMessage(m.descent, {height: formatMetres(intl, descentM)});
}

export function routeFigures(intl: IntlShape, route: Route): string[] {
  return [
    formatDistance(intl, route.distanceM),
    descentText(intl, route.descentM),
    liftCountText(intl, route.liftCount),
  ];
}

export function stepTime(intl: IntlShape, {minutes}: StepFigures): string {
  return minutes > 0
    ? formatMinutes(intl, minutes)
    : intl.formatMessage(m.moment);
}

/** With its figures, it gives every length and drop, so that the steps add up to the summary. */
export function stepDetail(
  intl: IntlShape,
  step: Leg,
  figures?: StepFigures,
): string {
  const length = formatDistance(intl, (figures ?? step).lengthM);
  return [
    stepKind(intl, step, length),
    ...(figures && step.kind === 'lift' ? [length] : []),
    ...(figures?.descentM ? [descentText(intl, figures.descentM)] : []),
  ].join(' · ');
}

function stepKind(intl: IntlShape, step: Leg, length: string): string {
  switch (step.kind) {
    case 'walk': {
      const isOffNetwork = String(step.isOffNetwork);
      return intl.formatMessage(m.walkDetail, {isOffNetwork, length});
    }
    case 'slope': {
      const {difficulty: colour, kind, isEstimated} = step.slope;
      const graded = isEstimated ? m.estimatedDetail : m.slopeDetail;
      const message = kind === 'ski_route' ? m.skiRouteDetail : graded;
      return intl.formatMessage(message, {colour, length});
    }
    case 'lift': {
      const {getOffAt, stationsPassed: stations} = step;
      const type = intl.formatMessage(liftTypeNames[liftKind(step.lift)]);
      const direct =
        getOffAt === 'mid_station' && step.dropM > 0
          ? m.downToMid
          : m.liftDetail;
      const message = stations > 0 ? m.liftThroughDetail : direct;
      return intl.formatMessage(message, {type, getOffAt, stations});
    }
  }
}

/** "630 m on foot", or null where there is little walking. */
export function longWalkText(intl: IntlShape, {legs}: Route): string | null {
  const walkM = legs
    .filter(({kind}) => kind === 'walk')
    .reduce((sum, {lengthM}) => sum + lengthM, 0);
  return walkM >= LONG_WALK_M
    ? intl.formatMessage(m.longWalk, {length: formatDistance(intl, walkM)})
    : null;
}
