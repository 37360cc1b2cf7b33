import {gapM, lineLengthM, type Scale} from '../../shared/geo/lines';
import {placeKey} from '../../shared/geo/rounding';
import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import type {Line, Vertex} from '../../shared/geo/types';
import {ends, groupBy, itemAt, least, pairs} from '../lists';
import type {SourceLift, SourceStation} from '../sourceModel';
import {SAME_STATION_M} from './lifts';
import {cheapestWays, reachable, wayTo} from './search';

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
  scale: Scale,
): SourceLift[] {
  const index = new SpatialIndex(lifts, lift => lift.geometry, scale);
  const touching = (lift: SourceLift): SourceLift[] =>
    index
      .near(lift.geometry, SAME_RAILWAY_M)
      .filter(
        other => continues(lift, other, scale) || continues(other, lift, scale),
      );

  const joined = new Set<SourceLift>();
  return lifts.flatMap(lift => {
    if (joined.has(lift)) return [];
    const pieces = [...reachable(lift, touching)];
    pieces.forEach(piece => joined.add(piece));
    if (pieces.length === 1) return pieces;
    const whole = mergePieces(pieces, scale);
    return lift.isFunicular || leadsOn(whole, pieces, scale) ? [whole] : pieces;
  });
}

function continues(
  piece: SourceLift,
  other: SourceLift,
  scale: Scale,
): boolean {
  const endsNear = (vertices: Vertex[], reachM: number): boolean =>
    ends(piece.geometry).some(end =>
      vertices.some(vertex => gapM(scale, end, vertex) <= reachM),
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
  scale: Scale,
): boolean {
  const places = new Set(whole.geometry.map(placeKey));
  return (
    pieces.every(({geometry}) =>
      ends(geometry).every(end => places.has(placeKey(end))),
    ) &&
    gapM(scale, ...ends(whole.geometry)) >=
      LEAST_STRAIGHTNESS * lineLengthM(scale, whole.geometry)
  );
}

function mergePieces(pieces: SourceLift[], scale: Scale): SourceLift {
  const longestFirst = [...pieces].sort(
    (a, b) => lineLengthM(scale, b.geometry) - lineLengthM(scale, a.geometry),
  );
  const main =
    longestFirst.find(piece => piece.name) ?? itemAt(longestFirst, 0);
  const timed =
    longestFirst.find(piece => piece.closesAt || piece.timetable.length > 0) ??
    main;
  const line = throughLine(pieces, scale);
  // The two sides of a passing loop are one-way, though the railway is not.
  const isAgreed = pieces.every(
    piece => piece.taggedDirection === main.taggedDirection,
  );
  return {
    ...main,
    geometry: asDrawn(line, main.geometry, scale),
    taggedDirection: isAgreed ? main.taggedDirection : null,
    stations: stationsOf(pieces, scale),
    opensAt: timed.opensAt,
    closesAt: timed.closesAt,
    timetable: timed.timetable,
    // A piece's duration may be its own or the whole line's.
    rideSeconds: null,
  };
}

/**
 * Sections of a cableway meet at a station, mapped or not. A tow or a railway
 * is also cut at every bridge, but one can let go of a tow anywhere.
 */
function stationsOf(pieces: SourceLift[], scale: Scale): SourceStation[] {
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
      mapped.every(station => gapM(scale, at, station.at) > SAME_STATION_M),
    );
  return [...mapped, ...joints];
}

function asDrawn(line: Line, piece: Line, scale: Scale): Line {
  const [first, last] = ends(piece);
  const start = itemAt(line, 0);
  return gapM(scale, start, first) <= gapM(scale, start, last)
    ? line
    : line.reverse();
}

/** The way between the two ends that lie farthest apart along the rails. */
function throughLine(pieces: SourceLift[], scale: Scale): Line {
  const vertices = pieces.flatMap(piece => piece.geometry);
  const index = new SpatialIndex(vertices, vertex => [vertex], scale);
  const joints = pieces.flatMap(({geometry}) => [
    ...pairs(geometry).map(([a, b]) => ({a, b, cost: gapM(scale, a, b)})),
    // A jump costs double, so that rails are preferred where there are any.
    ...ends(geometry).flatMap(a =>
      index
        .near([a], SAME_RAILWAY_M)
        .map(b => ({a, b, cost: 2 * gapM(scale, a, b)})),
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
