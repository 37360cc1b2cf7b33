import type {Links} from './types';

export function createLinks(): Links {
  return {
    async open(url) {
      window.open(url, /^https?:/i.test(url) ? '_blank' : '_self', 'noopener');
      return true;
    },
    openSettings: null,
  };
}
