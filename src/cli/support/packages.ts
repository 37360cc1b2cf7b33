import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import * as v from 'valibot';
import {decodePackage} from '../../shared/package/codec';
import {
  manifestFileName,
  ManifestSchema,
  packageFileName,
  PACKAGES_FOLDER,
  resortIdOfManifest,
} from '../../shared/package/manifest';
import type {ResortPackage} from '../../shared/resort/model';
import {CommandError} from './errors';

export function importedResortIds(dataFolder: string): string[] {
  const folder = join(dataFolder, PACKAGES_FOLDER);
  if (!existsSync(folder)) return [];
  return readdirSync(folder)
    .flatMap(name => resortIdOfManifest(name) ?? [])
    .sort();
}

/** Opens a resort's current package, checked against its manifest's hash. */
export function loadPackage(dataFolder: string, id: string): ResortPackage {
  const imported = importedResortIds(dataFolder);
  if (!imported.includes(id)) {
    throw new CommandError(
      imported.length === 0
        ? `${dataFolder} holds no packages. Run "import" first, or name another data folder with --data.`
        : `"${id}" has not been imported. Choose from ${imported.join(', ')}.`,
    );
  }

  const read = (name: string) =>
    readFileSync(join(dataFolder, PACKAGES_FOLDER, name));
  try {
    const {packageVersion, sha256} = v.parse(
      ManifestSchema,
      JSON.parse(read(manifestFileName(id)).toString()),
    );
    const bytes = read(packageFileName(id, packageVersion));
    if (createHash('sha256').update(bytes).digest('hex') !== sha256) {
      throw new Error('its hash is not the one in its manifest');
    }
    return decodePackage(bytes);
  } catch (error) {
    throw new CommandError(
      `The package of ${id} cannot be opened (${(error as Error).message}). Import it again.`,
    );
  }
}
