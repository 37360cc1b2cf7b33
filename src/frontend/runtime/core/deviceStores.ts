import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import {MINUTE_MS} from '../../../shared/time/durations';
import type {KeyValueStorage} from '../../services/types';

interface StoreDeclaration<State> {
  key: string;
  /** Raise it when the state's shape changes, and add the step to `migrate`. */
  version: number;
  schema: v.GenericSchema<unknown, State>;
  initial: State;
  migrate?: (state: unknown, fromVersion: number) => unknown;
  /** A large copy of the server's data, which is saved once a minute at most, and on `saveAll`. */
  isCostlyCopy?: (state: State) => boolean;
}

export interface DeviceStores {
  /** A store that is saved on every change and checked when it is read back. */
  open<State extends object>(
    declaration: StoreDeclaration<State>,
  ): StoreApi<State>;
  /** Saves what is waiting to be saved. */
  saveAll(): void;
  /** The present state of every store, by key. */
  contents(): Record<string, object>;
  /** Returns these stores to their initial state and leaves nothing of them on the device, but for any members that `keptOf` names. */
  erase(keys: readonly string[], keptOf?: (key: string) => string[]): void;
}

const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({version: v.number(), state: v.unknown()}),
);

const setAsideKey = (key: string): string => `${key}.unreadable`;

function parseSaved<State>(
  saved: string,
  {version, schema, migrate}: StoreDeclaration<State>,
): State | null {
  const envelope = v.safeParse(Envelope, saved);
  if (!envelope.success || envelope.output.version > version) return null;
  const {state, version: savedVersion} = envelope.output;
  const current =
    savedVersion < version ? migrate?.(state, savedVersion) : state;
  const result = v.safeParse(schema, current);
  return result.success ? result.output : null;
}

export function createDeviceStores(storage: KeyValueStorage): DeviceStores {
  const opened = new Map<
    string,
    {read: () => object; reset: (kept: string[]) => void}
  >();
  const unsaved = new Map<string, () => void>();

  return {
    open(declaration) {
      const {key, version, initial} = declaration;
      const saved = storage.get(key);
      const restored =
        saved === undefined ? initial : parseSaved(saved, declaration);
      // The next change would overwrite what a later release may still be able to read.
      if (saved !== undefined && !restored)
        storage.set(setAsideKey(key), saved);

      const store = createStore(() => restored ?? initial);
      let savedAt = -Infinity;
      let timer: ReturnType<typeof setTimeout> | undefined;
      function save(): void {
        clearTimeout(timer);
        unsaved.delete(key);
        savedAt = Date.now();
        storage.set(key, JSON.stringify({version, state: store.getState()}));
      }
      store.subscribe(state => {
        const waitMs = MINUTE_MS - Math.abs(Date.now() - savedAt);
        if (waitMs <= 0 || !declaration.isCostlyCopy?.(state)) return save();
        if (!unsaved.has(key)) timer = setTimeout(save, waitMs);
        unsaved.set(key, save);
      });
      opened.set(key, {
        read: store.getState,
        reset(kept) {
          const members = Object.entries(store.getState());
          const staying = members.filter(([name]) => kept.includes(name));
          store.setState({...initial, ...Object.fromEntries(staying)}, true);
        },
      });
      return store;
    },
    saveAll: () => unsaved.forEach(save => save()),
    contents: () =>
      Object.fromEntries([...opened].map(([key, {read}]) => [key, read()])),
    erase(keys, keptOf = () => []) {
      // Twice, since one store's listener may write to another from those not yet reset.
      for (const key of [...keys, ...keys]) opened.get(key)?.reset(keptOf(key));
      for (const key of keys) {
        if (!opened.has(key) || keptOf(key).length === 0) storage.remove(key);
        storage.remove(setAsideKey(key));
      }
      storage.compact();
    },
  };
}
