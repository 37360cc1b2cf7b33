import type {Context} from './context';
import type {Storage} from './database/types';
import {Feeds, readAllFeeds} from './feeds/Feeds';
import {buildApp} from './http/buildApp';
import {ExtraListeners} from './http/ExtraListeners';
import {createLimits} from './limits';
import {faultOf, type Log} from './log';
import {claimLedger} from './privacy/claimLedger';
import {replayLedger} from './privacy/erasure';
import {ErasureLedger} from './privacy/ErasureLedger';
import {acceptSockets, followAnnouncements} from './realtime/connections';
import {Hub} from './realtime/Hub';
import {reportsTopic} from './reports/liveFeed';
import {ResortLibrary} from './resorts/ResortLibrary';
import {statusTopic} from './resorts/statusFeed';
import type {Settings} from './settings';
import {scheduleUpkeep} from './upkeep';

/** How long requests under way may take to finish when the server closes. */
const CLOSING_GRACE_MS = 3000;

/** Three beats of silence end a listening connection, so a dead one is noticed within 20 s. */
const HEARTBEAT_MS = 5000;

/** Connections that may wait to be accepted, as when a whole resort returns. */
const BACKLOG = 4096;

interface ServerOptions {
  settings: Settings;
  storage: Storage;
  log: Log;
  now: () => Date;
  host: string;
  /** Zero takes any free port. */
  port: number;
  webFolder: string | null;
  heartbeatMs?: number;
  /** Adds `ExtraListeners`, which takes a second process for a moment. */
  expectsCrowds?: boolean;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Leaves the storage open: it belongs to the caller. */
  close(): Promise<void>;
}

/** The API, the sockets and the browser app on one port. */
export async function startServer({
  settings,
  storage,
  log,
  now,
  host,
  port,
  webFolder,
  heartbeatMs = HEARTBEAT_MS,
  expectsCrowds = false,
}: ServerOptions): Promise<RunningServer> {
  const ledger = await ErasureLedger.open(settings.ledgerFolder);
  const hub = new Hub(storage.pool, log, heartbeatMs);
  const {db, urgentDb} = storage;
  const context: Context = {
    db,
    urgentDb,
    now,
    log,
    settings,
    hub,
    feeds: {
      reports: new Feeds(db, log, reportsTopic({hub, now})),
      status: new Feeds(db, log, statusTopic(hub)),
    },
    ledger,
    library: new ResortLibrary(settings.dataFolder, log),
    limits: createLimits(),
  };

  const extraListeners = expectsCrowds ? new ExtraListeners() : null;
  try {
    await claimLedger(context);
    await followAnnouncements(context);
    await readAllFeeds(context, true);
    // Before the first request, in case the database was just restored.
    await replayLedger(context).catch(error => {
      log({source: 'erasure ledger', fault: faultOf(error)});
      throw new Error('The erasure ledger could not be applied.');
    });
    const app = await buildApp(context, webFolder);
    acceptSockets(context, app.server);
    const url = await app.listen({host, port, backlog: BACKLOG});
    await extraListeners
      ?.addTo(app.server, BACKLOG)
      .catch(error => log({source: 'extra listeners', fault: faultOf(error)}));
    const stopUpkeep = scheduleUpkeep(context);

    const close = async () => {
      await stopUpkeep();
      const impatience = setTimeout(
        () => app.server.closeAllConnections(),
        CLOSING_GRACE_MS,
      );
      hub.io.engine.close();
      await Promise.all([extraListeners?.close(), app.close()]);
      clearTimeout(impatience);
      await hub.close();
    };
    return {url, context, close};
  } catch (error) {
    await Promise.all([extraListeners?.close(), hub.close()]);
    throw error;
  }
}
