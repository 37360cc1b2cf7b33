import type {Report} from '../shared/contracts/reports';
import type {StatusEntry} from '../shared/contracts/resorts';
import type {Database} from './database/types';
import type {Feeds} from './feeds/Feeds';
import type {Limits} from './limits';
import type {Log} from './log';
import type {ErasureLedger} from './privacy/ErasureLedger';
import type {Hub} from './realtime/Hub';
import type {ResortLibrary} from './resorts/ResortLibrary';
import type {Settings} from './settings';

/** What every feature works with. It is built once per server. */
export interface Context {
  db: Database;
  urgentDb: Database;
  now: () => Date;
  log: Log;
  settings: Settings;
  hub: Hub;
  feeds: {reports: Feeds<Report>; status: Feeds<StatusEntry>};
  library: ResortLibrary;
  ledger: ErasureLedger;
  limits: Limits;
}

/** Who is behind a request or a socket. */
export interface Caller {
  userId: string;
  sessionId: string;
}

/** The moment that lies a span of milliseconds before another. */
export function before(moment: Date, spanMs: number): Date {
  return new Date(moment.getTime() - spanMs);
}
