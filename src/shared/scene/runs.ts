import {lineBbox} from '../geo/bbox';
import {joinLines, lineLengthM, scaleAt} from '../geo/lines';
import type {Bbox, Line, Vertex} from '../geo/types';
import type {ResortPackage, Slope, StatusById} from '../resort/model';
import type {Status} from '../resort/vocabulary';

/** Namesakes further apart than this are different pistes, in different valleys or sectors. */
export const SAME_PISTE_M = 1500;

/** A piste as a skier knows it. Map data cuts one into many slopes, which are joined again here. */
export interface Run {
  /** From the top down. They agree in name, number, grade and kind. */
  slopes: [Slope, ...Slope[]];
  line: Line;
  bbox: Bbox;
  lengthM: number;
}

interface Runs {
  /** The longest first. */
  all: Run[];
  bySlopeId: Map<string, Run>;
}

const cache = new WeakMap<ResortPackage, Runs>();

export function runsOf(pkg: ResortPackage): Runs {
  let runs = cache.get(pkg);
  if (!runs) cache.set(pkg, (runs = joinSlopes(pkg)));
  return runs;
}

export function runOf(pkg: ResortPackage, slope: Slope): Run | undefined {
  return runsOf(pkg).bySlopeId.get(slope.id);
}

export function statusOf(
  {id, status}: {id: string; status: Status},
  statusById: StatusById,
): Status {
  return statusById[id] ?? status;
}

function jointAt(slope: Slope, vertex: Vertex): string {
  const {name, ref, difficulty, kind, isTwoWay} = slope;
  return [vertex[0], vertex[1], name, ref, difficulty, kind, isTwoWay].join();
}

function joinSlopes({slopes, resort}: ResortPackage): Runs {
  const scale = scaleAt(resort.centre.lat);
  const lengths = new Map(
    slopes.map(slope => [slope, lineLengthM(scale, slope.geometry)]),
  );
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
  /** The longest way down from a slope's top. */
  function reachM(slope: Slope): number {
    if (!reaches.has(slope)) {
      // Level slopes can form a ring, which ends here.
      reaches.set(slope, 0);
      const restM = Math.max(0, ...onward.get(slope)!.map(reachM));
      reaches.set(slope, lengths.get(slope)! + restM);
    }
    return reaches.get(slope)!;
  }
  const byReach = (a: Slope, b: Slope): number => reachM(b) - reachM(a);

  const taken = new Set<Slope>();
  const all: Run[] = [];
  for (const first of [...slopes].sort(byReach)) {
    if (taken.has(first)) continue;
    const chain: Run['slopes'] = [first];
    for (let last: Slope | undefined = first; last;) {
      taken.add(last);
      last = onward
        .get(last)!
        .filter(next => !taken.has(next))
        .sort(byReach)[0];
      if (last) chain.push(last);
    }
    const line = joinLines(chain.map(({geometry}) => geometry));
    const lengthM = chain.reduce((sum, slope) => sum + lengths.get(slope)!, 0);
    all.push({slopes: chain, line, bbox: lineBbox(line), lengthM});
  }
  all.sort((a, b) => b.lengthM - a.lengthM);
  return {
    all,
    bySlopeId: new Map(all.flatMap(run => run.slopes.map(({id}) => [id, run]))),
  };
}
