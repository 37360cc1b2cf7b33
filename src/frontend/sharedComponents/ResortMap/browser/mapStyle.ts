import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import {
  AREA_OPACITY,
  mapColours,
  PENS,
  WIDTH_ZOOMS,
  type Pass,
} from '../../../lib/mapTheme';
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
      ...lineLayers('overlay', 'halo'),
      ...lineLayers('scene', 'dashed'),
      ...lineLayers('scene', 'piste'),
      ...lineLayers('scene', 'cable'),
      ...lineLayers('overlay', 'walk'),
      ...lineLayers('overlay', 'route'),
      ...SYMBOL_LAYERS,
    ],
  };
}
