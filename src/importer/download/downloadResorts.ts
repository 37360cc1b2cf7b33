// Fills the resorts' source folders from the servers that the operator names.

import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import type {Bbox} from '../../shared/geo/types';
import {CATALOGUE} from '../../shared/resort/catalogue';
import {readResortFacts, RESORT_FILE} from '../operator/resortJson';
import {SourceError} from '../read/sourceError';
import {listSourceFiles} from '../read/sourceFiles';
import {updateMapFile} from './mapFile';
import {provideTile, tilesNeeded} from './tileFiles';
import {TransferError, type TransferWatch} from './transfer';

/** After this many areas in a row without a usable answer, the fault is the server's. */
const MOST_FAILURES_IN_A_ROW = 3;

interface DownloadRequest {
  sourcesDir: string;
  osmUrl: string;
  terrainTemplate: string;
  /** Without it: the fixed list, and every folder that has a `resort.json`. */
  resortId?: string;
  maxAgeMs: number;
}

export interface DownloadWatch extends TransferWatch {
  onResort(id: string, place: number, count: number): void;
  /** A part is "map data" or a tile's name. */
  onPart(part: string): void;
  onOutcome(outcome: string): void;
}

interface DownloadResult {
  complete: string[];
  failed: {id: string; cause: string}[];
  untried: string[];
}

/** Fills each resort's folder, one request at a time. A failure leaves that folder's files as they were. */
export async function downloadResorts(
  request: DownloadRequest,
  watch: DownloadWatch,
): Promise<DownloadResult> {
  const ids = request.resortId
    ? [request.resortId]
    : allIds(request.sourcesDir);
  const result: DownloadResult = {complete: [], failed: [], untried: []};
  let failuresInARow = 0;
  let isRateLimited = false;
  for (const [index, id] of ids.entries()) {
    if (isRateLimited || failuresInARow === MOST_FAILURES_IN_A_ROW) {
      result.untried.push(id);
      continue;
    }
    watch.onResort(id, index + 1, ids.length);
    try {
      await downloadResort(id, request, watch);
      result.complete.push(id);
      failuresInARow = 0;
    } catch (error) {
      if (error instanceof TransferError) {
        failuresInARow++;
        isRateLimited = Boolean(error.retry?.afterS);
      } else if (!(error instanceof SourceError)) throw error;
      watch.onOutcome(`failed: ${error.message}`);
      result.failed.push({id, cause: error.message});
    }
  }
  return result;
}

function allIds(sourcesDir: string): string[] {
  const described = (existsSync(sourcesDir) ? readdirSync(sourcesDir) : [])
    .filter(id => existsSync(join(sourcesDir, id, RESORT_FILE)))
    .sort();
  return [...new Set([...CATALOGUE.map(({id}) => id), ...described])];
}

async function downloadResort(
  id: string,
  {sourcesDir, osmUrl, terrainTemplate, maxAgeMs}: DownloadRequest,
  watch: DownloadWatch,
): Promise<void> {
  const folder = join(sourcesDir, id);
  const bbox = boxOf(id, folder);

  watch.onPart('map data');
  const {outcome, vertices} = await updateMapFile(
    {folder, bbox, osmUrl, maxAgeMs},
    watch,
  );
  watch.onOutcome(outcome);
  for (const tile of tilesNeeded(bbox, vertices)) {
    watch.onPart(tile);
    watch.onOutcome(
      await provideTile({folder, tile, template: terrainTemplate}, watch),
    );
  }
}

function boxOf(id: string, folder: string): Bbox {
  const files = existsSync(folder) ? listSourceFiles(folder) : [];
  const {bbox} = readResortFacts(id, files);
  if (bbox) return bbox;
  throw new SourceError(
    `${RESORT_FILE} needs "bbox": [west, south, east, north], to say what to download`,
  );
}
