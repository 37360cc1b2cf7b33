import {existsSync, mkdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import type {Bbox} from '../../shared/geo/types';
import {isRecord, type MapData} from '../read/mapData';
import {readOverpass} from '../read/overpass';
import {SourceError} from '../read/sourceError';
import {listSourceFiles, MAX_BYTES, readJson} from '../read/sourceFiles';
import type {RawVertex} from '../sourceModel';
import {writeAtomically} from '../writeAtomically';
import {overpassQuery} from './query';
import {describeTally, isSkiArea, isWorse, tally, type Tally} from './tally';
import {transfer, TransferError, type TransferWatch} from './transfer';

const MAP_FILE = 'overpass.json.gz';

interface MapJob {
  folder: string;
  bbox: Bbox;
  osmUrl: string;
  /** A file younger than this is kept, which is how an interrupted run resumes. */
  maxAgeMs: number;
}

/** Brings a folder's map data up to date, and gives what it did and where the pistes and lifts now run. */
export async function updateMapFile(
  {folder, bbox, osmUrl, maxAgeMs}: MapJob,
  watch: TransferWatch,
): Promise<{outcome: string; vertices: RawVertex[]}> {
  const path = join(folder, MAP_FILE);
  const stored = existsSync(path) ? tallyStored(folder, bbox) : null;
  if (stored && Math.abs(Date.now() - statSync(path).mtimeMs) < maxAgeMs) {
    return {
      outcome: `already here (${describeTally(stored)})`,
      vertices: stored.vertices,
    };
  }

  const {body, fetched} = await transfer(
    {
      url: osmUrl,
      form: {data: overpassQuery(bbox)},
      maxBytes: MAX_BYTES.map,
      read: body => ({body, fetched: tally(readAnswer(body), bbox)}),
    },
    watch,
  );
  if (!isSkiArea(fetched)) {
    throw new SourceError(
      `the answer has ${describeTally(fetched)}. The server may not cover this area`,
    );
  }
  if (stored && isWorse(fetched, stored)) {
    throw new SourceError(
      `the answer (${describeTally(fetched)}) is older or much smaller than the data here (${describeTally(stored)}). If it is right, delete ${path} first`,
    );
  }
  // Not sooner, as an empty folder would fail the next import.
  mkdirSync(folder, {recursive: true});
  writeAtomically(path, gzipSync(body));
  return {outcome: describeTally(fetched), vertices: fetched.vertices};
}

function readAnswer(body: Buffer): MapData {
  let answer: unknown;
  try {
    answer = JSON.parse(body.toString());
  } catch {
    // A busy server may send an HTML page with status 200.
    throw new TransferError('the answer is cut short, or is not JSON');
  }
  if (!isRecord(answer) || !Array.isArray(answer.elements)) {
    throw new TransferError('the answer is not from an Overpass server', null);
  }
  if (typeof answer.remark === 'string') {
    throw new TransferError(
      `the answer is partial ("${answer.remark.slice(0, 200)}")`,
    );
  }
  return readOverpass(answer);
}

/** Null when the file is damaged, and so is no loss to replace. */
function tallyStored(folder: string, bbox: Bbox): Tally | null {
  const file = listSourceFiles(folder).find(({name}) => name === MAP_FILE);
  try {
    const answer = file && readJson(file, MAX_BYTES.map);
    const stored = isRecord(answer) ? tally(readOverpass(answer), bbox) : null;
    return stored && isSkiArea(stored) ? stored : null;
  } catch (error) {
    if (error instanceof SourceError) return null;
    throw error;
  }
}
