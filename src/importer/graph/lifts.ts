import {dropOf, gapM, lineLengthM, type Scale} from '../../shared/geo/lines';
import {nearestOnLine} from '../../shared/geo/nearest';
import {between} from '../../shared/geo/rounding';
import type {Line, Vertex} from '../../shared/geo/types';
import type {Lift} from '../../shared/resort/model';
import {ends, itemAt, reversed} from '../lists';
import type {SourceLift, SourceStation} from '../sourceModel';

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
  scale: Scale,
): LiftPlan {
  const geometry = isDrawnDownhill(source, scale)
    ? reversed(source.geometry)
    : [...source.geometry];
  const stops = placeStops(geometry, source.stations, scale)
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
      otherNames: source.otherNames,
      ref,
      type,
      isFunicular,
      geometry,
      midStations: stops.slice(1, -1).map(stop => stop.index),
      status: 'unknown',
      opensAt,
      closesAt,
      timetable: source.timetable,
      rideSeconds: source.rideSeconds,
    },
    rides,
  };
}

function isDrawnDownhill(source: SourceLift, scale: Scale): boolean {
  const {geometry} = source;
  if (carriesDown(source)) return dropOf(geometry) > 0;
  const levelM = Math.max(
    LEVEL.noiseM,
    LEVEL.gradient * lineLengthM(scale, geometry),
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
  scale: Scale,
): Stop[] {
  const termini = ends(line);
  const middle: Stop[] = [];
  for (const station of stations) {
    if (!isMidStation(station, line, scale)) continue;
    const {allowsEntry, allowsExit} = station;

    const twin = middle.find(
      stop => gapM(scale, stop.at, station.at) <= SAME_STATION_M,
    );
    if (twin) {
      twin.allowsEntry &&= allowsEntry ?? true;
      twin.allowsExit &&= allowsExit ?? true;
      continue;
    }
    const at = vertexBeside(line, station.at, scale);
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
  scale: Scale,
): boolean {
  const isNear = (vertices: Vertex[], reachM: number): boolean =>
    vertices.some(vertex => gapM(scale, vertex, at) <= reachM);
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
function vertexBeside(line: Line, point: Vertex, scale: Scale): Vertex | null {
  const nearest = nearestOnLine(scale, line, point);
  if (!nearest) return null;
  const index = Math.min(Math.floor(nearest.position), line.length - 2);
  const span = [itemAt(line, index), itemAt(line, index + 1)] as const;
  const foot = between(...span, nearest.position - index);
  if (gapM(scale, point, foot) > STATION_OFF_LINE_M) return null;
  const existing = span.find(end => gapM(scale, end, foot) <= SAME_VERTEX_M);
  if (existing) return existing;
  line.splice(index + 1, 0, foot);
  return foot;
}
