// What needs no account and serves every feature: device stores, language,
// preferences, the position and the open resort.
import {QueryClient} from '@tanstack/react-query';
import type {Services} from '../../services/createServices';
import {
  createBackgroundFixes,
  type BackgroundFixes,
} from '../position/background';
import {createPosition, type PositionTracker} from '../position/position';
import {createResorts, type Resorts} from '../resorts/resorts';
import {createDeviceStores, type DeviceStores} from './deviceStores';
import {createLanguage, type Language} from './language';
import {createNotices, type Notices} from './notices';
import {createOnboarding, type Onboarding} from './onboarding';
import {createPreferences, type Preferences} from './preferences';
import {createServerClock, type ServerClock} from './serverClock';

/** What every feature builds on. */
export interface Core {
  services: Services;
  stores: DeviceStores;
  clock: ServerClock;
  queryClient: QueryClient;
  language: Language;
  notices: Notices;
  onboarding: Onboarding;
  preferences: Preferences;
  position: PositionTracker;
  background: BackgroundFixes;
  resorts: Resorts;
}

function createQueryClient({lifecycle}: Services): QueryClient {
  // On a mountain the only test of a connection is to try it, and a failure is shown at once.
  const options = {networkMode: 'always', retry: false} as const;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {...options, refetchOnWindowFocus: false},
      mutations: options,
    },
  });
  const refresh = (): void => void queryClient.invalidateQueries();
  lifecycle.onReconnect(refresh);
  lifecycle.onForegroundChange(isForeground => isForeground && refresh());
  return queryClient;
}

export function createCore(services: Services): Core {
  const stores = createDeviceStores(services.storage);
  const position = createPosition(services);
  return {
    services,
    stores,
    clock: createServerClock(stores, services.api),
    queryClient: createQueryClient(services),
    language: createLanguage(stores, services.config.locales),
    notices: createNotices(),
    onboarding: createOnboarding(stores),
    preferences: createPreferences(stores),
    position,
    background: createBackgroundFixes(services, position),
    resorts: createResorts(services, stores),
  };
}
