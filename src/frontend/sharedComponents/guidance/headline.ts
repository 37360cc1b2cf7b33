import {defineMessages, type IntlShape} from 'react-intl';
import {outlookOf} from '../../../shared/guidance/outlook';
import type {GuidanceState, TurnCue} from '../../../shared/guidance/types';
import type {Leg} from '../../../shared/routing/types';
import {formatDistance} from '../../wording/format';
import {LIFT_ICONS} from '../../lib/mapIcons';
import {stuckReason} from '../../wording/refusalWords';
import {liftKind} from '../../wording/skiWords';
import type {IconName} from '../Icon';
import {moveIcon, moveText} from './moves';

const m = defineMessages({
  arrived: {id: 'guidance.arrived', defaultMessage: 'You have arrived'},
  noRoute: {id: 'guidance.noRoute', defaultMessage: 'No route from here'},
  keepsTrying: {
    id: 'guidance.keepsTrying',
    defaultMessage: '{reason}. Still trying.',
  },
  waiting: {id: 'guidance.waiting', defaultMessage: 'Waiting for GPS'},
  now: {id: 'guidance.now', defaultMessage: 'Now'},
  board: {id: 'guidance.board', defaultMessage: 'Take the lift'},
});

const NOW_M = 10;

export interface Headline {
  icon: IconName;
  /** Large: the distance, or else how things stand. */
  title: string;
  text: string | null;
  /** The step that the next junction leads onto. */
  next: Leg | null;
  tone: 'brand' | 'success' | 'warning';
}

/** At a fork, part of the step is already behind. */
function restOf({step, atM}: TurnCue): Leg {
  return {...step, lengthM: step.startM + step.lengthM - atM};
}

/** What the card and the Map tab's bar say. */
export function headlineOf(
  intl: IntlShape,
  progress: GuidanceState,
  resortName: string,
): Headline {
  const plain = {text: null, next: null};
  if (progress.hasArrived) {
    const title = intl.formatMessage(m.arrived);
    return {...plain, icon: 'flag-checkered', title, tone: 'success'};
  }
  if (progress.stuck) {
    const reason = stuckReason(intl, progress.stuck.refusal, resortName);
    return {
      icon: 'map-marker-question',
      title: intl.formatMessage(m.noRoute),
      text: intl.formatMessage(m.keepsTrying, {reason}),
      next: null,
      tone: 'warning',
    };
  }
  const outlook = outlookOf(progress);
  if (!outlook) {
    const title = intl.formatMessage(m.waiting);
    return {...plain, icon: 'crosshairs-question', title, tone: 'brand'};
  }
  const {cue, toCueM, toBoard} = outlook;
  if (toBoard) {
    return {
      icon: LIFT_ICONS[liftKind(toBoard.lift)],
      title: intl.formatMessage(m.now),
      text: intl.formatMessage(m.board),
      next: toBoard,
      tone: 'brand',
    };
  }
  return {
    icon: moveIcon(cue),
    title:
      toCueM < NOW_M
        ? intl.formatMessage(m.now)
        : formatDistance(intl, Math.round(toCueM / 5) * 5),
    text: moveText(intl, cue),
    next: cue.action === 'finish' ? null : restOf(cue),
    tone: 'brand',
  };
}
