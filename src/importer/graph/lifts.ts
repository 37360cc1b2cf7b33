import type {Line, Vertex} from '../../shared/geo/types';
import type {Lift} from '../../shared/resort/model';
import type {SourceLift, SourceStation} from '../sourceModel';
import {between, dropOf, ends, itemAt, least, pairs, reversed} from './lines';
import type {Plane} from './Plane';

/** Heights cannot tell which way so level a lift runs, so it runs as drawn. */
const LEVEL = {gradient: 0.02, noiseM: 2, mostM: 15};
/** A station this close to an end, or to another station, is the same one. */
export const SAME_STATION_M = 30;
/** A station with no tags counts as the end's own building or ramp up to here. */
const SAME_UNTAGGED_STATION_M = 70;
const STATION_OFF_LINE_M = 30;
const SAME_VERTEX_M = 3;

export interface LiftPlan {
  lift: Lift;
  /** Each whole ride, from an entry to an exit. */
  rides: Line[];
}

interface Stop {
  at: Vertex;
  allowsEntry: boolean;
  allowsExit: boolean;
}

/** Turns a lift uphill, and finds its stations and the rides between them. */
export function planLift(
  source: SourceLift,
  resortId: string,
  plane: Plane,
): LiftPlan {
  const geometry = isDrawnDownhill(source, plane)
    ? reversed(source.geometry)
    : [...source.geometry];
  const stops = placeStops(geometry, source.stations, plane)
    .map(stop => ({...stop, index: geometry.indexOf(stop.at)}))
    .sort((a, b) => a.index - b.index);

  const rides = stops.flatMap((lower, i) =>
    stops.slice(i + 1).flatMap(upper => {
      const up = geometry.slice(lower.index, upper.index + 1);
      const goesDown =
        carriesDown(source) && upper.allowsEntry && lower.allowsExit;
      return [
        ...(lower.allowsEntry && upper.allowsExit ? [up] : []),
        ...(goesDown ? [reversed(up)] : []),
      ];
    }),
  );
  const {id, name, ref, type, isFunicular, opensAt, closesAt} = source;
  return {
    lift: {
      id,
      resortId,
      name,
      otherNames: [],
      ref,
      type,
      isFunicular,
      geometry,
      midStations: stops.slice(1, -1).map(stop => stop.index),
      status: 'unknown',
      opensAt,
      closesAt,
    },
    rides,
  };
}

function isDrawnDownhill(source: SourceLift, plane: Plane): boolean {
  const {geometry} = source;
  if (carriesDown(source)) return dropOf(geometry) > 0;
  const levelM = Math.max(
    LEVEL.noiseM,
    LEVEL.gradient * plane.length(geometry),
  );
  return dropOf(geometry) > Math.min(levelM, LEVEL.mostM);
}

function carriesDown({type, taggedDirection}: SourceLift): boolean {
  const hasCabins = type === 'gondola' || type === 'cable';
  return taggedDirection ? taggedDirection === 'two_way' : hasCabins;
}

/** The two ends and the mid-stations, each of which gets a vertex in the line. */
function placeStops(
  line: Line,
  stations: SourceStation[],
  plane: Plane,
): Stop[] {
  const termini = ends(line);
  const middle: Stop[] = [];
  for (const station of stations) {
    if (!isMidStation(station, line, plane)) continue;
    const {allowsEntry, allowsExit} = station;

    const twin = middle.find(
      stop => plane.distance(stop.at, station.at) <= SAME_STATION_M,
    );
    if (twin) {
      twin.allowsEntry &&= allowsEntry ?? true;
      twin.allowsExit &&= allowsExit ?? true;
      continue;
    }
    const at = vertexBeside(line, station.at, plane);
    if (!at || termini.includes(at)) continue;
    middle.push({
      at,
      allowsEntry: allowsEntry ?? true,
      allowsExit: allowsExit ?? true,
    });
  }
  return [
    ...termini.map(at => ({at, allowsEntry: true, allowsExit: true})),
    ...middle,
  ];
}

function isMidStation(
  {at, allowsEntry, allowsExit}: SourceStation,
  line: Line,
  plane: Plane,
): boolean {
  const isNear = (vertices: Vertex[], reachM: number): boolean =>
    vertices.some(vertex => plane.distance(vertex, at) <= reachM);
  if (allowsEntry === null && allowsExit === null) {
    // Far from any point of the line, it is the station of a lift that passes below.
    return (
      isNear(line, SAME_STATION_M) &&
      !isNear(ends(line), SAME_UNTAGGED_STATION_M)
    );
  }
  return (
    (allowsEntry !== false || allowsExit !== false) &&
    !isNear(ends(line), SAME_STATION_M)
  );
}

/** The line's vertex nearest to the point, inserted if need be. Null if the line passes far away. */
function vertexBeside(line: Line, point: Vertex, plane: Plane): Vertex | null {
  const span = least(pairs(line), ([a, b]) =>
    plane.distanceToSegment(point, a, b),
  );
  if (!span) return null;
  const foot = between(...span, plane.shareNearest(point, ...span));
  if (plane.distance(point, foot) > STATION_OFF_LINE_M) return null;
  const existing = span.find(end => plane.distance(end, foot) <= SAME_VERTEX_M);
  if (existing) return existing;
  line.splice(line.indexOf(itemAt(span, 1)), 0, foot);
  return foot;
}
