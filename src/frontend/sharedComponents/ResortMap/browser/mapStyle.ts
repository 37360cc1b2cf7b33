import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type {Pen} from '../../../../shared/scene/types';
import {ZOOM} from '../../../../shared/scene/zooms';
import {
  AREA_OPACITY,
  LINE_PENS,
  mapColours,
  PENS,
  WIDTH_ZOOMS,
  type Pass,
} from '../../../lib/mapTheme';
import {COVER_LAYERS} from './coverLayers';
import {byZoom, parts, type SourceName} from './expressions';
import type {ServedRelief} from './reliefProtocol';
import {SYMBOL_LAYERS} from './symbolLayers';

function lineLayers(
  source: SourceName,
  pen: keyof typeof PENS,
): LayerSpecification[] {
  const {trim, body} = PENS[pen];
  return [trim, body]
    .filter((pass): pass is Pass => pass !== undefined)
    .map(({widths, colour, dash}, i) => ({
      id: `${source}-${pen}-${i}`,
      type: 'line',
      source,
      filter: parts(pen),
      minzoom: pen === 'dashed' ? ZOOM.valley : 0,
      layout: {'line-cap': dash ? 'butt' : 'round', 'line-join': 'round'},
      paint: {
        'line-color': colour ?? ['get', 'colour'],
        'line-width': byZoom(
          ...WIDTH_ZOOMS.flatMap((zoom, stop) => [zoom, widths[stop]!]),
        ),
        ...(dash && {'line-dasharray': [...dash]}),
      },
    }));
}

const OVERLAY_PENS = new Set<Pen>([
  'halo',
  'walk',
  'ride',
  'route',
  'route_piste',
]);

const EMPTY: GeoJSONSourceSpecification = {
  type: 'geojson',
  data: {type: 'FeatureCollection', features: []},
};

export function mapStyle({ground, snow}: ServedRelief): StyleSpecification {
  return {
    version: 8,
    transition: {duration: 0},
    sources: {
      ground,
      snow,
      cover: {...EMPTY, maxzoom: 15, tolerance: 0.8},
      names: {...EMPTY, maxzoom: 16, tolerance: 0.4},
      scene: {...EMPTY, maxzoom: 16, tolerance: 0.6},
      overlay: {...EMPTY, maxzoom: 16},
    },
    terrain: {source: 'ground'},
    sky: {
      'sky-color': mapColours.sky,
      'horizon-color': mapColours.haze,
      'fog-color': mapColours.haze,
      'fog-ground-blend': 0.7,
      'sky-horizon-blend': 0.6,
      'horizon-fog-blend': 0.7,
    },
    layers: [
      {
        id: 'plain',
        type: 'background',
        paint: {'background-color': mapColours.plain},
      },
      {
        id: 'snow',
        type: 'raster',
        source: 'snow',
        paint: {'raster-fade-duration': 0},
      },
      ...COVER_LAYERS,
      {
        id: 'scene-area',
        type: 'fill',
        source: 'scene',
        filter: parts('area'),
        paint: {
          'fill-color': ['get', 'colour'],
          'fill-opacity': AREA_OPACITY,
          'fill-antialias': false,
        },
      },
      ...LINE_PENS.flatMap(pen =>
        lineLayers(OVERLAY_PENS.has(pen) ? 'overlay' : 'scene', pen),
      ),
      ...SYMBOL_LAYERS,
    ],
  };
}
