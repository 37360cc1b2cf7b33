import type {Stretch} from '../ends/stretch';
import {COLOURS, EXPOSED} from '../network/traits';
import {earlier, leaveByFor} from '../search/lastLifts';
import type {Rules} from '../search/rules';
import type {LeaveBy} from '../types';

/** What a trip meets on its way. */
export interface Tally {
  liftCount: number;
  traits: number;
  leaveBy: LeaveBy | null;
}

const NOTHING: Tally = {liftCount: 0, traits: 0, leaveBy: null};

/** `reachedMs` is when the edge begins, or null for a ride that is under way. */
export function withEdge(
  rules: Rules,
  tally: Tally,
  edge: number,
  reachedMs: number | null,
): Tally {
  const {network} = rules;
  const {kind} = network.edges[edge]!;
  // A link may carry a colour, but nobody skis it. A piste keeps its own though it is allowed.
  const colour = kind === 'slope' ? network.traits[edge]! & COLOURS : 0;
  const traits = tally.traits | colour | (rules.traits[edge]! & ~COLOURS);
  if (kind !== 'lift') return withTraits(tally, traits);
  const leaveBy =
    reachedMs === null ? null : leaveByFor(rules, edge, reachedMs);
  return {
    liftCount: tally.liftCount + 1,
    traits,
    leaveBy: earlier(tally.leaveBy, leaveBy),
  };
}

function withTraits(tally: Tally, traits: number): Tally {
  return traits === tally.traits
    ? tally
    : {liftCount: tally.liftCount, traits, leaveBy: tally.leaveBy};
}

export function tallyOf(rules: Rules, stretches: readonly Stretch[]): Tally {
  let tally = NOTHING;
  let elapsedMs = 0;
  for (const {edge, geometry, ms, walk} of stretches) {
    if (edge >= 0) {
      const isWhole = geometry === rules.network.edges[edge]!.geometry;
      tally = withEdge(rules, tally, edge, isWhole ? elapsedMs : null);
    } else if (walk?.isExposed)
      tally = withTraits(tally, tally.traits | EXPOSED);
    elapsedMs += ms;
  }
  return tally;
}
