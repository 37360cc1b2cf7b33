// The child process behind standIn.cjs. It obeys messages from its parent, and ends with it.
import {cpSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {PACKAGES_FOLDER} from '../../src/shared/package/manifest';
import {copyRealPackages} from '../realPackages';
import {emptyTables, memoryStorage} from './databases';
import {openFlakyLine} from './flakyLine';
import {
  OPERATOR_TOKEN,
  practiceDataFolder,
  startTestServer,
  testClock,
} from './testServer';

// Screens need passwords that work, not ones that are slow to guess. The server's own tests pay the full cost.
const argon2 = require('@node-rs/argon2');
for (const name of ['hash', 'hashRaw']) {
  const real = argon2[name];
  argon2[name] = (password, options) =>
    real(password, {...options, memoryCost: 8, timeCost: 1});
}

async function start({webRoot, packagesFrom, offsetMs}) {
  const dataFolder = await practiceDataFolder();
  process.on('exit', () => rmSync(dataFolder, {recursive: true, force: true}));
  function offer(folder) {
    const packages = join(dataFolder, PACKAGES_FOLDER);
    rmSync(packages, {recursive: true});
    copyRealPackages(dataFolder, ['practice']);
    if (folder)
      cpSync(join(folder, PACKAGES_FOLDER), packages, {recursive: true});
  }
  offer(packagesFrom);
  const storage = await memoryStorage();
  const boot = () =>
    startTestServer({
      storage,
      dataFolder,
      clock: testClock({offsetMs}),
      webFolder: webRoot,
    });
  let server = await boot();
  // The lines keep their addresses when `reset` replaces the server.
  const port = () => Number(new URL(server.url).port);
  const line = await openFlakyLine(port);
  const neverCut = await openFlakyLine(port);

  return {
    describe: () => ({
      url: line.url,
      directUrl: neverCut.url,
      operatorToken: OPERATOR_TOKEN,
      dataFolder,
    }),
    advanceClock: ms => (server.clock.advance(ms), server.upkeep()),
    setClock: time => (server.clock.set(time), server.upkeep()),
    offer,
    setFault: fault => line.setFault(fault),
    dump: () => server.dump(),
    async reset() {
      line.setFault('refuse');
      await server.close();
      await emptyTables(storage.db);
      rmSync(server.context.settings.ledgerFolder, {recursive: true});
      server = await boot();
      line.setFault(null);
    },
  };
}

const commands = start(JSON.parse(process.argv[2]));
process.on('disconnect', () => process.exit());
process.on('message', async ({id, command, argument}) => {
  try {
    process.send({id, result: await (await commands)[command](argument)});
  } catch (error) {
    process.send({id, error: error.stack});
  }
});
