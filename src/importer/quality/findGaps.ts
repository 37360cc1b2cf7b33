import {latLngOf} from '../../shared/geo/measure';
import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import type {LatLng, Vertex} from '../../shared/geo/types';
import type {Lift} from '../../shared/resort/model';
import {reachable} from '../graph/search';
import {groupBy, itemAt, least} from '../lists';
import type {EdgeGraph} from './EdgeGraph';

/** The narrowest place between the main network and some lifts that it lacks. */
export interface NetworkGap {
  /** `there`: the main network does not lead to the lifts. `back`: they do not lead to it. */
  noWay: 'there' | 'back';
  from: LatLng;
  to: LatLng;
  distanceM: number;
  /** Negative uphill. */
  dropM: number;
  lifts: {id: string; name: string}[];
}

/** The gaps that cut off most lifts come first. */
export function findGaps(
  graph: EdgeGraph,
  mainNode: string,
  lifts: Lift[],
): NetworkGap[] {
  return (['there', 'back'] as const)
    .flatMap(noWay => gapsOneWay(graph, mainNode, lifts, noWay))
    .sort(
      (a, b) => b.lifts.length - a.lifts.length || a.distanceM - b.distanceM,
    );
}

function gapsOneWay(
  graph: EdgeGraph,
  mainNode: string,
  lifts: Lift[],
  noWay: NetworkGap['noWay'],
): NetworkGap[] {
  const [fromMain, towardsMain, nearEnd] =
    noWay === 'there'
      ? ([graph.next, graph.previous, 'fromNode'] as const)
      : ([graph.previous, graph.next, 'toNode'] as const);
  const main = reachable(mainNode, fromMain);
  const mainPoints = new SpatialIndex(graph.pointsOn(main), point => [point]);
  const narrowestFrom = (points: Vertex[]) =>
    least(
      points.flatMap(outer =>
        mainPoints
          .nearest(outer, Infinity, 1)
          .map(({item: inner, distanceM}) => ({inner, outer, distanceM})),
      ),
      gap => gap.distanceM,
    );

  const rides = groupBy(
    graph.edges.filter(edge => edge.kind === 'lift'),
    ride => ride.refId,
  );
  const cutOff = lifts.flatMap(({id, name}) => {
    const stations = (rides.get(id) ?? []).map(ride => ride[nearEnd]);
    if (stations.some(station => main.has(station))) return [];
    const beyond = new Set(
      stations.flatMap(station => [...reachable(station, towardsMain)]),
    );
    const gap = narrowestFrom(graph.pointsOn(beyond));
    return gap ? [{lift: {id, name}, ...gap}] : [];
  });

  return [...groupBy(cutOff, ({outer}) => outer.join()).values()].map(group => {
    const {inner, outer, distanceM} = itemAt(group, 0);
    const [from, to] = noWay === 'there' ? [inner, outer] : [outer, inner];
    return {
      noWay,
      from: latLngOf(from),
      to: latLngOf(to),
      distanceM: Math.round(distanceM),
      dropM: Math.round(from[2] - to[2]),
      lifts: group.map(({lift}) => lift),
    };
  });
}
