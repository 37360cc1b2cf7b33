// Phones have no addresses. The browser has a twin.
import type {NavigationContainer} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import type {StackParams} from './params';

export const TABS_GO_BACK_TO: 'firstRoute' | 'fullHistory' = 'firstRoute';

export function useLinking(): Partial<
  ComponentProps<typeof NavigationContainer<StackParams>>
> {
  return {};
}
