// What a skier might choose in place of a route or a refusal, each found by planning again.

import {runsAt} from '../resort/liftHours';
import type {ResortPackage, Slope, SlopeOrLift} from '../resort/model';
import {statusOf} from '../resort/status';
import {networkOf} from './network/network';
import {findRoute, planRoute} from './planRoute';
import {rulesFor} from './search/rules';
import type {Remedy, Route, RouteRefusal, RouteRequest} from './types';

/** Any more, and the skier may as well allow their colour. */
const MOST_ALLOWED = 3;

/** The plain quickest route, where it rides down and saves time. */
export function rideDownInstead(
  pkg: ResortPackage,
  request: RouteRequest,
  route: Route,
): Route | null {
  const other = findRoute(pkg, {...request, rideDown: true});
  return other?.ridesDown && other.etaMin < route.etaMin ? other : null;
}

/** What avoiding a lift or piste does to a route, whether or not the request avoids it already. */
export function costOfAvoiding(
  pkg: ResortPackage,
  request: RouteRequest,
  id: string,
): {addedMin: number; refusal?: undefined} | {refusal: RouteRefusal} {
  const {slopeById} = networkOf(pkg);
  const wayOf = (each: string) => slopeById.get(each)?.pisteId ?? each;
  const others = (request.avoidedIds ?? []).filter(
    each => wayOf(each) !== wayOf(id),
  );
  const {route, refusal} = planRoute(pkg, {
    ...request,
    avoidedIds: [...others, id],
  });
  if (refusal) return {refusal};
  const usual = findRoute(pkg, {...request, avoidedIds: others}) ?? route;
  return {addedMin: Math.max(0, route.etaMin - usual.etaMin)};
}

export interface Allowance {
  slopes: Slope[];
  remedy: Remedy;
  etaMin: number;
}

/** The few pistes above the maximum that give a route if they alone are allowed, or null. */
export function allowanceFor(
  pkg: ResortPackage,
  request: RouteRequest,
): Allowance | null {
  let eased: Remedy = {};
  let slopes: Slope[] = [];
  const remedyWith = (some: Slope[]): Remedy => ({
    ...eased,
    allowedIds: [
      ...(request.allowedIds ?? []),
      ...some.map(({pisteId}) => pisteId),
    ],
  });
  let result = planRoute(pkg, request);
  while (
    result.refusal?.reason === 'too_hard' &&
    slopes.length <= MOST_ALLOWED
  ) {
    eased = {...eased, ...result.refusal.remedy};
    delete eased.maxDifficulty;
    slopes.push(result.refusal.slope);
    result = planRoute(pkg, {...request, ...remedyWith(slopes)});
  }
  let {route} = result;
  if (!route || slopes.length === 0) return null;

  // A piste allowed later may have made an earlier one needless.
  for (const slope of slopes.slice(0, -1)) {
    const fewer = slopes.filter(other => other !== slope);
    const without = findRoute(pkg, {...request, ...remedyWith(fewer)});
    if (without) [slopes, route] = [fewer, without];
  }
  return slopes.length > MOST_ALLOWED
    ? null
    : {slopes, remedy: remedyWith(slopes), etaMin: route.etaMin};
}

/** What is closed, or will not be running, on the route that the skier would get on an ordinary day. */
export function closuresInTheWay(
  pkg: ResortPackage,
  request: RouteRequest,
): SlopeOrLift[] {
  const usual = findRoute(pkg, {
    ...request,
    statusById: {},
    isPlanningOnly: true,
  });
  if (!usual) return [];
  const network = networkOf(pkg);
  const {hours, clockMs} = rulesFor(network, request);
  const isClosed = (way: Parameters<typeof statusOf>[0]) =>
    statusOf(way, request.statusById ?? {}) === 'closed';
  const found = new Map<string, SlopeOrLift>();
  for (const {id, startM} of usual.pieces) {
    const slope = network.slopeById.get(id);
    const lift = network.liftById.get(id);
    if (slope && isClosed(slope))
      found.set(slope.pisteId, {kind: 'slope', slope});
    if (!lift) continue;
    const reachedMs =
      clockMs + timeAt(usual, request, startM) - request.departAt;
    const isRunning =
      request.isPlanningOnly ||
      runsAt(hours[network.edgesByRef.get(id)![0]!]!, reachedMs);
    if (isClosed(lift) || !isRunning) found.set(id, {kind: 'lift', lift});
  }
  return [...found.values()];
}

/** The moment at which the leg that starts so far along is reached. */
function timeAt(
  {legs, stops}: Route,
  {departAt, via = []}: RouteRequest,
  atM: number,
): number {
  const skiingS = legs
    .filter(leg => leg.startM < atM - 0.01)
    .reduce((sum, leg) => sum + leg.seconds, 0);
  const stayingS = via
    .filter((_, i) => stops[i]!.atM < atM + 0.01)
    .reduce((sum, stop) => sum + (stop.stayMin ?? 0) * 60, 0);
  return departAt + (skiingS + stayingS) * 1000;
}
