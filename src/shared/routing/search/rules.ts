import {LEVEL_MAXIMUM} from '../../resort/levels';
import type {DayHours} from '../../resort/liftHours';
import {clockMinutes, localDay, localMinutes} from '../../time/localTime';
import {pisteOf} from '../../resort/pistes';
import type {Difficulty} from '../../resort/vocabulary';
import {MINUTE_MS} from '../../time/durations';
import {networkHoursOn} from '../network/liftHours';
import {SLOWNESS} from '../network/pace';
import {costsFor, type Network} from '../network/network';
import {
  AVOIDED,
  CLOSED,
  COLOURS,
  coloursAbove,
  DRAG,
  HAS_HOURS,
  REPORTED,
  RIDES_DOWN,
} from '../network/traits';
import type {Conditions} from '../types';

/** A request's conditions, applied to a network. */
export interface Rules {
  network: Network;
  costs: Int32Array;
  /** By edge, with today's status and reports. */
  traits: Uint16Array;
  /** Every trait that some edge may have. A bar on any other costs no search. */
  traitsInUse: number;
  /** The traits that rule an edge out. `HAS_HOURS` does so only outside them, and `RIDES_DOWN` only makes it count extra. */
  barred: number;
  /** By edge, on the day of departure. An edge whose hours are known has `HAS_HOURS`. */
  hours: readonly DayHours[];
  maxDifficulty: Difficulty;
  /** The departure, in milliseconds since the resort's midnight. */
  clockMs: number;
  /** The same moment in epoch milliseconds. */
  departAt: number;
  /** By how much a trip may overrun its estimate. */
  slowness: number;
}

export function rulesFor(network: Network, conditions: Conditions): Rules {
  const {level, statusById = {}, reportedClosedIds = []} = conditions;
  const maxDifficulty = conditions.maxDifficulty ?? LEVEL_MAXIMUM[level];
  const traits = network.traits.slice();
  let {traitsInUse} = network;
  const edgesOf = (id: string) => network.edgesByRef.get(id) ?? [];
  for (const id of Object.keys(statusById)) {
    const closed = statusById[id] === 'closed' ? CLOSED : 0;
    traitsInUse |= closed;
    for (const edge of edgesOf(id)) {
      traits[edge] = (traits[edge]! & ~CLOSED) | closed;
    }
  }
  for (const edge of reportedClosedIds.flatMap(edgesOf)) {
    traits[edge]! |= REPORTED;
  }
  const wholeWay = (id: string) =>
    pisteOf(network.pkg, id)?.slopes.flatMap(slope => edgesOf(slope.id)) ??
    edgesOf(id);
  for (const edge of conditions.avoidedIds?.flatMap(wholeWay) ?? []) {
    traits[edge]! |= AVOIDED;
    traitsInUse |= AVOIDED;
  }
  for (const edge of conditions.allowedIds?.flatMap(wholeWay) ?? []) {
    traits[edge]! &= ~COLOURS;
  }

  const {timezone} = network.pkg.resort;
  const day = localDay(timezone, conditions.departAt);
  const {byEdge, timedEdges} = networkHoursOn(network, day, conditions);
  for (const edge of timedEdges) traits[edge]! |= HAS_HOURS;
  const signs = Object.entries(conditions.closingById ?? {});
  const hours = signs.length > 0 ? byEdge.slice() : (byEdge as DayHours[]);
  for (const [id, clock] of signs) {
    for (const edge of network.liftById.has(id) ? edgesOf(id) : []) {
      hours[edge] = closingBy(hours[edge]!, clockMinutes(clock) * MINUTE_MS);
      traits[edge]! |= HAS_HOURS;
    }
  }
  return {
    network,
    hours,
    costs: costsFor(network, level),
    traits,
    traitsInUse:
      traitsInUse | (timedEdges.length + signs.length > 0 ? HAS_HOURS : 0),
    barred:
      CLOSED |
      AVOIDED |
      (conditions.rideDown ? 0 : RIDES_DOWN) |
      coloursAbove(maxDifficulty) |
      (conditions.avoidDragLifts ? DRAG : 0) |
      (conditions.isPlanningOnly ? 0 : HAS_HOURS),
    maxDifficulty,
    departAt: conditions.departAt,
    slowness: SLOWNESS[level],
    clockMs: Math.round(
      localMinutes(timezone, conditions.departAt) * MINUTE_MS,
    ),
  };
}

/** A sign's time ends the session that it falls in, and never lengthens one. */
function closingBy(hours: DayHours, signMs: number): DayHours {
  return (
    hours?.map(({opensMs, closesMs}) => ({
      opensMs,
      closesMs: opensMs < signMs ? Math.min(closesMs, signMs) : closesMs,
    })) ?? [{opensMs: 0, closesMs: signMs}]
  );
}

/** The same rules for someone who sets off so much later. */
export function later(rules: Rules, ms: number): Rules {
  return {...rules, clockMs: rules.clockMs + ms, departAt: rules.departAt + ms};
}

/** Whether the skier may use an edge, lift hours aside. */
export function allows({traits, barred}: Rules, edge: number): boolean {
  return (traits[edge]! & barred & ~(HAS_HOURS | RIDES_DOWN)) === 0;
}
