import {defineMessages, type IntlShape} from 'react-intl';
import {
  clockText,
  sessionsText,
  type DayHours,
} from '../../shared/resort/liftHours';
import type {Slope} from '../../shared/resort/model';
import type {RouteRefusal} from '../../shared/routing/types';
import {formatDistance, formatMinutes} from './format';
import {targetTitle} from './routeWords';
import {liftTitle, slopeTitle} from './skiWords';

type Reason = RouteRefusal['reason'];

const titles = defineMessages<Reason>({
  too_hard: {
    id: 'refusal.tooHard.title',
    defaultMessage: 'No route at your level',
  },
  closed: {id: 'refusal.closed.title', defaultMessage: 'The way is closed'},
  lift_hours: {
    id: 'refusal.liftHours.title',
    defaultMessage: 'A lift will not be running',
  },
  drag_lift: {
    id: 'refusal.dragLift.title',
    defaultMessage: 'No route without a drag lift',
  },
  avoided: {
    id: 'refusal.avoided.title',
    defaultMessage: 'No way round what you avoid',
  },
  not_connected: {
    id: 'refusal.notConnected.title',
    defaultMessage: 'Not connected',
  },
  outside_area: {
    id: 'refusal.outsideArea.title',
    defaultMessage:
      '{end, select, you {You are outside this ski area} start {The start is outside this ski area} other {The destination is outside this ski area}}',
  },
  too_far: {
    id: 'refusal.tooFar.title',
    defaultMessage:
      '{end, select, you {You are away from the pistes} start {The start is away from the pistes} other {The destination is away from the pistes}}',
  },
});

const texts = defineMessages<Reason>({
  too_hard: {
    id: 'refusal.tooHard.text',
    defaultMessage:
      '{colour, select, blue {A blue piste} red {A red piste} other {A black piste}} {isNamed, select, true {is in the way: {name}.} other {with no name is in the way.}} {colour, select, blue {With blues} red {With reds} other {With blacks}} it takes {time}.{hasClosure, select, true { The easier way is closed at {closure}.} other {}}',
  },
  closed: {
    id: 'refusal.closed.text',
    defaultMessage:
      '{kind, select, lift {The lift {name} is closed, and there is no way round it.} other {{name} is closed, and no other piste leads round it.}}',
  },
  lift_hours: {
    id: 'refusal.liftHours.text',
    defaultMessage:
      '{hours, select, none {{name} does not run today.} one {{name} runs from {opensAt} to {closesAt}, and you would reach it outside its hours.} other {{name} runs {sessions}, and you would reach it outside its hours.}}',
  },
  drag_lift: {
    id: 'refusal.dragLift.text',
    defaultMessage: 'The way there needs {name}. With it, it takes {time}.',
  },
  avoided: {
    id: 'refusal.avoided.text',
    defaultMessage:
      'The way there needs {name}, which you are avoiding. With it, it takes {time}.',
  },
  not_connected: {
    id: 'refusal.notConnected.text',
    defaultMessage:
      'No pistes or lifts on this map lead there, at any level. You may need a bus or a walk.',
  },
  outside_area: {
    id: 'refusal.outsideArea.text',
    defaultMessage:
      '{end, select, destination {Choose a destination in {resort}.} other {To plan ahead, choose a start in {resort}.}}',
  },
  too_far: {
    id: 'refusal.tooFar.text',
    defaultMessage:
      '{isTooSteep, select, true {The nearest piste or lift is {distance} away, over ground too steep to walk.} other {The nearest piste or lift is {distance} away, too far to walk.}}',
  },
});

const briefs = defineMessages<Reason>({
  too_hard: {
    id: 'refusal.tooHard.brief',
    defaultMessage:
      '{colour, select, blue {{time}, but needs a blue} red {{time}, but needs a red} other {{time}, but needs a black}}',
  },
  closed: {
    id: 'refusal.closed.brief',
    defaultMessage:
      '{kind, select, lift {Lift closed: {name}} other {Piste closed: {name}}}',
  },
  lift_hours: {
    id: 'refusal.liftHours.brief',
    defaultMessage: 'Lift not running: {name}',
  },
  drag_lift: {
    id: 'refusal.dragLift.brief',
    defaultMessage: '{time}, but needs a drag lift',
  },
  avoided: {
    id: 'refusal.avoided.brief',
    defaultMessage: '{time}, but needs {name}, which you avoid',
  },
  not_connected: {
    id: 'refusal.notConnected.brief',
    defaultMessage: 'Not connected by piste or lift',
  },
  outside_area: {
    id: 'refusal.outsideArea.brief',
    defaultMessage:
      '{end, select, destination {Outside this ski area} other {No route from outside the ski area}}',
  },
  too_far: {
    id: 'refusal.tooFar.brief',
    defaultMessage:
      '{end, select, destination {{isTooSteep, select, true {{distance} from the pistes, too steep to walk} other {{distance} from the pistes}}} other {No piste within a walk of the start}}',
  },
});

/** For a message that selects on `hours`: none, one or several sessions. */
export function liftHoursValues(hours: DayHours): Record<string, string> {
  const sessions = hours ?? [];
  const {opensMs = 0, closesMs = 0} = sessions[0] ?? {};
  return {
    hours: ['none', 'one'][sessions.length] ?? 'several',
    opensAt: clockText(opensMs),
    closesAt: clockText(closesMs),
    sessions: sessionsText(sessions),
  };
}

/** For a message that selects on `isNamed`, so as not to call a piste "Unnamed piste". */
export function slopeValues(
  intl: IntlShape,
  slope: Slope,
): Record<string, string> {
  const isNamed = String(Boolean(slope.name || slope.ref));
  return {isNamed, name: slopeTitle(intl, slope)};
}

function valuesOf(
  intl: IntlShape,
  refusal: RouteRefusal,
): Record<string, string | null> {
  switch (refusal.reason) {
    case 'too_hard':
      return {
        colour: refusal.needed,
        hasClosure: String(refusal.closure !== null),
        closure: refusal.closure && targetTitle(intl, refusal.closure),
        ...slopeValues(intl, refusal.slope),
        time: formatMinutes(intl, refusal.etaMin),
      };
    case 'closed':
      return {
        kind: refusal.target.kind,
        name: targetTitle(intl, refusal.target),
      };
    case 'lift_hours':
    case 'drag_lift':
      return {
        ...('hours' in refusal && liftHoursValues(refusal.hours)),
        name: liftTitle(intl, refusal.lift),
        time: formatMinutes(intl, refusal.etaMin),
      };
    case 'avoided':
      return {
        name: targetTitle(intl, refusal.target),
        time: formatMinutes(intl, refusal.etaMin),
      };
    case 'not_connected':
      return {};
    case 'outside_area':
      return {end: refusal.end};
    case 'too_far':
      return {
        end: refusal.end,
        distance: formatDistance(intl, refusal.distanceM),
        isTooSteep: String(refusal.isTooSteep),
      };
  }
}

/** `skierAt` is the end of the route where the skier stands, which is then spoken of as "you". */
export function refusalWords(
  intl: IntlShape,
  refusal: RouteRefusal,
  resort: string,
  skierAt: 'start' | 'destination' | null = 'start',
): {title: string; text: string} {
  const values = valuesOf(intl, refusal);
  const end = values.end === skierAt ? 'you' : values.end;
  return {
    title: intl.formatMessage(titles[refusal.reason], {end}),
    text: intl.formatMessage(texts[refusal.reason], {...values, resort}),
  };
}

/** A few words for a row: "6 min, but needs a red". */
export function briefRefusal(intl: IntlShape, refusal: RouteRefusal): string {
  return intl.formatMessage(briefs[refusal.reason], valuesOf(intl, refusal));
}

/** Why guidance has no route. It names what is shut, which may be far ahead and not underfoot. */
export function stuckReason(
  intl: IntlShape,
  refusal: RouteRefusal,
  resort: string,
): string {
  return refusal.reason === 'closed' || refusal.reason === 'lift_hours'
    ? briefRefusal(intl, refusal)
    : refusalWords(intl, refusal, resort).title;
}
