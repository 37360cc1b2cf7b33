import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {DeviceStores} from './deviceStores';

export interface Onboarding {
  store: StoreApi<{isDone: boolean}>;
  finish(): void;
}

export function createOnboarding(stores: DeviceStores): Onboarding {
  const store = stores.open({
    key: 'onboarding',
    version: 1,
    schema: v.object({isDone: v.boolean()}),
    initial: {isDone: false},
  });
  return {store, finish: () => store.setState({isDone: true})};
}
