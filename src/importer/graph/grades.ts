import {gapM, type Scale} from '../../shared/geo/lines';
import type {Line} from '../../shared/geo/types';
import type {Difficulty} from '../../shared/resort/vocabulary';
import {itemAt, pairs} from '../lists';
import type {SourceRun} from '../sourceModel';

/** Steepness is measured over this length, since heights are too coarse for less. */
const STRETCH_M = 50;

/** The usual limits of Alpine piste standards. */
export const STEEPEST_GRADIENT: Record<Difficulty, number> = {
  green: 0.15,
  blue: 0.25,
  red: 0.4,
  black: 0.7,
};

/** Grades a run by its steepest stretch, and never as green. An area's outline stands for its surface. */
export function estimateGrade(
  {geometry, use}: SourceRun,
  scale: Scale,
): Difficulty {
  const gradient = steepestGradient(geometry, scale);
  // Steepness says nothing of a park's jumps, so beginners are not sent through one.
  if (gradient <= STEEPEST_GRADIENT.blue && use !== 'snow_park') return 'blue';
  return gradient <= STEEPEST_GRADIENT.red ? 'red' : 'black';
}

function steepestGradient(line: Line, scale: Scale): number {
  let alongM = 0;
  const profile = [
    {alongM, heightM: itemAt(line, 0)[2]},
    ...pairs(line).map(([a, b]) => ({
      alongM: (alongM += gapM(scale, a, b)),
      heightM: b[2],
    })),
  ];

  let steepest = 0;
  let ahead = 0;
  for (const from of profile) {
    const isTooNear = (): boolean =>
      itemAt(profile, ahead).alongM - from.alongM < STRETCH_M;
    while (ahead < profile.length - 1 && isTooNear()) ahead++;
    const to = itemAt(profile, ahead);
    const runM = Math.max(STRETCH_M, to.alongM - from.alongM);
    steepest = Math.max(steepest, Math.abs(from.heightM - to.heightM) / runM);
  }
  return steepest;
}
