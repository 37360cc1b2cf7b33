import {createHash} from 'node:crypto';
import {constants} from 'node:fs';
import {
  access,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
} from 'node:fs/promises';
import {dirname, join} from 'node:path';

const ENTRY_NAME = /^(\d+)-([0-9a-f]{32,64})$/;
const IDENTITY_FILE = 'ledger-id';
const COPIES_FOLDER = 'safeguards';

interface Entry {
  /** Epoch milliseconds. */
  at: number;
  hash: string;
}

const nameOf = ({at, hash}: Entry): string => `${at}-${hash}`;

/** The same as `sha256(uuid_send(id))` in SQL. */
export function hashUserId(userId: string): string {
  const bytes = Buffer.from(userId.replaceAll('-', ''), 'hex');
  return createHash('sha256').update(bytes).digest('hex');
}

async function flush(path: string, text?: string): Promise<void> {
  // Windows cannot flush a folder.
  if (text === undefined && process.platform === 'win32') return;
  const file = await open(path, text === undefined ? 'r' : 'w', 0o600);
  try {
    if (text) await file.writeFile(text);
    await file.sync();
  } finally {
    await file.close();
  }
}

/** Resolves once the whole file would survive a power cut. */
async function writeDurably(path: string, text: string): Promise<void> {
  const draft = `${path}.draft`;
  await flush(draft, text);
  await rename(draft, path);
  await flush(dirname(path));
}

const ifMissing =
  <T>(fallback: T) =>
  (error: NodeJS.ErrnoException): T => {
    if (error.code !== 'ENOENT') throw error;
    return fallback;
  };

function entriesNamed(names: string[]): Entry[] {
  return names.flatMap(name => {
    const [, time, hash] = ENTRY_NAME.exec(name) ?? [];
    return hash ? {at: Number(time), hash} : [];
  });
}

/**
 * The folder outside the database that a restored backup is checked against. A deletion is an
 * empty file named by its time and a hash of the id. A subfolder holds the copies that
 * `safeguards.ts` makes. Each name has one writer, so servers share the folder without locks.
 */
export class ErasureLedger {
  private expectedId: string | null = null;
  private readonly copiesFolder: string;
  readonly identityPath: string;
  /** The copies that the last replay could not put back, with whom they name. They wait for a later backup. */
  strays: {entry: Entry; people: string[]}[] = [];

  private constructor(readonly folder: string) {
    this.copiesFolder = join(folder, COPIES_FOLDER);
    this.identityPath = join(folder, IDENTITY_FILE);
  }

  static async open(folder: string): Promise<ErasureLedger> {
    try {
      await mkdir(folder, {recursive: true, mode: 0o700});
      await access(folder, constants.R_OK | constants.W_OK);
    } catch (error) {
      throw new Error(
        `The erasure ledger cannot be kept in ${folder}: ${(error as Error).message}`,
      );
    }
    return new ErasureLedger(folder);
  }

  async identity(): Promise<string | null> {
    const text = await readFile(this.identityPath, 'utf8').catch(ifMissing(''));
    return text.trim() || null;
  }

  async setIdentity(id: string): Promise<void> {
    await writeDurably(this.identityPath, `${id}\n`);
  }

  /** From now on, a folder with another identity, as when its volume has gone, is not written to. */
  expectIdentity(id: string): void {
    this.expectedId = id;
  }

  async recordErasure(userId: string, now: Date): Promise<void> {
    await this.refuseIfForeign();
    await flush(
      join(this.folder, nameOf({at: +now, hash: hashUserId(userId)})),
      '',
    );
    await flush(this.folder);
  }

  async erasures(): Promise<Entry[]> {
    return entriesNamed(await readdir(this.folder));
  }

  async forgetErasure(entry: Entry): Promise<void> {
    await rm(join(this.folder, nameOf(entry)), {force: true});
  }

  async writeCopy(entry: Entry, copy: object): Promise<void> {
    await this.refuseIfForeign();
    if (await mkdir(this.copiesFolder, {recursive: true, mode: 0o700}))
      await flush(this.folder);
    await writeDurably(this.copyPath(entry), JSON.stringify(copy));
  }

  /** Includes those that a crash left half written, for which `readCopy` gives null. */
  async copies(): Promise<Entry[]> {
    const names = await readdir(this.copiesFolder).catch(ifMissing([]));
    return entriesNamed(names.map(name => name.replace(/\.draft$/, '')));
  }

  async readCopy(entry: Entry): Promise<unknown> {
    return JSON.parse(
      await readFile(this.copyPath(entry), 'utf8').catch(ifMissing('null')),
    );
  }

  async forgetCopy(entry: Entry): Promise<void> {
    const path = this.copyPath(entry);
    await Promise.all(
      [path, `${path}.draft`].map(each => rm(each, {force: true})),
    );
  }

  private copyPath(entry: Entry): string {
    return join(this.copiesFolder, nameOf(entry));
  }

  private async refuseIfForeign(): Promise<void> {
    if (this.expectedId !== null && (await this.identity()) !== this.expectedId)
      throw new Error('The ledger’s folder is no longer the ledger.');
  }
}
