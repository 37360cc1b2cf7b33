// Plans a route: ties its two ends to the network, searches between them, and describes
// the result as data with no sentences. docs/routing.md has the rules.

import type {ResortPackage} from '../resort/model';
import {routeOf} from './describe/route';
import {networkOf} from './network/network';
import {etaMinutes} from './network/pace';
import {isMissed, withMargins} from './search/lastLifts';
import {type Rules, rulesFor} from './search/rules';
import {type Section, sectionsOf} from './trips/sections';
import type {
  Remedy,
  Route,
  RouteRefusal,
  RouteRequest,
  RouteResult,
} from './types';

/** Each remedy lifts a bar for good, and there are no more bars than this. */
const MOST_REMEDIES = 7;

/** The best route that the conditions allow, or the reason why there is none. */
export function planRoute(
  pkg: ResortPackage,
  request: RouteRequest,
): RouteResult {
  const {route, sections} = attempt(pkg, request);
  return route ? {route} : {refusal: explain(pkg, request, sections)};
}

/** As `planRoute`, without the searches that explain a refusal. */
export function findRoute(
  pkg: ResortPackage,
  request: RouteRequest,
): Route | null {
  return attempt(pkg, request).route;
}

function attempt(
  pkg: ResortPackage,
  request: RouteRequest,
): {route: Route | null; sections: Section[]} {
  const rules = rulesFor(networkOf(pkg), request);
  const sections = sectionsOf(rules, request);
  if (!sections.at(-1)!.trip) return {route: null, sections};
  const route = routeOf(
    request,
    sections.map(({trips, trip}) => ({
      rules: trips.reach.rules,
      stretches: trip!.reach.stretchesOf(trip!.arrival),
      ms: trip!.arrival.ms,
    })),
  );
  const isAtRisk =
    request.beatsClosing &&
    route.leaveBy &&
    isMissed(route.leaveBy, request.departAt);
  return {route: (isAtRisk && routeInTime(rules, request)) || route, sections};
}

/** Margins add up across stays in a way that one search cannot follow, so this is for routes without stops. */
function routeInTime(rules: Rules, request: RouteRequest): Route | null {
  if (request.via?.length) return null;
  const {trip} = sectionsOf(withMargins(rules), request)[0]!;
  if (!trip) return null;
  const {reach, arrival} = trip;
  return routeOf(request, [
    {rules, stretches: reach.stretchesOf(arrival), ms: arrival.ms},
  ]);
}

function refusalAt(
  sections: Section[],
  {via = []}: RouteRequest,
): RouteRefusal {
  const {trips, goal} = sections.at(-1)!;
  const refusal = trips.refusalFor(goal);
  const stopIndex = sections.length - 1;
  return stopIndex < via.length ? {...refusal, stopIndex} : refusal;
}

/** Trying a remedy takes the searches, but no description of the route. */
function sectionsWith(
  pkg: ResortPackage,
  request: RouteRequest,
  remedy: Remedy,
): Section[] {
  return sectionsOf(rulesFor(networkOf(pkg), {...request, ...remedy}), request);
}

function minutesThrough(sections: Section[]): number | null {
  if (!sections.at(-1)!.trip) return null;
  return etaMinutes(sections.reduce((ms, {trip}) => ms + trip!.arrival.ms, 0));
}

/** A section's refusal knows nothing of those after it, so its remedy is tried, and added to until it works. */
function explain(
  pkg: ResortPackage,
  request: RouteRequest,
  sections: Section[],
): RouteRefusal {
  let refusal = refusalAt(sections, request);
  if (!('remedy' in refusal)) return refusal;
  if (!request.via?.length && !refusal.remedy.avoidedIds) return refusal;

  let {remedy} = refusal;
  for (let i = 0; i < MOST_REMEDIES; i++) {
    const next = sectionsWith(pkg, request, remedy);
    const etaMin = minutesThrough(next);
    if (etaMin !== null)
      return {...refusal, ...stillAvoiding(pkg, request, remedy, etaMin)};
    const behind = refusalAt(next, request);
    if (!('remedy' in behind)) return behind;
    remedy = {...remedy, ...behind.remedy};
    // A harder colour is never allowed without saying so.
    if (behind.reason === 'too_hard') {
      refusal =
        refusal.reason === 'too_hard'
          ? {...behind, next: refusal.next}
          : behind;
    }
  }
  return {reason: 'not_connected'};
}

/** Of the things that the skier avoids, the remedy gives up only those that it must. */
function stillAvoiding(
  pkg: ResortPackage,
  request: RouteRequest,
  remedy: Remedy,
  etaMin: number,
): {remedy: Remedy; etaMin: number} {
  let best = {remedy, etaMin};
  for (const id of (remedy.avoidedIds && request.avoidedIds) ?? []) {
    const stricter = {...remedy, avoidedIds: [...best.remedy.avoidedIds!, id]};
    const other = minutesThrough(sectionsWith(pkg, request, stricter));
    if (other !== null) best = {remedy: stricter, etaMin: other};
  }
  return best;
}
