import type {Feature, FeatureCollection, Geometry} from 'geojson';
import type {Line} from '../../../../shared/geo/types';
import type {Scene} from '../../../../shared/scene/types';
import {inks, textInk} from '../../../lib/mapTheme';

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
            captionSide,
          },
          rank,
        ) =>
          feature(
            {type: 'Point', coordinates: [lng, lat]},
            {
              part: number ? 'sign' : kind,
              key,
              symbol: number ? `sign_${ink}_${number.length}` : symbol,
              text: number ?? caption ?? '',
              side: captionSide ?? '',
              minZoom,
              rank,
            },
          ),
      ),
      ...trails
        .filter(({arrow}) => arrow)
        .map(({line, arrow, arrowZoom}, rank) =>
          feature(
            {type: 'LineString', coordinates: flat(line)},
            {part: 'arrows', symbol: arrow, minZoom: arrowZoom, rank},
          ),
        ),
    ],
  };
}

/** Names have a source of their own, whose lines are straightened so that letters do not pile up in bends. */
export function namesOf({trails}: Scene): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: trails
      .filter(({name}) => name)
      .map(({line, ink, name, nameZoom, isLift}, rank) =>
        feature(
          {type: 'LineString', coordinates: flat(line)},
          {
            part: isLift ? 'lift' : 'slope',
            text: name,
            colour: textInk(ink),
            minZoom: nameZoom,
            rank,
          },
        ),
      ),
  };
}
