import {bboxesMeet} from '../geo/bbox';
import type {LatLng} from '../geo/types';
import {
  groundInView,
  projectionOf,
  RADIANS,
  type Camera,
  type Point,
  type Viewport,
} from './camera';
import {Crowd} from './crowd';
import {
  blockFootprint,
  footprint,
  LABEL,
  labelWidth,
  lineHeightOf,
  shortened,
} from './labels';
import {anchorsOf} from './trailAnchors';
import type {Ink, MapFeature, Mark, Scene, SceneSymbol, Trail} from './types';
import {detailZoom, metresPerPoint, ZOOM} from './zooms';

export interface Icon extends LatLng {
  key: string;
  symbol: SceneSymbol;
  /** An arrow lies on the ground and points this way. */
  courseDeg?: number;
  feature?: MapFeature;
}

type VillageKind = 'main_village' | 'village';

export interface Label extends LatLng {
  key: string;
  /** A name lies beside its line, a caption under its symbol, and a sign or a village on its place. */
  kind: 'name' | 'caption' | 'sign' | VillageKind;
  text: string;
  ink: Ink;
  /** Moves it so far under its point, or above it if negative. */
  drop?: number;
  /** Clockwise on the screen, and never upside down. */
  turnDeg: number;
  feature?: MapFeature;
}

export interface SymbolsInView {
  icons: Icon[];
  labels: Label[];
}

interface Candidate {
  mark: Mark;
  point: Point;
}

export const MAX_LABELS = 44;

/** In points, with some air around each. */
const RADII: Record<Mark['kind'], number> = {
  poi: 14,
  lift: 14,
  cross: 9,
  summit: 6,
  start: 12,
  main_village: 0,
  village: 0,
  station: 5,
  grade: 15,
};
const isLandmark = ({kind}: Mark): boolean =>
  kind === 'main_village' || kind === 'village' || kind === 'summit';
const MINOR_KINDS: ReadonlySet<Mark['kind']> = new Set(['grade', 'station']);
/** The share of the markers that may be in use after each step, so that no kind starves the rest. */
const SHARES = {majors: 0.55, names: 0.7, grades: 0.78, stations: 0.86};
const VILLAGE_DROPS = [0, LABEL.drop, -LABEL.drop, 2 * LABEL.drop];
const SUMMIT_DROPS = [-8, 8];
const ARROW_EVERY = 130;
const NAME_PLACES = 5;

/** What to mount of a scene's marks, names and arrows: at most `budget` markers, of which no two overlap. */
export function symbolsInView(
  {marks, trails}: Pick<Scene, 'marks' | 'trails'>,
  camera: Camera,
  viewport: Viewport,
  budget: number,
): SymbolsInView {
  const zoom = detailZoom(camera.zoom);
  const projection = projectionOf(camera, viewport);
  const ground = groundInView(projection, viewport, 0);
  const perPoint = metresPerPoint(camera.zoom, camera.lat);
  const crowd = new Crowd();
  const icons: Icon[] = [];
  const labels: Label[] = [];
  const hasRoom = (share = 1): boolean =>
    icons.length + labels.length < Math.floor(budget * share);
  const hasTextRoom = (share = 1): boolean =>
    hasRoom(share) && labels.length < MAX_LABELS * share;

  const [west, south, east, north] = ground;
  function pointOf(place: LatLng): Point | null {
    const {lng, lat} = place;
    if (lng < west || lng > east || lat < south || lat > north) return null;
    const point = projection.toScreen(place);
    const {x, y} = point;
    return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height
      ? point
      : null;
  }

  const candidates: Candidate[] = [];
  for (const mark of marks) {
    const point = mark.minZoom <= zoom && pointOf(mark);
    if (point) candidates.push({mark, point});
  }

  function place(
    isWanted: (mark: Mark) => boolean,
    share: number,
  ): Candidate[] {
    return candidates.filter(({mark, point}) => {
      if (!isWanted(mark) || isLandmark(mark) || !hasRoom(share)) return false;
      if (!crowd.claim([point], RADII[mark.kind])) return false;
      const {key, lat, lng, symbol, number, ink, feature} = mark;
      if (number && hasTextRoom(share)) {
        labels.push({
          key,
          kind: 'sign',
          text: number,
          lat,
          lng,
          ink,
          turnDeg: 0,
          feature,
        });
      } else if (symbol) icons.push({key, symbol, lat, lng, feature});
      return true;
    });
  }

  /** Sets a mark's words at the first of these drops that has room. */
  function write(
    {mark, point}: Candidate,
    kind: Label['kind'],
    drops: readonly number[],
    ownRoom: Point[] = [],
  ): boolean {
    const {key, lat, lng, ink, feature} = mark;
    const text = shortened(mark.caption ?? '');
    const drop = drops.find(each =>
      crowd.claim(
        [...ownRoom, ...blockFootprint(point, text, kind, each)],
        lineHeightOf(kind) / 2,
      ),
    );
    if (drop === undefined) return false;
    labels.push({
      key: `caption:${key}`,
      kind,
      text,
      lat,
      lng,
      ink,
      turnDeg: 0,
      drop,
      feature,
    });
    return true;
  }

  function caption(candidate: Candidate): void {
    const {caption: text, captionZoom = 0} = candidate.mark;
    if (text && captionZoom <= zoom && hasTextRoom(SHARES.majors + 0.1)) {
      write(candidate, 'caption', [LABEL.drop]);
    }
  }

  /** A landmark is its name, so it shows whole or not at all. */
  function landmark(candidate: Candidate): void {
    const {key, kind, symbol, lat, lng, feature} = candidate.mark;
    if (!hasTextRoom(SHARES.majors)) return;
    if (kind === 'main_village' || kind === 'village')
      write(candidate, kind, VILLAGE_DROPS);
    else if (
      symbol &&
      write(candidate, 'caption', SUMMIT_DROPS, [candidate.point])
    ) {
      icons.push({key, symbol, lat, lng, feature});
    }
  }

  function name(trail: Trail): void {
    if (!trail.name || trail.nameZoom > zoom || !hasTextRoom(SHARES.names))
      return;
    const text = shortened(trail.name);
    const width = labelWidth(text);
    const anchors = anchorsOf(trail, (width / 2) * perPoint);
    const points = anchors.map(pointOf);
    const seen = points.flatMap((point, i) => (point ? [i] : []));
    const middle = (seen[0]! + seen.at(-1)!) / 2;
    seen.sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
    for (const i of seen.slice(0, NAME_PLACES)) {
      const [first, last] = [trail.line[0]!, trail.line.at(-1)!];
      const from = projection.toScreen(
        anchors[i - 1] ?? {lng: first[0], lat: first[1]},
      );
      const to = projection.toScreen(
        anchors[i + 1] ?? {lng: last[0], lat: last[1]},
      );
      const turnDeg =
        Math.round(Math.atan((to.y - from.y) / (to.x - from.x)) / RADIANS) || 0;
      const discs = footprint(
        points[i]!,
        width,
        turnDeg,
        -LABEL.lift - LABEL.height / 2,
      );
      if (!crowd.claim(discs, LABEL.height / 2)) continue;
      const {lat, lng} = anchors[i]!;
      labels.push({
        key: `name:${trail.key}`,
        kind: 'name',
        text,
        lat,
        lng,
        ink: trail.ink,
        turnDeg,
      });
      return;
    }
  }

  /** Each trail gets one arrow before any gets a second. */
  function pointArrows(from: Trail[]): void {
    const queues = from.flatMap(trail => {
      const {key, arrow: symbol, arrowZoom} = trail;
      if (!symbol || arrowZoom > zoom) return [];
      const anchors = anchorsOf(trail, ARROW_EVERY * perPoint);
      return [
        anchors.flatMap((anchor, i) => {
          const point = pointOf(anchor);
          const icon = {
            ...anchor,
            key: `arrow:${key}:${anchors.length}:${i}`,
            symbol,
          };
          return point ? [{point, icon}] : [];
        }),
      ];
    });
    for (let round = 0; queues.some(queue => queue[round]); round++) {
      for (const queue of queues) {
        const arrow = queue[round];
        if (!hasRoom()) return;
        if (arrow && crowd.claim([arrow.point], 6)) icons.push(arrow.icon);
      }
    }
  }

  const near = trails.filter(({bbox}) => bboxesMeet(bbox, ground));
  const landmarks = candidates.filter(({mark}) => isLandmark(mark));
  const isClose = zoom > ZOOM.hillside;
  const urgent = place(({isUrgent = false}) => isUrgent, SHARES.majors);
  // From afar names explain the map. Close up, lifts and places matter more.
  if (!isClose) landmarks.forEach(landmark);
  const majors = place(({kind}) => !MINOR_KINDS.has(kind), SHARES.majors);
  if (isClose) landmarks.forEach(landmark);
  [...urgent, ...majors].forEach(caption);
  near.forEach(name);
  place(({kind}) => kind === 'grade', SHARES.grades);
  place(({kind}) => kind === 'station', SHARES.stations);
  pointArrows(near);
  // Whatever was placed before blocks itself, so this adds only what is still missing.
  place(() => true, 1);
  return {icons, labels};
}
