import {rulerAt} from '../src/shared/geo/measure';
import type {Fix} from '../src/shared/geo/types';
import {guide} from '../src/shared/guidance/guide';
import {beginTrip} from '../src/shared/guidance/trip';
import type {
  Cue,
  GuidanceEvent,
  TripState,
  GuidanceUpdate,
} from '../src/shared/guidance/types';
import type {ResortPackage} from '../src/shared/resort/model';
import {planRoute} from '../src/shared/routing/planRoute';
import type {Route} from '../src/shared/routing/types';

export const ANY_PISTE = {
  level: 'expert',
  departAt: 0,
  isPlanningOnly: true,
} as const;

/**
 * A skier took the route if they never got further than this from it, and
 * passed as close to all of it. It is well above the 40 m that reroutes, so
 * that the judgement does not repeat the rule that it judges.
 */
export const SAME_WAY_M = 75;

type Point = [number, number];

function furthestM(points: Point[], line: Point[]): number {
  const ruler = rulerAt(line[0]![1]);
  return Math.max(
    ...points.map(point =>
      ruler.distance(point, ruler.pointOnLine(line, point).point),
    ),
  );
}

/** Our route between a recording's ends, and how far the two ever lie apart. */
export function routeBeside(pkg: ResortPackage, fixes: Fix[]) {
  const [from, to] = [fixes[0]!, fixes.at(-1)!];
  const {route} = planRoute(pkg, {...ANY_PISTE, from, to});
  if (!route) return null;
  const track = fixes.map(({lng, lat}): Point => [lng, lat]);
  const line = route.legs.flatMap(({geometry}) =>
    geometry.map(([lng, lat]): Point => [lng, lat]),
  );
  const apartM = Math.max(furthestM(track, line), furthestM(line, track));
  return {route, fixes, apartM};
}

function cuesPassed(
  {progress: from}: TripState,
  {progress: to}: TripState,
): Cue[] {
  if (!from || from.course !== to?.course) return [];
  return from.course.cues
    .slice(0, -1)
    .filter(({atM}) => atM >= from.alongM && atM < to.alongM);
}

/** Guides along recorded fixes. `around` wraps the handling of each. */
export function replay(
  pkg: ResortPackage,
  {route, fixes}: {route: Route; fixes: Fix[]},
  around: (
    handle: () => GuidanceUpdate,
    before: TripState,
  ) => GuidanceUpdate = handle => handle(),
) {
  const surroundings = {pkg, conditions: ANY_PISTE};
  const goal = {kind: 'place', to: fixes.at(-1)!, via: []} as const;
  const begun = beginTrip(goal, route, surroundings);
  let {state} = begun;
  const turns = state.progress!.course.cues.slice(0, -1);
  const events: (GuidanceEvent & {fix: Fix})[] = begun.events
    .filter(({type}) => type === 'instruction')
    .map(event => ({...event, fix: fixes[0]!}));
  const passed: Cue[] = [];
  for (const fix of fixes) {
    if (state.status === 'arrived') break;
    const outcome = around(() => guide(state, fix, surroundings), state);
    passed.push(...cuesPassed(state, outcome.state));
    state = outcome.state;
    events.push(...outcome.events.map(event => ({...event, fix})));
  }
  const marks = events.flatMap(event =>
    event.type === 'instruction' ? `${event.stage}:${event.cue.key}` : [],
  );
  const announced = new Set(marks.map(mark => mark.split(':')[1]));
  return {
    events,
    hasArrived: state.status === 'arrived',
    hours: (state.track.trail.at(-1)!.at - fixes[0]!.at) / 3_600_000,
    reroutes: events.filter(({type}) => ['route', 'no_route'].includes(type)),
    repeats: marks.length - new Set(marks).size,
    junctions: route.junctions.length,
    /** Of whichever route was being guided at the time. */
    passedUntold: passed.filter(({key}) => !announced.has(key)),
    /** Of the first route, even where another has replaced it. */
    unannounced: turns.filter(({key}) => !announced.has(key)),
  };
}
