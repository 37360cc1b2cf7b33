import {vertexSpot} from '../geo/measure';
import type {LatLng} from '../geo/types';
import {pointBeyond} from '../geo/lines';
import type {Leg} from '../routing/types';
import {segmentAt, type Course} from './course';

interface RoutePoint extends LatLng {
  altitudeM: number;
  headingDeg: number;
  leg: Leg;
}

/** The place so far along the route, or its end. */
export function routePointAt(course: Course, alongM: number): RoutePoint {
  const {route, scale, segments} = course;
  const leg = route.legs.filter(({startM}) => startM <= alongM).at(-1)!;
  const vertex = pointBeyond(
    scale,
    leg.geometry,
    0,
    Math.max(alongM - leg.startM, 1e-6),
  );
  const {headingDeg} = segments[segmentAt(course, alongM)]!;
  return {...vertexSpot(vertex), headingDeg, leg};
}
