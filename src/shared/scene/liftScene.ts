import {lineBbox} from '../geo/bbox';
import {
  gapM,
  lineLengthM,
  pointBeyond,
  scaleAt,
  type Scale,
} from '../geo/lines';
import {vertexSpot} from '../geo/measure';
import type {Vertex} from '../geo/types';
import type {Lift, ResortPackage, StatusById} from '../resort/model';
import {inwardSide} from './outlook';
import {statusOf} from '../resort/status';
import {trunkLiftsOf} from './trunkLifts';
import type {Mark, Scene} from './types';
import {LEAST_SPAN, ZOOM, zoomToSpan} from './zooms';

export interface LiftChoices {
  statusById: StatusById;
  formatHeight: (metres: number) => string;
}

/** A summit is a top station with none higher this near. */
const SUMMIT_REACH_M = 1800;
const SUMMIT_RISE_M = 150;

/** The icon hangs a little way up the cable, clear of the toilets and other lifts that crowd a station. */
const ICON_UP_M = 220;

const topOf = ({geometry}: Lift): Vertex => geometry.at(-1)!;

/** They give the overview its heights where the data names no peaks. The highest comes first. */
function summitLifts(scale: Scale, lifts: Lift[]): Lift[] {
  const byHeight = lifts
    .filter(lift => topOf(lift)[2] - lift.geometry[0]![2] >= SUMMIT_RISE_M)
    .sort((a, b) => topOf(b)[2] - topOf(a)[2]);
  const upper = byHeight.slice(0, Math.ceil(byHeight.length * 0.6));
  return upper.filter((lift, rank) =>
    upper
      .slice(0, rank)
      .every(
        higher => gapM(scale, topOf(higher), topOf(lift)) > SUMMIT_REACH_M,
      ),
  );
}

/** Lifts with their icons, stations and names: the trunk lifts, then the others, the longest first. */
export function liftScene(
  pkg: ResortPackage,
  {statusById, formatHeight}: LiftChoices,
): Scene {
  const {lifts, resort} = pkg;
  const {lat} = resort.centre;
  const sideOf = inwardSide(pkg);
  const scale = scaleAt(lat);
  const hasPeaks = pkg.landmarks.some(({kind}) => kind === 'peak');
  const summits = hasPeaks ? [] : summitLifts(scale, lifts);
  const trunks = trunkLiftsOf(pkg);
  const scene: Scene = {strokes: [], marks: [], trails: []};
  const markOf = (
    lift: Lift,
    [lng, lat]: Vertex,
  ): Pick<Mark, 'lng' | 'lat' | 'ink' | 'feature'> => ({
    lng,
    lat,
    ink: 'lift',
    feature: {kind: 'lift', lift},
  });

  for (const lift of summits) {
    scene.marks.push({
      ...markOf(lift, topOf(lift)),
      key: `summit:${lift.id}`,
      kind: 'summit',
      symbol: 'station',
      minZoom: 0,
      caption: [shortName(lift), formatHeight(topOf(lift)[2])]
        .join('\n')
        .trim(),
      captionZoom: 0,
      captionSide: sideOf(vertexSpot(topOf(lift))),
    });
  }

  const measured = lifts
    .map(lift => ({lift, lengthM: lineLengthM(scale, lift.geometry)}))
    .sort(
      (a, b) =>
        Number(trunks.has(b.lift.id)) - Number(trunks.has(a.lift.id)) ||
        b.lengthM - a.lengthM,
    );
  for (const {lift, lengthM} of measured) {
    const {id: key, geometry: line, name, ref} = lift;
    const status = statusOf(lift, statusById);
    const ink = status === 'closed' ? 'closed' : 'lift';
    const bbox = lineBbox(line);
    const zoomFor = (points: number, least: number): number =>
      Math.min(ZOOM.piste, Math.max(least, zoomToSpan(lengthM, points, lat)));
    const isTrunk = trunks.has(key);
    const minZoom = isTrunk
      ? 0
      : Math.min(ZOOM.hillside, zoomFor(LEAST_SPAN, 0));
    scene.strokes.push({
      key,
      pen: isTrunk ? 'trunk' : 'cable',
      ink,
      line,
      bbox,
      minZoom,
      features: [{kind: 'lift', lift}],
    });
    scene.marks.push({
      ...markOf(
        lift,
        pointBeyond(scale, line, 0, Math.min(ICON_UP_M, lengthM * 0.35)),
      ),
      key: `lift:${key}`,
      kind: 'lift',
      symbol: `lift_${lift.isFunicular ? 'funicular' : lift.type}_${status}`,
      minZoom: isTrunk ? zoomFor(40, ZOOM.valley) : zoomFor(60, ZOOM.hillside),
    });
    const stations = [0, ...lift.midStations];
    if (!summits.includes(lift)) stations.push(line.length - 1);
    for (const index of stations) {
      scene.marks.push({
        ...markOf(lift, line[index]!),
        key: `station:${key}:${index}`,
        kind: 'station',
        symbol: 'station',
        minZoom: isTrunk ? 0 : zoomFor(60, ZOOM.sector - 0.8),
      });
    }
    if (status === 'closed') {
      scene.marks.push({
        ...markOf(lift, pointBeyond(scale, line, 0, lengthM * 0.65)),
        key: `cross:${key}`,
        kind: 'cross',
        symbol: 'cross',
        minZoom: Math.max(minZoom, zoomFor(20, 0)),
      });
    }
    scene.trails.push({
      key,
      line,
      bbox,
      lengthM,
      ink,
      isLift: true,
      // Capitals tell a lift's name from that of the piste beneath it, which is often the same.
      name: (name ? shortName(lift) : (ref ?? '')).toUpperCase(),
      nameZoom: zoomFor(90, ZOOM.valley + 0.5),
      arrow: null,
      arrowZoom: 0,
    });
  }
  return scene;
}

/** Without the remark in brackets that many lifts' names carry. */
function shortName({name}: Lift): string {
  return name.replace(/\s\(.*\)$/, '');
}
