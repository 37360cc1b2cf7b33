import type {SourceFeature} from '../read/mapData';
import {segmentKeys} from '../read/vertices';
import {isLift} from './lifts';

/** A piste may take in the track of one drag lift, but not two. */
const LIFTS_IN_A_CIRCUIT = 2;

/** For a circuit that leaves out its lifts. One piste shares ground with a few others at most. */
const PISTES_IN_A_CIRCUIT = 10;

export interface Route {
  members: SourceFeature[];
  /** A tour over many pistes and lifts, such as the Sellaronda. */
  isCircuit: boolean;
}

export function findRoutes(
  features: readonly SourceFeature[],
): Map<string, Route> {
  const liftBySegment = new Map<string, SourceFeature>();
  const routes = new Map<string, Route>();
  for (const feature of features) {
    if (feature.shape !== 'line') continue;
    if (isLift(feature)) {
      for (const key of feature.parts.flatMap(segmentKeys)) {
        liftBySegment.set(key, feature);
      }
    }
    for (const id of feature.relationIds) {
      if (!routes.has(id)) routes.set(id, {members: [], isCircuit: false});
      routes.get(id)?.members.push(feature);
    }
  }

  for (const route of routes.values()) {
    const lines = route.members.flatMap(member => member.parts);
    const lifts = new Set(
      lines.flatMap(segmentKeys).flatMap(key => liftBySegment.get(key) ?? []),
    );
    const names = new Set(route.members.map(pisteName).filter(Boolean));
    route.isCircuit =
      lifts.size >= LIFTS_IN_A_CIRCUIT || names.size >= PISTES_IN_A_CIRCUIT;
  }
  return routes;
}

function pisteName({tags}: SourceFeature): string | undefined {
  return tags['piste:name'] ?? (tags.highway ? undefined : tags.name);
}
