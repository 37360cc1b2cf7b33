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

/** Of what a batch of fixes caused, what is still worth saying at its end. */
export function currentNews(
  events: readonly GuidanceEvent[],
  state: TripState,
): GuidanceEvent[] {
  const latest = events.filter(
    ({type}, i) =>
      !events.slice(i + 1).some(later => TOPICS[later.type] === TOPICS[type]),
  );
  const news = latest.filter(({type}) => type !== 'instruction');
  if (state.status === 'arrived')
    return news.filter(({type}) => type === 'arrived');
  if (state.status !== 'following') return news;

  const {course, alongM} = state.progress;
  const cue = nextCue(course, alongM);
  const instruction = latest.flatMap(event =>
    event.type === 'instruction' && event.cue.key === cue.key
      ? {...event, distanceM: Math.max(0, cue.atM - alongM)}
      : [],
  );
  // A turn that is due comes before a warning of what lies further on.
  const isWarning = ({type}: GuidanceEvent) => type === 'reported';
  return [
    ...news.filter(event => !isWarning(event)),
    ...instruction,
    ...news.filter(isWarning),
  ];
}
