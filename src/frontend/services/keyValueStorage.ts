import {getRandomValues} from 'expo-crypto';
import {createMMKV} from 'react-native-mmkv';
import type {KeyValueStorage, Secrets} from './types';

const KEY_BYTES = 32;
const KEY_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

function encryptionKey(secrets: Secrets): string {
  const known = secrets.get('storageKey');
  if (known) return known;
  const key = Array.from(getRandomValues(new Uint8Array(KEY_BYTES)), byte =>
    KEY_ALPHABET.charAt(byte % KEY_ALPHABET.length),
  ).join('');
  secrets.set('storageKey', key);
  return key;
}

export function createKeyValueStorage(secrets: Secrets): KeyValueStorage {
  const mmkv = createMMKV({
    id: 'ski-guide',
    encryptionKey: encryptionKey(secrets),
    encryptionType: 'AES-256',
  });
  return {
    get: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => void mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
    compact: () => mmkv.trim(),
  };
}
