import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import {ZOOM} from '../../../../shared/scene/zooms';
import {colours, HEADING_FONT} from '../../../lib/theme';
import {byZoom, parts, type SourceName} from './expressions';

/** The layers whose symbols open something when tapped. */
export const TAPPABLE_LAYERS = [
  'scene-icons',
  'scene-far',
  'scene-summits',
  'scene-signs',
];

function symbols(
  source: SourceName,
  name: string,
  filter: ExpressionSpecification,
  layout: SymbolLayerSpecification['layout'],
  paint?: SymbolLayerSpecification['paint'],
): LayerSpecification {
  return {
    id: `${source}-${name}`,
    type: 'symbol',
    source,
    filter,
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'text-font': [HEADING_FONT, 'sans-serif'],
      'text-size': 12,
      ...layout,
    },
    paint: {
      'text-color': colours.text,
      'text-halo-color': colours.ground,
      'text-halo-width': 1.8,
      ...paint,
    },
  };
}

const ICON: SymbolLayerSpecification['layout'] = {
  'icon-image': ['get', 'symbol'],
};

const arrows = (
  source: SourceName,
  size: ExpressionSpecification,
): LayerSpecification =>
  symbols(source, 'arrows', parts('arrows'), {
    ...ICON,
    'symbol-placement': 'line',
    'symbol-spacing': 120,
    'icon-rotate': 90,
    'icon-size': size,
    'icon-overlap': 'always',
    'icon-ignore-placement': true,
  });

const names = (
  part: 'slope' | 'lift',
  size: ExpressionSpecification,
): LayerSpecification =>
  symbols(
    'names',
    part,
    ['all', parts(part), ['<', ['zoom'], ['get', 'belowZoom']]],
    {
      'symbol-placement': 'line',
      'symbol-spacing': byZoom(13, 120, 14, 190),
      'text-field': ['get', 'text'],
      'text-size': size,
      'text-letter-spacing': 0.03,
      'text-offset': [0, -0.8],
      'text-max-angle': 35,
      'text-padding': 1,
      'text-pitch-alignment': 'viewport',
    },
    {'text-color': ['get', 'colour']},
  );

/** Near tiles of a tilted view are of a closer zoom than the camera's, and would clutter the overview. */
const fromValley = (layer: LayerSpecification): LayerSpecification => ({
  ...layer,
  minzoom: ZOOM.valley,
});

/** A later layer wins where symbols would overlap. */
export const SYMBOL_LAYERS: LayerSpecification[] = [
  ...[
    arrows('scene', byZoom(ZOOM.sector, 0.9, 16, 1.6)),
    symbols('scene', 'stations', parts('station'), {
      ...ICON,
      'icon-padding': 0,
    }),
    symbols('scene', 'grades', parts('grade'), {...ICON, 'icon-padding': 6}),
    names('slope', byZoom(ZOOM.sector, 12.5, 16, 15.5)),
    names('lift', byZoom(ZOOM.sector, 10.5, 16, 13)),
    symbols(
      'scene',
      'signs',
      parts('sign'),
      {
        ...ICON,
        'text-field': ['get', 'text'],
        'text-size': 11.5,
        'text-offset': [0.42, 0.04],
        'icon-padding': 4,
      },
      {'text-color': colours.onFill, 'text-halo-width': 0},
    ),
  ].map(fromValley),
  arrows('overlay', byZoom(10, 0.6, 16, 1)),
  symbols('scene', 'summits', parts('summit'), {
    ...ICON,
    'text-field': ['get', 'text'],
    'text-size': byZoom(10, 11, ZOOM.sector, 13),
    'text-variable-anchor-offset': [
      'match',
      ['get', 'side'],
      'left',
      ['literal', ['bottom-right', [0, -0.4], 'right', [-0.7, 0]]],
      'right',
      ['literal', ['bottom-left', [0, -0.4], 'left', [0.7, 0]]],
      ['literal', ['bottom', [0, -0.6], 'left', [0.7, 0], 'right', [-0.7, 0]]],
    ],
    'text-justify': 'auto',
    'text-line-height': 1.1,
    'text-padding': 10,
  }),
  {
    ...symbols(
      'scene',
      'far',
      ['all', parts('poi', 'cross'), ['<', ['get', 'minZoom'], ZOOM.valley]],
      {...ICON, 'icon-size': ['match', ['get', 'part'], 'cross', 0.6, 0.8]},
    ),
    maxzoom: ZOOM.valley,
  },
  fromValley(
    symbols('scene', 'icons', parts('poi', 'lift', 'cross'), {
      ...ICON,
      'icon-size': byZoom(ZOOM.valley, 0.75, ZOOM.piste, 1),
      'icon-padding': 0,
      'text-field': [
        'step',
        ['zoom'],
        '',
        Math.floor(ZOOM.piste),
        ['get', 'text'],
      ],
      'text-anchor': 'top',
      'text-offset': [0, 1.25],
      'text-max-width': 8,
      'text-line-height': 1.1,
      'text-optional': true,
    }),
  ),
  symbols('overlay', 'selected', parts('poi'), {
    ...ICON,
    'icon-size': 1.45,
    'icon-overlap': 'always',
  }),
];
