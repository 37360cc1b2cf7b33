import {lineLengthM, pointBeyond, scaleAt} from '../geo/lines';
import {latLngOf} from '../geo/measure';
import {nearestOnLine} from '../geo/nearest';
import type {LatLng, Line} from '../geo/types';
import type {ResortPackage, SlopeOrLift} from './model';
import {pistesOf} from './pistes';

/** What a skier reports on: a lift, or a whole piste however the map data cuts it. */
export interface ReportTarget {
  /** Reports are posted under this one id, so that the 30-minute limit holds for the whole piste. */
  id: string;
  feature: SlopeOrLift;
  pieceIds: string[];
  /** The main one first. */
  lines: [Line, ...Line[]];
}

interface ReportTargets {
  all: ReportTarget[];
  byPieceId: Map<string, ReportTarget>;
}

const cache = new WeakMap<ResortPackage, ReportTargets>();

export function reportTargetsOf(pkg: ResortPackage): ReportTargets {
  let targets = cache.get(pkg);
  if (!targets) cache.set(pkg, (targets = gather(pkg)));
  return targets;
}

export function distanceToTargetM({lines}: ReportTarget, from: LatLng): number {
  const scale = scaleAt(from.lat);
  return Math.min(
    ...lines.map(
      line =>
        nearestOnLine(scale, line, [from.lng, from.lat])?.distanceM ?? Infinity,
    ),
  );
}

/** A third of the way along, clear of the stations' symbols and the name in the middle. */
export function pinSpot({lines: [line]}: ReportTarget): LatLng {
  const scale = scaleAt(line[0]![1]);
  return latLngOf(pointBeyond(scale, line, 0, lineLengthM(scale, line) / 3));
}

function gather(pkg: ResortPackage): ReportTargets {
  const lifts = pkg.lifts.map((lift): ReportTarget => ({
    id: lift.id,
    feature: {kind: 'lift', lift},
    pieceIds: [lift.id],
    lines: [lift.geometry],
  }));
  const pistes = pistesOf(pkg).map(
    ({id, slope, slopes: [, ...rest]}): ReportTarget => ({
      id,
      feature: {kind: 'slope', slope},
      pieceIds: [id, ...rest.map(piece => piece.id)],
      lines: [slope.geometry, ...rest.map(({geometry}) => geometry)],
    }),
  );
  const all = [...lifts, ...pistes];
  return {
    all,
    byPieceId: new Map(
      all.flatMap(each => each.pieceIds.map(id => [id, each])),
    ),
  };
}
