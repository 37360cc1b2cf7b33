import fs from 'node:fs';
import {rm} from 'node:fs/promises';
import {query} from '../../../testing/server/databases';
import {withHelpers} from '../../../testing/server/harness';
import {
  practiceDataFolder,
  startTestServer,
} from '../../../testing/server/testServer';
import {MIGRATIONS_FOLDER} from '../installedFiles';
import {openEmbedded} from './embedded';

afterEach(() => void vi.restoreAllMocks());

it('syncs a write before it acknowledges it, and says so when the disk is full', async () => {
  const dataFolder = await practiceDataFolder();
  onTestFinished(() => rm(dataFolder, {recursive: true}));
  const storage = await openEmbedded(dataFolder, MIGRATIONS_FOLDER);
  const server = withHelpers(await startTestServer({storage, dataFolder}));
  const sos = () => server.attempt('postSos', null, {body: {channel: 'call'}});
  await server.upkeep();

  // What a power cut would lose: the files that were written to since their last sync.
  const {writeSync, fsyncSync} = fs;
  const unsynced = new Set();
  const writes = vi
    .spyOn(fs, 'writeSync')
    .mockImplementation((file, bytes, ...rest) => {
      const [offset = 0, length] = rest;
      if (Buffer.from(bytes.subarray(offset, offset + length)).includes('call'))
        unsynced.add(file);
      return writeSync(file, bytes, ...rest);
    });
  vi.spyOn(fs, 'fsyncSync').mockImplementation(file => {
    fsyncSync(file);
    unsynced.delete(file);
  });
  const added = vi.spyOn(unsynced, 'add');
  const {id} = await sos();
  expect(added).toHaveBeenCalled();
  expect(unsynced.size).toBe(0);

  writes.mockImplementation(() => {
    throw Object.assign(new Error('No space left'), {code: 'ENOSPC'});
  });
  for (const answer of [
    await sos(),
    await sos(),
    await server.attempt('health'),
  ]) {
    expect(answer).toEqual({
      code: 'unavailable',
      message: expect.stringContaining('disk is full'),
    });
  }
  expect(server.logs.join()).toContain('53100');
  await server.close();
  await storage.close();

  writes.mockRestore();
  const reopened = await openEmbedded(dataFolder, MIGRATIONS_FOLDER);
  expect(await query(reopened.db, 'select id from sos_events')).toEqual([{id}]);
  await reopened.close();
}, 120_000);
