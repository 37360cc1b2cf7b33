import {gapM, type Scale} from '../../shared/geo/lines';
import {between} from '../../shared/geo/rounding';
import {crossingShare} from '../../shared/geo/shapes';
import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import type {Vertex} from '../../shared/geo/types';
import {itemAt, pairs} from '../lists';
import type {SourceRun} from '../sourceModel';
import {isRouted} from './Ground';

interface Segment {
  run: SourceRun;
  ends: [Vertex, Vertex];
  crossings: Vertex[];
}

/** Gives pistes a shared point where they cross, if both are known to lie on the ground. */
export function shareCrossings(runs: SourceRun[], scale: Scale): SourceRun[] {
  const segmentsByRun = new Map(
    runs
      .filter(run => run.level === 'ground' && isRouted(run))
      .map(run => [
        run,
        pairs(run.geometry).map((ends): Segment => ({
          run,
          ends,
          crossings: [],
        })),
      ]),
  );
  const segments = [...segmentsByRun.values()].flat();
  const index = new SpatialIndex(segments, segment => segment.ends, scale);
  for (const segment of segments) {
    for (const other of index.near(segment.ends, 0)) {
      if (other.run.id <= segment.run.id) continue;
      const share = crossingShare(segment.ends, other.ends);
      if (share === null) continue;
      const point = between(...segment.ends, share);
      segment.crossings.push(point);
      other.crossings.push(point);
    }
  }

  return runs.map(run => {
    const rest = segmentsByRun
      .get(run)
      ?.flatMap(({ends: [a, b], crossings}) => [
        ...crossings.sort((p, q) => gapM(scale, a, p) - gapM(scale, a, q)),
        b,
      ]);
    return rest ? {...run, geometry: [itemAt(run.geometry, 0), ...rest]} : run;
  });
}
