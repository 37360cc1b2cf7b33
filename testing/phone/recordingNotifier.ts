import type {Notifier} from '../../src/frontend/services/notifier/types';

interface Shown {
  title: string;
  body: string;
}

/** The local stand-in for the Notifier. `answer` is what the user says when asked. */
export function recordingNotifier({answer = true} = {}) {
  const notified: Shown[] = [];
  const tray = new Map<string | symbol, Shown>();
  let isAllowed = false;
  const notifier: Notifier = {
    registerDevice: async () => (isAllowed = answer),
    isAllowed: async () => isAllowed,
    async notify(title, body, slot) {
      if (!isAllowed) return;
      notified.push({title, body});
      tray.set(slot ?? Symbol(), {title, body});
    },
    async dismiss(slot) {
      if (slot) tray.delete(slot);
      else tray.clear();
    },
  };
  return {...notifier, notified, tray};
}
