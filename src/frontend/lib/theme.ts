// The app's colours, spacing and type. lib/ is the lowest folder of the app:
// values, types and small helpers that depend on nothing else in it.
import type {Difficulty} from '../../shared/resort/vocabulary';

export const colours = {
  ground: '#FFFFFF',
  panel: '#F1F2F6',
  border: '#CCCCD6',
  fieldBorder: '#85879A',
  divider: '#E4E5EB',
  text: '#1C1D26',
  muted: '#595B66',
  onFill: '#FFFFFF',
  action: '#0066FF',
  actionText: '#0057DB',
  actionTint: '#E5F0FF',
  brand: '#050F77',
  brandLine: '#2B36A0',
  brandCard: '#02073B',
  accent: '#E86826',
  danger: '#D0002F',
  dangerTint: '#FFF0F2',
  warning: '#8A4B00',
  warningTint: '#FFF3D6',
  success: '#1B7331',
  successTint: '#E6F5E9',
  scrim: 'rgba(5, 10, 40, 0.45)',
} as const;

export const pisteColours: Record<Difficulty, string> = {
  green: '#14863A',
  blue: '#1466D9',
  red: '#DB2020',
  black: '#15161C',
};

export const space = {xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 32} as const;

export const radius = {field: 5, card: 10, sheet: 20, pill: 30} as const;

export const size = {
  target: 48,
  gloveTarget: 56,
  header: 68,
  /** The width kept free for the SOS disc at the top right of every screen. */
  sosCorner: 76,
} as const;

export const shadows = {floating: '0 2px 8px rgba(5, 10, 40, 0.3)'} as const;

export const HEADING_FONT = 'Rubik-Medium';

export const typeScale = {
  display: {fontSize: 32, fontFamily: HEADING_FONT},
  title: {fontSize: 24, fontFamily: HEADING_FONT},
  heading: {fontSize: 20, fontFamily: HEADING_FONT},
  subheading: {fontSize: 18, fontFamily: HEADING_FONT},
  label: {fontSize: 16, fontFamily: HEADING_FONT},
  smallLabel: {fontSize: 14, fontFamily: HEADING_FONT},
  tinyLabel: {fontSize: 12, fontFamily: HEADING_FONT},
  body: {fontSize: 16, fontFamily: undefined},
  small: {fontSize: 14, fontFamily: undefined},
  caption: {fontSize: 12, fontFamily: undefined},
} as const;

export const PRESSED_OPACITY = 0.6;
