import type {Condition} from '../../shared/rules/reports';
import type {SceneSymbol} from '../../shared/scene/types';

export type PinLook =
  | 'friend'
  | 'friend_stale'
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
