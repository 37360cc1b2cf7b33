import type {Spot} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {
  footholdOf,
  type Origin,
  originAt,
  originOf,
} from '../routing/ends/origin';
import type {Place} from '../routing/ends/place';
import {shortcutBetween} from '../routing/ends/shortcuts';
import {networkOf} from '../routing/network/network';
import {
  isMissed,
  leaveByFromLatest,
  ridingDown,
  withMargins,
} from '../routing/search/lastLifts';
import {later, type Rules, rulesFor} from '../routing/search/rules';
import {HORIZON_MS, UNREACHED} from '../routing/search/search';
import {Approach} from '../routing/trips/Approach';
import {goalAt} from '../routing/trips/sections';
import {Trips} from '../routing/trips/Trips';
import type {Route, RouteRefusal, RouteRequest} from '../routing/types';
import type {WayHome} from './types';

const UNKNOWN = -2;

/** The latest moment to leave any place and still get home, from one search backwards. */
export class Homeward {
  readonly approach: Approach;
  private readonly decidingRides: Int32Array;
  private readonly withoutLifts: WayHome;
  private readonly withoutWay: WayHome;

  constructor(
    private readonly rules: Rules,
    readonly to: WayHome['to'],
    goal: Place,
  ) {
    this.approach = new Approach(ridingDown(withMargins(rules)), goal);
    this.decidingRides = new Int32Array(rules.network.nodeCount).fill(UNKNOWN);
    this.withoutLifts = {to, state: 'open', leaveBy: null};
    this.withoutWay = {to, state: 'none'};
  }

  from(place: Place, arriveAt: number): WayHome {
    const {rules, approach, to} = this;
    const departure = approach.departureFrom(place);
    const ride = departure ? this.decidingRide(departure.node) : UNKNOWN;
    if (ride === -1 || shortcutBetween(rules, place, approach.goal)) {
      return this.withoutLifts;
    }
    if (!departure) return this.withoutWay;
    const boardMs = HORIZON_MS - approach.tree.ms[rules.network.tail[ride]!]!;
    const leaveBy = leaveByFromLatest(
      rules,
      ride,
      HORIZON_MS - departure.ms,
      boardMs,
    );
    return isMissed(leaveBy, arriveAt)
      ? {to, state: 'late', leaveBy}
      : {to, state: 'open', leaveBy};
  }

  /** Whether the ski area's lifts lead to the goal at all, at any hour. */
  isServed(): boolean {
    const {edges, tail, mainNetwork} = this.rules.network;
    return edges.some(
      ({kind}, edge) =>
        kind === 'lift' &&
        mainNetwork.reachedFrom[tail[edge]!] === 1 &&
        this.approach.tree.ms[tail[edge]!]! < UNREACHED,
    );
  }

  /** The first ride on the way whose closing set the time at a node, or -1. */
  private decidingRide(node: number): number {
    if (this.decidingRides[node] !== UNKNOWN) return this.decidingRides[node]!;
    const {ms, via} = this.approach.tree;
    const {costs, network} = this.rules;
    const edge = via[node]!;
    if (edge < 0) return -1;
    const next = network.head[edge]!;
    return (this.decidingRides[node] =
      ms[node]! > ms[next]! + costs[edge]! ? edge : this.decidingRide(next));
  }
}

/**
 * Towards home if a way leads there from the start, and otherwise back to the
 * start. Null if no lift leads back to that either, as every place would then
 * bear the same warning.
 */
export function homewardFrom(
  rules: Rules,
  origin: Origin,
  home?: Spot | null,
): Homeward | null {
  const start = footholdOf(rules, origin);
  if (home) {
    const homeward = new Homeward(rules, 'home', goalAt(rules.network, home));
    if (homeward.from(start, rules.departAt).state !== 'none') return homeward;
  }
  const back = new Homeward(rules, 'start', start);
  return back.isServed() ? back : null;
}

/** The way home from a route's end, as its row in the nearby list gives it, and the reason where there is none. */
export function wayHomeAfter(
  pkg: ResortPackage,
  request: RouteRequest,
  route: Route,
  home: Spot | null,
): (WayHome & {refusal: RouteRefusal | null}) | null {
  const network = networkOf(pkg);
  const rules = rulesFor(network, request);
  const homeward = homewardFrom(rules, originOf(network, request.from), home);
  if (!homeward) return null;
  const place = goalAt(network, request.to);
  const way = homeward.from(place, route.arriveAt);
  if (way.state !== 'none') return {...way, refusal: null};

  const {goal} = homeward.approach;
  const back = new Trips(
    later(rules, route.arriveAt - request.departAt),
    originAt(place),
    goal,
  );
  return {...way, refusal: back.to(goal) ? null : back.refusalFor(goal)};
}
