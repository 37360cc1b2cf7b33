import type {Spot} from '../src/shared/geo/types';
import type {ResortPackage} from '../src/shared/resort/model';
import {planRoute} from '../src/shared/routing/planRoute';
import type {Leg, SkierSpot, RouteRequest} from '../src/shared/routing/types';
import {winterDayAt} from './sketchResort';

/** Plans for a beginner who sets off at ten, unless told otherwise. */
export function plan(
  pkg: ResortPackage,
  from: SkierSpot,
  to: Spot,
  more: Partial<RouteRequest> = {},
) {
  const departAt = winterDayAt('10:00');
  return planRoute(pkg, {from, to, level: 'beginner', departAt, ...more});
}

/** Each leg's piste or lift by id, or "walk". */
export function waysOf(legs: Leg[] | undefined): string[] | undefined {
  return legs?.map(leg =>
    leg.kind === 'walk'
      ? 'walk'
      : (leg.kind === 'lift' ? leg.lift : leg.slope).id,
  );
}
