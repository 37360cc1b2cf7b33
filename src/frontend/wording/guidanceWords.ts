import {defineMessages, type IntlShape} from 'react-intl';
import type {
  Cue,
  GuidanceEvent,
  Instruction,
  StepToFollow,
} from '../../shared/guidance/types';
import type {ResortInfo} from '../../shared/resort/model';
import type {Leg, LiftLeg, SlopeLeg, Turn} from '../../shared/routing/types';
import {stuckReason} from './refusalWords';
import {targetTitle} from './routeWords';
import {liftKind, slopeTitle} from './skiWords';
import {warningText} from './warningWords';

// These are spoken, so units are written out and each is a whole sentence.
const m = defineMessages({
  far: {
    id: 'guide.far',
    defaultMessage:
      '{move, select, keep_left {In {metres} metres, keep left.} keep_right {In {metres} metres, keep right.} left {In {metres} metres, turn left.} right {In {metres} metres, turn right.} sharp_left {In {metres} metres, turn sharp left.} sharp_right {In {metres} metres, turn sharp right.} alight {In {metres} metres, get off the lift.} finish {In {metres} metres, you reach your destination.} finish_on_lift {In {metres} metres, get off the lift at your destination.} other {In {metres} metres, go straight on.}}',
  },
  near: {
    id: 'guide.near',
    defaultMessage:
      '{move, select, keep_left {Keep left now.} keep_right {Keep right now.} left {Turn left now.} right {Turn right now.} sharp_left {Turn sharp left now.} sharp_right {Turn sharp right now.} alight {Get off at this station.} other {Go straight on now.}}',
  },
  then: {
    id: 'guide.then',
    defaultMessage:
      '{move, select, keep_left {Then keep left.} keep_right {Then keep right.} left {Then turn left.} right {Then turn right.} sharp_left {Then turn sharp left.} sharp_right {Then turn sharp right.} alight {Then get off the lift.} other {Then go straight on.}}',
  },
  takePiste: {
    id: 'guide.takePiste',
    defaultMessage:
      'Take {name}, {grade, select, green {green} blue {blue} red {red} ski_route {a ski route} other {black}}.',
  },
  stayOnPiste: {
    id: 'guide.stayOnPiste',
    defaultMessage:
      'Stay on {name}, {grade, select, green {green} blue {blue} red {red} ski_route {a ski route} other {black}}.',
  },
  followPiste: {
    id: 'guide.followPiste',
    defaultMessage:
      'Follow {name}, {grade, select, green {green} blue {blue} red {red} ski_route {a ski route} other {black}}.',
  },
  unnamedPiste: {
    id: 'guide.unnamedPiste',
    defaultMessage:
      '{grade, select, green {Follow the green piste.} blue {Follow the blue piste.} red {Follow the red piste.} ski_route {Follow the ski route.} other {Follow the black piste.}}',
  },
  takeLift: {
    id: 'guide.takeLift',
    defaultMessage:
      '{kind, select, chair {Take the chairlift {name}.} gondola {Take the gondola {name}.} drag {Take the drag lift {name}.} cable {Take the cable car {name}.} funicular {Take the funicular {name}.} other {Take the carpet {name}.}}',
  },
  stayOnLift: {id: 'guide.stayOnLift', defaultMessage: 'Stay on the lift.'},
  getOff: {
    id: 'guide.getOff',
    defaultMessage:
      '{where, select, top {Get off at the top.} bottom {Get off at the bottom.} other {{stop, plural, =1 {Get off at the mid-station.} other {Get off at stop number #.}}}}',
  },
  stayThrough: {
    id: 'guide.stayThrough',
    defaultMessage:
      '{count, plural, one {Stay on at the mid-station.} other {Stay on at the # stations on the way.}}',
  },
  walk: {
    id: 'guide.walk',
    defaultMessage:
      '{to, select, destination {Walk {metres} metres to your destination.} unnamed {Walk {metres} metres to the piste.} other {Walk {metres} metres to {name}.}}',
  },
  side: {
    id: 'guide.side',
    defaultMessage:
      '{side, select, left {It is to your left.} right {It is to your right.} other {It is behind you.}}',
  },
  noPath: {id: 'guide.noPath', defaultMessage: 'There may be no path.'},
  route: {
    id: 'guide.route',
    defaultMessage:
      '{why, select, start {Guidance started.} closure {The way ahead has closed. New route.} other {Off route. New route.}}',
  },
  noRoute: {id: 'guide.noRoute', defaultMessage: 'No route from here.'},
  keepsTrying: {
    id: 'guide.keepsTrying',
    defaultMessage: '{reason}. Guidance keeps trying.',
  },
  rejoined: {
    id: 'guide.rejoined',
    defaultMessage: 'You are back on the route.',
  },
  arrived: {id: 'guide.arrived', defaultMessage: 'You have arrived.'},
});

/** What the skier does at a cue, as the messages and icons select it. */
export type Move = Turn | 'alight' | 'finish' | 'finish_on_lift';

export function moveOf(cue: Cue): Move {
  if (cue.action === 'finish')
    return cue.isOnLift ? 'finish_on_lift' : 'finish';
  return cue.action === 'alight' ? 'alight' : cue.turn;
}

const roundMetres = (metres: number): number =>
  Math.max(10, Math.round(metres / 10) * 10);

const isUnnamed = (leg: Leg): boolean =>
  leg.kind === 'slope' && !leg.slope.name && !leg.slope.ref;

type Manner = 'take' | 'stay' | 'follow';

function pisteSentence(
  intl: IntlShape,
  step: SlopeLeg,
  manner: Manner,
): string {
  const {slope} = step;
  const named = {take: m.takePiste, stay: m.stayOnPiste, follow: m.followPiste};
  return intl.formatMessage(isUnnamed(step) ? m.unnamedPiste : named[manner], {
    name: slopeTitle(intl, slope),
    grade: slope.kind === 'ski_route' ? slope.kind : slope.difficulty,
  });
}

function liftSentences(intl: IntlShape, step: LiftLeg): string[] {
  const {lift, getOffAt: where, stationsPassed: count, isUnderWay} = step;
  const name = lift.name || (lift.ref ?? '');
  const take = intl.formatMessage(m.takeLift, {kind: liftKind(lift), name});
  return [
    // A lift with no name leaves a space before the full stop.
    isUnderWay ? intl.formatMessage(m.stayOnLift) : take.replace(/ \.$/, '.'),
    ...(count > 0 && where !== 'mid_station'
      ? [intl.formatMessage(m.stayThrough, {count})]
      : []),
    intl.formatMessage(m.getOff, {where, stop: count + 1}),
  ];
}

function waySentences(
  intl: IntlShape,
  {step, following}: StepToFollow,
  manner: Manner,
): string[] {
  if (step.kind === 'slope') return [pisteSentence(intl, step, manner)];
  if (step.kind === 'lift') return liftSentences(intl, step);
  const goal = following?.kind === 'walk' ? null : following;
  const walk = intl.formatMessage(m.walk, {
    metres: roundMetres(step.lengthM),
    to: !goal ? 'destination' : isUnnamed(goal) ? 'unnamed' : 'named',
    name: goal && targetTitle(intl, goal),
  });
  return step.isOffNetwork ? [walk, intl.formatMessage(m.noPath)] : [walk];
}

function instructionSentences(
  intl: IntlShape,
  {cue, stage, distanceM, then}: Instruction,
): string[] {
  const metres = roundMetres(Math.min(distanceM, 100));
  const opening = intl.formatMessage(m[stage], {move: moveOf(cue), metres});
  if (cue.action === 'finish') return [opening];
  const next = (move: string) => intl.formatMessage(m.then, {move});
  return [
    opening,
    ...(cue.action === 'alight' ? [next(cue.turn)] : []),
    ...waySentences(intl, cue, cue.action === 'stay' ? 'stay' : 'take'),
    ...(then ? [next(moveOf(then))] : []),
  ];
}

/** The first sentence is a notification's title. */
export function eventSentences(
  intl: IntlShape,
  event: GuidanceEvent,
  resort: ResortInfo,
): string[] {
  switch (event.type) {
    case 'instruction':
      return instructionSentences(intl, event);
    case 'route':
      return [
        intl.formatMessage(m.route, {why: event.why}),
        ...(event.side ? [intl.formatMessage(m.side, {side: event.side})] : []),
        ...waySentences(intl, event.way, 'follow'),
        ...event.warnings.map(warning =>
          warningText(intl, warning, resort.timezone),
        ),
      ];
    case 'no_route': {
      const reason = stuckReason(intl, event.refusal, resort.name);
      return [
        intl.formatMessage(m.noRoute),
        intl.formatMessage(m.keepsTrying, {reason}),
      ];
    }
    default:
      return [intl.formatMessage(m[event.type])];
  }
}
