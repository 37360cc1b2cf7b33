import {createLinks} from '../links';
import {smsUrl} from './smsUrl';
import type {Messaging} from './types';

export function createMessaging(): Messaging {
  return {
    isDesk: !matchMedia('(pointer: coarse)').matches,
    compose: (number, text) => createLinks().open(smsUrl(number, text)),
    async share(text) {
      try {
        if (typeof navigator.share !== 'function') {
          await navigator.clipboard.writeText(text);
          return 'copied';
        }
        await navigator.share({text});
        return 'opened';
      } catch (error) {
        const isCancelled =
          error instanceof Error && error.name === 'AbortError';
        return isCancelled ? 'opened' : 'failed';
      }
    },
  };
}
