import {defineMessages, type IntlShape} from 'react-intl';
import {outlookOf} from '../../../shared/guidance/outlook';
import type {TripState} from '../../../shared/guidance/types';
import type {WayAhead} from '../../../shared/routing/describe/ways';
import {formatDistance} from '../../wording/format';
import {LIFT_ICONS} from '../../lib/mapIcons';
import {stuckReason} from '../../wording/refusalWords';
import {stepTitle, targetTitle} from '../../wording/routeWords';
import {liftKind} from '../../wording/skiWords';
import type {IconName} from '../Icon';
import {moveShown, sideShown} from './moves';

const m = defineMessages({
  arrived: {id: 'guidance.arrived', defaultMessage: 'You have arrived'},
  noRoute: {id: 'guidance.noRoute', defaultMessage: 'No route from here'},
  keepsTrying: {
    id: 'guidance.keepsTrying',
    defaultMessage: '{reason}. Still trying.',
  },
  waiting: {id: 'guidance.waiting', defaultMessage: 'Waiting for GPS'},
  towards: {id: 'guidance.towards', defaultMessage: 'Towards {name}'},
  now: {id: 'guidance.now', defaultMessage: 'Now'},
  board: {id: 'guidance.board', defaultMessage: 'Take the lift'},
});

const NOW_M = 10;

export interface Headline {
  icon: IconName;
  /** Large: the distance, or else how things stand. */
  title: string;
  text: string | null;
  /** The way that the next junction leads onto. */
  next: WayAhead | null;
  tone: 'brand' | 'success' | 'warning';
}

/** A piste without a sign goes by where it leads. */
export function wayTitle(intl: IntlShape, {leg, towards}: WayAhead): string {
  return leg.kind === 'slope' && towards && towards.kind !== 'walk'
    ? intl.formatMessage(m.towards, {name: targetTitle(intl, towards)})
    : stepTitle(intl, leg);
}

/** What the card and the Map tab's bar say. */
export function headlineOf(
  intl: IntlShape,
  trip: TripState,
  resortName: string,
): Headline {
  const plain = {text: null, next: null};
  if (trip.status === 'arrived') {
    const title = intl.formatMessage(m.arrived);
    return {...plain, icon: 'flag-checkered', title, tone: 'success'};
  }
  if (trip.status === 'stuck') {
    const reason = stuckReason(intl, trip.refusal, resortName);
    return {
      icon: 'map-marker-question',
      title: intl.formatMessage(m.noRoute),
      text: intl.formatMessage(m.keepsTrying, {reason}),
      next: null,
      tone: 'warning',
    };
  }
  if (trip.status === 'planning') {
    const title = intl.formatMessage(m.waiting);
    return {...plain, icon: 'crosshairs-question', title, tone: 'brand'};
  }
  const {way, side, cue, toCueM, toBoard} = outlookOf(trip);
  if (side) {
    const title = intl.formatMessage(m.now);
    return {...sideShown(intl, side), title, next: way, tone: 'brand'};
  }
  if (toBoard) {
    return {
      icon: LIFT_ICONS[liftKind(toBoard.lift)],
      title: intl.formatMessage(m.now),
      text: intl.formatMessage(m.board),
      next: {leg: toBoard, towards: null},
      tone: 'brand',
    };
  }
  return {
    ...moveShown(intl, cue),
    title:
      toCueM < NOW_M
        ? intl.formatMessage(m.now)
        : formatDistance(intl, Math.round(toCueM / 5) * 5),
    next: 'turn' in cue ? cue.way : null,
    tone: 'brand',
  };
}

export function endingHeadline(ending: string): Headline {
  return {
    icon: 'alert-outline',
    title: ending,
    text: null,
    next: null,
    tone: 'warning',
  };
}
