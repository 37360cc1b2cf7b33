import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import type {Bbox} from '../../shared/geo/types';
import {SourceError} from '../read/sourceError';
import {
  listSourceFiles,
  MAX_BYTES,
  plainName,
  type SourceFile,
} from '../read/sourceFiles';
import {readTile, tileNameAt} from '../read/srtm';
import type {RawVertex} from '../sourceModel';
import {writeAtomically} from '../writeAtomically';
import {transfer, TransferError, type TransferWatch} from './transfer';

/** The 1° tiles under a resort's box, and under any piste or lift that overhangs it. */
export function tilesNeeded(
  bbox: Bbox,
  vertices: readonly RawVertex[],
): Set<string> {
  const [west, south, east, north] = bbox;
  const names = new Set<string>();
  for (let lat = Math.floor(south); lat < north; lat++) {
    for (let lng = Math.floor(west); lng < east; lng++) {
      names.add(tileNameAt(lng, lat));
    }
  }
  for (const [lng, lat] of vertices) {
    names.add(tileNameAt(lng, lat));
  }
  return names;
}

/** For N45E006, `{tile}` is that name, `{lat}` is N45 and `{lng}` is E006. */
function tileUrl(template: string, tile: string): string {
  return template
    .replaceAll('{tile}', tile)
    .replaceAll('{lat}', tile.slice(0, 3))
    .replaceAll('{lng}', tile.slice(3));
}

/** Makes sure that a resort's folder has a whole tile, and says where it came from. Terrain is never refreshed. */
export async function provideTile(
  {folder, tile, template}: {folder: string; tile: string; template: string},
  watch: TransferWatch,
): Promise<string> {
  if (wholeTileIn(folder, tile)) return 'already here';

  const fileName = `${tile}.hgt.gz`;
  const path = join(folder, fileName);
  // Up to seven areas lie in one tile, which is fetched only once.
  const sourcesDir = dirname(folder);
  for (const id of readdirSync(sourcesDir)) {
    const twin = join(sourcesDir, id, fileName);
    if (
      existsSync(twin) &&
      wholeTileIn(dirname(twin), tile)?.name === fileName
    ) {
      writeAtomically(path, readFileSync(twin));
      return `copied from ${id}`;
    }
  }

  const packed = await transfer(
    {url: tileUrl(template, tile), maxBytes: MAX_BYTES.tile, read: packTile},
    watch,
  );
  writeAtomically(path, packed);
  return `${(packed.length / 2 ** 20).toFixed(1)} MB`;
}

function wholeTileIn(folder: string, tile: string): SourceFile | undefined {
  return listSourceFiles(folder).find(file => {
    if (plainName(file) !== `${tile.toLowerCase()}.hgt`) return false;
    try {
      readTile(file.read(MAX_BYTES.tile));
      return true;
    } catch (error) {
      if (error instanceof SourceError) return false;
      throw error;
    }
  });
}

/** A server that labels the file's gzip as a transfer encoding delivers it unpacked. */
function packTile(body: Buffer): Buffer {
  const isPacked = body[0] === 0x1f && body[1] === 0x8b;
  try {
    readTile(
      isPacked ? gunzipSync(body, {maxOutputLength: MAX_BYTES.tile}) : body,
    );
  } catch {
    throw new TransferError('the answer is cut short, or is not an SRTM tile');
  }
  return isPacked ? body : gzipSync(body);
}
