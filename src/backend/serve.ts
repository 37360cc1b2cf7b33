import type {Storage} from './database/types';
import {MIGRATIONS_FOLDER, WEB_FOLDER} from './installedFiles';
import {lineLog, type Log} from './log';
import {announceAddress, ensureOperatorToken} from './operatorAccess';
import type {Settings} from './settings';
import {startServer} from './startServer';

async function openStorage(settings: Settings, log: Log): Promise<Storage> {
  if (settings.databaseUrl) {
    const {openPostgres} = await import('./database/postgres');
    return openPostgres(settings.databaseUrl, MIGRATIONS_FOLDER, log);
  }
  const {openEmbedded} = await import('./database/embedded');
  return openEmbedded(settings.dataFolder, MIGRATIONS_FOLDER);
}

/** Runs the server as it is deployed: on the configured database, by the real clock. */
export async function serve(
  settings: Settings,
  options: {host: string; port: number; webFolder?: string},
  writeLine: (line: string) => void,
): Promise<{url: string; close(): Promise<void>}> {
  const {dataFolder, logsRequests} = settings;
  const log = lineLog(writeLine, logsRequests);
  const storage = await openStorage(settings, log);
  try {
    const operatorToken =
      settings.operatorToken ?? (await ensureOperatorToken(dataFolder));
    const server = await startServer({
      ...options,
      webFolder: options.webFolder ?? WEB_FOLDER,
      settings: {...settings, operatorToken},
      storage,
      log,
      now: () => new Date(),
      expectsCrowds: true,
    });
    const withdrawAddress = await announceAddress(dataFolder, server.url);
    const close = async () => {
      await withdrawAddress();
      await server.close();
      await storage.close();
    };
    return {url: server.url, close};
  } catch (error) {
    await storage.close();
    throw error;
  }
}
