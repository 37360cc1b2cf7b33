import type {Feature, FeatureCollection, Geometry} from 'geojson';
import type {Line} from '../../../../shared/geo/types';
import type {Scene} from '../../../../shared/scene/types';
import {inks, textInk} from '../../../lib/mapTheme';

const NEVER = 99;

const flat = (line: Line): number[][] => line.map(([lng, lat]) => [lng, lat]);

function feature(
  geometry: Geometry,
  properties: Feature['properties'],
): Feature {
  return {type: 'Feature', geometry, properties};
}

/** A scene as one GeoJSON source. `part` tells the layers apart, and `rank` is the order of precedence. */
export function toGeoJson({strokes, marks, trails}: Scene): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      ...strokes.map(({pen, ink, line, minZoom}, rank) =>
        feature(
          pen === 'area'
            ? {type: 'Polygon', coordinates: [flat(line)]}
            : {type: 'LineString', coordinates: flat(line)},
          {part: pen, colour: inks[ink], minZoom, rank},
        ),
      ),
      ...marks.map(
        (
          {
            key,
            kind,
            lng,
            lat,
            symbol,
            minZoom,
            ink,
            number,
            caption,
            captionZoom,
          },
          rank,
        ) =>
          feature(
            {type: 'Point', coordinates: [lng, lat]},
            {
              part: number ? 'sign' : kind,
              key,
              symbol: number ? `sign_${ink}` : symbol,
              text: number ?? caption ?? '',
              textZoom: captionZoom ?? 0,
              minZoom,
              rank,
            },
          ),
      ),
      ...trails.map(({line, ink, name, nameZoom, arrow, arrowZoom}, rank) =>
        feature(
          {type: 'LineString', coordinates: flat(line)},
          {
            part: 'trail',
            text: name,
            colour: textInk(ink),
            textZoom: name ? nameZoom : NEVER,
            symbol: arrow,
            minZoom: arrow ? arrowZoom : NEVER,
            rank,
          },
        ),
      ),
    ],
  };
}
