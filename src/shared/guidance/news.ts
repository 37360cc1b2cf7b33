import {targetId} from './closures';
import {nextCue} from './instructions';
import type {GuidanceEvent, TripState} from './types';

/** Within a topic, later news replaces earlier. */
const TOPICS: Record<GuidanceEvent['type'], string> = {
  gps_lost: 'gps',
  gps_back: 'gps',
  corrected: 'goal',
  stop: 'goal',
  route: 'route',
  no_route: 'route',
  off_route: 'route',
  rejoined: 'route',
  reminder: 'route',
  arrived: 'route',
  reported: 'report',
  instruction: 'instruction',
};

/** Each junction and each report is a topic of its own. */
function topicOf(event: GuidanceEvent): string {
  const topic = TOPICS[event.type];
  if (event.type === 'instruction') return `${topic}:${event.cue.key}`;
  return event.type === 'reported'
    ? `${topic}:${targetId(event.target)}`
    : topic;
}

/** Of what a batch of fixes caused, what is still worth saying at its end. */
export function currentNews(
  events: readonly GuidanceEvent[],
  state: TripState,
): GuidanceEvent[] {
  const latest = events.filter(
    (event, i) =>
      !events.slice(i + 1).some(later => topicOf(later) === topicOf(event)),
  );
  const news = latest.filter(({type}) => type !== 'instruction');
  if (state.status === 'arrived')
    return news.filter(({type}) => type === 'arrived');
  if (state.status !== 'following') return news;

  const {course, alongM} = state.progress;
  const next = course.cues.indexOf(nextCue(course, alongM));
  const instructions = course.cues
    .slice(next, next + 2)
    .flatMap(({key, atM}) =>
      latest.flatMap(event =>
        event.type === 'instruction' && event.cue.key === key
          ? {...event, distanceM: Math.max(0, atM - alongM)}
          : [],
      ),
    );
  // A turn that is due comes before a warning of what lies further on.
  const isWarning = ({type}: GuidanceEvent) => type === 'reported';
  return [
    ...news.filter(event => !isWarning(event)),
    ...instructions,
    ...news.filter(isWarning),
  ];
}
