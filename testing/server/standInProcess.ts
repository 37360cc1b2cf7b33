// The child process behind standIn.cjs. It obeys messages from its parent, and ends with it.
import {cpSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {PACKAGES_FOLDER} from '../../src/shared/package/manifest';
import {emptyTables, memoryStorage} from './databases';
import {openFlakyLine} from './flakyLine';
import {
  OPERATOR_TOKEN,
  practiceDataFolder,
  startTestServer,
  testClock,
} from './testServer';

async function start({webRoot, packagesFrom}) {
  const dataFolder = await practiceDataFolder();
  process.on('exit', () => rmSync(dataFolder, {recursive: true, force: true}));
  if (packagesFrom) {
    cpSync(
      join(packagesFrom, PACKAGES_FOLDER),
      join(dataFolder, PACKAGES_FOLDER),
      {
        recursive: true,
      },
    );
  }
  const storage = await memoryStorage();
  const boot = () =>
    startTestServer({
      storage,
      dataFolder,
      clock: testClock(),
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
