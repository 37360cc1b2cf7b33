import {defineMessages, type IntlShape} from 'react-intl';
import type {Remedy, RouteRefusal} from '../../../shared/routing/types';
import {easedBy, withoutStop, type Draft} from '../../runtime/planning/draft';
import {endWords, type Choice} from '../../sharedComponents/routes/ends';
import {targetTitle} from '../../wording/routeWords';
import type {Planned} from './types';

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
  useAvoided: {id: 'remedy.useAvoided', defaultMessage: 'Use {name} once'},
  elsewhere: {id: 'remedy.elsewhere', defaultMessage: 'Go somewhere else'},
  dropStop: {id: 'remedy.dropStop', defaultMessage: 'Remove this stop'},
  move: {
    id: 'remedy.move',
    defaultMessage:
      '{end, select, start {Move the start} other {Move the destination}}',
  },
  also: {
    id: 'remedy.also',
    defaultMessage:
      '{what, select, avoidDragLifts {That way also takes a drag lift.} isPlanningOnly {That way also needs a lift that will not be running.} avoidedIds {That way also uses something that you avoid.} blue {That way also takes a blue piste.} red {That way also takes a red piste.} other {That way also takes a black piste.}}',
  },
});

export type Offer = {label: string} & ({draft: Draft} | {choose: Choice});

/** The part of its remedy that each refusal's own words give. */
const SAID: Partial<Record<RouteRefusal['reason'], keyof Remedy>> = {
  too_hard: 'maxDifficulty',
  lift_hours: 'isPlanningOnly',
  drag_lift: 'avoidDragLifts',
  avoided: 'avoidedIds',
};

/** What else a refusal's remedy changes, so that nothing is allowed unsaid. */
export function sideEffects(intl: IntlShape, refusal: RouteRefusal): string[] {
  if (!('remedy' in refusal)) return [];
  return Object.entries(refusal.remedy)
    .filter(
      ([key, value]) => value !== undefined && key !== SAID[refusal.reason],
    )
    .map(([key, value]) =>
      intl.formatMessage(m.also, {
        what: key === 'maxDifficulty' ? String(value) : key,
      }),
    );
}

/** What is avoided today stays so, but for this route. */
export function remedied(
  {draft, conditions}: Planned,
  {avoidedIds, ...remedy}: Remedy,
): Draft {
  const exemptIds = [
    ...(draft.eased.exemptIds ?? []),
    ...conditions.avoidedIds.filter(id => avoidedIds?.includes(id) === false),
  ];
  return easedBy(draft, {...remedy, exemptIds});
}

/** The one thing to do about a refusal. */
export function remedyFor(
  intl: IntlShape,
  plan: Planned,
  refusal: RouteRefusal,
): Offer {
  const {formatMessage} = intl;
  const {stopIndex} = refusal;
  const isStart = 'end' in refusal && refusal.end === 'start';
  if (stopIndex !== undefined && !('remedy' in refusal) && !isStart) {
    const draft = withoutStop(plan.draft, stopIndex);
    return {label: formatMessage(m.dropStop), draft};
  }
  switch (refusal.reason) {
    case 'too_hard':
      return {
        label: formatMessage(m.raise, {colour: refusal.next}),
        draft: remedied(plan, {...refusal.remedy, maxDifficulty: refusal.next}),
      };
    case 'lift_hours':
      return {
        label: formatMessage(m.plan),
        draft: remedied(plan, refusal.remedy),
      };
    case 'drag_lift':
      return {
        label: formatMessage(m.allowDrags),
        draft: remedied(plan, refusal.remedy),
      };
    case 'avoided':
      return {
        label: formatMessage(m.useAvoided, {
          name: targetTitle(intl, refusal.target),
        }),
        draft: remedied(plan, refusal.remedy),
      };
    case 'closed':
    case 'not_connected':
      return {label: formatMessage(m.elsewhere), choose: {end: 'destination'}};
    case 'outside_area': {
      const {chooseStart, chooseDestination} = endWords;
      const message = isStart ? chooseStart : chooseDestination;
      return {label: formatMessage(message), choose: {end: refusal.end}};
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
