import type {KeyValueStorage} from './types';

const PREFIX = 'store:';

export function createKeyValueStorage(): KeyValueStorage {
  return {
    get: key => localStorage.getItem(PREFIX + key) ?? undefined,
    set: (key, value) => localStorage.setItem(PREFIX + key, value),
    remove: key => localStorage.removeItem(PREFIX + key),
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(PREFIX))
        .map(key => key.slice(PREFIX.length)),
    compact: () => undefined,
    changeKey: () => undefined,
  };
}
