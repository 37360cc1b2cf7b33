import {version} from '../../../package.json';
import type {AppConfig} from './types';

export function readAppConfig(): AppConfig {
  return {
    serverUrl: location.origin,
    appVersion: version,
    allowsPretendPosition: true,
    locales: () => [...navigator.languages],
  };
}
