import FlatQueue from 'flatqueue';
import {msUntilClosing, runsAt} from './liftHours';
import {liftOf} from './network';
import type {Rules} from './rules';
import {HAS_HOURS} from './traits';

/** Twelve days, yet still a small integer to every engine. */
export const UNREACHED = 2 ** 30 - 1;

export interface Seed {
  node: number;
  ms: number;
}

export interface Tree {
  /** By node. */
  ms: Int32Array;
  /** By node: the edge that leads to it, or `~i` where it starts from seed `i`. */
  via: Int32Array;
}

interface Scope {
  /**
   * Follows edges against their direction. A node's label is then the latest
   * moment to leave it, negated, which is how closing times fit in.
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
  const {network, costs, traits, barred, clockMs} = rules;
  const {first, next, far} = isBackward ? network.incoming : network.outgoing;
  const ms = new Int32Array(network.nodeCount).fill(UNREACHED);
  const via = new Int32Array(network.nodeCount);
  const state = new Uint8Array(network.nodeCount);
  const queue = new FlatQueue<number>();
  seeds.forEach((seed, i) => {
    if (seed.ms >= ms[seed.node]!) return;
    ms[seed.node] = seed.ms;
    via[seed.node] = ~i;
    queue.push(seed.node, seed.ms);
  });
  for (const goal of goals) state[goal.node] = 1;

  let bound = UNREACHED;
  while (queue.length > 0) {
    const node = queue.pop()!;
    if (state[node] === 2) continue;
    const now = ms[node]!;
    if (now > bound) break;
    if (state[node] === 1) {
      for (const goal of goals) {
        if (goal.node === node) bound = Math.min(bound, now + goal.ms);
      }
    }
    state[node] = 2;
    for (let edge = first[node]!; edge >= 0; edge = next[edge]!) {
      let then = now + costs[edge]!;
      const bars = traits[edge]! & barred;
      if (bars !== 0) {
        if (bars !== HAS_HOURS) continue;
        const lift = liftOf(network, edge);
        if (isBackward) then = Math.max(then, -msUntilClosing(lift, clockMs));
        else if (!runsAt(lift, clockMs + now)) continue;
      }
      const other = far[edge]!;
      if (then < ms[other]!) {
        ms[other] = then;
        via[other] = edge;
        queue.push(other, then);
      }
    }
  }
  return {ms, via};
}
