import type {Line, Vertex} from '../../shared/geo/types';
import type {SourceLift} from '../sourceModel';
import {ends, groupBy, itemAt, least, pairs, placeKey} from './lines';
import type {Plane} from './Plane';
import {cheapestWays, reachable, wayTo} from './search';
import {SpatialIndex} from './SpatialIndex';

/** Ends this close belong to one railway: a twin track, or a piece that was lost. */
const SAME_RAILWAY_M = 10;

/** Turns the pieces of each railway into one lift, without its passing loops and sidings. */
export function joinRailways(lifts: SourceLift[], plane: Plane): SourceLift[] {
  const pieces = lifts.filter(lift => lift.isFunicular);
  const index = new SpatialIndex(plane, pieces, piece => piece.geometry);
  const touching = (piece: SourceLift): SourceLift[] =>
    index
      .near(piece.geometry, SAME_RAILWAY_M)
      .filter(
        other => meets(piece, other, plane) || meets(other, piece, plane),
      );

  const joined = new Set<SourceLift>();
  return lifts.flatMap(lift => {
    if (!lift.isFunicular) return [lift];
    if (joined.has(lift)) return [];
    const railway = [...reachable(lift, touching)];
    railway.forEach(piece => joined.add(piece));
    return [mergePieces(railway, plane)];
  });
}

function meets(piece: SourceLift, other: SourceLift, plane: Plane): boolean {
  const reachM = piece.name === other.name ? SAME_RAILWAY_M : 0;
  return ends(piece.geometry).some(end =>
    other.geometry.some(vertex => plane.distance(end, vertex) <= reachM),
  );
}

function mergePieces(pieces: SourceLift[], plane: Plane): SourceLift {
  const longestFirst = [...pieces].sort(
    (a, b) => plane.length(b.geometry) - plane.length(a.geometry),
  );
  const main =
    longestFirst.find(piece => piece.name) ?? itemAt(longestFirst, 0);
  const timed = longestFirst.find(piece => piece.closesAt) ?? main;
  const isOneWay = pieces.every(piece => piece.taggedDirection === 'one_way');
  return {
    ...main,
    geometry: throughLine(pieces, plane),
    // The two sides of a passing loop are one-way, though the railway is not.
    taggedDirection: isOneWay ? 'one_way' : null,
    stations: pieces.flatMap(piece => piece.stations),
    opensAt: timed.opensAt,
    closesAt: timed.closesAt,
  };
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
