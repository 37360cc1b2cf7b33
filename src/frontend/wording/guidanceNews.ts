import {defineMessages, type IntlShape} from 'react-intl';
import type {GuidanceEvent, RouteReason} from '../../shared/guidance/types';
import type {ResortPackage} from '../../shared/resort/model';
import {isPerson, riddenLift, type RouteEnd} from '../lib/routeEnd';
import {
  instructionSentences,
  onwardSentences,
  spokenDistance,
} from './guidanceWords';
import {endTitle} from './placeWords';
import {stuckReason} from './refusalWords';
import {targetTitle} from './routeWords';
import {liftTitle} from './skiWords';
import {warningText} from './warningWords';
import {resortName} from './resortWords';

// What guidance says besides the way. These are spoken, so each is a whole sentence.
const m = defineMessages({
  route: {
    id: 'guide.route',
    defaultMessage:
      '{why, select, start {Guidance started.} closure {The way ahead has closed. New route.} other {Off route. New route.}}',
  },
  newRoute: {id: 'guide.newRoute', defaultMessage: 'New route.'},
  moved: {id: 'guide.moved', defaultMessage: '{name} has moved.'},
  onLift: {
    id: 'guide.onLift',
    defaultMessage:
      '{name} is on {lift}. The route leads to where they get off.',
  },
  corrected: {
    id: 'guide.corrected',
    defaultMessage: 'The position of {name} has been corrected by {distance}.',
  },
  noRoute: {id: 'guide.noRoute', defaultMessage: 'No route from here.'},
  keepsTrying: {
    id: 'guide.keepsTrying',
    defaultMessage: '{reason}. Guidance keeps trying.',
  },
  off_route: {id: 'guide.offRoute', defaultMessage: 'You are off the route.'},
  rejoined: {
    id: 'guide.rejoined',
    defaultMessage: 'You are back on the route.',
  },
  reported: {
    id: 'guide.reported',
    defaultMessage: 'Skiers report that {name}, on your way, is closed.',
  },
  wayRound: {
    id: 'guide.wayRound',
    defaultMessage:
      '{minutes, plural, =0 {The app offers a way round that takes no longer.} one {The app offers a way round that takes # minute more.} other {The app offers a way round that takes # minutes more.}}',
  },
  noWayRound: {
    id: 'guide.noWayRound',
    defaultMessage: 'There is no way round.',
  },
  gps_lost: {
    id: 'guide.gpsLost',
    defaultMessage: 'GPS is too weak. No instructions until it is back.',
  },
  gps_back: {id: 'guide.gpsBack', defaultMessage: 'GPS is back.'},
  stop: {
    id: 'guide.stop',
    defaultMessage: 'You have reached your stop: {name}.',
  },
  arrived: {id: 'guide.arrived', defaultMessage: 'You have arrived.'},
});

const endings = defineMessages({
  expired: {
    id: 'guidance.expired',
    defaultMessage: 'Guidance has been on for {hours} hours, and has stopped.',
  },
  leftResort: {
    id: 'guidance.leftResort',
    defaultMessage: 'Guidance has stopped, as its ski area is no longer open.',
  },
  friendGone: {
    id: 'guidance.friendGone',
    defaultMessage:
      'Guidance has stopped, as this person is no longer your friend.',
  },
  safe: {
    id: 'guidance.safe',
    defaultMessage:
      'Guidance has stopped, as your friend says that they are safe.',
  },
});

export type Ending = keyof typeof endings;

export function endingText(
  intl: IntlShape,
  why: Ending,
  hours: number,
): string {
  return intl.formatMessage(endings[why], {hours});
}

/** The trip that the news is about. */
interface Setting {
  pkg: ResortPackage;
  to: RouteEnd;
  via: readonly RouteEnd[];
}

/** "Ben is on Anayet. The route leads to where they get off.", or null for someone on the ground. */
export function onLiftText(
  intl: IntlShape,
  pkg: ResortPackage,
  end: RouteEnd,
): string | null {
  const lift = riddenLift(pkg, end, Date.now());
  return lift
    ? intl.formatMessage(m.onLift, {
        name: end.name,
        lift: liftTitle(intl, lift),
      })
    : null;
}

export function reportedText(
  intl: IntlShape,
  {
    target,
    addedMin,
  }: Pick<Extract<GuidanceEvent, {type: 'reported'}>, 'target' | 'addedMin'>,
): [warning: string, remedy: string] {
  return [
    intl.formatMessage(m.reported, {name: targetTitle(intl, target)}),
    addedMin === null
      ? intl.formatMessage(m.noWayRound)
      : intl.formatMessage(m.wayRound, {minutes: addedMin}),
  ];
}

function reasonSentences(
  intl: IntlShape,
  why: RouteReason,
  {pkg, to}: Setting,
): string[] {
  const onLift = onLiftText(intl, pkg, to);
  const newRoute = intl.formatMessage(m.newRoute);
  switch (why) {
    case 'start':
      return [intl.formatMessage(m.route, {why}), ...(onLift ? [onLift] : [])];
    case 'closure':
    case 'strayed':
      return [intl.formatMessage(m.route, {why})];
    case 'outdated':
      return isPerson(to)
        ? [onLift ?? intl.formatMessage(m.moved, {name: to.name}), newRoute]
        : [newRoute];
    default:
      return [newRoute];
  }
}

function eventSentences(
  intl: IntlShape,
  event: GuidanceEvent,
  setting: Setting,
): string[] {
  const {pkg, to, via} = setting;
  const end = via.length > 0 ? 'stop' : 'finish';
  switch (event.type) {
    case 'instruction':
      return instructionSentences(intl, event, end);
    case 'reminder':
      return onwardSentences(intl, event.onward, end);
    case 'route':
      return [
        ...reasonSentences(intl, event.why, setting),
        ...onwardSentences(intl, event.onward, end),
        ...event.warnings.map(warning =>
          warningText(intl, warning, pkg.resort.timezone),
        ),
      ];
    case 'no_route': {
      const reason = stuckReason(
        intl,
        event.refusal,
        resortName(intl, pkg.resort),
      );
      return [
        intl.formatMessage(m.noRoute),
        intl.formatMessage(m.keepsTrying, {reason}),
      ];
    }
    case 'reported':
      return reportedText(intl, event);
    case 'corrected': {
      const distance = spokenDistance(intl, event.byM);
      return [intl.formatMessage(m.corrected, {name: to.name, distance})];
    }
    case 'stop': {
      const name = endTitle(intl, pkg, {kind: 'point', ...event.at});
      return [intl.formatMessage(m.stop, {name})];
    }
    default:
      return [intl.formatMessage(m[event.type])];
  }
}

/** The first sentence is a notification's title. */
export function newsSentences(
  intl: IntlShape,
  news: GuidanceEvent[],
  setting: Setting,
): string[] {
  return news.flatMap(event => eventSentences(intl, event, setting));
}
