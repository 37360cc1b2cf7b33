import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {cpSync, existsSync, readFileSync, readdirSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {decodePackage} from '../src/shared/package/codec';
import {
  PACKAGES_FOLDER,
  manifestFileName,
  packageFileName,
  type Manifest,
} from '../src/shared/package/manifest';
import {CATALOGUE, PRACTICE_RESORT_ID} from '../src/shared/resort/catalogue';
import type {ResortPackage} from '../src/shared/resort/model';
import {REAL_DATA, hasRealData} from './realData';

/**
 * Packages for tests, by id: the 25 real areas and `grandvalira`, which need
 * the real data, and `practice`, which does not. The real `import` command
 * builds each on first use, and it is kept until the importer or data change.
 * Everything is synchronous, so that it serves every test runner.
 */

export const REAL_RESORT_IDS = CATALOGUE.map(resort => resort.id);

const IMPORTER_SOURCE = [
  'src/importer',
  'src/shared/geo',
  'src/shared/lists',
  'src/shared/package',
  'src/shared/resort',
  'src/shared/text',
  'src/shared/time',
];

const RESORT_DATA = join(REAL_DATA, 'resort-data');
const OSM_SAMPLES = join(REAL_DATA, 'osm-samples');

let cacheFolder: string | undefined;

/** A data folder that holds at least these packages. It is shared, so only read it. */
export function realDataFolder(
  ids: readonly string[] = REAL_RESORT_IDS,
): string {
  const folder = (cacheFolder ??= join(
    tmpdir(),
    'ski-guide-test-packages',
    fingerprint(),
  ));
  const isMissing = (id: string) =>
    !existsSync(join(folder, PACKAGES_FOLDER, manifestFileName(id)));

  const listed = ids.filter(id => REAL_RESORT_IDS.includes(id));
  if (listed.filter(isMissing).length > 5) runImport(folder, RESORT_DATA);
  for (const id of ids) {
    if (!isMissing(id)) continue;
    runImport(folder, listed.includes(id) ? RESORT_DATA : OSM_SAMPLES, id);
  }
  return folder;
}

export function realManifest(id: string): Manifest {
  return JSON.parse(readStored(id, manifestFileName(id)).toString());
}

export function realPackageBytes(id: string): Uint8Array {
  const {packageVersion} = realManifest(id);
  return new Uint8Array(readStored(id, packageFileName(id, packageVersion)));
}

export function realPackage(id: string): ResortPackage {
  return decodePackage(realPackageBytes(id));
}

export function practicePackage(): ResortPackage {
  return realPackage(PRACTICE_RESORT_ID);
}

/** Puts these packages, and no others, into a test's own data folder. */
export function copyRealPackages(
  dataDir: string,
  ids: readonly string[],
): void {
  const from = join(realDataFolder(ids), PACKAGES_FOLDER);
  for (const id of ids) {
    const names = [
      packageFileName(id, realManifest(id).packageVersion),
      `${id}.report.json`,
      manifestFileName(id),
    ];
    for (const name of names) {
      cpSync(join(from, name), join(dataDir, PACKAGES_FOLDER, name));
    }
  }
}

function readStored(id: string, name: string): Buffer {
  return readFileSync(join(realDataFolder([id]), PACKAGES_FOLDER, name));
}

function runImport(dataDir: string, sourcesDir: string, id?: string): void {
  const command = ['src/cli/main.ts', 'import', sourcesDir, '--data', dataDir];
  execFileSync(
    process.execPath,
    ['--import', 'tsx', ...command, ...(id ? ['--resort', id] : [])],
    {stdio: 'pipe'},
  );
}

function fingerprint(): string {
  const hash = createHash('sha256').update(readFileSync('package-lock.json'));
  for (const path of IMPORTER_SOURCE.flatMap(filesUnder)) {
    if (!path.includes('.test.')) hash.update(readFileSync(path));
  }
  const data = hasRealData ? [RESORT_DATA, OSM_SAMPLES] : [];
  for (const path of data.flatMap(filesUnder)) {
    hash.update(`${path} ${statSync(path).mtimeMs}`);
  }
  return hash.digest('hex').slice(0, 16);
}

function filesUnder(folder: string): string[] {
  return readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .map(name => join(folder, name))
    .filter(path => statSync(path).isFile())
    .sort();
}
