import {defineMessages, type IntlShape} from 'react-intl';
import type {RouteRefusal} from '../../../shared/routing/types';
import type {RouteOptions} from '../../runtime/planning/conditions';
import {endWords, type Choice} from '../../sharedComponents/routes/ends';

const m = defineMessages({
  raise: {
    id: 'remedy.raise',
    defaultMessage:
      '{colour, select, blue {Allow blue for this route} red {Allow red for this route} other {Allow black for this route}}',
  },
  plan: {id: 'remedy.plan', defaultMessage: 'Show for planning only'},
  allowDrags: {
    id: 'remedy.allowDrags',
    defaultMessage: 'Allow drag lifts once',
  },
  elsewhere: {id: 'remedy.elsewhere', defaultMessage: 'Go somewhere else'},
  move: {
    id: 'remedy.move',
    defaultMessage:
      '{end, select, start {Move the start} other {Move the destination}}',
  },
});

export type Remedy = {label: string} & (
  {ease: RouteOptions} | {choose: Choice}
);

/** The one thing to do about a refusal. */
export function remedyFor(intl: IntlShape, refusal: RouteRefusal): Remedy {
  const {formatMessage} = intl;
  switch (refusal.reason) {
    case 'too_hard':
      return {
        label: formatMessage(m.raise, {colour: refusal.next}),
        ease: {...refusal.remedy, maxDifficulty: refusal.next},
      };
    case 'lift_hours':
      return {label: formatMessage(m.plan), ease: refusal.remedy};
    case 'drag_lift':
      return {
        label: formatMessage(m.allowDrags),
        ease: refusal.remedy,
      };
    case 'avoided':
    case 'closed':
    case 'not_connected':
      return {label: formatMessage(m.elsewhere), choose: {end: 'destination'}};
    case 'outside_area': {
      const {chooseStart, chooseDestination} = endWords;
      const {end} = refusal;
      const message = end === 'start' ? chooseStart : chooseDestination;
      return {label: formatMessage(message), choose: {end}};
    }
    case 'too_far': {
      const {end} = refusal;
      return {
        label: formatMessage(m.move, {end}),
        choose: {end, isOnMap: true},
      };
    }
  }
}
