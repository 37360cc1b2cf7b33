import type {AppConfig} from './types';

export type AccountServices = object;

export function createAccountServices(config: AppConfig): AccountServices {
  return {url: config.serverUrl};
}
