import type {LiftType} from '../../shared/resort/vocabulary';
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
