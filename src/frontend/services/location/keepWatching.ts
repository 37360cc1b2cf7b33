import type {LocationSubscription} from 'expo-location';
import type {Unsubscribe} from '../types';

const AGAIN_AFTER_MS = 5000;

/** iOS ends a watch for good at its first error, such as a magnet near the compass, so this starts another. */
export async function keepWatching(
  watch: (onError: () => void) => Promise<LocationSubscription>,
): Promise<Unsubscribe> {
  let isWanted = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let subscription: LocationSubscription | undefined;

  function stop(): void {
    clearTimeout(timer);
    subscription?.remove();
    subscription = undefined;
  }
  async function start(): Promise<void> {
    stop();
    subscription = await watch(startLater);
    if (!isWanted) stop();
  }
  function startLater(): void {
    clearTimeout(timer);
    if (isWanted)
      timer = setTimeout(() => void start().catch(startLater), AGAIN_AFTER_MS);
  }

  await start();
  return () => {
    isWanted = false;
    stop();
  };
}
