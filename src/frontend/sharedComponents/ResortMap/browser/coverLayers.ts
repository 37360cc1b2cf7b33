import type {Feature, FeatureCollection} from 'geojson';
import type {ExpressionSpecification, LayerSpecification} from 'maplibre-gl';
import type {Cover} from '../../../../shared/resort/model';
import {
  COVER_KINDS,
  isCoverArea,
  type CoverKind,
} from '../../../../shared/resort/vocabulary';
import {ZOOM} from '../../../../shared/scene/zooms';
import type {Art} from '../../../images/symbolArt';
import {coverColours} from '../../../lib/mapTheme';
import {byZoom} from './expressions';

export const TREES = 'trees';

/** Treetops from above, as a pattern that repeats and has no way up. */
export function treesArt(): Art {
  const side = 64;
  const tops = Array.from({length: 55}, (_, i) => {
    // Steps by the plastic number spread points evenly, with no rows.
    const [x, y] = [0.7549, 0.5698].map(
      step => 2 + ((i * step) % 1) * (side - 4),
    );
    return `<circle cx="${x}" cy="${y}" r="${1.1 + (i % 3) * 0.35}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" fill="${coverColours.forest}">${tops.join('')}</svg>`;
  return {width: side, height: side, svg};
}

const FROM_ZOOM: Partial<Record<CoverKind, number>> = {
  building: ZOOM.valley,
  street: ZOOM.hillside,
  stream: ZOOM.hillside,
  cliff: ZOOM.sector,
};

/** At zoom 10, and at 16. */
const WIDTHS: Partial<Record<CoverKind, [number, number]>> = {
  road: [0.8, 6],
  street: [0.2, 3.6],
};

const only = (kind: CoverKind): ExpressionSpecification => [
  '==',
  ['get', 'kind'],
  kind,
];

function layerOf(kind: CoverKind): LayerSpecification {
  const common = {
    id: `cover-${kind}`,
    source: 'cover',
    filter: only(kind),
    minzoom: FROM_ZOOM[kind] ?? 0,
  };
  if (isCoverArea(kind)) {
    return {
      ...common,
      type: 'fill',
      paint: {'fill-color': coverColours[kind], 'fill-antialias': false},
    };
  }
  const [far, near] = WIDTHS[kind] ?? [0.3, 1.6];
  return {
    ...common,
    type: 'line',
    layout: {'line-join': 'round'},
    paint: {
      'line-color': coverColours[kind],
      'line-width': byZoom(10, far, 16, near),
    },
  };
}

export const COVER_LAYERS: LayerSpecification[] = COVER_KINDS.flatMap(kind => [
  layerOf(kind),
  ...(kind === 'forest'
    ? [
        {
          id: 'cover-trees',
          type: 'fill',
          source: 'cover',
          filter: only(kind),
          minzoom: ZOOM.hillside,
          paint: {'fill-pattern': TREES, 'fill-antialias': false},
        } as const,
      ]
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
          ? {
              type: 'Polygon',
              coordinates: positions.map(ring => [...ring, ring[0]!]),
            }
          : {type: 'LineString', coordinates: positions[0]!},
      };
    }),
  };
}
