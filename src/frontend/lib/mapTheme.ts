import type {CoverKind} from '../../shared/resort/vocabulary';
import type {Ink, Pen} from '../../shared/scene/types';
import {ZOOM} from '../../shared/scene/zooms';
import {colours, pisteColours} from './theme';

export const mapColours = {
  route: '#A912D6',
  lift: '#463F55',
  landmark: '#232C45',
  village: colours.brand,
  casing: colours.ground,
  skier: colours.action,
  stale: '#74778A',
  accuracyFill: 'rgba(0, 102, 255, 0.14)',
  accuracyEdge: 'rgba(0, 102, 255, 0.5)',
  friend: '#00808C',
  report: '#FFC21A',
  pretend: '#B34A00',
  plate: 'rgba(255, 255, 255, 0.82)',
  goodFix: '#4CD964',
  poorFix: '#FFC21A',
  snow: '#EFF4FA',
  plain: '#D9E5F3',
  shade: '#7C9ACB',
  sunlight: '#FFFFFF',
  sky: '#8FBDF0',
  haze: '#DCE9F8',
  rock: '#B9B0A6',
  rockShade: '#59617C',
} as const;

/** Quiet and translucent, so that the relief shows through and no piste is outdone. */
export const coverColours: Record<CoverKind, string> = {
  glacier: 'rgba(120, 205, 235, 0.24)',
  rock: 'rgba(112, 104, 104, 0.42)',
  forest: 'rgba(58, 112, 104, 0.3)',
  water: 'rgba(130, 182, 222, 0.8)',
  building: '#A08F86',
  cliff: 'rgba(92, 86, 92, 0.6)',
  stream: 'rgba(110, 165, 212, 0.55)',
  street: '#CFC6BC',
  road: '#CDB48F',
};

export const inks: Record<Ink, string> = {
  ...pisteColours,
  faded_green: '#63AE7C',
  faded_blue: '#6C9DE6',
  faded_red: '#E87C82',
  faded_black: '#4F515F',
  off_piste: '#D97400',
  closed: '#9A9DAB',
  lift: mapColours.lift,
  landmark: mapColours.landmark,
  route: mapColours.route,
  route_done: '#CDB3D8',
  selection: '#FFD83D',
};

/** Names in a pale ink could not be read. */
export function textInk(ink: Ink): string {
  if (ink === 'off_piste') return '#9A4F00';
  return ink === 'closed' || ink.startsWith('faded')
    ? colours.muted
    : inks[ink];
}

export const AREA_OPACITY = 0.13;

/** The zooms at which `widths` are given. */
export const WIDTH_ZOOMS = [10, ZOOM.sector, 16] as const;

/** One pass of a pen along a line. */
export interface Pass {
  widths: readonly [number, number, number];
  /** In place of the line's own ink. */
  colour?: string;
  /** Dash and gap, in widths. */
  dash?: readonly [number, number];
}

type LinePen = Exclude<Pen, 'area'>;

/** In the order of drawing. Where a pen has `trim` (a casing, a cable's ticks), it lies under `body`. */
export const PENS: Record<LinePen, {trim?: Pass; body: Pass}> = {
  halo: {body: {widths: [9, 14, 22]}},
  dashed: {body: {widths: [1, 2, 3.2], dash: [2.5, 1.6]}},
  faint: {body: {widths: [0.5, 2.8, 4.6]}},
  barred: {
    trim: {widths: [1.6, 5.4, 9], colour: mapColours.casing},
    body: {widths: [1, 3, 5.5], dash: [2.4, 0.8]},
  },
  piste: {
    trim: {widths: [1.1, 5.2, 9], colour: mapColours.casing},
    body: {widths: [0.85, 2.8, 5.5]},
  },
  cable: {
    trim: {widths: [0.4, 4.6, 7.5], dash: [0.28, 2.6]},
    body: {widths: [0.4, 1.6, 2.3]},
  },
  trunk: {
    trim: {widths: [2, 5.6, 8], dash: [0.28, 2.2]},
    body: {widths: [2.1, 2.5, 3]},
  },
  walk: {
    trim: {widths: [6, 8, 10], colour: mapColours.casing},
    body: {widths: [3.5, 4.5, 6], dash: [1, 0.8]},
  },
  ride: {
    trim: {widths: [8, 11, 14], dash: [0.3, 1.1]},
    body: {widths: [3.5, 4.5, 6]},
  },
  route: {
    trim: {widths: [10.5, 14, 20], colour: mapColours.casing},
    body: {widths: [8.5, 11.5, 17]},
  },
  route_piste: {
    trim: {widths: [5.4, 7.4, 11], colour: mapColours.casing},
    body: {widths: [3.6, 5, 7.6]},
  },
};

export const LINE_PENS = Object.keys(PENS) as LinePen[];
