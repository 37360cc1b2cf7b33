// What covers the ground, for the map alone: cut to the terrain, and simplified to what can be seen.
import {clipPolygon, clipPolyline, type Point} from 'lineclip';
import {bboxesMeet, lineBbox} from '../../shared/geo/bbox';
import {gapM, scaleAt} from '../../shared/geo/lines';
import {ringContains, simplifiedLine} from '../../shared/geo/shapes';
import type {Bbox, LngLat} from '../../shared/geo/types';
import {COVER_UNITS_PER_DEGREE} from '../../shared/package/cover';
import type {Cover, CoverShape} from '../../shared/resort/model';
import {
  COVER_KINDS,
  isCoverArea,
  type CoverKind,
} from '../../shared/resort/vocabulary';
import {kindByTags, type SourceFeature, type Tags} from '../read/mapData';
import {isRing} from '../read/vertices';
import {byId} from '../select/draft';
import {COVER_TAGS} from './kinds';

/** How far a simplified outline may stray, and the least that it must measure from corner to corner. */
const DETAIL = {
  building: {toleranceM: 1, leastM: 5},
  water: {toleranceM: 2, leastM: 15},
  other: {toleranceM: 4, leastM: 25},
};

export function findCover(
  features: readonly SourceFeature[],
  bbox: Bbox,
): Cover {
  const shapes = features
    .filter(
      ({shape, tags}) => shape !== 'point' && kindByTags(COVER_TAGS, tags),
    )
    .sort(byId)
    .flatMap(feature => {
      const kind = kindByTags(COVER_TAGS, feature.tags)!;
      if (isOutOfSight(kind, feature.tags)) return [];
      return isCoverArea(kind)
        ? areasOf(feature, kind, bbox)
        : linesOf(feature, kind, bbox);
    });
  return {
    shapes: COVER_KINDS.flatMap(kind =>
      shapes.filter(shape => shape.kind === kind),
    ),
  };
}

/** Underground, or a summer road that is a piste in winter. */
function isOutOfSight(kind: CoverKind, tags: Tags): boolean {
  const isPiste =
    (kind === 'road' || kind === 'street') && tags['piste:type'] === 'downhill';
  return (
    isPiste || tags.location === 'underground' || (tags.tunnel ?? 'no') !== 'no'
  );
}

function areasOf(
  {parts, holes = []}: SourceFeature,
  kind: CoverKind,
  bbox: Bbox,
): CoverShape[] {
  const {toleranceM, leastM} =
    DETAIL[kind === 'building' || kind === 'water' ? kind : 'other'];
  const scale = scaleAt(bbox[1]);
  const cut = (ring: LngLat[]): LngLat[][] => {
    const inside = clipPolygon(flat(ring).slice(0, -1), bbox);
    if (inside.length < 3) return [];
    const [west, south, east, north] = lineBbox(inside);
    if (gapM(scale, [west, south], [east, north]) < leastM) return [];
    const outline = drawn([...inside, inside[0]!], toleranceM).slice(0, -1);
    return outline.length < 3 ? [] : [outline];
  };
  // An outline that does not close could cover anything, so it is not drawn.
  return parts
    .filter(ring => isRing(ring) && bboxesMeet(lineBbox(ring), bbox))
    .flatMap(ring =>
      cut(ring).map(outer => {
        const own = holes.filter(hole =>
          hole.some(([lng, lat]) => ringContains(ring, [lng, lat, 0])),
        );
        return {kind, lines: [outer, ...own.flatMap(cut)]};
      }),
    );
}

function linesOf(
  {parts}: SourceFeature,
  kind: CoverKind,
  bbox: Bbox,
): CoverShape[] {
  return parts
    .flatMap(line => clipPolyline(flat(line), bbox))
    .map(line => ({kind, lines: [drawn(line, DETAIL.other.toleranceM)]}));
}

const flat = (line: LngLat[]): Point[] => line.map(([lng, lat]) => [lng, lat]);

/** Simplified, and rounded as the package stores it. */
function drawn(line: LngLat[], toleranceM: number): LngLat[] {
  const round = (degrees: number) =>
    Math.round(degrees * COVER_UNITS_PER_DEGREE) / COVER_UNITS_PER_DEGREE;
  return simplifiedLine(line, toleranceM).map(([lng, lat]) => [
    round(lng),
    round(lat),
  ]);
}
