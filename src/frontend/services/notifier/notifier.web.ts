import type {Notifier} from './types';

export function createNotifier(): Notifier {
  const isSupported = 'Notification' in window;
  const isAllowed = async (): Promise<boolean> =>
    isSupported && Notification.permission === 'granted';
  // Browsers on phones show notifications only through a service worker.
  async function withWorker(
    work: (worker: ServiceWorkerRegistration) => Promise<void>,
  ): Promise<void> {
    if (!(await isAllowed())) return;
    const worker = await navigator.serviceWorker.getRegistration();
    if (worker) await work(worker).catch(() => undefined);
  }

  return {
    isAllowed,
    registerDevice: async () =>
      isSupported && (await Notification.requestPermission()) === 'granted',
    notify(title, body, tag) {
      // Without `renotify`, a replacement makes no sound.
      const options = {body, tag, renotify: tag !== undefined};
      return withWorker(worker => worker.showNotification(title, options));
    },
    dismiss: tag =>
      withWorker(async worker => {
        const shown = await worker.getNotifications({tag});
        shown.forEach(notification => notification.close());
      }),
  };
}
