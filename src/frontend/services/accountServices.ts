import {createDataExport} from './dataExport';
import type {DataExport} from './dataExportTypes';
import {createSockets} from './realtime/sockets';
import type {Sockets} from './realtime/types';
import type {AppConfig} from './types';

export interface AccountServices {
  sockets: Sockets;
  dataExport: DataExport;
}

export function createAccountServices(config: AppConfig): AccountServices {
  return {
    sockets: createSockets(config.serverUrl),
    dataExport: createDataExport(),
  };
}
