import {
  hoursOn,
  type DayHours,
  type OfficialWord,
} from '../../resort/liftHours';
import {HOUR_MS} from '../../time/durations';
import type {Network} from './network';

// Times here are milliseconds since midnight on the resort's clocks.

/** Nearly every lift runs until then at least. It is for warnings only, and bars nothing. */
export const ASSUMED_CLOSING_MS = 16 * HOUR_MS;

/** From late afternoon until morning, a lift whose hours are unknown may well have stopped. */
export function isLate(clock: number): boolean {
  return clock > ASSUMED_CLOSING_MS || clock < 7 * HOUR_MS;
}

/** The hours of a network's lifts on one day. */
export interface NetworkHours {
  /** By edge. Null for all but the rides of a lift whose hours are known. */
  byEdge: readonly DayHours[];
  timedEdges: readonly number[];
}

const latest = new WeakMap<
  Network,
  OfficialWord & NetworkHours & {day: number}
>();

/** Route after route asks for the same day, so the last answer is kept. */
export function networkHoursOn(
  network: Network,
  day: number,
  {statusById, hoursById}: OfficialWord,
): NetworkHours {
  const known = latest.get(network);
  if (
    known?.day === day &&
    known.statusById === statusById &&
    known.hoursById === hoursById
  ) {
    return known;
  }
  const byEdge = new Array<DayHours>(network.edges.length).fill(null);
  const timedEdges: number[] = [];
  for (const lift of network.pkg.lifts) {
    const hours = hoursOn(lift, day, {statusById, hoursById});
    for (const edge of (hours && network.edgesByRef.get(lift.id)) ?? []) {
      byEdge[edge] = hours;
      timedEdges.push(edge);
    }
  }
  const answer = {day, statusById, hoursById, byEdge, timedEdges};
  latest.set(network, answer);
  return answer;
}
