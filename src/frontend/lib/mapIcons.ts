import type {LiftType, PoiCategory} from '../../shared/resort/vocabulary';
import type {Condition} from '../../shared/rules/reports';
import type {IconName} from './iconName';

export const CATEGORY_ICONS: Record<PoiCategory, IconName> = {
  toilet: 'human-male-female',
  restaurant: 'silverware-fork-knife',
  first_aid: 'hospital',
  viewpoint: 'binoculars',
  lift_pass: 'ticket-confirmation',
  hotel: 'bed',
  parking: 'parking',
};

/** The nearest that the icon font has. `MapSymbol` shows the map's own, truer pictures. */
export const LIFT_ICONS: Record<LiftType | 'funicular', IconName> = {
  chair: 'seat-passenger',
  gondola: 'gondola',
  drag: 'ski',
  cable: 'gondola',
  carpet: 'escalator',
  funicular: 'tram-side',
};

export const CONDITION_ICONS: Record<Condition, IconName> = {
  powder: 'snowflake',
  groomed: 'waves',
  icy: 'snowflake-alert',
  slushy: 'snowflake-melt',
  crowded: 'account-group',
  closed: 'cancel',
  queue_long: 'human-queue',
};
