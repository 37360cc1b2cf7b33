import type {Vertex} from '../../shared/geo/types';
import type {SourceRun} from '../sourceModel';
import {isRouted} from './Ground';
import {between, crossingShare, itemAt, pairs} from './lines';
import type {Plane} from './Plane';
import {SpatialIndex} from './SpatialIndex';

interface Segment {
  run: SourceRun;
  ends: [Vertex, Vertex];
  crossings: Vertex[];
}

/** Gives pistes a shared point where they cross, if both are known to lie on the ground. */
export function shareCrossings(runs: SourceRun[], plane: Plane): SourceRun[] {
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
  const index = new SpatialIndex(plane, segments, segment => segment.ends);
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
        ...crossings.sort(
          (p, q) => plane.distance(a, p) - plane.distance(a, q),
        ),
        b,
      ]);
    return rest ? {...run, geometry: [itemAt(run.geometry, 0), ...rest]} : run;
  });
}
