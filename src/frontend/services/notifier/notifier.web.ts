import type {Notifier} from './types';

export function createNotifier(): Notifier {
  const isSupported = 'Notification' in window;
  return {
    registerDevice: async () =>
      isSupported && (await Notification.requestPermission()) === 'granted',
    async notify(title, body, slot) {
      if (!isSupported || Notification.permission !== 'granted') return;
      const worker = await navigator.serviceWorker.getRegistration();
      await worker?.showNotification(title, {body, tag: slot});
    },
    async dismiss(slot) {
      if (!isSupported) return;
      const worker = await navigator.serviceWorker.getRegistration();
      const shown = await worker?.getNotifications({tag: slot});
      shown?.forEach(notification => notification.close());
    },
  };
}
