import {runsAt} from '../resort/liftHours';
import type {Place} from '../routing/ends/place';
import {shortcutBetween} from '../routing/ends/shortcuts';
import {totalMs} from '../routing/ends/stretch';
import {etaMinutes} from '../routing/network/pace';
import {CLOSED, HAS_HOURS} from '../routing/network/traits';
import type {Rules} from '../routing/search/rules';
import {Approach} from '../routing/trips/Approach';
import {sectionsOf} from '../routing/trips/sections';
import type {RouteRequest} from '../routing/types';
import type {Detour} from './types';

/** Returns what gives the least that a place adds to a route as a stop. It costs two searches a section. */
export function detoursFrom(
  rules: Rules,
  route: Pick<RouteRequest, 'from' | 'to' | 'via'>,
): (place: Place) => Detour | null {
  const found = sectionsOf(rules, route, true);
  if (!found.at(-1)!.trip) return () => null;
  const sections = found.map(({trips, goal, trip}) => ({
    trips,
    usualMs: trip!.arrival.ms,
    approach: new Approach(asAt(trips.reach.rules, trip!.arrival.ms), goal),
  }));
  const routeMs = sections.reduce((sum, {usualMs}) => sum + usualMs, 0);

  return place => {
    let leastMs = Infinity;
    let stopIndex = -1;
    let arriveAt = 0;
    sections.forEach(({trips, usualMs, approach}, i) => {
      const arrival = trips.to(place)?.arrival;
      if (!arrival || arrival.ms - usualMs >= leastMs) return;
      const addedMs = arrival.ms + onwardMs(approach, place) - usualMs;
      if (addedMs < leastMs) {
        leastMs = addedMs;
        stopIndex = i;
        arriveAt = trips.reach.rules.departAt + arrival.ms;
      }
    });
    if (stopIndex < 0) return null;
    const addedMin = etaMinutes(routeMs + leastMs) - etaMinutes(routeMs);
    return {addedMin: Math.max(0, addedMin), stopIndex, arriveAt};
  };
}

/** A search backwards cannot know when a lift is reached, so those count that run at one moment. */
function asAt(rules: Rules, elapsedMs: number): Rules {
  if (!(rules.barred & HAS_HOURS)) return rules;
  const traits = rules.traits.map((own, edge) =>
    own & HAS_HOURS && !runsAt(rules.hours[edge]!, rules.clockMs + elapsedMs)
      ? own | CLOSED
      : own,
  );
  return {...rules, traits, barred: rules.barred & ~HAS_HOURS};
}

function onwardMs(approach: Approach, place: Place): number {
  const shortcut = shortcutBetween(approach.rules, place, approach.goal);
  const directMs = shortcut ? totalMs(shortcut) : Infinity;
  const departure = approach.departureFrom(place);
  return departure && departure.ms < directMs
    ? departure.ms - approach.tree.extraMs[departure.node]!
    : directMs;
}
