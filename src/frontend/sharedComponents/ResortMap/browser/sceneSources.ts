import type {Feature, FeatureCollection, Geometry} from 'geojson';
import {anchorsAlong, scaleAt} from '../../../../shared/geo/lines';
import type {Line} from '../../../../shared/geo/types';
import type {Scene, Trail} from '../../../../shared/scene/types';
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
            isUrgent,
          },
          rank,
        ) =>
          feature(
            {type: 'Point', coordinates: [lng, lat]},
            {
              part: number ? `${kind}_sign` : kind,
              isUrgent: isUrgent ?? false,
              key,
              symbol: number ? `sign_${ink}_${number.length}` : (symbol ?? ''),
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

/** For each range of zooms, the step of the curve that names follow: about ten points of the screen. */
const NAME_CURVES = [
  {fromZoom: 0, belowZoom: 14, stepM: 60},
  {fromZoom: 14, belowZoom: 15, stepM: 30},
  {fromZoom: 15, belowZoom: 99, stepM: 14},
];

/** The line at even steps, with its bends ironed out. */
function smoothed({line, lengthM, bbox}: Trail, stepM: number): number[][] {
  const count = Math.ceil(lengthM / stepM);
  const anchors = anchorsAlong(scaleAt(bbox[1]), line, lengthM, count);
  let points = [
    ...flat([line[0]!]),
    ...anchors.map(({lng, lat}) => [lng, lat]),
    ...flat([line.at(-1)!]),
  ];
  for (let pass = 0; pass < 3; pass++) {
    points = points.map((point, i, all) => {
      const [before, after] = [all[i - 1], all[i + 1]];
      return before && after
        ? point.map((value, axis) => (before[axis]! + value + after[axis]!) / 3)
        : point;
    });
  }
  return points;
}

/** Names have a source of their own, with gentler lines: MapLibre sets no name across a sharp bend. */
export function namesOf({trails}: Scene): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: trails
      .filter(({name}) => name)
      .flatMap((trail, rank) =>
        NAME_CURVES.map(({fromZoom, belowZoom, stepM}) =>
          feature(
            {type: 'LineString', coordinates: smoothed(trail, stepM)},
            {
              part: trail.isLift ? 'lift' : 'slope',
              text: trail.name,
              colour: textInk(trail.ink),
              minZoom: Math.max(fromZoom, trail.nameZoom),
              belowZoom,
              rank,
            },
          ),
        ),
      ),
  };
}
