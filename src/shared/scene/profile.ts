import type {Line} from '../geo/types';
import {gapM, scaleAt} from '../geo/lines';

export type ProfilePoint = [alongM: number, heightM: number];

/** Heights against the distance along a line. */
export function profileOf(line: Line, startM = 0): ProfilePoint[] {
  const scale = scaleAt(line[0]?.[1] ?? 0);
  let alongM = startM;
  return line.map((vertex, i) => {
    if (i > 0) alongM += gapM(scale, line[i - 1]!, vertex);
    return [alongM, vertex[2]];
  });
}

/** Over less than this, errors in the heights outweigh the slope. */
const STEEPEST_SPAN_M = 100;

export interface LineFacts {
  /** On the map, as routes count it. */
  lengthM: number;
  lowestM: number;
  highestM: number;
  /** Height per distance. */
  meanGradient: number;
  steepestGradient: number;
}

/** Of lines that follow one another. A gap between two adds no length, and has no gradient. */
export function factsOf(lines: readonly Line[]): LineFacts {
  const profile: ProfilePoint[] = [];
  for (const line of lines) {
    const [startM, heightM] = profile.at(-1) ?? [0, line[0]![2]];
    const gapDropM = heightM - line[0]![2];
    for (const [alongM, ownM] of profileOf(line, startM)) {
      profile.push([alongM, ownM + gapDropM]);
    }
  }
  const heights = lines.flat().map(vertex => vertex[2]);
  const lengthM = profile.at(-1)![0];
  const lowestM = Math.min(...heights);
  const highestM = Math.max(...heights);
  const closedUp = profile.map(([, heightM]) => heightM);
  const dropM = Math.max(...closedUp) - Math.min(...closedUp);
  const meanGradient = lengthM > 0 ? dropM / lengthM : 0;

  let steepestGradient = meanGradient;
  let end = 0;
  for (const [alongM, heightM] of profile) {
    while (profile[end] && profile[end]![0] - alongM < STEEPEST_SPAN_M) end++;
    const further = profile[end];
    if (!further) break;
    const gradient = Math.abs(further[1] - heightM) / (further[0] - alongM);
    steepestGradient = Math.max(steepestGradient, gradient);
  }
  return {lengthM, lowestM, highestM, meanGradient, steepestGradient};
}
