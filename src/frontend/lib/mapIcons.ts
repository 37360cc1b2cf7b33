import type {LandmarkKind, LiftType} from '../../shared/resort/vocabulary';
import type {IconName} from './iconName';

/** The nearest that the icon font has. `MapSymbol` shows the map's own, truer pictures. */
export const LIFT_ICONS: Record<LiftType | 'funicular', IconName> = {
  chair: 'seat-passenger',
  gondola: 'gondola',
  drag: 'ski',
  cable: 'gondola',
  carpet: 'escalator',
  funicular: 'tram-side',
};

export const LANDMARK_ICONS: Record<LandmarkKind, IconName> = {
  village: 'home-group',
  peak: 'image-filter-hdr',
  pass: 'sign-direction',
};
