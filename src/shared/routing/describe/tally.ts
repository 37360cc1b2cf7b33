import type {Rules} from '../search/rules';
import type {Stretch} from '../ends/stretch';
import {COLOURS} from '../network/traits';

/** What a trip meets on its way. */
export interface Tally {
  liftCount: number;
  traits: number;
}

const NOTHING: Tally = {liftCount: 0, traits: 0};

/** An edge of -1 is a walk off the network, which adds nothing. */
export function withEdge(rules: Rules, tally: Tally, edge: number): Tally {
  if (edge < 0) return tally;
  const {kind} = rules.network.edges[edge]!;
  // A link may carry a colour, but nobody skis it.
  const met = rules.traits[edge]! & (kind === 'link' ? ~COLOURS : ~0);
  if (kind !== 'lift' && (met & ~tally.traits) === 0) return tally;
  return {
    liftCount: tally.liftCount + Number(kind === 'lift'),
    traits: tally.traits | met,
  };
}

export function tallyOf(rules: Rules, stretches: readonly Stretch[]): Tally {
  return stretches.reduce(
    (tally, {edge}) => withEdge(rules, tally, edge),
    NOTHING,
  );
}
