// Everything that touches the device or the network, each behind a small
// interface. A `.web.ts` twin stands in for a service in the browser. Services
// keep no app state.
import {createApi, type Api} from './api/api';
import {readAppConfig} from './appConfig';
import {createCryptography, type Cryptography} from './cryptography';
import {createKeyValueStorage} from './keyValueStorage';
import {createLifecycle} from './lifecycle';
import {createLinks} from './links';
import {createLocationService} from './location/locationService';
import type {LocationService} from './location/types';
import {createNotifier} from './notifier/notifier';
import type {Notifier} from './notifier/types';
import {createPackageFiles} from './packageFiles';
import {createSecrets} from './secrets';
import {createAccountServices, type AccountServices} from './accountServices';
import {
  createGuidanceServices,
  type GuidanceServices,
} from './guidanceServices';
import type {
  AppConfig,
  KeyValueStorage,
  Lifecycle,
  Links,
  PackageFiles,
  Secrets,
} from './types';

export interface Services extends AccountServices, GuidanceServices {
  config: AppConfig;
  api: Api;
  secrets: Secrets;
  storage: KeyValueStorage;
  packageFiles: PackageFiles;
  cryptography: Cryptography;
  lifecycle: Lifecycle;
  links: Links;
  location: LocationService;
  notifier: Notifier;
}

export function createServices(): Services {
  const config = readAppConfig();
  const secrets = createSecrets();
  return {
    config,
    api: createApi(config.serverUrl),
    secrets,
    storage: createKeyValueStorage(secrets),
    packageFiles: createPackageFiles(),
    cryptography: createCryptography(),
    lifecycle: createLifecycle(),
    links: createLinks(),
    location: createLocationService(),
    notifier: createNotifier(),
    ...createAccountServices(config),
    ...createGuidanceServices(),
  };
}
