// The app without its screens. It is built once, outside React, so that
// guidance, sharing and the outbox run with no screen mounted. A feature is
// given those that it builds on, in the order below.
import type {Services} from '../services/createServices';
import {createAccount, type Account} from './account/createAccount';
import {createCore, type Core} from './core/createCore';
import {createGuidance, type Guidance} from './guidance/createGuidance';
import {createMapStores, type MapStores} from './map/createMapStores';
import {createPlanning, type Planning} from './planning/createPlanning';
import {createSocial, type Social} from './social/createSocial';
import {createSos, type Sos} from './sos/createSos';

export interface Runtime extends Core {
  account: Account;
  map: MapStores;
  social: Social;
  planning: Planning;
  guidance: Guidance;
  sos: Sos;
}

export function createRuntime(services: Services): Runtime {
  const core = createCore(services);
  const account = createAccount(core);
  const map = createMapStores({...core, account});
  const social = createSocial({...core, account});
  const planning = createPlanning({...core, account, map, social});
  const sos = createSos({...core, account, social});
  const guidance = createGuidance({...core, account, planning, social, sos});
  return {...core, account, map, social, planning, guidance, sos};
}
