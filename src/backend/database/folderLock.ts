import {hash} from 'node:crypto';
import {once} from 'node:events';
import {realpath, rm} from 'node:fs/promises';
import {connect, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {basename, dirname, join} from 'node:path';
import {lock} from 'proper-lockfile';

/** A server that was killed leaves its lock behind, which lapses after this long. */
const LOCK_LAPSES_MS = 5000;

const inUse = (folder: string): Error =>
  new Error(
    `Another server is using ${folder}. Stop it, name another data folder with --data, or set DATABASE_URL to share PostgreSQL.`,
  );

async function witnessPath(folder: string): Promise<string> {
  const real = join(await realpath(dirname(folder)), basename(folder));
  const name = `ski-guide-${hash('sha256', real).slice(0, 16)}`;
  return join(process.platform === 'win32' ? '\\\\.\\pipe' : tmpdir(), name);
}

async function isAnswering(path: string): Promise<boolean> {
  const socket = connect(path);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/**
 * Keeps a second process out of the folder, and gives the function that lets it in.
 *
 * A suspended server stops renewing its lock file. So it also holds a local socket open, on
 * which the system answers for as long as the process exists.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const path = await witnessPath(folder);
  if (await isAnswering(path)) throw inUse(folder);
  const unlock = await lock(folder, {
    realpath: false,
    stale: LOCK_LAPSES_MS,
    update: 1000,
    retries: {retries: 13, factor: 1, minTimeout: 500},
  }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ELOCKED' ? inUse(folder) : error;
  });
  await rm(path, {force: true});
  const witness = createServer(socket => socket.destroy())
    .listen(path)
    .unref();
  await once(witness, 'listening');
  return async () => {
    witness.close();
    await unlock();
  };
}
