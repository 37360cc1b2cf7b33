import {rulerAt} from '../geo/measure';
import type {LatLng, Line} from '../geo/types';
import type {ResortPackage} from './model';
import type {SlopeOrLift} from '../routing/types';
import {foldText} from '../text/fold';
import {runsOf, type Run} from '../scene/runs';

/** Namesakes further apart than this are different pistes, in different valleys or sectors. */
const SAME_PISTE_M = 500;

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
  const ruler = rulerAt(from.lat);
  const point: [number, number] = [from.lng, from.lat];
  let nearestM = Infinity;
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const [a, b] = [line[index - 1]!, line[index]!];
      const awayM = ruler.pointToSegmentDistance(
        point,
        [a[0], a[1]],
        [b[0], b[1]],
      );
      nearestM = Math.min(nearestM, awayM);
    }
  }
  return nearestM;
}

/** A third of the way along, clear of the stations' symbols and the name in the middle. */
export function pinSpot({lines: [line]}: ReportTarget): LatLng {
  const ruler = rulerAt(line[0]![1]);
  const points = line.map(([lng, lat]): [number, number] => [lng, lat]);
  const [lng, lat] = ruler.along(points, ruler.lineDistance(points) / 3);
  return {lat, lng};
}

function gapM({bbox: a}: Run, {bbox: b}: Run): number {
  const eastward = Math.max(0, a[0] - b[2], b[0] - a[2]);
  const northward = Math.max(0, a[1] - b[3], b[1] - a[3]);
  return rulerAt(a[1]).distance([0, 0], [eastward, northward]);
}

/** Splits runs of one name into groups that hang together, each led by the earliest of its runs. */
function neighbourhoods(namesakes: Run[]): Run[][] {
  const left = new Set(namesakes);
  const groups: Run[][] = [];
  for (const first of left) {
    left.delete(first);
    const group = [first];
    for (const member of group) {
      for (const other of left) {
        if (gapM(member, other) > SAME_PISTE_M) continue;
        left.delete(other);
        group.push(other);
      }
    }
    groups.push(group);
  }
  return groups;
}

function pistesOf(pkg: ResortPackage): ReportTarget[] {
  const isArea = ({slopes}: Run): number => Number(slopes[0].shape === 'area');
  const byTitle = new Map<string, Run[]>();
  for (const run of [...runsOf(pkg).all].sort(
    (a, b) => isArea(a) - isArea(b),
  )) {
    const {id, name, ref, kind} = run.slopes[0];
    const key =
      name || ref ? [foldText(name), ref, kind === 'off_piste'].join() : id;
    byTitle.set(key, [...(byTitle.get(key) ?? []), run]);
  }
  return [...byTitle.values()].flatMap(neighbourhoods).map(runs => {
    const [main, ...rest] = runs as [Run, ...Run[]];
    return {
      id: main.slopes[0].id,
      feature: {kind: 'slope', slope: main.slopes[0]},
      pieceIds: runs.flatMap(({slopes}) => slopes.map(({id}) => id)),
      lines: [main.line, ...rest.map(({line}) => line)],
    };
  });
}

function gather(pkg: ResortPackage): ReportTargets {
  const lifts = pkg.lifts.map((lift): ReportTarget => ({
    id: lift.id,
    feature: {kind: 'lift', lift},
    pieceIds: [lift.id],
    lines: [lift.geometry],
  }));
  const all = [...lifts, ...pistesOf(pkg)];
  return {
    all,
    byPieceId: new Map(
      all.flatMap(each => each.pieceIds.map(id => [id, each])),
    ),
  };
}
