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
export const AVOIDED = 1 << 8;
/** Barring this only makes it count extra. */
export const RIDES_DOWN = 1 << 9;
/** Of a trip, never of an edge: a long walk off the pistes, high on the mountain. */
export const EXPOSED = 1 << 10;

/** A lift that falls by less is a level link between two slopes or valleys. */
const RIDE_DOWN = {dropM: 30, gradient: 0.05};

export function traitsOf(edge: GraphEdge, owner?: Slope | Lift): number {
  let traits = edge.difficulty ? colourTrait(edge.difficulty) : 0;
  if (owner?.status === 'closed') traits |= CLOSED;
  if (owner && 'type' in owner && owner.type === 'drag') traits |= DRAG;
  if (
    edge.kind === 'lift' &&
    edge.dropM > Math.max(RIDE_DOWN.dropM, RIDE_DOWN.gradient * edge.lengthM)
  ) {
    traits |= RIDES_DOWN;
  }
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
