import {getRandomValues} from 'expo-crypto';
import {createMMKV} from 'react-native-mmkv';
import type {KeyValueStorage, Secrets} from './types';

const KEY_BYTES = 32;
const KEY_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

const ENCRYPTION = 'AES-256';

function newKey(secrets: Secrets): string {
  const key = Array.from(getRandomValues(new Uint8Array(KEY_BYTES)), byte =>
    KEY_ALPHABET.charAt(byte % KEY_ALPHABET.length),
  ).join('');
  secrets.set('storageKey', key);
  return key;
}

export function createKeyValueStorage(secrets: Secrets): KeyValueStorage {
  const mmkv = createMMKV({
    id: 'ski-guide',
    encryptionKey: secrets.get('storageKey') ?? newKey(secrets),
    encryptionType: ENCRYPTION,
  });
  return {
    get: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => void mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
    compact: () => mmkv.trim(),
    // MMKV appends, and trimming leaves old bytes in a small file.
    changeKey: () => mmkv.encrypt(newKey(secrets), ENCRYPTION),
  };
}
