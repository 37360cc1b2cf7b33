import {distanceM, vertexSpot} from '../geo/measure';
import type {Spot} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {isInVillage} from './ends/villages';
import {findRoute} from './planRoute';
import type {Leg, RouteRequest} from './types';

/** An end of a route that may stand for a landmark. */
export type NamedSpot = Spot & {kind?: string; id?: string};

/** A shorter walk is the way to the lift or off the piste, and no crossing of the village. */
const CROSSING_M = 300;

/**
 * A village stands for one station, but its lifts and pistes may be at opposite
 * ends. This moves such an end to where the route meets the village, so that it
 * neither begins nor ends with a walk across it.
 */
export function withVillageEnds<
  Request extends RouteRequest & {from: NamedSpot; to: NamedSpot},
>(pkg: ResortPackage, request: Request): Request {
  const [from, to] = [request.from, request.to].map(({kind, id}) =>
    kind === 'landmark'
      ? pkg.landmarks.find(each => each.id === id && each.kind === 'village')
      : undefined,
  );
  const route = (from ?? to) && findRoute(pkg, request);
  if (!route || route.legs.every(({kind}) => kind === 'walk')) return request;

  function moved<End extends Spot>(
    end: End,
    village: typeof from,
    walk: Leg,
    innerEnd: 0 | -1,
  ): End {
    const inner = vertexSpot(walk.geometry.at(innerEnd)!);
    const isCrossing =
      village &&
      walk.kind === 'walk' &&
      walk.lengthM > CROSSING_M &&
      isInVillage(
        distanceM(inner, village),
        inner.altitudeM - village.altitudeM,
      );
    return isCrossing ? {...end, ...inner} : end;
  }
  return {
    ...request,
    from: moved(request.from, from, route.steps[0]!, -1),
    to: moved(request.to, to, route.steps.at(-1)!, 0),
  };
}
