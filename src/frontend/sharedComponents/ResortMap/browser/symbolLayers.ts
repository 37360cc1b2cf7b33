import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import {ZOOM} from '../../../../shared/scene/zooms';
import {mapColours} from '../../../lib/mapTheme';
import {colours, HEADING_FONT} from '../../../lib/theme';
import {byZoom, parts, type SourceName} from './expressions';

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

type Filter = ExpressionSpecification | true;

/** A name near the edge of the area leans inwards, so that it stays on the screen. */
function anchors(
  left: unknown[],
  right: unknown[],
  free: unknown[],
): ExpressionSpecification {
  return [
    'match',
    ['get', 'side'],
    'left',
    ['literal', left],
    'right',
    ['literal', right],
    ['literal', free],
  ];
}

const villages = (
  part: 'main_village' | 'village',
  range: string,
  filter: Filter,
  size: ExpressionSpecification,
): LayerSpecification =>
  symbols(
    'scene',
    `${range}-${part}`,
    ['all', parts(part), filter],
    {
      'text-field': ['get', 'text'],
      'text-size': size,
      'text-max-width': 7,
      'text-line-height': 1,
      'text-padding': part === 'village' ? 5 : 1,
      // prettier-ignore
      'text-variable-anchor-offset': anchors(
        ['right', [0.6, 0], 'top-right', [0.6, 1.1], 'bottom-right', [0.6, -1.1], 'top', [-2, 2]],
        ['left', [-0.6, 0], 'top-left', [-0.6, 1.1], 'bottom-left', [-0.6, -1.1], 'top', [2, 2]],
        ['center', [0, 0], 'top', [0, 0.5], 'bottom', [0, -0.5], 'left', [1, 0], 'right', [-1, 0], 'top-left', [0, 1.4], 'top-right', [0, 1.4]],
      ),
    },
    {
      'text-color': mapColours.village,
      'text-halo-width': part === 'village' ? 1.8 : 2.4,
    },
  );

const landmarks = (range: string, filter: Filter): LayerSpecification[] => [
  villages('village', range, filter, byZoom(10, 11, ZOOM.sector, 14)),
  symbols(
    'scene',
    `${range}-summits`,
    ['all', parts('summit'), filter],
    {
      ...ICON,
      'icon-padding': 0,
      'text-field': ['get', 'text'],
      'text-size': byZoom(10, 10.5, ZOOM.sector, 12.5),
      // prettier-ignore
      'text-variable-anchor-offset': anchors(
        ['bottom-right', [0.6, -0.6], 'right', [-0.8, 0]],
        ['bottom-left', [-0.6, -0.6], 'left', [0.8, 0]],
        ['bottom', [0, -0.7], 'left', [0.8, 0], 'right', [-0.8, 0]],
      ),
      'text-justify': 'auto',
      'text-line-height': 1.05,
      'text-padding': 4,
    },
    {'text-color': mapColours.landmark, 'text-halo-width': 1.6},
  ),
];

const icons = (
  name: string,
  filter: ExpressionSpecification,
): LayerSpecification =>
  symbols('scene', name, filter, {
    ...ICON,
    'icon-size': byZoom(ZOOM.valley, 0.72, ZOOM.piste, 1),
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
  });

const signs = (kind: 'grade' | 'cross'): LayerSpecification =>
  symbols(
    'scene',
    `${kind}-signs`,
    parts(`${kind}_sign`),
    {
      ...ICON,
      'text-field': ['get', 'text'],
      'text-size': 11.5,
      'text-offset': [0.42, 0.04],
      'icon-padding': 4,
    },
    {'text-color': colours.onFill, 'text-halo-width': 0},
  );

const IS_URGENT: ExpressionSpecification = ['==', ['get', 'isUrgent'], true];
const FROM_AFAR: ExpressionSpecification = [
  '<',
  ['get', 'minZoom'],
  ZOOM.valley,
];
const afar = (layer: LayerSpecification): LayerSpecification => ({
  ...layer,
  maxzoom: ZOOM.valley,
});

/** A later layer wins where symbols would overlap. */
export const SYMBOL_LAYERS: LayerSpecification[] = [
  afar(
    symbols('scene', 'far-stations', ['all', parts('station'), FROM_AFAR], {
      ...ICON,
      'icon-size': 0.55,
      'icon-overlap': 'always',
      'icon-ignore-placement': true,
    }),
  ),
  afar(
    symbols('scene', 'far-crosses', ['all', parts('cross'), FROM_AFAR], {
      ...ICON,
      'icon-size': 0.55,
      'icon-overlap': 'always',
      'icon-ignore-placement': true,
    }),
  ),
  ...[
    arrows('scene', byZoom(ZOOM.sector, 0.9, 16, 1.6)),
    symbols('scene', 'stations', parts('station'), {
      ...ICON,
      'icon-size': byZoom(ZOOM.valley, 0.7, ZOOM.sector, 1),
      'icon-padding': 0,
    }),
    symbols('scene', 'grades', parts('grade'), {...ICON, 'icon-padding': 6}),
    ...landmarks('minor', ['!', FROM_AFAR]),
    names('slope', byZoom(ZOOM.sector, 12.5, 16, 15.5)),
    names('lift', byZoom(ZOOM.sector, 10.5, 16, 13)),
    signs('grade'),
  ].map(fromValley),
  arrows('overlay', byZoom(10, 0.6, 16, 1)),
  fromValley(
    icons('icons', ['all', parts('poi', 'lift', 'cross'), ['!', IS_URGENT]]),
  ),
  fromValley(signs('cross')),
  ...landmarks('major', FROM_AFAR),
  villages('main_village', 'all', true, byZoom(10, 15.5, ZOOM.sector, 19)),
  afar(
    symbols('scene', 'far', ['all', parts('poi'), FROM_AFAR], {
      ...ICON,
      'icon-size': 0.8,
    }),
  ),
  // Unseen, these take the room along a route, so that no name hides it from afar.
  afar(
    symbols(
      'overlay',
      'room',
      parts('arrows'),
      {
        ...ICON,
        'symbol-placement': 'line',
        'symbol-spacing': 10,
        'icon-size': 0.4,
        'icon-padding': 0,
        'icon-overlap': 'always',
      },
      {'icon-opacity': 0},
    ),
  ),
  fromValley(icons('urgent', ['all', parts('poi'), IS_URGENT])),
  symbols('overlay', 'start', parts('start'), {
    ...ICON,
    'icon-overlap': 'always',
  }),
  symbols('overlay', 'selected', parts('poi'), {
    ...ICON,
    'icon-size': 1.45,
    'icon-overlap': 'always',
  }),
];

/** The layers whose symbols open something when tapped. */
export const TAPPABLE_LAYERS = SYMBOL_LAYERS.map(({id}) => id).filter(id =>
  /^scene-.*(icons|urgent|far|signs|summits|village)$/.test(id),
);
