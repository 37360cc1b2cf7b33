import {distanceM, vertexSpot} from '../geo/measure';
import {hasSign} from '../resort/joinPistes';
import type {Landmark, ResortPackage, SlopeOrLift} from '../resort/model';
import {pisteOf} from '../resort/pistes';
import {networkOf, ownerOf} from '../routing/network/network';
import {villageNear} from './locality';

/** What a skier finds at a piste's foot or a lift's top. */
export interface Onward {
  landmark: Landmark | null;
  /** The named pistes and rides up that start there: after a piste the lifts first, and after a lift the pistes. */
  ways: SlopeOrLift[];
}

/** Over walks and nameless connectors. */
const REACH_M = 250;
/** A piste may run on for a few metres past its last fork. */
const END_HEIGHT_M = 20;
const SUMMIT = {withinM: 350, heightM: 120};

export function onwardFrom(pkg: ResortPackage, feature: SlopeOrLift): Onward {
  const network = networkOf(pkg);
  const {edges, edgesByRef, head, outgoing} = network;
  const isLift = feature.kind === 'lift';
  const pieces = isLift
    ? [feature.lift]
    : (pisteOf(pkg, feature.slope.id)?.slopes ?? []);
  const endOf = (edge: number) => edges[edge]!.geometry.at(-1)!;
  const byEnd = pieces
    .flatMap(({id}) => edgesByRef.get(id) ?? [])
    .filter(edge => edges[edge]!.kind !== 'link')
    .sort((a, b) => (endOf(a)[2] - endOf(b)[2]) * (isLift ? -1 : 1));
  if (byEnd.length === 0) return {landmark: null, ways: []};
  const end = vertexSpot(endOf(byEnd[0]!));

  const ways = new Map<string, SlopeOrLift>();
  const reached = new Map(
    byEnd
      .filter(edge => Math.abs(endOf(edge)[2] - end.altitudeM) <= END_HEIGHT_M)
      .map(edge => [head[edge]!, 0]),
  );
  for (const [node, awayM] of reached) {
    for (let e = outgoing.first[node]!; e >= 0; e = outgoing.next[e]!) {
      const {kind, lengthM, dropM} = edges[e]!;
      const way = kind === 'link' ? null : ownerOf(network, e);
      if (way?.kind === 'lift') {
        if (dropM < 0 && hasSign(way.lift)) ways.set(way.lift.id, way);
      } else if (way && hasSign(way.slope)) ways.set(way.slope.pisteId, way);
      else if (awayM + lengthM <= REACH_M && !reached.has(head[e]!)) {
        reached.set(head[e]!, awayM + lengthM);
      }
    }
  }
  ways.delete(isLift ? feature.lift.id : feature.slope.pisteId);

  const near = villageNear(pkg, end);
  const summit = pkg.landmarks.find(
    each =>
      each.kind !== 'village' &&
      distanceM(each, end) <= SUMMIT.withinM &&
      Math.abs(each.altitudeM - end.altitudeM) <= SUMMIT.heightM,
  );
  return {
    landmark: near?.relation === 'in' ? near.village : (summit ?? null),
    ways: [...ways.values()].sort(
      (a, b) =>
        Number(a.kind === feature.kind) - Number(b.kind === feature.kind),
    ),
  };
}
