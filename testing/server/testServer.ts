import {readdirSync, readFileSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {lineLog} from '../../src/backend/log';
import {readSettings} from '../../src/backend/settings';
import {startServer} from '../../src/backend/startServer';
import {runUpkeep} from '../../src/backend/upkeep';
import {copyRealPackages} from '../realPackages';
import {apiClient} from './apiClient.cjs';
import {dumpTables} from './databases';

export const OPERATOR_TOKEN = 'operator-token-for-tests';

/** Runs at the real pace from wherever it is set, unless frozen. */
export function testClock({frozenAt, offsetMs = 0} = {}) {
  const base = () => (frozenAt ? Date.parse(frozenAt) : Date.now());
  let offset = offsetMs;
  return {
    now: () => new Date(base() + offset),
    advance: ms => void (offset += ms),
    set: time => void (offset = new Date(time).getTime() - base()),
  };
}

/** A data folder that holds the practice area's package. */
export async function practiceDataFolder() {
  const dataFolder = await mkdtemp(join(tmpdir(), 'ski-guide-server-'));
  copyRealPackages(dataFolder, ['practice']);
  return dataFolder;
}

/** Every file of an erasure ledger, by name. */
function ledgerFiles(folder) {
  const files = readdirSync(folder, {recursive: true, withFileTypes: true});
  return Object.fromEntries(
    files
      .filter(file => file.isFile())
      .map(({parentPath, name}) => [
        name,
        readFileSync(join(parentPath, name), 'utf8'),
      ]),
  );
}

/** The real server in this process, on loopback. The storage and any given data folder stay the caller's. */
export async function startTestServer({
  storage,
  dataFolder: givenFolder,
  clock = testClock(),
  environment = {},
  webFolder = null,
  heartbeatMs,
}) {
  const dataFolder = givenFolder ?? (await practiceDataFolder());
  const logs = [];
  const server = await startServer({
    settings: readSettings(
      {
        SKI_GUIDE_OPERATOR_TOKEN: OPERATOR_TOKEN,
        SKI_GUIDE_HOSTING_COUNTRY: 'FR',
        ...environment,
      },
      dataFolder,
    ),
    storage,
    log: lineLog(line => logs.push(line), true),
    now: clock.now,
    host: '127.0.0.1',
    port: 0,
    webFolder,
    heartbeatMs,
  });
  return {
    ...apiClient(server.url),
    context: server.context,
    db: storage.db,
    dataFolder,
    clock,
    logs,
    upkeep: () => runUpkeep(server.context),
    dump: async () => ({
      tables: await dumpTables(storage.db),
      ledger: ledgerFiles(server.context.settings.ledgerFolder),
      logs,
    }),
    close: async () => {
      await server.close();
      if (!givenFolder) await rm(dataFolder, {recursive: true, force: true});
    },
  };
}
