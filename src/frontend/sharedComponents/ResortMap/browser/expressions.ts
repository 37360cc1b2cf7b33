import type {ExpressionSpecification} from 'maplibre-gl';

export type SourceName = 'scene' | 'names' | 'overlay';

/** The comparison is that of `detailZoom`. */
export const parts = (...names: string[]): ExpressionSpecification => [
  'all',
  ['in', ['get', 'part'], ['literal', names]],
  ['<=', ['get', 'minZoom'], ['+', ['zoom'], 0.5]],
];

export const byZoom = (...stops: number[]): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...stops,
];
