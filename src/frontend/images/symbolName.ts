import type {Condition} from '../../shared/rules/reports';
import type {SceneSymbol} from '../../shared/scene/types';

export const GROUP_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 'many'] as const;
export type GroupCount = (typeof GROUP_COUNTS)[number];

export type PinLook =
  | 'friend'
  | 'friend_stale'
  | `friends_${GroupCount}`
  | `friends_stale_${GroupCount}`
  | 'home'
  | 'saved'
  | 'sos'
  | 'start'
  | 'destination'
  | 'turn'
  | 'point'
  | `report_${Condition}`;

export type SymbolName =
  SceneSymbol | `pin_${PinLook}` | 'skier' | 'skier_old' | 'heading';
