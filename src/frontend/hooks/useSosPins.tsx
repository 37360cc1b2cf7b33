import type {MapPin} from '../sharedComponents/ResortMap/types';

const NONE: MapPin[] = [];

export function useSosPins(): MapPin[] {
  return NONE;
}
