import {difficultyRank} from '../../resort/levels';
import type {GraphEdge, Lift, Slope} from '../../resort/model';
import {DIFFICULTIES, type Difficulty} from '../../resort/vocabulary';

// What can keep a skier off an edge, as bits, so that one AND tests it all.
// The lowest four are the colours, from green up.
export const COLOURS = 0b1111;
export const DRAG = 1 << 4;
export const CLOSED = 1 << 5;
export const HAS_HOURS = 1 << 6;
export const REPORTED = 1 << 7;

export function traitsOf(edge: GraphEdge, owner?: Slope | Lift): number {
  let traits = edge.difficulty ? colourTrait(edge.difficulty) : 0;
  if (owner?.status === 'closed') traits |= CLOSED;
  if (owner && 'type' in owner && owner.type === 'drag') traits |= DRAG;
  return traits;
}

export function colourTrait(difficulty: Difficulty): number {
  return 1 << difficultyRank(difficulty);
}

export function coloursAbove(difficulty: Difficulty): number {
  return COLOURS & (COLOURS << (difficultyRank(difficulty) + 1));
}

export function hardestIn(traits: number): Difficulty | null {
  return DIFFICULTIES[31 - Math.clz32(traits & COLOURS)] ?? null;
}
