import {rulerAt} from '../geo/measure';
import type {LatLng, Line} from '../geo/types';
import {foldText} from '../text/fold';
import {runsOf, SAME_PISTE_M, type Run} from '../scene/runs';
import type {ResortPackage, SlopeOrLift} from './model';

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
  return rulerAt((a[1] + b[1]) / 2).distance([0, 0], [eastward, northward]);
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

/** Its name and number, of which a piece may lack either, or have the number as its name. */
function labelsOf({slopes: [{name, ref, kind}]}: Run): string[] {
  const labels = [name, ref ?? ''].map(foldText).filter(Boolean);
  const ground = kind === 'off_piste' ? kind : 'piste';
  return [...new Set(labels)].map(label => `${ground} ${label}`);
}

/** Runs with the same labels that hang together. Lines come before outlines, and long ones first. */
function namesakeGroups(pkg: ResortPackage): Run[][] {
  const isArea = ({slopes}: Run): number => Number(slopes[0].shape === 'area');
  const byLabels = new Map<string, Run[]>();
  for (const run of [...runsOf(pkg).all].sort(
    (a, b) => isArea(a) - isArea(b),
  )) {
    const key = labelsOf(run).join() || run.slopes[0].id;
    byLabels.set(key, [...(byLabels.get(key) ?? []), run]);
  }
  return [...byLabels.values()].flatMap(neighbourhoods);
}

/** A group with only a name or only a number joins the one piste nearest to it that has both. */
function completed(groups: Run[][]): Run[][] {
  const labelled = groups.map(runs => ({
    runs,
    labels: labelsOf(runs[0]!),
    joined: [] as Run[],
  }));
  const whole = labelled.filter(({labels}) => labels.length === 2);
  const left = labelled.filter(({runs, labels: [label, other]}) => {
    if (label === undefined || other !== undefined) return true;
    const [nearest, next] = whole
      .filter(({labels}) => labels.includes(label))
      .map(host => ({
        host,
        awayM: Math.min(...host.runs.flatMap(a => runs.map(b => gapM(a, b)))),
      }))
      .sort((a, b) => a.awayM - b.awayM);
    if (
      !nearest ||
      nearest.awayM > SAME_PISTE_M ||
      nearest.awayM === next?.awayM
    )
      return true;
    nearest.host.joined.push(...runs);
    return false;
  });
  return left.map(({runs, joined}) => [...runs, ...joined]);
}

function pistesOf(pkg: ResortPackage): ReportTarget[] {
  return completed(namesakeGroups(pkg)).map(runs => {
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
