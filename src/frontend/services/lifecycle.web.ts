import type {Lifecycle, Unsubscribe} from './types';

function listen<Type extends keyof WindowEventMap | 'visibilitychange'>(
  type: Type,
  listener: (event: Event) => void,
): Unsubscribe {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

export function createLifecycle(): Lifecycle {
  return {
    isForeground: () => !document.hidden,
    onForegroundChange: listener =>
      listen('visibilitychange', () => listener(!document.hidden)),
    onReconnect: listener => listen('online', () => listener()),
    takeBackButton: handler =>
      listen('keydown', event => {
        if (event instanceof KeyboardEvent && event.key === 'Escape') handler();
      }),
  };
}
