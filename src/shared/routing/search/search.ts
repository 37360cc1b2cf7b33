// The quickest times between nodes, under one skier's rules. It knows nothing of map positions.

import {HOUR_MS} from '../../time/durations';
import {CalendarQueue} from './CalendarQueue';
import {latestRideMs, runsAt} from '../../resort/liftHours';
import type {Rules} from './rules';
import {rideDownExtraMs} from '../network/pace';
import {HAS_HOURS, RIDES_DOWN} from '../network/traits';

/** Twelve days, yet still a small integer to every engine. */
export const UNREACHED = 2 ** 30 - 1;

/** How far ahead a backward search looks: longer than any day on skis. */
export const HORIZON_MS = 16 * HOUR_MS;

const GOAL = 1;
const SETTLED = 2;

/** A search runs to its end before the next begins, so all share these. */
const queue = new CalendarQueue();
let states = new Uint8Array(0);

export interface Seed {
  node: number;
  ms: number;
}

export interface Tree {
  /** By node, with whatever counts extra. */
  ms: Int32Array;
  /** By node: how much of that is extra, and no real time. */
  extraMs: Int32Array;
  /** By node: the edge that leads to it, or `~i` where it starts from seed `i`. */
  via: Int32Array;
}

interface Scope {
  /**
   * Follows edges against their direction. A node's time is then how long before
   * `HORIZON_MS` the skier must leave it, which is how closing times fit in.
   * More than `HORIZON_MS` means that the moment has passed.
   */
  isBackward?: boolean;
  /** With the time left from each. The search stops once the best of them is certain. */
  goals?: readonly Seed[];
}

/** Dijkstra's search, behind routes, the nearby list and the way back alike. */
export function search(
  rules: Rules,
  seeds: readonly Seed[],
  {isBackward = false, goals = []}: Scope = {},
): Tree {
  const {network, costs, traits, barred, hours, clockMs} = rules;
  const {first, next, far} = isBackward ? network.incoming : network.outgoing;
  // One allocation, since each costs as much as a small search.
  const {nodeCount} = network;
  const memory = new Int32Array(3 * nodeCount);
  const ms = memory.subarray(0, nodeCount).fill(UNREACHED);
  const via = memory.subarray(nodeCount, 2 * nodeCount).fill(-1);
  const extraMs = memory.subarray(2 * nodeCount);
  if (states.length < nodeCount) states = new Uint8Array(nodeCount);
  const state = states.fill(0, 0, nodeCount);
  queue.reset(seeds.length + far.length);
  // No closure may hold these arrays: an interpreter reads captured variables more slowly.
  for (let i = 0; i < seeds.length; i++) {
    const seed = seeds[i]!;
    if (seed.ms >= ms[seed.node]!) continue;
    ms[seed.node] = seed.ms;
    via[seed.node] = ~i;
    queue.push(seed.node, seed.ms);
  }
  for (const goal of goals) state[goal.node] = GOAL;

  let bound = UNREACHED;
  for (let node = queue.pop(); node >= 0; node = queue.pop()) {
    const now = ms[node]!;
    if (state[node] !== 0) {
      if (state[node] === SETTLED) continue;
      for (const goal of goals) {
        if (goal.node === node) bound = Math.min(bound, now + goal.ms);
      }
    }
    if (now > bound) break;
    state[node] = SETTLED;
    const extra = extraMs[node]!;
    for (let edge = first[node]!; edge >= 0; edge = next[edge]!) {
      const other = far[edge]!;
      let then = now + costs[edge]!;
      if (then >= ms[other]!) continue;
      const bars = traits[edge]! & barred;
      if (bars === 0) extraMs[other] = extra;
      else {
        if (bars & ~(HAS_HOURS | RIDES_DOWN)) continue;
        if (bars & HAS_HOURS) {
          if (isBackward) {
            const horizon = clockMs + HORIZON_MS;
            const rideAt = latestRideMs(hours[edge]!, horizon - then);
            if (rideAt === null) continue;
            then = horizon - rideAt;
          } else if (!runsAt(hours[edge]!, clockMs + now - extra)) continue;
        }
        const more = bars & RIDES_DOWN ? rideDownExtraMs(costs[edge]!) : 0;
        then += more;
        if (then >= ms[other]!) continue;
        extraMs[other] = extra + more;
      }
      ms[other] = then;
      via[other] = edge;
      queue.push(other, then);
    }
  }
  return {ms, extraMs, via};
}
