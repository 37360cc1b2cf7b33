import {createHash} from 'node:crypto';
import {constants} from 'node:fs';
import {access, mkdir, open, readdir, rm} from 'node:fs/promises';
import {join} from 'node:path';

const ENTRY_NAME = /^(\d+)-([0-9a-f]{64})$/;

interface Entry {
  name: string;
  erasedAt: number;
  idHash: string;
}

/** The same as `sha256(uuid_send(id))` in SQL. */
function hashUserId(userId: string): string {
  const bytes = Buffer.from(userId.replaceAll('-', ''), 'hex');
  return createHash('sha256').update(bytes).digest('hex');
}

async function flush(path: string, flags: 'w' | 'r'): Promise<void> {
  const file = await open(path, flags, 0o600);
  await file.sync().finally(() => file.close());
}

/**
 * Remembers deletions outside the database, so that a restored backup brings
 * nobody back. An entry is an empty file named by the time and a hash of the
 * id, which lets servers share the folder without locks.
 */
export class ErasureLedger {
  private constructor(private readonly folder: string) {}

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

  /** Resolves once the entry would survive a power cut. */
  async record(userId: string, now: Date): Promise<void> {
    await flush(join(this.folder, `${+now}-${hashUserId(userId)}`), 'w');
    // Windows cannot flush a folder.
    if (process.platform !== 'win32') await flush(this.folder, 'r');
  }

  async entries(): Promise<Entry[]> {
    return (await readdir(this.folder)).flatMap(name => {
      const [, time, idHash] = ENTRY_NAME.exec(name) ?? [];
      return idHash ? {name, erasedAt: Number(time), idHash} : [];
    });
  }

  async has(userId: string): Promise<boolean> {
    const wanted = hashUserId(userId);
    return (await this.entries()).some(({idHash}) => idHash === wanted);
  }

  async forget({name}: Entry): Promise<void> {
    await rm(join(this.folder, name), {force: true});
  }
}
