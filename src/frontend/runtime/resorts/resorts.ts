// Downloads, verifies, stores and opens resort packages. One resort is open at
// a time.
import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import type {Resort} from '../../../shared/contracts/resorts';
import {decodePackage} from '../../../shared/package/codec';
import {corrupt, PackageError} from '../../../shared/package/PackageError';
import type {ResortPackage} from '../../../shared/resort/model';
import {ApiFailure} from '../../services/api/ApiFailure';
import type {Services} from '../../services/createServices';
import type {DeviceStores} from '../core/deviceStores';
import {StoredResort} from '../core/storedRecords';

const LibrarySchema = v.object({
  currentId: v.nullable(v.string()),
  /** Each as the server described it when it was downloaded. */
  downloaded: v.record(v.string(), StoredResort),
});
type Library = v.InferOutput<typeof LibrarySchema>;

export type PackageProblem =
  'offline' | 'damaged' | 'needsNewerApp' | 'storage';

interface ResortsState {
  /** The open resort. */
  pkg: ResortPackage | null;
  /** True from launch until the last resort has opened, or failed to. */
  isRestoring: boolean;
  /** From 0 to 1, for each download under way. */
  progress: Record<string, number | undefined>;
  problems: Record<string, PackageProblem | undefined>;
}

/** Fetches the server's list again, for a download whose resort may be out of date. It is the download's first step, so whatever ends one ends that too. */
type Relist = () => Promise<Resort[] | undefined>;

export interface Resorts {
  library: StoreApi<Library>;
  store: StoreApi<ResortsState>;
  /** Settles once `isRestoring` is false. */
  restored: Promise<void>;
  /** Opens a resort, downloading it first if need be. A failure shows in `problems`. */
  open(resort: Resort, relist?: Relist): Promise<boolean>;
  /** The skier has moved on: a download that `open` began is stored when it ends, but not opened. */
  keepCurrent(): void;
  /** Downloads the server's package, and replaces the old one only once it is verified. */
  update(resort: Resort, relist?: Relist): Promise<boolean>;
  /** Ends a download, leaving what was stored before it. */
  cancel(resortId: string): void;
  remove(resortId: string): Promise<void>;
  /** The file that an opened package was read from. */
  bytesOf(pkg: ResortPackage): Uint8Array;
}

const fileOf = ({id, package: file}: Resort): string =>
  `${id}-${file?.sha256}.skp`;

export function isOutdated(
  stored: Resort | undefined,
  offered: Resort,
): boolean {
  return Boolean(
    stored &&
    offered.package &&
    stored.package?.sha256 !== offered.package.sha256,
  );
}

function problemOf(error: unknown): PackageProblem {
  if (error instanceof ApiFailure) return 'offline';
  if (!(error instanceof PackageError)) return 'storage';
  return error.problem === 'newer_format' ? 'needsNewerApp' : 'damaged';
}

export function createResorts(
  {api, packageFiles, cryptography}: Services,
  stores: DeviceStores,
): Resorts {
  const library = stores.open<Library>({
    key: 'resorts',
    version: 1,
    schema: LibrarySchema,
    initial: {currentId: null, downloaded: {}},
  });
  const store = createStore<ResortsState>(() => ({
    pkg: null,
    isRestoring: true,
    progress: {},
    problems: {},
  }));
  const files = new WeakMap<ResortPackage, Uint8Array>();
  let wantedId: string | null = null;
  const downloads = new Map<
    string,
    {control: AbortController; done: Promise<ResortPackage | null>}
  >();

  const setProgress = (id: string, share?: number): void =>
    store.setState(({progress}) => ({progress: {...progress, [id]: share}}));
  const setProblem = (id: string, problem?: PackageProblem): void =>
    store.setState(({problems}) => ({problems: {...problems, [id]: problem}}));

  async function verify(
    bytes: Uint8Array<ArrayBuffer>,
    resort: Resort,
  ): Promise<ResortPackage> {
    if ((await cryptography.sha256(bytes)) !== resort.package?.sha256) {
      throw corrupt('its hash is wrong');
    }
    const pkg = decodePackage(bytes);
    files.set(pkg, bytes);
    return pkg;
  }

  function cancel(id: string): void {
    downloads.get(id)?.control.abort();
    downloads.delete(id);
    setProgress(id, undefined);
  }

  async function remove(id: string): Promise<void> {
    cancel(id);
    const {currentId, downloaded} = library.getState();
    const {[id]: removed, ...kept} = downloaded;
    library.setState({downloaded: kept});
    if (currentId === id) {
      library.setState({currentId: null});
      store.setState({pkg: null});
    }
    if (removed) await packageFiles.remove(fileOf(removed));
  }

  async function readStored(resort: Resort): Promise<ResortPackage> {
    try {
      const bytes = await packageFiles.read(fileOf(resort));
      if (!bytes) throw corrupt('its file is missing');
      return await verify(bytes, resort);
    } catch (error) {
      // Forgetting a damaged file makes the next try download it again.
      if (problemOf(error) === 'damaged') await remove(resort.id);
      throw error;
    }
  }

  /** Null once cancelled, whichever step it had reached. */
  async function fetchAndStore(
    known: Resort,
    signal: AbortSignal,
    relist?: Relist,
  ): Promise<ResortPackage | null> {
    const {id} = known;
    const resort = (await relist?.())?.find(each => each.id === id) ?? known;
    const showProgress = (received: number): void => {
      if (signal.aborted) return;
      setProgress(id, received / (resort.package?.sizeBytes ?? received));
    };
    const bytes = await api.downloadPackage(resort, showProgress, signal);
    const pkg = await verify(bytes, resort);
    if (signal.aborted) return null;
    await packageFiles.write(fileOf(resort), bytes);

    const {downloaded} = library.getState();
    const old = downloaded[id];
    const isOtherFile = !old || fileOf(old) !== fileOf(resort);
    if (signal.aborted) {
      // A second try may be writing the same file.
      if (isOtherFile && !downloads.has(id))
        await packageFiles.remove(fileOf(resort));
      return null;
    }
    library.setState({downloaded: {...downloaded, [id]: resort}});
    downloads.delete(id);
    setProgress(id, undefined);
    if (old && isOtherFile) await packageFiles.remove(fileOf(old));
    return pkg;
  }

  /** A second call joins the download that is under way. */
  function download(
    resort: Resort,
    relist?: Relist,
  ): Promise<ResortPackage | null> {
    const {id} = resort;
    const underWay = downloads.get(id);
    if (underWay) return underWay.done;
    const control = new AbortController();
    setProgress(id, 0);
    const done = fetchAndStore(resort, control.signal, relist).catch(error => {
      if (control.signal.aborted) return null;
      cancel(id);
      throw error;
    });
    downloads.set(id, {control, done});
    return done;
  }

  async function attempt(
    id: string,
    load: () => Promise<ResortPackage | null>,
  ): Promise<ResortPackage | null> {
    setProblem(id, undefined);
    try {
      return await load();
    } catch (error) {
      setProblem(id, problemOf(error));
      return null;
    }
  }

  async function open(resort: Resort, relist?: Relist): Promise<boolean> {
    const {id} = resort;
    wantedId = id;
    if (store.getState().pkg?.resort.id === id) return true;
    const stored = library.getState().downloaded[id];
    const pkg = await attempt(id, () =>
      stored ? readStored(stored) : download(resort, relist),
    );
    // A slow download must not take the map from a resort that was chosen after it.
    if (!pkg || wantedId !== id) return false;
    library.setState({currentId: id});
    store.setState({pkg});
    return true;
  }

  async function restore(): Promise<void> {
    const {currentId, downloaded} = library.getState();
    const last = currentId === null ? undefined : downloaded[currentId];
    if (last) await open(last);
    store.setState({isRestoring: false});
  }

  return {
    library,
    store,
    restored: restore(),
    open,
    keepCurrent: () => void (wantedId = null),
    cancel,
    remove,
    bytesOf: pkg => files.get(pkg)!,
    async update(resort, relist) {
      const pkg = await attempt(resort.id, () => download(resort, relist));
      if (pkg && library.getState().currentId === resort.id)
        store.setState({pkg});
      return pkg !== null;
    },
  };
}
