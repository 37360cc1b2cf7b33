import type {Feature, FeatureCollection} from 'geojson';
import type {ExpressionSpecification, LayerSpecification} from 'maplibre-gl';
import type {Cover} from '../../../../shared/resort/model';
import {COVER_KINDS, isCoverArea, type CoverKind} from '../../../../shared/resort/vocabulary';
import {ZOOM} from '../../../../shared/scene/zooms';
import type {Art} from '../../../images/symbolArt';
import {coverColours} from '../../../lib/mapTheme';
import {byZoom} from './expressions';

export const TREES = 'trees';

/** Scattered firs, as a pattern that repeats. */
export function treesArt(): Art {
  // prettier-ignore
  const places = [[6, 7], [21, 11], [37, 6], [55, 12], [12, 25], [30, 27], [46, 23], [5, 41], [22, 43], [40, 42], [57, 35], [13, 57], [33, 57], [52, 55]];
  const firs = places.map(([x, y]) => `M${x} ${y}m0-5 2.4 4h-1l2.2 4h-7.2l2.2-4h-1Z`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64"><path d="${firs}" fill="${coverColours.forest}"/></svg>`;
  return {width: 64, height: 64, svg};
}

const FROM_ZOOM: Partial<Record<CoverKind, number>> = {
  building: ZOOM.valley,
  street: ZOOM.hillside,
  stream: ZOOM.hillside,
  cliff: ZOOM.sector,
};

/** At zoom 10, and at 16. */
const WIDTHS: Partial<Record<CoverKind, [number, number]>> = {road: [0.8, 6], street: [0.2, 3.6]};

const only = (kind: CoverKind): ExpressionSpecification => ['==', ['get', 'kind'], kind];

function layerOf(kind: CoverKind): LayerSpecification {
  const common = {id: `cover-${kind}`, source: 'cover', filter: only(kind), minzoom: FROM_ZOOM[kind] ?? 0};
  if (isCoverArea(kind)) {
    return {...common, type: 'fill', paint: {'fill-color': coverColours[kind], 'fill-antialias': false}};
  }
  const [far, near] = WIDTHS[kind] ?? [0.3, 1.6];
  return {
    ...common,
    type: 'line',
    layout: {'line-join': 'round'},
    paint: {'line-color': coverColours[kind], 'line-width': byZoom(10, far, 16, near)},
  };
}

export const COVER_LAYERS: LayerSpecification[] = COVER_KINDS.flatMap(kind => [
  layerOf(kind),
  ...(kind === 'forest'
    ? [{id: 'cover-trees', type: 'fill', source: 'cover', filter: only(kind), minzoom: ZOOM.hillside, paint: {'fill-pattern': TREES, 'fill-antialias': false}} as const]
    : []),
]);

export function coverGeoJson({shapes}: Cover): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: shapes.map(({kind, lines}): Feature => {
      const positions = lines as number[][][];
      return {
        type: 'Feature',
        properties: {kind},
        geometry: isCoverArea(kind)
          ? {type: 'Polygon', coordinates: positions.map(ring => [...ring, ring[0]!])}
          : {type: 'LineString', coordinates: positions[0]!},
      };
    }),
  };
}
