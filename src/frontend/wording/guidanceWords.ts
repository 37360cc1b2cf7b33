import {defineMessages, type IntlShape} from 'react-intl';
import type {
  Cue,
  EndCue,
  Instruction,
  Onward,
} from '../../shared/guidance/types';
import {hasSign} from '../../shared/resort/joinPistes';
import type {WayAhead} from '../../shared/routing/describe/ways';
import type {Leg, LiftLeg, SlopeLeg, Turn} from '../../shared/routing/types';
import {targetTitle} from './routeWords';
import {liftKind, slopeTitle} from './skiWords';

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
  farStop: {
    id: 'guide.farStop',
    defaultMessage:
      '{isOnLift, select, true {In {metres} metres, get off the lift at your stop.} other {In {metres} metres, you reach your stop.}}',
  },
  walkToStop: {
    id: 'guide.walkToStop',
    defaultMessage: 'Walk {metres} metres to your stop.',
  },
  towards: {id: 'guide.towards', defaultMessage: 'It leads to {name}.'},
  keepGoing: {
    id: 'guide.keepGoing',
    defaultMessage: 'Keep going for {distance}.',
  },
  distance: {
    id: 'guide.distance',
    defaultMessage:
      '{unit, select, km {{km, plural, one {# kilometre} other {# kilometres}}} other {{metres} metres}}',
  },
});

/** With longer to go than this, silence could be taken for a fault. */
const LONG_M = 600;

/** What the skier does at a cue, as the messages and icons select it. */
export type Move = Turn | 'alight' | 'finish' | 'finish_on_lift';

/** What the section that is being guided ends with. */
type End = EndCue['action'];

export function moveOf(cue: Cue): Move {
  if ('turn' in cue) return cue.action === 'alight' ? 'alight' : cue.turn;
  return cue.isOnLift ? 'finish_on_lift' : 'finish';
}

const roundMetres = (metres: number): number =>
  Math.max(10, Math.round(metres / 10) * 10);

const isUnnamed = (leg: Leg): boolean =>
  leg.kind === 'slope' && !hasSign(leg.slope);

export function spokenDistance(intl: IntlShape, metres: number): string {
  return intl.formatMessage(m.distance, {
    unit: metres < 950 ? 'm' : 'km',
    metres: metres < 200 ? roundMetres(metres) : Math.round(metres / 50) * 50,
    km: Math.round(metres / 100) / 10,
  });
}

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
  {leg, towards}: WayAhead,
  {manner, clearM, end}: {manner: Manner; clearM: number; end: End},
): string[] {
  if (leg.kind === 'lift') return liftSentences(intl, leg);
  const name = towards && towards.kind !== 'walk' && targetTitle(intl, towards);
  if (leg.kind === 'slope') {
    const distance = spokenDistance(intl, clearM);
    return [
      pisteSentence(intl, leg, manner),
      ...(name ? [intl.formatMessage(m.towards, {name})] : []),
      ...(clearM > LONG_M ? [intl.formatMessage(m.keepGoing, {distance})] : []),
    ];
  }
  const walk = intl.formatMessage(
    !towards && end === 'stop' ? m.walkToStop : m.walk,
    {
      metres: roundMetres(leg.lengthM),
      to: !towards ? 'destination' : isUnnamed(towards) ? 'unnamed' : 'named',
      name,
    },
  );
  return leg.isOffNetwork ? [walk, intl.formatMessage(m.noPath)] : [walk];
}

export function onwardSentences(
  intl: IntlShape,
  {side, way, clearM}: Onward,
  end: End,
): string[] {
  return [
    ...(side ? [intl.formatMessage(m.side, {side})] : []),
    ...(way ? waySentences(intl, way, {manner: 'follow', clearM, end}) : []),
  ];
}

export function instructionSentences(
  intl: IntlShape,
  {cue, stage, distanceM, then, clearM}: Instruction,
  end: End,
): string[] {
  const metres = roundMetres(
    distanceM <= 110 ? Math.min(distanceM, 100) : distanceM,
  );
  const opening = intl.formatMessage(m[stage], {move: moveOf(cue), metres});
  if (!('turn' in cue)) {
    const isOnLift = String(cue.isOnLift);
    return [
      cue.action === 'stop'
        ? intl.formatMessage(m.farStop, {isOnLift, metres})
        : opening,
    ];
  }
  const next = (move: string) => intl.formatMessage(m.then, {move});
  const manner = cue.action === 'stay' ? 'stay' : 'take';
  return [
    opening,
    ...(cue.action === 'alight' ? [next(cue.turn)] : []),
    ...waySentences(intl, cue.way, {manner, clearM, end}),
    ...(then ? [next(moveOf(then))] : []),
  ];
}
