import {defineMessages, type IntlShape} from 'react-intl';
import type {Cue, Side} from '../../../shared/guidance/types';
import {moveOf, type Move} from '../../wording/guidanceWords';
import type {IconName} from '../Icon';

const m = defineMessages({
  move: {
    id: 'guidance.move',
    defaultMessage:
      '{move, select, keep_left {Keep left} keep_right {Keep right} left {Turn left} right {Turn right} sharp_left {Turn sharp left} sharp_right {Turn sharp right} alight {Get off the lift} finish {To your destination} finish_on_lift {Get off at your destination} other {Go straight on}}',
  },
  toStop: {
    id: 'guidance.toStop',
    defaultMessage:
      '{isOnLift, select, true {Get off at your stop} other {To your stop}}',
  },
  side: {
    id: 'guidance.side',
    defaultMessage:
      '{side, select, left {To your left} right {To your right} other {Behind you}}',
  },
});

const SIDE_ICONS: Record<Side, IconName> = {
  left: 'arrow-left',
  right: 'arrow-right',
  behind: 'arrow-down',
};

const ICONS: Record<Move, IconName> = {
  straight: 'arrow-up',
  keep_left: 'arrow-top-left',
  keep_right: 'arrow-top-right',
  left: 'arrow-left-top',
  right: 'arrow-right-top',
  sharp_left: 'arrow-u-down-left',
  sharp_right: 'arrow-u-down-right',
  alight: 'ski',
  finish: 'flag-checkered',
  finish_on_lift: 'flag-checkered',
};

interface Shown {
  icon: IconName;
  text: string;
}

export function moveShown(intl: IntlShape, cue: Cue): Shown {
  if (cue.action === 'stop') {
    return {
      icon: 'flag',
      text: intl.formatMessage(m.toStop, {isOnLift: String(cue.isOnLift)}),
    };
  }
  const move = moveOf(cue);
  return {icon: ICONS[move], text: intl.formatMessage(m.move, {move})};
}

export function sideShown(intl: IntlShape, side: Side): Shown {
  return {icon: SIDE_ICONS[side], text: intl.formatMessage(m.side, {side})};
}
