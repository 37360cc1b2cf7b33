import type {Line, Vertex} from '../../shared/geo/types';
import type {SourceLift, SourceStation} from '../sourceModel';
import {SAME_STATION_M} from './lifts';
import {ends, groupBy, itemAt, least, pairs, placeKey} from './lines';
import type {Plane} from './Plane';
import {cheapestWays, reachable, wayTo} from './search';
import {SpatialIndex} from './SpatialIndex';

/** Rails that end this close belong to one railway: a twin track, or a piece that was lost. */
const SAME_RAILWAY_M = 10;
/** Pieces are sections of one lift only if they lead on, rather than fork or turn back. */
const LEAST_STRAIGHTNESS = 0.7;

/**
 * Makes one lift of each railway, without its passing loops and sidings, and
 * of the sections that bear one name and meet end to end.
 */
export function joinLiftPieces(
  lifts: SourceLift[],
  plane: Plane,
): SourceLift[] {
  const index = new SpatialIndex(plane, lifts, lift => lift.geometry);
  const touching = (lift: SourceLift): SourceLift[] =>
    index
      .near(lift.geometry, SAME_RAILWAY_M)
      .filter(
        other => continues(lift, other, plane) || continues(other, lift, plane),
      );

  const joined = new Set<SourceLift>();
  return lifts.flatMap(lift => {
    if (joined.has(lift)) return [];
    const pieces = [...reachable(lift, touching)];
    pieces.forEach(piece => joined.add(piece));
    if (pieces.length === 1) return pieces;
    const whole = mergePieces(pieces, plane);
    return lift.isFunicular || leadsOn(whole, pieces, plane) ? [whole] : pieces;
  });
}

function continues(
  piece: SourceLift,
  other: SourceLift,
  plane: Plane,
): boolean {
  const endsNear = (vertices: Vertex[], reachM: number): boolean =>
    ends(piece.geometry).some(end =>
      vertices.some(vertex => plane.distance(end, vertex) <= reachM),
    );
  const isNamesake = piece.name === other.name;
  if (piece.isFunicular !== other.isFunicular) return false;
  if (piece.isFunicular)
    return endsNear(other.geometry, isNamesake ? SAME_RAILWAY_M : 0);
  return (
    isNamesake &&
    piece.name !== '' &&
    piece.type === other.type &&
    endsNear(ends(other.geometry), 0)
  );
}

function leadsOn(
  whole: SourceLift,
  pieces: SourceLift[],
  plane: Plane,
): boolean {
  const places = new Set(whole.geometry.map(placeKey));
  return (
    pieces.every(({geometry}) =>
      ends(geometry).every(end => places.has(placeKey(end))),
    ) &&
    plane.distance(...ends(whole.geometry)) >=
      LEAST_STRAIGHTNESS * plane.length(whole.geometry)
  );
}

function mergePieces(pieces: SourceLift[], plane: Plane): SourceLift {
  const longestFirst = [...pieces].sort(
    (a, b) => plane.length(b.geometry) - plane.length(a.geometry),
  );
  const main =
    longestFirst.find(piece => piece.name) ?? itemAt(longestFirst, 0);
  const timed = longestFirst.find(piece => piece.closesAt) ?? main;
  const line = throughLine(pieces, plane);
  // The two sides of a passing loop are one-way, though the railway is not.
  const isAgreed = pieces.every(
    piece => piece.taggedDirection === main.taggedDirection,
  );
  return {
    ...main,
    geometry: asDrawn(line, main.geometry, plane),
    taggedDirection: isAgreed ? main.taggedDirection : null,
    stations: stationsOf(pieces, plane),
    opensAt: timed.opensAt,
    closesAt: timed.closesAt,
  };
}

/**
 * Sections of a cableway meet at a station, mapped or not. A tow or a railway
 * is also cut at every bridge, but one can let go of a tow anywhere.
 */
function stationsOf(pieces: SourceLift[], plane: Plane): SourceStation[] {
  const mapped = pieces.flatMap(piece => piece.stations);
  const joints = pieces
    .filter(piece => !piece.isFunicular)
    .flatMap(({geometry, type}) =>
      ends(geometry).map(at => ({
        name: '',
        at,
        allowsEntry: type !== 'drag',
        allowsExit: true,
      })),
    )
    .filter(({at}) =>
      mapped.every(station => plane.distance(at, station.at) > SAME_STATION_M),
    );
  return [...mapped, ...joints];
}

function asDrawn(line: Line, piece: Line, plane: Plane): Line {
  const [first, last] = ends(piece);
  const start = itemAt(line, 0);
  return plane.distance(start, first) <= plane.distance(start, last)
    ? line
    : line.reverse();
}

/** The way between the two ends that lie farthest apart along the rails. */
function throughLine(pieces: SourceLift[], plane: Plane): Line {
  const vertices = pieces.flatMap(piece => piece.geometry);
  const index = new SpatialIndex(plane, vertices, vertex => [vertex]);
  const joints = pieces.flatMap(({geometry}) => [
    ...pairs(geometry).map(([a, b]) => ({a, b, cost: plane.distance(a, b)})),
    // A jump costs double, so that rails are preferred where there are any.
    ...ends(geometry).flatMap(a =>
      index
        .near([a], SAME_RAILWAY_M)
        .map(b => ({a, b, cost: 2 * plane.distance(a, b)})),
    ),
  ]);
  const leaving = groupBy(
    joints.flatMap(({a, b, cost}) => [
      {a, b, cost},
      {a: b, b: a, cost},
    ]),
    joint => joint.a,
  );
  const farthestFrom = (start: Vertex): Line => {
    const ways = cheapestWays(start, vertex =>
      (leaving.get(vertex) ?? []).map(({b, cost}) => [b, cost]),
    );
    const tips = pieces.flatMap(piece => ends(piece.geometry));
    const tip = least(tips, end => -(ways.get(end)?.cost ?? 0));
    return wayTo(tip ?? start, ways);
  };
  const line = farthestFrom(itemAt(farthestFrom(itemAt(vertices, 0)), -1));
  return line.filter(
    (vertex, i) =>
      i === 0 || placeKey(vertex) !== placeKey(itemAt(line, i - 1)),
  );
}
