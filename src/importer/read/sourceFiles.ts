import {isUtf8} from 'node:buffer';
import {readFileSync, readdirSync, statSync} from 'node:fs';
import {basename, join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {SourceError} from './sourceError';

const MB = 1024 * 1024;

/** The most that a file may hold, once unpacked. The largest real map file has 4 MB. */
export const MAX_BYTES = {map: 200 * MB, tile: 25 * MB, typed: 5 * MB};

/** By the character that marks each. A line's points are objects or lists too. */
const MAX_IN_JSON = [
  [0x7b, 'features and other objects', 3e6],
  [0x5b, 'points and other lists', 5e6],
  [0x2c, 'values', 15e6],
] as const;

export interface SourceFile {
  name: string;
  /** Refuses, before it reads them, more bytes than the limit. */
  read(maxBytes: number): Buffer;
}

/** Leaves out hidden files, spreadsheets' lock files and unfinished downloads. */
export function listSourceFiles(folder: string): SourceFile[] {
  return readdirSync(folder, {withFileTypes: true})
    .filter(entry => !entry.isDirectory())
    .map(entry => entry.name)
    .filter(name => !/^[.~]|\.part$/.test(name))
    .sort()
    .map(name => fileAt(join(folder, name)));
}

export function fileAt(path: string): SourceFile {
  return {name: basename(path), read: maxBytes => readWithin(path, maxBytes)};
}

export function fileInMemory(name: string, text: string): SourceFile {
  return {name, read: () => Buffer.from(text)};
}

/** The name that says what a file is: in lower case, and without `.gz`. */
export function plainName({name}: Pick<SourceFile, 'name'>): string {
  return name.toLowerCase().replace(/\.gz$/, '');
}

/** Excel saves UTF-8 or UTF-16 with a mark, and otherwise Windows-1252. */
export function readSpreadsheet(file: SourceFile): string {
  const bytes = file.read(MAX_BYTES.typed);
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

function utf8Text(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new SourceError('it is not UTF-8 text. Save it again as UTF-8.');
  }
}

export function readJson(file: SourceFile, maxBytes: number): unknown {
  const bytes = file.read(maxBytes);
  refuseCrowded(bytes);
  const text = utf8Text(bytes);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new SourceError(
      `it is cut short, or is not JSON (${(error as Error).message}).`,
    );
  }
}

/** Parsing takes memory by the value, not by the byte, so these are counted first. */
function refuseCrowded(bytes: Buffer): void {
  for (const [mark, what, most] of MAX_IN_JSON) {
    let at = -1;
    for (let count = 0; (at = bytes.indexOf(mark, at + 1)) >= 0; count++) {
      if (count < most) continue;
      throw new SourceError(
        `it holds more than ${most / 1e6} million ${what}, the limit for one file.`,
      );
    }
  }
}

function readWithin(path: string, maxBytes: number): Buffer {
  const stats = statSync(path);
  if (!stats.isFile()) throw new SourceError('it is not an ordinary file.');
  if (stats.size > maxBytes) throw tooLarge(maxBytes);
  const stored = readFileSync(path);
  const isPacked = /\.gz$/i.test(path) && stored.length > 0;
  const bytes = isPacked ? unpack(stored, maxBytes) : stored;
  if (bytes.length === 0) throw new SourceError('it is empty.');
  return bytes;
}

function unpack(packed: Buffer, maxBytes: number): Buffer {
  try {
    return gunzipSync(packed, {maxOutputLength: maxBytes});
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    if (code === 'ERR_BUFFER_TOO_LARGE') throw tooLarge(maxBytes);
    throw new SourceError(
      code === 'Z_BUF_ERROR'
        ? 'it is cut short. Copy or download it again.'
        : `it is damaged, or is not gzip (${message}).`,
    );
  }
}

function tooLarge(maxBytes: number): SourceError {
  return new SourceError(
    `it holds more than ${maxBytes / MB} MB, the limit for such a file.`,
  );
}
