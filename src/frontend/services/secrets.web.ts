import type {Secrets} from './types';

/** Browsers have no keychain, so secrets are only as safe as the browser's profile. */
export function createSecrets(): Secrets {
  return {
    get: name => localStorage.getItem(`secret:${name}`),
    set: (name, value) => localStorage.setItem(`secret:${name}`, value),
    remove: async name => localStorage.removeItem(`secret:${name}`),
    exclusively: async work => navigator.locks.request('secrets', work),
  };
}
