import {defineMessages, type IntlShape} from 'react-intl';
import type {Cue} from '../../../shared/guidance/types';
import {moveOf, type Move} from '../../wording/guidanceWords';
import type {IconName} from '../Icon';

const m = defineMessages({
  move: {
    id: 'guidance.move',
    defaultMessage:
      '{move, select, keep_left {Keep left} keep_right {Keep right} left {Turn left} right {Turn right} sharp_left {Turn sharp left} sharp_right {Turn sharp right} alight {Get off the lift} finish {To your destination} finish_on_lift {Get off at your destination} other {Go straight on}}',
  },
});

const ICONS: Record<Move, IconName> = {
  straight: 'arrow-up',
  keep_left: 'arrow-top-left',
  keep_right: 'arrow-top-right',
  left: 'arrow-left-top',
  right: 'arrow-right-top',
  sharp_left: 'arrow-u-down-left',
  sharp_right: 'arrow-u-down-right',
  alight: 'exit-run',
  finish: 'flag-checkered',
  finish_on_lift: 'flag-checkered',
};

export function moveIcon(cue: Cue): IconName {
  return ICONS[moveOf(cue)];
}

export function moveText(intl: IntlShape, cue: Cue): string {
  return intl.formatMessage(m.move, {move: moveOf(cue)});
}
