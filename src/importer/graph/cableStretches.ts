import {dropOf, gapM, lineLengthM, type Scale} from '../../shared/geo/lines';
import {nearestOnLine} from '../../shared/geo/nearest';
import {pointsBetween} from '../../shared/geo/rounding';
import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import type {Line, Vertex} from '../../shared/geo/types';
import {ends, itemAt, pairs} from '../lists';
import type {SourceLift, SourceRun} from '../sourceModel';
import {noteOn, type NetworkNote} from './notes';

/** A piste under a lift strays from it by more than this; a copy of its line does not. */
const ON_CABLE_M = 1.5;
/** A piste may pass under a lift for a while, but not for this share of it. */
const MOST_OF_LIFT = 0.7;
/** Nor for this far, from one of the lift's own points to another. */
const PYLON_TO_PYLON_M = 100;

const UNMAPPED_LIFT = {lengthM: 400, climbM: 50, straightness: 0.999};
const REASON = 'follows a lift’s line';

interface Span {
  pylons: [Vertex, Vertex];
  liftLengthM: number;
}

/** Circuits are mapped as pistes that include the lifts' own lines. Cuts those stretches out. */
export function cutCableStretches(
  runs: SourceRun[],
  lifts: SourceLift[],
  scale: Scale,
): {runs: SourceRun[]; notes: NetworkNote[]} {
  const spans = lifts.flatMap(({geometry}): Span[] => {
    const liftLengthM = lineLengthM(scale, geometry);
    return pairs(geometry).map(pylons => ({pylons, liftLengthM}));
  });
  const index = new SpatialIndex(spans, span => span.pylons, scale);
  const spanOver = (point: Vertex): Span | undefined =>
    index
      .near([point], ON_CABLE_M)
      .find(({pylons}) => nearestOnLine(scale, pylons, point, ON_CABLE_M));

  const notes: NetworkNote[] = [];
  const kept = runs.flatMap(run => {
    if (run.shape === 'area') return [run];
    if (isUnmappedLift(run, scale)) {
      notes.push(noteOn(run, itemAt(run.geometry, 0), REASON));
      return [];
    }
    const parts: Line[] = [];
    let start = 0;
    for (const [first, last] of cableRanges(run.geometry, spanOver, scale)) {
      notes.push(noteOn(run, itemAt(run.geometry, first), REASON));
      parts.push(run.geometry.slice(start, first + 1));
      start = last;
    }
    parts.push(run.geometry.slice(start));
    return parts
      .filter(part => part.length > 1)
      .map((geometry, i) => ({
        ...run,
        id: i === 0 ? run.id : `${run.id}.${i + 1}`,
        geometry,
      }));
  });
  return {runs: kept, notes};
}

/** A stretch of a circuit that is drawn dead straight up a mountain is a lift that the data lacks. */
function isUnmappedLift(
  {isInCircuit, geometry}: SourceRun,
  scale: Scale,
): boolean {
  const lengthM = lineLengthM(scale, geometry);
  return (
    isInCircuit &&
    lengthM >= UNMAPPED_LIFT.lengthM &&
    -dropOf(geometry) > UNMAPPED_LIFT.climbM &&
    gapM(scale, ...ends(geometry)) >= UNMAPPED_LIFT.straightness * lengthM
  );
}

/** The first and last vertex of each stretch of the line that is a lift's. */
function cableRanges(
  line: Line,
  spanOver: (point: Vertex) => Span | undefined,
  scale: Scale,
): [first: number, last: number][] {
  const over = line.map(spanOver);
  const followsCable = (i: number): boolean =>
    over[i] !== undefined &&
    over[i + 1] !== undefined &&
    pointsBetween(scale, itemAt(line, i), itemAt(line, i + 1), 25).every(
      spanOver,
    );

  const isPylon = (i: number): boolean =>
    over[i]?.pylons.some(
      end => gapM(scale, end, itemAt(line, i)) <= ON_CABLE_M,
    ) ?? false;

  const ranges: [number, number][] = [];
  for (let first = 0, last = 0; first < line.length; first = ++last) {
    while (followsCable(last)) last++;
    if (last === first) continue;
    const liftLengthM = over[(first + last) >> 1]?.liftLengthM ?? Infinity;
    const enoughM = Math.min(
      isPylon(first) && isPylon(last) ? PYLON_TO_PYLON_M : Infinity,
      MOST_OF_LIFT * liftLengthM,
    );
    if (lineLengthM(scale, line.slice(first, last + 1)) >= enoughM) {
      ranges.push([first, last]);
    }
  }
  return ranges;
}
