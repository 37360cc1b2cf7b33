import {prewarm, setWorkerCount, setWorkerUrl} from 'maplibre-gl';

/** Starts MapLibre's workers while the page is still opening. With two, a scene's lines and its names are cut side by side. */
export function startWorkers(url: string): void {
  setWorkerUrl(url);
  setWorkerCount(2);
  prewarm();
}
