import {readdirSync, readFileSync, statSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import * as v from 'valibot';
import type {Resort} from '../../shared/contracts/resorts';
import {decodePackage} from '../../shared/package/codec';
import {
  ManifestSchema,
  packageFileName,
  PACKAGES_FOLDER,
  resortIdOfManifest,
} from '../../shared/package/manifest';
import {CATALOGUE} from '../../shared/resort/catalogue';
import {faultOf, type Log} from '../log';
import {RequestRefused} from '../RequestRefused';
import {targetsIn, type Targets} from './targets';

/** An import changes the folder's time and shows at once; a file copied over another shows after this long. */
const RESCAN_MS = 5000;

/** The ski areas on offer: the fixed list and whatever has been imported, with no restart. */
export class ResortLibrary {
  private readonly folder: string;
  private scan = {at: -Infinity, folderTime: 0, resorts: [] as Resort[]};
  private readonly targets = new Map<string, {sha256: string; all: Targets}>();
  /** Each area's current package, so that a rush on it shares one copy. */
  private readonly files = new Map<
    string,
    {sha256?: string; bytes: Promise<Buffer>}
  >();
  private readonly unreadable = new Set<string>();

  constructor(
    dataFolder: string,
    private readonly log: Log,
  ) {
    this.folder = join(dataFolder, PACKAGES_FOLDER);
  }

  list(): Resort[] {
    const at = performance.now();
    const folderTime =
      statSync(this.folder, {throwIfNoEntry: false})?.mtimeMs ?? 0;
    if (folderTime !== this.scan.folderTime || at - this.scan.at > RESCAN_MS) {
      const names = folderTime ? readdirSync(this.folder) : [];
      this.scan = {at, folderTime, resorts: this.readResorts(names)};
    }
    return this.scan.resorts;
  }

  find(resortId: string): Resort {
    const resort = this.list().find(({id}) => id === resortId);
    if (!resort) throw new RequestRefused('unknown_resort');
    return resort;
  }

  /** The version before the current one is usually still there, for a download that began before an import. */
  async readPackage(resortId: string, version: number): Promise<Buffer> {
    const {id, packageVersion, package: offered} = this.find(resortId);
    const path = join(this.folder, packageFileName(id, version));
    try {
      if (version !== packageVersion) return await readFile(path);
      let file = this.files.get(id);
      if (!file || file.sha256 !== offered?.sha256) {
        file = {sha256: offered?.sha256, bytes: readFile(path)};
        this.files.set(id, file);
      }
      return await file.bytes;
    } catch (error) {
      if (version === packageVersion) this.files.delete(id);
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      const isOld = version > 0 && version < packageVersion;
      throw new RequestRefused(isOld ? 'package_outdated' : 'no_package');
    }
  }

  async targetsOf(resortId: string): Promise<Targets> {
    const {package: offered, packageVersion} = this.find(resortId);
    if (!offered) throw new RequestRefused('no_package');
    const known = this.targets.get(resortId);
    if (known?.sha256 === offered.sha256) return known.all;
    const bytes = await this.readPackage(resortId, packageVersion);
    const all = targetsIn(decodePackage(bytes));
    this.targets.set(resortId, {sha256: offered.sha256, all});
    return all;
  }

  private readResorts(fileNames: string[]): Resort[] {
    const resorts = new Map<string, Resort>(
      CATALOGUE.map(info => [
        info.id,
        {...info, packageVersion: 0, package: null},
      ]),
    );
    for (const name of fileNames.filter(resortIdOfManifest).sort()) {
      try {
        const {resort, packageVersion, villages, ...offered} = v.parse(
          ManifestSchema,
          JSON.parse(readFileSync(join(this.folder, name), 'utf8')),
        );
        resorts.set(resort.id, {
          ...resort,
          villages,
          packageVersion,
          package: offered,
        });
        this.unreadable.delete(name);
      } catch (error) {
        // One damaged manifest must not take the other areas away.
        if (this.unreadable.has(name)) continue;
        this.unreadable.add(name);
        this.log({source: `manifest ${name}`, fault: faultOf(error)});
      }
    }
    return [...resorts.values()];
  }
}
