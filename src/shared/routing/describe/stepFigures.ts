import {type Network} from '../network/network';
import type {Leg, Route, StepFigures} from '../types';

/** Shared ends differ by no more than this. */
const ROUNDING_M = 0.001;

export function descentOf(legs: readonly Leg[]): number {
  return legs.reduce(
    (sum, {kind, dropM}) => sum + (kind === 'slope' ? Math.max(0, dropM) : 0),
    0,
  );
}

/** Whole numbers for each step, which add up to those of the summary. */
export function stepFiguresOf(
  {slopeById}: Network,
  route: Pick<
    Route,
    'steps' | 'legs' | 'pieces' | 'etaMin' | 'distanceM' | 'descentM'
  >,
): StepFigures[] {
  const {steps, legs, pieces} = route;
  // A scrap of piste that is folded into a ride or a walk gives its metres to a piste beside it.
  const descents = steps.map(() => 0);
  let step = Math.max(
    0,
    steps.findIndex(({kind}) => kind === 'slope'),
  );
  for (const leg of legs) {
    for (
      let i = step;
      i < steps.length && steps[i]!.startM < leg.startM + ROUNDING_M;
      i++
    ) {
      if (steps[i]!.kind === 'slope') step = i;
    }
    descents[step]! += descentOf([leg]);
  }
  const minutes = apportion(
    route.etaMin,
    steps.map(step => step.seconds / 60),
  );
  const lengths = apportion(
    Math.round(route.distanceM),
    steps.map(step => step.lengthM),
  );
  const drops = apportion(Math.round(route.descentM), descents);
  return steps.map(({startM, lengthM}, i) => {
    const ids = pieces
      .filter(
        piece =>
          piece.endM > startM + ROUNDING_M &&
          piece.startM < startM + lengthM - ROUNDING_M,
      )
      .map(({id}) => slopeById.get(id)?.pisteId ?? id);
    return {
      minutes: minutes[i]!,
      lengthM: lengths[i]!,
      descentM: drops[i]!,
      wayIds: [...new Set(ids)],
    };
  });
}

/** Rounds each share down, then up again for as many as the total needs, the nearest first. */
function apportion(total: number, shares: number[]): number[] {
  const whole = shares.map(Math.floor);
  const missing = total - whole.reduce((sum, share) => sum + share, 0);
  const nearestFirst = [...shares.keys()].sort(
    (a, b) => (shares[b]! % 1) - (shares[a]! % 1),
  );
  for (const index of nearestFirst.slice(0, missing)) whole[index]!++;
  return whole;
}
