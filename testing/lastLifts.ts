import {scaleAt} from '../src/shared/geo/lines';
import {vertexSpot} from '../src/shared/geo/measure';
import {nearestOnLine} from '../src/shared/geo/nearest';
import type {Fix} from '../src/shared/geo/types';
import type {GraphEdge, ResortPackage} from '../src/shared/resort/model';
import type {Level} from '../src/shared/resort/vocabulary';
import {findRoute} from '../src/shared/routing/planRoute';
import {MINUTE_MS} from '../src/shared/time/durations';
import {winterDayAt} from './sketchResort';
import {recordedDays, visits} from './skiDays';

const UNDER_CABLE_M = 60;
const SLOWEST_LIFT_MPS = 1;
const LONGEST_QUEUE_MS = 10 * MINUTE_MS;

interface Ride {
  edge: GraphEdge;
  /** Indexes into the day's fixes. */
  boarded: number;
  left: number;
}

/** The whole rides up in a recorded day, in order. */
function ridesIn(pkg: ResortPackage, day: Fix[]): Ride[] {
  const scale = scaleAt(pkg.resort.centre.lat);
  const found = pkg.edges
    .filter(({kind, dropM}) => kind === 'lift' && dropM < -50)
    .flatMap(edge => {
      const {geometry, lengthM} = edge;
      const entries = visits(day, vertexSpot(geometry[0]!));
      if (entries.length === 0) return [];
      return visits(day, vertexSpot(geometry.at(-1)!)).flatMap(left => {
        const boarded = entries.filter(index => index < left).at(-1);
        if (boarded === undefined) return [];
        const isRide =
          day[left]!.at - day[boarded]!.at <
            (lengthM / SLOWEST_LIFT_MPS) * 1000 + LONGEST_QUEUE_MS &&
          day
            .slice(boarded, left)
            .every(({lng, lat}) =>
              nearestOnLine(scale, geometry, [lng, lat], UNDER_CABLE_M),
            );
        return isRide ? [{edge, boarded, left}] : [];
      });
    })
    .sort((a, b) => a.boarded - b.boarded || b.left - a.left);
  const rides: Ride[] = [];
  for (const ride of found) {
    if (ride.boarded >= (rides.at(-1)?.left ?? 0) - 10) rides.push(ride);
  }
  return rides;
}

/**
 * For each recorded stretch of three lifts, the minutes to spare at the third
 * had the skier set off at "leave by". It is negative where they would miss it.
 */
export function sparesAtThirdLift(pkg: ResortPackage, level: Level) {
  const untimed = {
    ...pkg,
    lifts: pkg.lifts.map(lift => ({
      ...lift,
      opensAt: null,
      closesAt: null,
      timetable: [],
    })),
  };
  const exitOf = ({edge}: Ride) => vertexSpot(edge.geometry.at(-1)!);
  return recordedDays(pkg.resort.id).flatMap(day => {
    const rides = ridesIn(pkg, day);
    return rides.slice(3).flatMap((third, i) => {
      const lifts = rides.slice(i + 1, i + 4);
      const route = findRoute(untimed, {
        from: exitOf(rides[i]!),
        via: lifts.map(({edge}) => vertexSpot(edge.geometry[0]!)),
        to: exitOf(third),
        level,
        maxDifficulty: 'black',
        departAt: winterDayAt('10:00'),
      });
      const taken = route?.legs.flatMap(leg =>
        leg.kind === 'lift' ? leg.lift.id : [],
      );
      if (taken?.join() !== lifts.map(({edge}) => edge.refId).join()) return [];
      const {at, closesAt} = route!.leaveBy!;
      const tookMs = day[third.boarded]!.at - day[rides[i]!.left]!.at;
      return (closesAt - at - tookMs) / MINUTE_MS;
    });
  });
}
