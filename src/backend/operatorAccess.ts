import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {newToken} from './secrets';

// Two small files in the data folder let `admin` find and use the running server.
const TOKEN_FILE = 'operator-token';
const ADDRESS_FILE = 'server-address';

async function readIfThere(path: string): Promise<string | null> {
  try {
    return (await readFile(path, 'utf8')).trim() || null;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export function readOperatorToken(dataFolder: string): Promise<string | null> {
  return readIfThere(join(dataFolder, TOKEN_FILE));
}

export async function ensureOperatorToken(dataFolder: string): Promise<string> {
  const known = await readOperatorToken(dataFolder);
  if (known) return known;
  const token = newToken();
  await mkdir(dataFolder, {recursive: true});
  await writeFile(join(dataFolder, TOKEN_FILE), `${token}\n`, {mode: 0o600});
  return token;
}

export function readServerAddress(dataFolder: string): Promise<string | null> {
  return readIfThere(join(dataFolder, ADDRESS_FILE));
}

/** Returns a function that takes the address away again, unless another server has replaced it. */
export async function announceAddress(
  dataFolder: string,
  url: string,
): Promise<() => Promise<void>> {
  const path = join(dataFolder, ADDRESS_FILE);
  await writeFile(path, `${url}\n`);
  return async () => {
    if ((await readIfThere(path)) === url) await rm(path, {force: true});
  };
}
