import type {Ink, Pen} from '../../shared/scene/types';
import {ZOOM} from '../../shared/scene/zooms';
import {colours, pisteColours} from './theme';

export const mapColours = {
  route: '#A912D6',
  lift: '#463F55',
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
  snow: '#EBF1F9',
  plain: '#D6E4F4',
  shade: '#7C9ACB',
  sunlight: '#FFFFFF',
  sky: '#8FBDF0',
  haze: '#DCE9F8',
} as const;

export const inks: Record<Ink, string> = {
  ...pisteColours,
  faded_green: '#A9D0B6',
  faded_blue: '#ABC6EE',
  faded_red: '#EFB5B8',
  faded_black: '#B4B7C2',
  off_piste: '#D97400',
  closed: '#9A9DAB',
  lift: mapColours.lift,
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
  piste: {
    trim: {widths: [3, 5.4, 9], colour: mapColours.casing},
    body: {widths: [1.6, 3, 5.5]},
  },
  cable: {
    trim: {widths: [2, 4.6, 7.5], dash: [0.28, 2.6]},
    body: {widths: [1, 1.6, 2.3]},
  },
  walk: {body: {widths: [3, 4.5, 6], dash: [1, 0.8]}},
  route: {
    trim: {widths: [10, 12, 16], colour: mapColours.casing},
    body: {widths: [6.5, 8, 11]},
  },
};

export const LINE_PENS = Object.keys(PENS) as LinePen[];
