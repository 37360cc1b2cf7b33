import {statSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import type {Bbox} from '../../shared/geo/types';
import {isLift} from '../normalise/lifts';
import {isRecord, type MapData} from '../read/mapData';
import {readOverpass} from '../read/overpass';
import {SourceError} from '../read/sourceError';
import {listSourceFiles, MAX_BYTES, readJson} from '../read/sourceFiles';
import type {RawVertex} from '../sourceModel';
import {writeAtomically} from '../writeAtomically';
import {overpassQuery} from './query';
import {transfer, TransferError, type TransferWatch} from './transfer';

const MAP_FILE = 'overpass.json.gz';

/** Mapping seldom removes much. A larger loss is a server that holds only part of the area. */
const LEAST_KEPT_SHARE = 0.75;

/** The lines that a map holds, before the importer judges them: enough to tell a whole answer from a partial one. */
interface Tally {
  pistes: RawVertex[][];
  lifts: RawVertex[][];
  date: string | null;
}

interface MapJob {
  folder: string;
  bbox: Bbox;
  osmUrl: string;
  /** A file younger than this is kept, which is how an interrupted run resumes. */
  maxAgeMs: number;
}

/** Brings a folder's map data up to date, and gives what it did and the pistes and lifts that are now there. */
export async function updateMapFile(
  {folder, bbox, osmUrl, maxAgeMs}: MapJob,
  watch: TransferWatch,
): Promise<{outcome: string; lines: RawVertex[][]}> {
  const path = join(folder, MAP_FILE);
  const stored = tallyStored(folder);
  if (stored && Math.abs(Date.now() - statSync(path).mtimeMs) < maxAgeMs) {
    return {
      outcome: `already here (${describe(stored)})`,
      lines: linesOf(stored),
    };
  }

  const {body, fetched} = await transfer(
    {
      url: osmUrl,
      form: {data: overpassQuery(bbox)},
      maxBytes: MAX_BYTES.map,
      read: body => ({body, fetched: tally(readAnswer(body))}),
    },
    watch,
  );
  if (fetched.pistes.length === 0 || fetched.lifts.length === 0) {
    throw new SourceError(
      `the answer has ${describe(fetched)}. The server may not cover this area`,
    );
  }
  if (stored && isWorse(fetched, stored)) {
    throw new SourceError(
      `the answer (${describe(fetched)}) is older or much smaller than the data here (${describe(stored)}). If it is right, delete ${path} first`,
    );
  }
  writeAtomically(path, gzipSync(body));
  return {outcome: describe(fetched), lines: linesOf(fetched)};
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

/** Null when the file is missing or damaged, and so is no loss to replace. */
function tallyStored(folder: string): Tally | null {
  const file = listSourceFiles(folder).find(({name}) => name === MAP_FILE);
  try {
    const answer = file && readJson(file, MAX_BYTES.map);
    const stored = isRecord(answer) ? tally(readOverpass(answer)) : null;
    return stored?.pistes.length ? stored : null;
  } catch (error) {
    if (error instanceof SourceError) return null;
    throw error;
  }
}

function tally({features, date}: MapData): Tally {
  const lines = features.filter(({shape}) => shape === 'line');
  return {
    pistes: lines
      .filter(
        ({tags, relationIds}) => tags['piste:type'] || relationIds.length > 0,
      )
      .flatMap(({parts}) => parts),
    lifts: lines.filter(isLift).flatMap(({parts}) => parts),
    date,
  };
}

function linesOf({pistes, lifts}: Tally): RawVertex[][] {
  return [...pistes, ...lifts];
}

function isWorse(fetched: Tally, stored: Tally): boolean {
  return (
    fetched.pistes.length < stored.pistes.length * LEAST_KEPT_SHARE ||
    fetched.lifts.length < stored.lifts.length * LEAST_KEPT_SHARE ||
    Boolean(fetched.date && stored.date && fetched.date < stored.date)
  );
}

function describe({pistes, lifts, date}: Tally): string {
  return `${pistes.length} pistes and ${lifts.length} lifts${date ? ` as of ${date}` : ''}`;
}
