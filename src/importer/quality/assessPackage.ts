// What `check` and `export` show of a finished package: its gaps, dead ends and counts.

import {latLngOf} from '../../shared/geo/measure';
import type {LatLng} from '../../shared/geo/types';
import {isHarder} from '../../shared/resort/levels';
import type {ResortPackage} from '../../shared/resort/model';
import {
  DIFFICULTIES,
  POI_CATEGORIES,
  type Difficulty,
  type PoiCategory,
} from '../../shared/resort/vocabulary';
import type {ImportReport} from '../buildPackage';
import {itemAt} from '../lists';
import {EdgeGraph} from './EdgeGraph';
import {findGaps, type NetworkGap} from './findGaps';

/** What an operator needs to know about the quality of one resort's data. */
export interface Assessment {
  id: string;
  name: string;
  dataDate: string | null;
  /** Without carpets, which often stand alone in a nursery. */
  liftCount: number;
  /** By the hardest colour skied: the most lifts that all lead to one another. */
  linkedLifts: Record<Difficulty, number>;
  slopeCount: number;
  estimatedSlopeCount: number;
  gaps: NetworkGap[];
  /** Pistes from whose end nothing leads on. */
  deadEnds: {id: string; name: string; at: LatLng}[];
  pois: Record<PoiCategory, number>;
  /** Null where the data folder lacks the import's report. */
  leftOut: {reason: string; id: string; name: string}[] | null;
  warnings: string[];
}

export function assessPackage(
  pkg: ResortPackage,
  report: ImportReport | null,
): Assessment {
  const lifts = pkg.lifts.filter(lift => lift.type !== 'carpet');
  const liftIds = new Set(lifts.map(lift => lift.id));
  const graph = new EdgeGraph(pkg.edges);
  const mainNode = graph.loops(liftIds)[0]?.nodes[0];
  const linkedAt = (maximum: Difficulty): number => {
    const open = pkg.edges.filter(
      ({difficulty}) => !difficulty || !isHarder(difficulty, maximum),
    );
    return new EdgeGraph(open).loops(liftIds)[0]?.liftIds.size ?? 0;
  };

  return {
    id: pkg.resort.id,
    name: pkg.resort.name,
    dataDate: pkg.dataDate,
    liftCount: lifts.length,
    linkedLifts: tabulate(DIFFICULTIES, linkedAt),
    slopeCount: pkg.slopes.length,
    estimatedSlopeCount: pkg.slopes.filter(slope => slope.isEstimated).length,
    gaps: mainNode === undefined ? [] : findGaps(graph, mainNode, lifts),
    deadEnds: deadEnds(pkg, graph),
    pois: tabulate(
      POI_CATEGORIES,
      category => pkg.pois.filter(poi => poi.category === category).length,
    ),
    leftOut: report && [...report.leftOut, ...report.notes],
    warnings: report?.warnings ?? [],
  };
}

function deadEnds(
  {edges, slopes}: ResortPackage,
  graph: EdgeGraph,
): Assessment['deadEnds'] {
  const names = new Map(
    slopes.map(({id, name, ref}) => [id, name || (ref ?? '')]),
  );
  return edges
    .filter(
      edge => edge.kind === 'slope' && graph.next(edge.toNode).length === 0,
    )
    .map(({refId, geometry}) => ({
      id: refId,
      name: names.get(refId) ?? '',
      at: latLngOf(itemAt(geometry, -1)),
    }));
}

function tabulate<K extends string>(
  keys: readonly K[],
  count: (key: K) => number,
): Record<K, number> {
  return Object.fromEntries(keys.map(key => [key, count(key)])) as Record<
    K,
    number
  >;
}
