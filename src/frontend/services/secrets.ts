import * as SecureStore from 'expo-secure-store';
import type {Secrets} from './types';

// Guidance reads these while the phone is locked, and they must not travel in a backup.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createSecrets(): Secrets {
  return {
    get: name => SecureStore.getItem(name, OPTIONS),
    set: (name, value) => SecureStore.setItem(name, value, OPTIONS),
    remove: name => SecureStore.deleteItemAsync(name, OPTIONS),
    exclusively: work => work(),
  };
}
