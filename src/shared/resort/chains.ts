import {lineLengthM, type Scale} from '../geo/lines';
import type {Vertex} from '../geo/types';
import type {Slope} from './model';

/** From the top down. Each slope starts where the one before it ends. */
export type Chain = [Slope, ...Slope[]];

/** Joins slopes that are alike end to start. Where they fork, the longest way down is one chain. */
export function chainsOf(
  scale: Scale,
  slopes: readonly Slope[],
  likenessOf: (slope: Slope) => string,
): Chain[] {
  const jointAt = (slope: Slope, [lng, lat]: Vertex): string =>
    `${lng} ${lat} ${likenessOf(slope)}`;
  const startingAt = new Map<string, Slope[]>();
  for (const slope of slopes.filter(({shape}) => shape === 'line')) {
    const joint = jointAt(slope, slope.geometry[0]!);
    startingAt.set(joint, [...(startingAt.get(joint) ?? []), slope]);
  }
  const onward = new Map(
    slopes.map(slope => [
      slope,
      (slope.shape === 'line' &&
        startingAt.get(jointAt(slope, slope.geometry.at(-1)!))) ||
        [],
    ]),
  );

  const reaches = new Map<Slope, number>();
  function reachM(slope: Slope): number {
    if (!reaches.has(slope)) {
      // Level slopes can form a ring, which ends here.
      reaches.set(slope, 0);
      const restM = Math.max(0, ...onward.get(slope)!.map(reachM));
      reaches.set(slope, lineLengthM(scale, slope.geometry) + restM);
    }
    return reaches.get(slope)!;
  }
  const byReach = (a: Slope, b: Slope): number => reachM(b) - reachM(a);

  const taken = new Set<Slope>();
  const chains: Chain[] = [];
  for (const first of [...slopes].sort(byReach)) {
    if (taken.has(first)) continue;
    const chain: Chain = [first];
    for (let last: Slope | undefined = first; last;) {
      taken.add(last);
      last = onward
        .get(last)!
        .filter(next => !taken.has(next))
        .sort(byReach)[0];
      if (last) chain.push(last);
    }
    chains.push(chain);
  }
  return chains;
}
