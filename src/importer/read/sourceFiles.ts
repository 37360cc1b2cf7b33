import {readFileSync, readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {SourceError} from './sourceError';

const MB = 1024 * 1024;

/** The most that a file may hold, once unpacked. The largest real map file has 4 MB. */
export const MAX_BYTES = {map: 200 * MB, tile: 25 * MB, typed: 5 * MB};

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
    .map(name => ({
      name,
      read: maxBytes => readWithin(join(folder, name), maxBytes),
    }));
}

export function fileInMemory(name: string, text: string): SourceFile {
  return {name, read: () => Buffer.from(text)};
}

/** The name that says what a file is: in lower case, and without `.gz`. */
export function plainName({name}: Pick<SourceFile, 'name'>): string {
  return name.toLowerCase().replace(/\.gz$/, '');
}

export function readText(file: SourceFile, maxBytes: number): string {
  const bytes = file.read(maxBytes);
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new SourceError('it is not UTF-8 text. Save it again as UTF-8.');
  }
}

export function readJson(file: SourceFile, maxBytes: number): unknown {
  const text = readText(file, maxBytes);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new SourceError(
      `it is cut short, or is not JSON (${(error as Error).message}).`,
    );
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
