import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {PRACTICE_RESORT_ID} from '../shared/resort/catalogue';
import {buildPackage, buildPracticePackage, type Built} from './buildPackage';
import {readResortFacts} from './operator/resortJson';
import {storePackage, type Stored} from './packageStore';
import {SourceError} from './read/sourceError';
import {listSourceFiles} from './read/sourceFiles';

export interface ImportOptions {
  /** Holds one folder per resort id. */
  sourcesDir: string;
  dataDir: string;
  /** Only this resort, and the practice area. */
  resortId?: string;
  /** Called as each resort is done, to show progress. */
  onResult?: (result: ImportResult) => void;
}

export type ImportResult =
  | ({resortId: string; error: null} & Built & Stored)
  | {resortId: string; error: Error};

/**
 * Builds and publishes the practice area and each resort of a sources folder.
 * A resort that fails keeps its last package and does not stop the others.
 * Gives the failures.
 */
export async function importResorts({
  sourcesDir,
  dataDir,
  resortId,
  onResult,
}: ImportOptions): Promise<{resortId: string; error: Error}[]> {
  const ids = resortFolders(sourcesDir, resortId);
  const practice = await importPractice(dataDir);
  onResult?.({resortId: PRACTICE_RESORT_ID, error: null, ...practice});

  const failures = [];
  for (const id of ids) {
    const result = await importResort(sourcesDir, id, dataDir);
    if (result.error) failures.push(result);
    onResult?.(result);
  }
  return failures;
}

/** Builds and publishes only the invented practice area, which needs no sources. */
export async function importPractice(dataDir: string): Promise<Built & Stored> {
  const built = buildPracticePackage();
  return {...built, ...(await storePackage(dataDir, built))};
}

export async function importResort(
  sourcesDir: string,
  resortId: string,
  dataDir: string,
): Promise<ImportResult> {
  try {
    if (resortId === PRACTICE_RESORT_ID) {
      throw new SourceError(
        'this id belongs to the invented practice area. Rename the folder.',
      );
    }
    const files = listSourceFiles(join(sourcesDir, resortId));
    const built = buildPackage(readResortFacts(resortId, files), files);
    const stored = await storePackage(dataDir, built);
    return {resortId, error: null, ...built, ...stored};
  } catch (error) {
    return {resortId, error: error as Error};
  }
}

function resortFolders(sourcesDir: string, only?: string): string[] {
  if (only === PRACTICE_RESORT_ID) return [];
  if (!isFolder(sourcesDir)) {
    throw new SourceError(`${sourcesDir} is not a folder.`);
  }
  const names = readdirSync(sourcesDir)
    .filter(name => !name.startsWith('.'))
    .sort();
  const ids = names.filter(name => isFolder(join(sourcesDir, name)));
  if (ids.length === 0 && names.length > 0) {
    throw new SourceError(
      `${sourcesDir} holds files but no folders. Name the folder that holds one folder per resort.`,
    );
  }
  if (only === undefined) return ids;
  if (ids.includes(only)) return [only];
  throw new SourceError(
    `${sourcesDir} has no folder "${only}". It holds ${ids.join(', ') || 'none'}.`,
  );
}

function isFolder(path: string): boolean {
  return statSync(path, {throwIfNoEntry: false})?.isDirectory() ?? false;
}
