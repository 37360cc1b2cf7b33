import {LEVEL_MAXIMUM} from '../../resort/levels';
import type {DayHours} from '../../resort/liftHours';
import {localDay, localMinutes} from '../../time/localTime';
import type {Difficulty} from '../../resort/vocabulary';
import {MINUTE_MS} from '../../time/durations';
import {networkHoursOn} from '../network/liftHours';
import {costsFor, type Network} from '../network/network';
import {
  CLOSED,
  coloursAbove,
  DRAG,
  HAS_HOURS,
  REPORTED,
} from '../network/traits';
import type {Conditions} from '../types';

/** A request's conditions, applied to a network. */
export interface Rules {
  network: Network;
  costs: Int32Array;
  /** By edge, with today's status and reports. */
  traits: Uint8Array;
  /** The traits that rule an edge out. `HAS_HOURS` does so only outside them. */
  barred: number;
  /** By edge, on the day of departure. An edge whose hours are known has `HAS_HOURS`. */
  hours: readonly DayHours[];
  maxDifficulty: Difficulty;
  /** The departure, in milliseconds since the resort's midnight. */
  clockMs: number;
}

export function rulesFor(network: Network, conditions: Conditions): Rules {
  const {level, statusById = {}, reportedClosedIds = []} = conditions;
  const maxDifficulty = conditions.maxDifficulty ?? LEVEL_MAXIMUM[level];
  const traits = network.traits.slice();
  const edgesOf = (id: string) => network.edgesByRef.get(id) ?? [];
  for (const id of Object.keys(statusById)) {
    const closed = statusById[id] === 'closed' ? CLOSED : 0;
    for (const edge of edgesOf(id)) {
      traits[edge] = (traits[edge]! & ~CLOSED) | closed;
    }
  }
  for (const edge of reportedClosedIds.flatMap(edgesOf)) {
    traits[edge]! |= REPORTED;
  }

  const {timezone} = network.pkg.resort;
  const day = localDay(timezone, conditions.departAt);
  const {byEdge: hours, timedEdges} = networkHoursOn(network, day, conditions);
  for (const edge of timedEdges) traits[edge]! |= HAS_HOURS;
  return {
    network,
    hours,
    costs: costsFor(network, level),
    traits,
    barred:
      CLOSED |
      coloursAbove(maxDifficulty) |
      (conditions.avoidDragLifts ? DRAG : 0) |
      (conditions.isPlanningOnly ? 0 : HAS_HOURS),
    maxDifficulty,
    clockMs: Math.round(
      localMinutes(timezone, conditions.departAt) * MINUTE_MS,
    ),
  };
}

/** Whether the skier may use an edge, lift hours aside. */
export function allows({traits, barred}: Rules, edge: number): boolean {
  return (traits[edge]! & barred & ~HAS_HOURS) === 0;
}
