import {randomUUID} from 'node:crypto';
import {renameSync, rmSync, writeFileSync} from 'node:fs';

/** A reader sees the old file or the new one, never a part, even after a power cut. */
export function writeAtomically(path: string, data: string | Uint8Array): void {
  const draft = `${path}.${randomUUID()}.part`;
  try {
    writeFileSync(draft, data, {flush: true});
    renameSync(draft, path);
  } finally {
    rmSync(draft, {force: true});
  }
}
