import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import {join} from 'node:path';
import {lock} from 'proper-lockfile';
import * as v from 'valibot';
import {encodePackage} from '../shared/package/codec';
import {PACKAGE_FORMAT_VERSION} from '../shared/package/container';
import {
  ManifestSchema,
  PACKAGES_FOLDER,
  manifestFileName,
  packageFileName,
  type Manifest,
} from '../shared/package/manifest';
import type {ResortPackage} from '../shared/resort/model';
import type {Built, ImportReport} from './buildPackage';
import {writeAtomically} from './writeAtomically';

/** Long enough to outlast a lock that a killed import left behind. */
const LOCK_RETRIES = {retries: 150, factor: 1, minTimeout: 100};

/** The list of all areas carries these, so the hamlets stay in the package. */
const MAX_VILLAGES = 30;

const reportFileName = (resortId: string) => `${resortId}.report.json`;

export interface Stored {
  manifest: Manifest;
  /** False when the package that was there had the same content. */
  isChanged: boolean;
}

/** Publishes a package. Its version rises only when its bytes differ from the last one's. */
export async function storePackage(
  dataDir: string,
  {pkg, report}: Built,
): Promise<Stored> {
  const {resort, dataDate} = pkg;
  const bytes = encodePackage(pkg);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const folder = join(dataDir, PACKAGES_FOLDER);
  const pathOf = (name: string) => join(folder, name);
  const manifestPath = pathOf(manifestFileName(resort.id));
  mkdirSync(folder, {recursive: true});

  // Two imports at once must not give one version number to two contents.
  const unlock = await lock(manifestPath, {
    realpath: false,
    retries: LOCK_RETRIES,
  });
  try {
    const last = readManifest(manifestPath);
    const versions = storedVersions(folder, resort.id);
    const isChanged = last?.sha256 !== sha256;
    const packageVersion =
      last && !isChanged
        ? last.packageVersion
        : Math.max(last?.packageVersion ?? 0, ...versions) + 1;
    const manifest: Manifest = {
      formatVersion: PACKAGE_FORMAT_VERSION,
      resort,
      packageVersion,
      sha256,
      sizeBytes: bytes.length,
      dataDate,
      villages: villagesOf(pkg),
    };
    writeIfDifferent(pathOf(packageFileName(resort.id, packageVersion)), bytes);
    writeIfDifferent(pathOf(reportFileName(resort.id)), toJson(report));
    writeIfDifferent(manifestPath, toJson(manifest));

    // The one before stays, for a phone that is halfway through downloading it.
    for (const old of versions.filter(other => other < packageVersion - 1)) {
      rmSync(pathOf(packageFileName(resort.id, old)));
    }
    return {manifest, isChanged};
  } finally {
    await unlock();
  }
}

function villagesOf({landmarks}: ResortPackage): Manifest['villages'] {
  return landmarks
    .filter(({kind, rank}) => kind === 'village' && rank < MAX_VILLAGES)
    .sort((a, b) => a.rank - b.rank)
    .map(({name, otherNames}) => ({name, otherNames: [...otherNames]}));
}

/** Null where the data folder was given only the package and its manifest. */
export function readImportReport(
  dataDir: string,
  resortId: string,
): ImportReport | null {
  const path = join(dataDir, PACKAGES_FOLDER, reportFileName(resortId));
  if (!existsSync(path)) return null;
  return JSON.parse(readFileSync(path, 'utf8')) as ImportReport;
}

/** A manifest that is missing or damaged is simply written anew. */
function readManifest(path: string): Manifest | null {
  if (!existsSync(path)) return null;
  const schema = v.pipe(v.string(), v.parseJson(), ManifestSchema);
  const result = v.safeParse(schema, readFileSync(path, 'utf8'));
  return result.success ? result.output : null;
}

function storedVersions(folder: string, resortId: string): number[] {
  return readdirSync(folder).flatMap(name => {
    const version = Number(/(\d+)\D*$/.exec(name)?.[1]);
    return name === packageFileName(resortId, version) ? [version] : [];
  });
}

function toJson(value: unknown): Buffer {
  return Buffer.from(`${JSON.stringify(value, null, 2)}\n`);
}

function writeIfDifferent(path: string, bytes: Uint8Array): void {
  if (existsSync(path) && readFileSync(path).equals(bytes)) return;
  writeAtomically(path, bytes);
}
